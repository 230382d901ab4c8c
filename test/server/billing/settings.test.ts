import { createStoreVerifiers } from '@tickpane/server/billing/createStoreVerifiers';
import { parseSettings } from '@tickpane/server/settings';
import { describe, expect, it } from 'vitest';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/unused',
  MARKET_DATA_URL: 'http://localhost',
};

function createVerifiers(environment) {
  return createStoreVerifiers(parseSettings({ ...REQUIRED_SETTINGS, ...environment }));
}

describe('store credentials', () => {
  it('default to no verifier', () => {
    expect(createVerifiers({})).toEqual({ apple: null, google: null });
  });

  it.each([
    [{ APPLE_APP_ID: '123' }, 'must be set together'],
    [
      { APPLE_APP_ID: '123', APPLE_ROOT_CERTIFICATE_FILES: 'package.json' },
      'APPLE_ROOT_CERTIFICATE_FILES must list',
    ],
    [{ GOOGLE_SERVICE_ACCOUNT_FILE: 'package.json' }, 'GOOGLE_SERVICE_ACCOUNT_FILE must be'],
  ])('are refused at startup for %j', (environment, message) => {
    expect(() => createVerifiers(environment)).toThrow(message);
  });
});
