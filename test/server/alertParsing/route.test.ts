import { beforeAll, describe, expect, it } from 'vitest';

import { buildCompletion, startModelServer } from '../languageModel/modelServer';
import { createAccountSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';

const modelServer = await startModelServer();
const stack = setUpSharedStack({ environment: { LANGUAGE_MODEL_URL: modelServer.url } });

let subscriber;
beforeAll(async () => {
  subscriber = await createAccountSession(stack, 'ai');
});

const postSentence = (text, session = subscriber) =>
  session.sendRequest('POST', '/alerts/parse', { text });

function setModelReply(content: object) {
  modelServer.handleRequest = () => buildCompletion(content);
}

describe('POST /alerts/parse', () => {
  it('resolves the name and measures a change from the current price', async () => {
    await stack.control.inject({ method: 'PUT', url: '/prices/AAPL', body: { last: '201.25' } });
    const rule = (await postSentence('Tell me if Apple falls by $5')).json();
    expect(rule).toEqual({
      type: 'price',
      symbol: 'AAPL',
      comparator: 'below',
      threshold: '196.25',
    });
  });

  it('returns 422 for a sentence that is not one rule', async () => {
    const response = await postSentence('AAPL above 250 or below 200');
    expect([response.statusCode, response.json().message]).toEqual([
      422,
      "Couldn't understand this alert",
    ]);
  });

  it.each(['', 'a'.repeat(201), 'AAPL\0 above 5', 5])(
    'returns 400 for invalid text %#',
    async (text) => {
      expect((await postSentence(text)).statusCode).toBe(400);
    },
  );

  it('needs the AI tier', async () => {
    const response = await postSentence(
      'AAPL above 250',
      await createAccountSession(stack, 'live'),
    );
    expect(response.statusCode).toBe(403);
  });
});

describe('a sentence that the grammar cannot read', () => {
  it('takes the meaning of its one unknown verb from the model', async () => {
    setModelReply({ meaning: 'falls' });
    const rule = (await postSentence('tell me if tesla faceplants 5%')).json();
    expect(rule).toEqual({ type: 'percent', symbol: 'TSLA', comparator: 'below', threshold: '5' });
  });

  it.each([
    ['does not understand it', { meaning: 'none' }],
    ['supplies its own rule', { meaning: 'falls', symbol: 'AAPL', threshold: '50' }],
  ])('is refused when the model %s', async (_fault, content) => {
    setModelReply(content);
    expect((await postSentence('TSLA faceplants 5%')).statusCode).toBe(422);
  });

  it.each([
    'TSLA sales drop 5%',
    'TSLA faceplants 5% this week',
    'tell Pat Doe if TSLA faceplants 5%',
    'email pat@example.com if TSLA faceplants 5%',
    'TSLA faceplants 5% in 12345678',
  ])('never reaches the model when other words are unaccounted for: "%s"', async (sentence) => {
    setModelReply({ meaning: 'falls' });
    expect((await postSentence(sentence)).statusCode).toBe(422);
    expect(modelServer.requests).toEqual([]);
  });
});
