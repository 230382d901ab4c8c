import { computeChangePercent, roundDecimal } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

describe('computeChangePercent', () => {
  it.each([
    ['200', '202.01', '1.01'],
    ['200', '197.99', '-1.01'],
    ['3.00', '3.15', '5.00'],
    ['100', '99.999', '0.00'],
  ])('from %s to %s is %s', (base, value, expected) => {
    expect(computeChangePercent(value, base)).toBe(expected);
  });

  it.each(['0', null])('is null for a base of %s', (base) => {
    expect(computeChangePercent('10', base)).toBeNull();
  });
});

describe('roundDecimal', () => {
  it.each([
    ['1.005', '1.01'],
    ['-1.005', '-1.01'],
  ])('rounds %s away from zero', (value, expected) => {
    expect(roundDecimal(value, 2)).toBe(expected);
  });
});
