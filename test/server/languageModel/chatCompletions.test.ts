import * as v from 'valibot';
import { expect, it } from 'vitest';

import { buildCompletion, startModelServer } from './modelServer';

const server = await startModelServer();

const REQUEST = {
  instructions: 'Answer.',
  input: '{}',
  replySchema: v.strictObject({ answer: v.string() }),
};
const sendAnswer = () => buildCompletion({ answer: 'yes' });

it('is absent without LANGUAGE_MODEL_URL', () => {
  expect(server.createModel({ LANGUAGE_MODEL_URL: undefined })).toBeNull();
});

it('sends the fields that llama.cpp, Ollama and vLLM all read', async () => {
  server.handleRequest = sendAnswer;
  await server.createModel().requestCompletion(REQUEST);
  expect(server.requests[0].body).toEqual({
    model: 'test-model',
    messages: [
      { role: 'system', content: 'Answer.' },
      { role: 'user', content: '{}' },
    ],
    stream: false,
    temperature: 0,
    max_tokens: 1000,
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: 'reply',
        schema: expect.objectContaining({ required: ['answer'], additionalProperties: false }),
      },
    },
  });
});

it('sends the API key and reasoning effort when they are set', async () => {
  server.handleRequest = sendAnswer;
  const settings = { LANGUAGE_MODEL_API_KEY: 'test-key', LANGUAGE_MODEL_REASONING_EFFORT: 'none' };
  await server.createModel(settings).requestCompletion(REQUEST);
  expect(server.requests[0]).toMatchObject({
    headers: { authorization: 'Bearer test-key' },
    body: { reasoning_effort: 'none' },
  });
});

it('accepts a URL that already ends in /v1', async () => {
  server.handleRequest = sendAnswer;
  const model = server.createModel({ LANGUAGE_MODEL_URL: `${server.url}/v1/` });
  expect(await model.requestCompletion(REQUEST)).toEqual({ answer: 'yes' });
});

it.each([
  ['an error status', (_input, reply) => reply.status(503).send(sendAnswer())],
  ['a truncated answer', () => buildCompletion({ answer: 'yes' }, 'length')],
  ['empty content', () => buildCompletion('')],
  ['content that is not JSON', () => buildCompletion('<think>Well</think>')],
  ['content of another shape', () => buildCompletion({ answer: 1 })],
  ['no choices', () => ({ choices: [] })],
])('rejects %s', async (_description, handleRequest) => {
  server.handleRequest = handleRequest;
  await expect(server.createModel().requestCompletion(REQUEST)).rejects.toThrow();
});

it('times out on a stalled server, then fails without waiting again', async () => {
  server.handleRequest = () => new Promise(() => {});
  const model = server.createModel({ LANGUAGE_MODEL_TIMEOUT_MS: 100 });
  await expect(model.requestCompletion(REQUEST)).rejects.toThrow('timeout');
  await expect(model.requestCompletion(REQUEST)).rejects.toThrow('back-off');
});
