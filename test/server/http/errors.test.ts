import { beforeAll, expect, it } from 'vitest';

import { setUpSharedStack } from '../support/testStack';

const stack = setUpSharedStack();

beforeAll(() => {
  stack.app.get('/failing', () => {
    throw Object.assign(new Error('Upstream refused'), { url: 'https://example.com?key=secret-1' });
  });
});

it("hides an unexpected error's text from the client", async () => {
  const response = await stack.app.inject('/failing');
  expect(response.json()).toEqual({ code: 'internal_error', message: 'Internal server error' });
});

it('logs an unexpected error without its properties, the query or the headers', async () => {
  await stack.app.inject({
    url: '/failing?code=secret-2',
    headers: { authorization: 'Bearer secret-3' },
  });
  expect(stack.logLines.at(-1)).toContain('Upstream refused');
  expect(stack.logLines.join('')).not.toContain('secret-');
});

it('answers a malformed URL with a 400', async () => {
  const response = await stack.app.inject('/digests/%E0%A4%A');
  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_request']);
});
