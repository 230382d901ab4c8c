import { describe, expect, it } from 'vitest';

import { setUpSharedStack } from '../support/testStack';

describe('the HTTP server', () => {
  const stack = setUpSharedStack();

  it('reports readiness', async () => {
    const response = await stack.app.inject('/health');
    expect(response.json()).toEqual({ status: 'ok' });
  });

  it('sends HSTS', async () => {
    const response = await stack.app.inject('/health');
    expect(response.headers['strict-transport-security']).toContain('max-age=');
  });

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
