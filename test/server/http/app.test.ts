import { describe, expect, it } from 'vitest';

import { createGuestSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';

describe('the HTTP server', () => {
  const stack = setUpSharedStack();

  it('reports readiness', async () => {
    const response = await stack.app.inject('/health');
    expect(response.json()).toEqual({ status: 'ok' });
  });

  it.each(['/health', '/alerts', '/legal/terms', '/unknown'])(
    'sends HSTS, nosniff and no-store from %s',
    async (url) => {
      const guest = await createGuestSession(stack);
      expect((await guest.sendRequest('GET', url)).headers).toMatchObject({
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-store',
      });
    },
  );

  it('answers an unknown route in the standard error shape', async () => {
    const response = await stack.app.inject('/unknown');
    expect(response.json()).toEqual({ code: 'not_found', message: 'No such GET route' });
  });

  it('generates the OpenAPI document from route schemas', async () => {
    const { paths } = (await stack.app.inject('/openapi.json')).json();
    const { schema } = paths['/health'].get.responses['200'].content['application/json'];
    expect(schema.required).toEqual(['status']);
  });
});
