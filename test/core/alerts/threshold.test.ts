import { parseThreshold } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

describe('parseThreshold', () => {
  it.each([
    ['4,5', '4.5'],
    ['4.50', '4.5'],
    ['$1,250.50', '1250.5'],
    ['1,250', '1250'],
    ['1.250', '1.25'],
    ['0,125', '0.125'],
    ['1.250,50 €', '1250.5'],
    [' 5 % ', '5'],
    ['.5', '0.5'],
    ['100.', '100'],
    ['0.00000001234', '0.00000001234'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseThreshold(text)).toBe(expected);
  });

  it.each(['abc', '', '.', '0', '0,00', '-5', '1e3', '1,2,3', '1.2.3', '1 2', '1234567890123'])(
    'refuses "%s"',
    (text) => {
      expect(parseThreshold(text)).toBeNull();
    },
  );
});
