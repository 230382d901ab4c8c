import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import { createAccountSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';

// Model-labelled sentences, written without sight of the parser.
const CASES = readFileSync(new URL('./heldOutSentences.tsv', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => line.split('\t'));

const stack = setUpSharedStack();

function describeResponse(response) {
  if (response.statusCode === 422) return 'refuse';
  const { type, symbol, comparator, threshold } = response.json();
  return `${type} ${symbol} ${comparator} ${threshold}`;
}

it.each(CASES)('reads %j as %j', async (text, expected) => {
  const session = await createAccountSession(stack, 'ai');
  const response = await session.sendRequest('POST', '/alerts/parse', { text });
  expect(describeResponse(response)).toBe(expected);
});
