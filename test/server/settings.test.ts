import { parseSettings } from '@tickpane/server/settings';
import { expect, it } from 'vitest';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/tickpane',
  MARKET_DATA_URL: 'http://127.0.0.1:8000',
};

it.each(Object.keys(REQUIRED_SETTINGS))('names a missing %s', (name) => {
  expect(() => parseSettings({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(`${name} is required`);
});

it('names an invalid setting', () => {
  expect(() => parseSettings({ ...REQUIRED_SETTINGS, PORT: 'http' })).toThrow(
    'PORT must be an integer from 0 to 65535',
  );
});

it("leaves an invalid setting's value out of the error", () => {
  expect(() =>
    parseSettings({ ...REQUIRED_SETTINGS, DATABASE_URL: 'mysql://app:hunter2@localhost' }),
  ).toThrow(/^DATABASE_URL must be a URL that starts with postgres:\/\/ or postgresql:\/\/$/);
});
