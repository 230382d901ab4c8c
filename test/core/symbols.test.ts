import { isValidSymbol, normalizeSymbol } from '@tickpane/core';
import { describe, expect, it } from 'vitest';

describe('normalizeSymbol', () => {
  it.each(['BRK.B', 'brk-b', 'BRK/B', ' brk.b '])('spells %j as BRK-B', (text) => {
    expect(normalizeSymbol(text)).toBe('BRK-B');
  });

  it.each(['VOD.L', '7203.T', 'M&M.NS', '^GSPC', 'EURUSD=X'])('leaves %s unchanged', (symbol) => {
    expect(normalizeSymbol(symbol)).toBe(symbol);
  });

  it('converts a share class before an exchange suffix', () => {
    expect(normalizeSymbol('bt.a.l')).toBe('BT-A.L');
  });
});

describe('isValidSymbol', () => {
  it.each(['A', 'M&M.NS', '^GSPC', 'EURUSD=X', '0700.HK'])('accepts %s', (symbol) => {
    expect(isValidSymbol(symbol)).toBe(true);
  });

  it.each(['', 'A B', 'A"B', '..', 'A,B', 'A'.repeat(21)])('rejects %j', (symbol) => {
    expect(isValidSymbol(symbol)).toBe(false);
  });
});
