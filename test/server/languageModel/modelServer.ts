import { createChatCompletionsModel } from '@tickpane/server/languageModel/chatCompletions';
import { fastify } from 'fastify';
import { afterAll, beforeEach } from 'vitest';

import { LOOPBACK_HOST } from '../../../dev/server/standIn';

export function buildCompletion(content: unknown, finishReason = 'stop') {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return {
    choices: [{ finish_reason: finishReason, message: { role: 'assistant', content: text } }],
  };
}

/** A loopback chat-completions server. A test sets `handleRequest(input, reply)`. */
export async function startModelServer() {
  const app = fastify({ forceCloseConnections: true });
  app.post('/v1/chat/completions', ({ body, headers }, reply) => {
    server.requests.push({ body, headers });
    return server.handleRequest(JSON.parse(body.messages[1].content), reply);
  });

  const server = {
    url: await app.listen({ host: LOOPBACK_HOST, port: 0 }),
    requests: [],
    handleRequest: null,
    createModel: (settings = {}) =>
      createChatCompletionsModel({
        LANGUAGE_MODEL_URL: server.url,
        LANGUAGE_MODEL_NAME: 'test-model',
        LANGUAGE_MODEL_TIMEOUT_MS: 10_000,
        ...settings,
      }),
  };
  beforeEach(() => {
    server.requests = [];
  });
  afterAll(() => app.close());
  return server;
}
