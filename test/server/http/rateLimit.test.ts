import { describe, expect, it } from 'vitest';

import { setUpIsolatedStack } from '../support/testStack';

async function getStatusCodes(stack, url, forwardedAddresses) {
  const statusCodes = [];
  for (const address of forwardedAddresses) {
    const response = await stack.app.inject({ url, headers: { 'x-forwarded-for': address } });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

const TWO_CLIENTS = ['192.0.2.1', '192.0.2.2', '192.0.2.1'];

describe('by default', () => {
  const stack = setUpIsolatedStack({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });

  it('ignores X-Forwarded-For', async () => {
    expect(await getStatusCodes(stack, '/market/status', TWO_CLIENTS)).toEqual([200, 429, 429]);
  });

  it('does not limit /health', async () => {
    expect(await getStatusCodes(stack, '/health', TWO_CLIENTS)).toEqual([200, 200, 200]);
  });
});

describe('behind a trusted proxy', () => {
  const stack = setUpIsolatedStack({
    environment: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' },
  });

  it('limits each forwarded address separately', async () => {
    expect(await getStatusCodes(stack, '/market/status', TWO_CLIENTS)).toEqual([200, 200, 429]);
  });
});
