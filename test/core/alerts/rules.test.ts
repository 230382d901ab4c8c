import {
  buildAlertNotification,
  describeAlertRule,
  getUnlockedAlertIds,
  isRuleMet,
} from '@tickpane/core';
import { describe, expect, it } from 'vitest';

import { buildAlertEvent, buildAlertRule } from '../../fixtures/alerts';

describe('describeAlertRule', () => {
  it.each([
    ['price', 'above', '1250.5', 'AAPL rises to 1,250.50 or higher'],
    ['price', 'below', '90', 'AAPL falls to 90.00 or lower'],
    ['percent', 'above', '4.5', 'AAPL is up 4.5% or more in a day'],
    ['percent', 'below', '5', 'AAPL is down 5% or more in a day'],
  ] as const)('words %s %s %s', (type, comparator, threshold, expected) => {
    expect(describeAlertRule(buildAlertRule({ type, comparator, threshold }), 'USD')).toBe(
      expected,
    );
  });

  it('does not round the threshold', () => {
    expect(describeAlertRule(buildAlertRule({ threshold: '100.005' }), 'USD')).toContain('100.005');
  });

  it('marks a price in pence', () => {
    expect(describeAlertRule(buildAlertRule({ threshold: '250' }), 'GBp')).toContain('250.00p');
  });
});

describe('buildAlertNotification', () => {
  it('states the threshold and the quote that reached it', () => {
    expect(buildAlertNotification(buildAlertEvent('a1'))).toEqual({
      title: 'AAPL rose to 100.00',
      body: 'Traded at 101.00, +2.02% on the day',
      data: { eventId: 'a1:2027-01-06', symbol: 'AAPL' },
    });
  });

  it('omits an unknown change', () => {
    const event = buildAlertEvent('a1', { changePct: null });
    expect(buildAlertNotification(event).body).toBe('Traded at 101.00');
  });
});

describe('isRuleMet', () => {
  it.each([
    ['above', '99.99', false],
    ['above', '100', true],
    ['below', '100', true],
    ['below', '100.01', false],
  ] as const)('price %s 100 at %s is %s', (comparator, last, expected) => {
    expect(isRuleMet(buildAlertRule({ comparator }), { last, changePct: null })).toBe(expected);
  });

  it.each([
    ['above', '5.00', true],
    ['above', '-6.00', false],
    ['below', '-5.00', true],
    ['below', '4.00', false],
    ['below', null, false],
  ] as const)('percent %s 5 at %s is %s', (comparator, changePct, expected) => {
    const rule = buildAlertRule({ type: 'percent', comparator, threshold: '5' });
    expect(isRuleMet(rule, { last: '1', changePct })).toBe(expected);
  });
});

describe('getUnlockedAlertIds', () => {
  const priceAlerts = Array.from({ length: 12 }, (_, index) => ({
    id: `p${index}`,
    type: 'price' as const,
  }));
  const alerts = [{ id: 'sentence', type: 'nl' as const }, ...priceAlerts];

  it('does not count a locked natural-language alert against the limit', () => {
    expect(getUnlockedAlertIds(alerts, 'free')).toEqual(
      priceAlerts.slice(0, 10).map(({ id }) => id),
    );
  });

  it.each([
    ['live', false],
    ['ai', true],
  ] as const)('on %s, unlocks natural-language alerts: %s', (tier, expected) => {
    expect(getUnlockedAlertIds(alerts, tier).includes('sentence')).toBe(expected);
  });
});
