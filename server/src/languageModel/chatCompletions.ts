import { MINUTE_MS } from '@tickpane/core';
import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';

import type { ServerSettings } from '../settings';
import type { CompletionRequest, LanguageModel } from './languageModel';

const MAX_REPLY_TOKENS = 1000;

/** After a timeout or a connection failure, requests fail at once for this long. */
const BACKOFF_MS = MINUTE_MS;

const ResponseSchema = v.object({
  choices: v.looseTuple([
    v.object({ finish_reason: v.literal('stop'), message: v.object({ content: v.string() }) }),
  ]),
});

/** Uses the part of `/v1/chat/completions` that llama.cpp, Ollama and vLLM have in common. */
export function createChatCompletionsModel(settings: ServerSettings): LanguageModel | null {
  const { LANGUAGE_MODEL_URL: baseUrl, LANGUAGE_MODEL_API_KEY: apiKey } = settings;
  if (!baseUrl) return null;
  const url = `${baseUrl.replace(/(\/v1)?\/?$/, '')}/v1/chat/completions`;
  let retryAt = 0;

  async function sendRequest(body: object): Promise<Response> {
    if (performance.now() < retryAt) throw new Error('The language model is in back-off');
    try {
      return await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(apiKey && { authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(settings.LANGUAGE_MODEL_TIMEOUT_MS),
      });
    } catch (error) {
      retryAt = performance.now() + BACKOFF_MS;
      throw error;
    }
  }

  return {
    async requestCompletion(request) {
      const response = await sendRequest(buildRequestBody(settings, request));
      const responseText = await response.text();
      if (!response.ok) throw new Error(`The language model returned HTTP ${response.status}`);
      const [choice] = v.parse(ResponseSchema, JSON.parse(responseText)).choices;
      return v.parse(request.replySchema, JSON.parse(choice.message.content));
    },
  };
}

function buildRequestBody<Reply>(
  settings: ServerSettings,
  request: CompletionRequest<Reply>,
): object {
  return {
    model: settings.LANGUAGE_MODEL_NAME,
    messages: [
      { role: 'system', content: request.instructions },
      { role: 'user', content: request.input },
    ],
    stream: false,
    temperature: 0,
    // Ollama does not read `max_completion_tokens`.
    max_tokens: MAX_REPLY_TOKENS,
    reasoning_effort: settings.LANGUAGE_MODEL_REASONING_EFFORT,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'reply', schema: toJsonSchema(request.replySchema) },
    },
  };
}
