import { DAY_MS, toInstant, type Digest } from '@tickpane/core';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { renderDraft } from './draft';
import { composeMarketDraft } from './marketDraft';
import { loadMarketFacts, toIndexMove } from './marketFacts';
import { rewordDraft } from './rewording';
import { getMarketDigestId, getMarketDueTime, getSessionMoment, isWrittenSince } from './schedule';

const RETENTION_MS = 30 * DAY_MS;

export async function findMarketDigest(database: Queryable, id: string): Promise<Digest | null> {
  const { rows } = await database.query<{ content: Digest }>(
    'SELECT content FROM market_digests WHERE id = $1',
    [id],
  );
  return rows[0]?.content ?? null;
}

export async function findLatestMarketDigest(database: Queryable): Promise<Digest | null> {
  const { rows } = await database.query<{ content: Digest }>(
    'SELECT content FROM market_digests ORDER BY generated_at DESC LIMIT 1',
  );
  return rows[0]?.content ?? null;
}

/** Does nothing unless a digest is due and prices are current. The next run tries again. */
export async function writeMarketDigest(context: ServerContext): Promise<void> {
  const { database, market, clock } = context;
  const moment = getSessionMoment(market.calendar, clock.now());
  if (isWrittenSince(await findLatestMarketDigest(database), getMarketDueTime(moment))) return;

  const facts = await loadMarketFacts(market, moment);
  if (!facts) return;
  const digest: Digest = {
    id: getMarketDigestId(moment),
    kind: 'market',
    userId: null,
    generatedAt: toInstant(moment.now),
    sessionDate: moment.session.date,
    ...renderDraft(await rewordDraft(context, composeMarketDraft(facts, moment))),
    indexMoves: [facts.benchmark, ...facts.otherIndexes].map(toIndexMove),
  };
  await database.query(
    'INSERT INTO market_digests (id, generated_at, content) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [digest.id, digest.generatedAt, digest],
  );
}

/** Always keeps the newest digest, however old it is. */
export async function pruneMarketDigests({ database, clock }: ServerContext): Promise<void> {
  await database.query(
    `DELETE FROM market_digests
     WHERE generated_at < least($1, (SELECT max(generated_at) FROM market_digests))`,
    [toInstant(clock.now() - RETENTION_MS)],
  );
}
