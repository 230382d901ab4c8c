import * as v from 'valibot';

import { DecimalSchema } from '../decimal';
import { InstantSchema } from '../time';

export const CitationSchema = v.object({
  n: v.number(),
  title: v.string(),
  source: v.string(),
  url: v.string(),
});
export type Citation = v.InferOutput<typeof CitationSchema>;

export const DigestSchema = v.object({
  id: v.string(),
  kind: v.picklist(['market', 'portfolio']),
  userId: v.nullable(v.string()),
  generatedAt: InstantSchema,
  title: v.string(),
  /** Plain text. Paragraphs are separated by a blank line and citations are written `[n]`. */
  body: v.string(),
  citations: v.array(CitationSchema),
  indexMoves: v.array(v.object({ symbol: v.string(), name: v.string(), changePct: DecimalSchema })),
});
export type Digest = v.InferOutput<typeof DigestSchema>;
