import {
  formatCompact,
  formatMoney,
  formatPrice,
  formatPriceChange,
  formatSignedMoney,
  formatSignedPercent,
} from '@tickpane/core';
import { describe, expect, it } from 'vitest';

describe('formatPrice', () => {
  it.each([
    ['SHIB-USD', 'USD', '0.00001234', '0.00001234'],
    ['SOHO', 'USD', '0.8401', '0.8401'],
    ['SOHO', 'USD', '0.5', '0.50'],
    ['EURUSD=X', 'USD', '1.0912', '1.0912'],
    ['JPY=X', 'JPY', '150.253', '150.25'],
    ['AAPL', 'USD', '291.1300048828125', '291.13'],
    ['BRK-A', 'USD', '712345', '712,345.00'],
    ['VOD.L', 'GBp', '250', '250.00p'],
    ['VOD.L', 'GBX', '250', '250.00p'],
    ['VUSA.L', 'GBP', '250', '250.00'],
  ])('shows %s in %s at %s as %s', (symbol, currency, price, expected) => {
    expect(formatPrice(price, { symbol, currency })).toBe(expected);
  });

  it('shows a dash for a missing price', () => {
    expect(formatPrice(null, { symbol: 'AAPL', currency: 'USD' })).toBe('—');
  });
});

describe('formatPriceChange', () => {
  it('uses the precision of the price, not of the change', () => {
    expect(formatPriceChange('244.6', '244.5312', { symbol: 'AAPL', currency: 'USD' })).toBe(
      '+0.07',
    );
  });
});

describe('formatSignedPercent', () => {
  it.each([
    ['1.01', '+1.01%'],
    ['-2.03', '−2.03%'],
    ['-0.001', '0.00%'],
    ['0.001', '0.00%'],
    [null, '—'],
  ])('shows %s as %s', (percent, expected) => {
    expect(formatSignedPercent(percent)).toBe(expected);
  });
});

describe('formatMoney', () => {
  it.each([
    ['1250.5', 'USD', '$1,250.50'],
    ['-20', 'GBP', '−£20.00'],
    ['150000', 'JPY', '¥150,000'],
    ['300', 'CHF', 'CHF 300.00'],
  ])('shows %s %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });

  it('puts the plus sign before the currency sign', () => {
    expect(formatSignedMoney('675', 'USD')).toBe('+$675.00');
  });
});

describe('formatCompact', () => {
  it.each([
    [950, '950'],
    [999_950, '1M'],
    [40_896_227, '40.9M'],
    [3_674_405_666_816, '3.67T'],
  ])('shows %d as %s', (value, expected) => {
    expect(formatCompact(value)).toBe(expected);
  });
});
