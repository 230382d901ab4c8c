import * as v from 'valibot';

import { DecimalSchema } from '../decimal';
import { InstantSchema, IsoDateSchema } from '../time';

/** In `GET /digests/{id}` and `digest/{id}` links, the newest Market Digest. */
export const LATEST_DIGEST_ID = 'latest';

/** The caller's current Portfolio Digest. Also the prefix of every Portfolio Digest's id. */
export const PORTFOLIO_DIGEST_ID = 'portfolio';

export function isPortfolioDigestId(id: string): boolean {
  return id.startsWith(PORTFOLIO_DIGEST_ID);
}

const CitationSchema = v.object({
  n: v.number(),
  title: v.string(),
  source: v.string(),
  url: v.string(),
});
export type Citation = v.InferOutput<typeof CitationSchema>;

const IndexMoveSchema = v.object({
  symbol: v.string(),
  name: v.string(),
  changePct: DecimalSchema,
});
export type IndexMove = v.InferOutput<typeof IndexMoveSchema>;

export const DigestSchema = v.object({
  id: v.string(),
  kind: v.picklist(['market', 'portfolio']),
  userId: v.nullable(v.string()),
  generatedAt: InstantSchema,
  /** The trading day that the digest describes. */
  sessionDate: IsoDateSchema,
  title: v.string(),
  /** Plain text. Paragraphs are separated by a blank line and citations are written `[n]`. */
  body: v.string(),
  citations: v.array(CitationSchema),
  indexMoves: v.array(IndexMoveSchema),
});
export type Digest = v.InferOutput<typeof DigestSchema>;

/** `points` are percentage points of the day's return, and null when that return is undefined. */
const contributionEntries = { amount: DecimalSchema, points: v.nullable(DecimalSchema) };

/** The `holding` and `otherHoldings` notes sum exactly to `dayGain` and to `dayReturnPct`. */
const AttributionNoteSchema = v.variant('kind', [
  v.object({
    kind: v.literal('holding'),
    symbol: v.string(),
    name: v.string(),
    changePct: v.nullable(DecimalSchema),
    ...contributionEntries,
  }),
  v.object({ kind: v.literal('otherHoldings'), holdingCount: v.number(), ...contributionEntries }),
  v.object({ kind: v.literal('benchmark'), changePct: DecimalSchema, points: DecimalSchema }),
  v.object({ kind: v.literal('concentration'), name: v.string(), percent: DecimalSchema }),
  v.object({ kind: v.literal('netDeposits'), amount: DecimalSchema }),
  v.object({ kind: v.literal('unpriced'), holdingCount: v.number() }),
  v.object({ kind: v.literal('excludedBoxes'), groupCount: v.number() }),
]);
export type AttributionNote = v.InferOutput<typeof AttributionNoteSchema>;

/**
 * `title` and `body` state percentages only. Money appears in `dayGain` and the notes' `amount`,
 * so Hide amounts never has to edit prose.
 */
export const PortfolioDigestSchema = v.object({
  ...DigestSchema.entries,
  currency: v.string(),
  dayGain: DecimalSchema,
  dayReturnPct: v.nullable(DecimalSchema),
  notes: v.array(AttributionNoteSchema),
});
export type PortfolioDigest = v.InferOutput<typeof PortfolioDigestSchema>;
