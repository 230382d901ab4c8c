import { HOUR_MS } from '@tickpane/core';
import { describe, expect, it, onTestFinished } from 'vitest';

import { setUpSharedStack, startTestStack } from '../support/testStack';
import { generateEmail, getAuthorizeUrl, postForm } from './signInFlow';

const stack = setUpSharedStack({ environment: { GUEST_SESSIONS_PER_HOUR: '3' } });

async function countAccepted(length, sendRequest) {
  const responses = await Promise.all(Array.from({ length }, (_, index) => sendRequest(index)));
  return responses.filter((response) => response.statusCode < 400).length;
}

describe('codes for one address', () => {
  it('are limited to five an hour across server processes', async () => {
    const secondStack = await startTestStack({ databaseUrl: stack.environment.DATABASE_URL });
    onTestFinished(secondStack.close);
    secondStack.clock.freezeAt(stack.clock.now());
    const email = generateEmail();
    const acceptedCount = await countAccepted(8, (index) =>
      postForm(index % 2 ? stack : secondStack, getAuthorizeUrl(), { email }),
    );
    expect(acceptedCount).toBe(5);
  });

  it('are limited to ten a day', async () => {
    const email = generateEmail();
    const hourlyCounts = [];
    for (let hour = 0; hour < 3; hour++) {
      hourlyCounts.push(
        await countAccepted(6, () => postForm(stack, getAuthorizeUrl(), { email })),
      );
      stack.clock.freezeAt(stack.clock.now() + HOUR_MS);
    }
    expect(hourlyCounts).toEqual([5, 5, 0]);
  });

  it('are refused with the time to wait', async () => {
    const email = generateEmail();
    await countAccepted(5, () => postForm(stack, getAuthorizeUrl(), { email }));
    const response = await postForm(stack, '/auth/delete-account', { email });
    expect(response.statusCode).toBe(429);
    expect(response.body).toContain('Try again in 60 minutes.');
  });
});

describe('one client', () => {
  it('gets thirty codes an hour, whatever its IPv6 host bits and forwarding headers', async () => {
    const acceptedCount = await countAccepted(32, (index) =>
      postForm(
        stack,
        getAuthorizeUrl(),
        { email: generateEmail() },
        {
          remoteAddress: `2001:db8::${index + 1}`,
          headers: { 'x-forwarded-for': `192.0.2.${index}` },
        },
      ),
    );
    expect(acceptedCount).toBe(30);
  });

  it('gets GUEST_SESSIONS_PER_HOUR guest sessions', async () => {
    expect(
      await countAccepted(5, () => stack.app.inject({ method: 'POST', url: '/auth/guest' })),
    ).toBe(3);
  });
});
