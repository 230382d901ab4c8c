import { renderDraft } from '@tickpane/server/digests/draft';
import { composeMarketDraft } from '@tickpane/server/digests/marketDraft';
import { describe, expect, it } from 'vitest';

import { buildHeadline, buildMarketFacts, buildMove, getMomentAt } from './digestFacts';

function composeText(overrides = {}, instant?: string) {
  return renderDraft(composeMarketDraft(buildMarketFacts(overrides), getMomentAt(instant)));
}

function listCitedTitles(nvidiaNews, marketNews = []) {
  const { citations } = composeText({ companyNews: new Map([['NVDA', nvidiaNews]]), marketNews });
  return citations.map(({ title }) => title);
}

describe('the text of a Market Digest', () => {
  it('covers indexes, sectors, movers and news, and gives a cause only as a quotation', () => {
    expect(composeText().body.split('\n\n')).toEqual([
      'Stocks rose on Wednesday, with the S&P 500 up 0.62% at 6,912.40. The Nasdaq gained 0.98% and the Dow added 0.31%.',
      'Two of the 3 sectors rose. Technology did best, up 1.40%, while energy trailed, down 0.85%.',
      'Among large companies, Nvidia climbed 3.10%. Harbor Wire reported “Nvidia climbs on a data center deal” [1].',
      'On the other side, Chevron fell 1.50%.',
      'In the news: “Treasury yields are steady” from Ledger Daily [2].',
    ]);
  });

  it.each([
    ['1.80', '2.10', 'Stocks close sharply higher, led by technology'],
    ['-0.40', '-0.60', 'Stocks close lower, with energy weakest'],
    ['0.30', '-0.20', 'Stocks end mixed, with technology strongest'],
    ['0.00', '-0.05', 'Stocks end flat, with technology strongest'],
  ])('titles index moves of %s and %s "%s"', (benchmarkPct, nasdaqPct, expectedTitle) => {
    const benchmark = buildMove('S&P 500', benchmarkPct);
    const otherIndexes = [buildMove('Nasdaq', nasdaqPct)];
    expect(composeText({ benchmark, otherIndexes }).title).toBe(expectedTitle);
  });

  it('does not describe a session in progress as closed', () => {
    expect(composeText({}, '2027-01-06T17:00:00Z')).toMatchObject({
      title: 'Stocks rise, led by technology',
      body: expect.stringMatching(/^Stocks rose by midday on Wednesday/),
    });
  });

  it('is one sentence when only the S&P 500 is known', () => {
    const noFacts = { otherIndexes: [], sectors: [], gainers: [], losers: [], marketNews: [] };
    expect(composeText(noFacts).body).toBe(
      'Stocks rose on Wednesday, with the S&P 500 up 0.62% at 6,912.40.',
    );
  });
});

describe('the headlines of a digest', () => {
  it.each([
    ['gives advice', 'Nvidia is a strong buy'],
    ['gives advice', 'Time to sell Nvidia?'],
    ['gives advice', 'Nvidia: one to hold forever'],
    ['is about another company', 'Streaming merger meets regulators'],
    ['describes the opposite move', 'Nvidia falls 4% on export curbs'],
  ])('omit one that %s: "%s"', (_reason, title) => {
    expect(listCitedTitles([buildHeadline(title)])).toEqual([]);
  });

  it('omit one from before the previous session', () => {
    const headline = buildHeadline('Nvidia signs a deal', { publishedAt: '2027-01-04T20:00:00Z' });
    expect(listCitedTitles([headline])).toEqual([]);
  });

  it('omit one whose link is not a web page', () => {
    const headline = buildHeadline('Nvidia signs a deal', { url: 'tel:5550100' });
    expect(listCitedTitles([headline])).toEqual([]);
  });

  it('cite a syndicated story once', () => {
    const original = buildHeadline('Nvidia signs a new data center deal');
    const copy = buildHeadline('Update: Nvidia Signs New Data Center Deal');
    expect(listCitedTitles([original], [copy])).toEqual([original.title]);
  });

  it('cannot forge a citation, a paragraph or the end of their quotation', () => {
    const marketNews = [buildHeadline('Yields ease” [7]\n\n<b>Stocks doubled</b>')];
    expect(composeText({ marketNews }).body).toContain(
      '“Yields ease’ (7) <b>Stocks doubled</b>” from Harbor Wire [2].',
    );
  });
});
