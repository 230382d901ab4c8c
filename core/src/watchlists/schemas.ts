import * as v from 'valibot';

import { SymbolSchema } from '../symbols';
import { InstantSchema } from '../time';

export const MAX_WATCHLIST_NAME_LENGTH = 40;

const PositionSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const UuidSchema = v.pipe(v.string(), v.uuid());

export const WatchlistNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.minLength(1),
  v.maxLength(MAX_WATCHLIST_NAME_LENGTH),
);

const WatchlistItemSchema = v.object({
  id: UuidSchema,
  watchlistId: UuidSchema,
  symbol: SymbolSchema,
  position: PositionSchema,
  addedAt: InstantSchema,
});
export type WatchlistItem = v.InferOutput<typeof WatchlistItemSchema>;

export const WatchlistSchema = v.object({
  id: UuidSchema,
  name: WatchlistNameSchema,
  position: PositionSchema,
  createdAt: InstantSchema,
  /** Ordered by `position`. */
  items: v.array(WatchlistItemSchema),
});
export type Watchlist = v.InferOutput<typeof WatchlistSchema>;
