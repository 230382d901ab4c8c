import {
  buildLockScreenTree,
  FREE_ENTITLEMENT,
  listWidgetTexts,
  WIDGET_SIZES,
} from '@tickpane/core';
import { describe, expect, test } from 'vitest';

import { buildWidgetOptions } from '../../fixtures/widgets';
import {
  buildAllVariants,
  buildTexts,
  buildTree,
  getTimeAt,
  listLinks,
  SAMPLE_DATA,
  SMALLEST_SIZES,
} from './sampleTrees';

describe('Market Status', () => {
  test.each([
    ['2027-01-06T16:00:00Z', 'Open', 'Closes 4:00 PM'],
    ['2027-01-06T21:00:00Z', 'After hours', 'Ends 8:00 PM'],
    ['2027-01-07T02:00:00Z', 'Closed', 'Opens Thu 9:30 AM'],
    ['2027-01-07T10:00:00Z', 'Pre-market', 'Opens 9:30 AM'],
  ])('advances a cached status to %s', (now, state, nextChange) => {
    expect(buildTexts('marketStatus', { size: 'small', now }).slice(1, 3)).toEqual([
      state,
      nextChange,
    ]);
  });

  test('shows a dash rather than Closed once the cached schedule runs out', () => {
    const texts = buildTexts('marketStatus', { now: '2027-02-01T16:00:00Z' });

    expect(texts).toEqual(['US Market', '—', 'Open the app to update']);
  });

  test('adds the next holiday when large', () => {
    expect(buildTexts('marketStatus', { size: 'large' })).toContain('Closed Mon, Jan 18');
  });
});

test.each([
  ['small', 1],
  ['medium', 2],
  ['large', 5],
])('the smallest %s Market News shows %i whole headlines', (size, expectedCount) => {
  const text = buildTexts('marketNews', { size: SMALLEST_SIZES[size] }).join(' ');

  expect(SAMPLE_DATA.marketNews.filter(({ title }) => text.includes(title))).toHaveLength(
    expectedCount,
  );
});

test('Market News labels its time as that of the latest story', () => {
  const marketNews = [{ ...SAMPLE_DATA.marketNews[0], publishedAt: '2027-01-06T09:40:00Z' }];

  expect(buildTexts('marketNews', { data: { marketNews } })).toContain('latest story 4:40 AM');
});

describe('Digest', () => {
  test('opens the latest digest when none is cached', () => {
    expect(buildTree('digest', { data: { marketDigest: null } }).link).toBe('/digest/latest');
  });

  test('names its sources instead of showing citation markers', () => {
    const text = buildTexts('digest', { size: 'large', data: { portfolioDigest: null } }).join(' ');

    expect(text).toContain('data center deal”.');
    expect(text).toContain('Sources: Harbor Wire, Ledger Daily');
  });

  test('links the AI section to the Portfolio Digest in every size and style', () => {
    for (const tree of buildAllVariants('digest'))
      expect(listLinks(tree)).toEqual(['/digest/portfolio']);
  });

  test.each(WIDGET_SIZES)('names the day of a %s AI section from an earlier session', (size) => {
    const portfolioDigest = { ...SAMPLE_DATA.portfolioDigest, sessionDate: '2027-01-05' };

    expect(buildTexts('digest', { size, data: { portfolioDigest } })).toContain('Tue portfolio');
  });

  test.each(WIDGET_SIZES)('locks the %s AI section after a downgrade', (size) => {
    const tree = buildTree('digest', {
      size,
      data: { entitlement: { ...FREE_ENTITLEMENT, tier: 'live' } },
    });

    expect(listWidgetTexts(tree)).toContain('Upgrade to view');
    expect(listLinks(tree)).toEqual(['/plans']);
    expect(JSON.stringify(tree)).not.toContain('0.84%');
  });

  test('has no AI section for someone who never had one', () => {
    const data = { entitlement: FREE_ENTITLEMENT, portfolioDigest: null };

    expect(listLinks(buildTree('digest', { data }))).toEqual([]);
  });
});

describe('lock screen', () => {
  function buildLockScreenTexts(type, family, now) {
    return listWidgetTexts(
      buildLockScreenTree(buildWidgetOptions({ type }), SAMPLE_DATA, family, getTimeAt(now)),
    );
  }

  test.each([
    ['singleStock', 'inline', ['AAPL 244.60 +1.27%']],
    ['singleStock', 'circular', ['AAPL', '244.60', '+1.27%']],
    ['singleStock', 'rectangular', ['AAPL', '+1.27%', '244.60', 'as of 11:00 AM']],
    ['marketStatus', 'inline', ['Open · Closes 4:00 PM']],
    ['marketStatus', 'circular', ['US Market', 'Open', '4:00 PM']],
    ['marketStatus', 'rectangular', ['US Market', 'Open', 'Closes 4:00 PM']],
  ])('lays out %s as %s', (type, family, expectedTexts) => {
    expect(buildLockScreenTexts(type, family)).toEqual(expectedTexts);
  });

  test('gives the time of a stale inline price, which cannot be dimmed', () => {
    expect(buildLockScreenTexts('singleStock', 'inline', '2027-01-06T18:00:00Z')).toEqual([
      'AAPL 244.60 · 11:00 AM',
    ]);
  });
});
