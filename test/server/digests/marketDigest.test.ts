import { DigestSchema, formatNumber, INDEX_SETS } from '@tickpane/core';
import * as v from 'valibot';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { MARKET_OPEN_INSTANT } from '../../fixtures/market';
import { setUpIsolatedStack, setUpSharedStack } from '../support/testStack';
import { AFTER_CLOSE_INSTANT } from './digestFacts';

const getDigest = async (stack, id = 'latest') => (await stack.app.inject(`/digests/${id}`)).json();

describe('the Market Digest job', () => {
  const stack = setUpIsolatedStack();

  async function runJobAt(...instants: string[]) {
    for (const instant of instants) {
      stack.clock.freezeAt(instant);
      await stack.jobs.runJob('write-market-digest');
    }
  }

  async function listDigestTimes() {
    const { rows } = await stack.context.database.query(
      'SELECT generated_at FROM market_digests ORDER BY 1',
    );
    return rows.map((row) => row.generated_at.toISOString().slice(5, 16));
  }

  const setOutage = (outage: boolean) =>
    stack.control.inject({ method: 'PUT', url: '/switches/market', body: { outage } });

  it('writes at first start, at midday and after the close, and at no other time', async () => {
    const times = ['16:00', '16:55', '17:00', '19:00', '21:10', '21:15', '23:00'];
    await runJobAt(
      ...times.map((time) => `2027-01-08T${time}Z`),
      '2027-01-09T17:00Z',
      '2027-01-11T15:00Z',
    );
    expect(await listDigestTimes()).toEqual(['01-08T16:00', '01-08T17:00', '01-08T21:15']);
  });

  it('follows an early close', async () => {
    await runJobAt('2027-11-26T17:00Z', '2027-11-26T18:15Z');
    expect((await getDigest(stack)).id).toBe('market-2027-11-26-close');
  });

  it('describes Friday when it first starts on a weekend', async () => {
    await runJobAt('2027-01-09T17:00Z');
    expect((await getDigest(stack)).body).toContain('on Friday,');
  });

  it('writes one digest when several runs overlap', async () => {
    await Promise.all([1, 2, 3].map(() => runJobAt(AFTER_CLOSE_INSTANT)));
    expect(await listDigestTimes()).toHaveLength(1);
  });

  it('keeps the last digest, with its date, until an outage ends', async () => {
    await runJobAt(MARKET_OPEN_INSTANT);
    await setOutage(true);
    await runJobAt(AFTER_CLOSE_INSTANT);
    expect((await getDigest(stack)).generatedAt).toBe(MARKET_OPEN_INSTANT);

    await setOutage(false);
    await runJobAt('2027-01-06T21:20Z');
    expect((await getDigest(stack)).id).toBe('market-2027-01-06-close');
  });

  it('does not report the last price before an outage as the close', async () => {
    await runJobAt('2027-01-06T20:50Z');
    await setOutage(true);

    await runJobAt(AFTER_CLOSE_INSTANT);

    expect(await listDigestTimes()).toEqual(['01-06T20:50']);
  });

  it('writes a digest without citations when only the news fails', async () => {
    for (const method of ['getMarketNews', 'getCompanyNews']) {
      vi.spyOn(stack.context.market, method).mockRejectedValue(new Error('Unavailable'));
    }
    await runJobAt(AFTER_CLOSE_INSTANT);
    expect(await getDigest(stack)).toMatchObject({ kind: 'market', citations: [] });
  });

  it('prunes digests after 30 days, except the newest', async () => {
    await runJobAt(MARKET_OPEN_INSTANT, AFTER_CLOSE_INSTANT);
    stack.clock.freezeAt('2027-02-06T00:00Z');
    await stack.jobs.runJob('prune-digests');
    expect(await listDigestTimes()).toEqual(['01-06T21:15']);
  });

  it('states only numbers that come from the quotes it read', async () => {
    const getQuotes = vi.spyOn(stack.context.market, 'getQuotes');
    await runJobAt(AFTER_CLOSE_INSTANT);
    const quotes = getQuotes.mock.settledResults.flatMap(({ value }) => [...value.values()]);
    const knownNumbers = quotes.flatMap(({ last, changePct }) => [
      formatNumber(last, 2),
      changePct.replace('-', ''),
    ]);
    knownNumbers.push(String(INDEX_SETS.sectors.members.length));

    const ownText = (await getDigest(stack)).body.replace(
      /“.*?”|\[\d\]|S&P 500|FTSE 100|Nikkei 225/g,
      '',
    );
    expect(knownNumbers).toEqual(expect.arrayContaining(ownText.match(/\d[\d,.]*\d/g)));
  });
});

describe('GET /digests/{id}', () => {
  const stack = setUpSharedStack({ now: AFTER_CLOSE_INSTANT });
  let digest;
  beforeEach(async () => {
    digest = await getDigest(stack);
  });

  it('serves `latest` with no session, even before the job has run', () => {
    expect(v.parse(DigestSchema, digest).indexMoves.map(({ name }) => name)).toEqual([
      'S&P 500',
      'Nasdaq',
      'Dow',
    ]);
  });

  it('returns a digest by its id', async () => {
    expect(await getDigest(stack, digest.id)).toEqual(digest);
  });

  it('numbers the citations in reading order', () => {
    expect(digest.body.match(/\[\d+\]/g)).toEqual(digest.citations.map(({ n }) => `[${n}]`));
  });

  it('cites only articles that the provider published', async () => {
    expect(digest.citations.length).toBeGreaterThan(1);
    for (const { url, source } of digest.citations) {
      expect((await stack.control.inject(new URL(url).pathname)).body).toContain(source);
    }
  });

  it.each(['market-2001-01-02-close', '%00', "'--"])('returns 404 for the id %s', async (id) => {
    expect((await getDigest(stack, id)).code).toBe('not_found');
  });
});
