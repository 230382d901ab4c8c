import { readFileSync } from 'node:fs';
import { parseBackup, serializeBackup } from '@tickpane/core';
import { expect, it } from 'vitest';

const VERSION_1_JSON = readFileSync(
  new URL('../fixtures/released/backup-v1.json', import.meta.url),
  'utf8',
);
const VERSION_1_FILE = JSON.parse(VERSION_1_JSON);

it('reads a version 1 file without losing a field', () => {
  expect(JSON.parse(serializeBackup(parseBackup(VERSION_1_JSON)))).toEqual(VERSION_1_FILE);
});

it('writes no field that the format does not name', () => {
  const backup = { ...parseBackup(VERSION_1_JSON), token: 'secret' };
  expect(serializeBackup(backup)).not.toContain('secret');
});

it.each([
  ['a truncated file', VERSION_1_JSON.slice(0, 300), 'notBackup'],
  ["another app's file", '{"version":1}', 'notBackup'],
  ['a file with an invalid record', VERSION_1_JSON.replace('"above"', '"around"'), 'damagedBackup'],
  ['a newer file', JSON.stringify({ ...VERSION_1_FILE, version: 2 }), 'newerBackup'],
])('refuses %s', (_label, json, code) => {
  expect(() => parseBackup(json)).toThrow(expect.objectContaining({ code }));
});
