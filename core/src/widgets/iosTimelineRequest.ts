import * as v from 'valibot';

import { ChangeColorSchemeSchema } from '../settings';
import { SymbolSchema } from '../symbols';
import { TIER_RULES } from '../tiers';
import { WatchlistNameSchema, WatchlistSchema } from '../watchlists';
import { WIDGET_CATALOG, WIDGET_TYPES } from './catalog';
import { hasValidSource, WidgetOptionsSchema } from './setup';
import { WIDGET_SETUP_NUMBERS } from './setupNumbers';

export const IOS_TIMELINE_PATH = '/widgets/timeline';

/** The types that show only public data, so that the server can draw them without a session. */
export const FREE_WIDGET_TYPES = WIDGET_TYPES.filter(
  (type) => !WIDGET_CATALOG[type].requiredFeature,
);

const MAX_SETUP_COUNT = WIDGET_SETUP_NUMBERS.length;

const NumberedWidgetOptionsSchema = v.object({
  ...v.omit(WidgetOptionsSchema, ['type']).entries,
  setupNumber: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_SETUP_COUNT)),
});

const RequestWatchlistSchema = v.object({
  id: WatchlistSchema.entries.id,
  name: WatchlistNameSchema,
  symbols: v.pipe(v.array(SymbolSchema), v.maxLength(TIER_RULES.ai.maxSymbolsPerWatchlist)),
});

/** What the iOS widget extension sends to have one type's timeline built from current data. */
export const IosTimelineRequestSchema = v.pipe(
  v.object({
    type: v.picklist(FREE_WIDGET_TYPES),
    setups: v.pipe(
      v.array(NumberedWidgetOptionsSchema),
      v.minLength(1),
      v.maxLength(MAX_SETUP_COUNT),
    ),
    /** Only the lists that `setups` show. */
    watchlists: v.pipe(v.array(RequestWatchlistSchema), v.maxLength(MAX_SETUP_COUNT)),
    changeColors: ChangeColorSchemeSchema,
    /** The shorter side of the screen, in points. */
    screenWidth: v.pipe(v.number(), v.minValue(0)),
    /** An IANA name. */
    timeZone: v.pipe(v.string(), v.maxLength(64)),
  }),
  v.check(
    ({ type, setups }) => setups.every(({ sourceRef }) => hasValidSource({ type, sourceRef })),
    'Each sourceRef must be a valid symbol',
  ),
);
export type IosTimelineRequest = v.InferOutput<typeof IosTimelineRequestSchema>;
