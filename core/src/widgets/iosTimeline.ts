import * as v from 'valibot';

import type { TimeContext } from '../time';
import { APP_LINK_PREFIX } from './appLinks';
import { buildWidgetTree } from './buildTree';
import { LOCK_SCREEN_FAMILIES, WIDGET_CATALOG, WIDGET_SIZES, type WidgetType } from './catalog';
import { CHART_AREA_OPACITY, CHART_BASELINE_DASH, CHART_BASELINE_WIDTH } from './chartPaths';
import type { WidgetData } from './data';
import { IOS_SYSTEM_FONT_WEIGHTS } from './fonts';
import { getIosWidgetDimensions, IOS_FAMILY_NAMES } from './iosFamilies';
import { buildLockScreenTree } from './lockScreen';
import type { WidgetOptions } from './setup';
import { getSetupKey } from './setupNumbers';
import { getWidgetTimeline } from './timeline';
import type { WidgetTree } from './tree';

export type NumberedWidgetOptions = WidgetOptions & { readonly setupNumber: number };

/** Values for the iOS layout function, which runs as a string and cannot import them. */
const LAYOUT_CONSTANTS = {
  linkPrefix: APP_LINK_PREFIX,
  systemFontWeights: IOS_SYSTEM_FONT_WEIGHTS,
  areaOpacity: CHART_AREA_OPACITY,
  baselineWidth: CHART_BASELINE_WIDTH,
  baselineDash: CHART_BASELINE_DASH,
};
export type IosLayoutConstants = typeof LAYOUT_CONSTANTS;

// Entries are stored in UserDefaults, which cannot hold null. Trees are JSON strings so that the
// extension parses only the one that it draws.
const IosEntryPropsSchema = v.object({
  /** Serialized `WidgetTree`s by setup key, then by WidgetKit family. */
  trees: v.record(v.string(), v.record(v.string(), v.string())),
  /** Serialized `IosLayoutConstants`. */
  constants: v.string(),
  type: v.string(),
  /** See `getDataTimestamp`. */
  dataTimestamp: v.number(),
});
export type IosEntryProps = v.InferOutput<typeof IosEntryPropsSchema>;

export const IosTimelineSchema = v.array(
  v.object({ timestamp: v.number(), props: IosEntryPropsSchema }),
);
export type IosTimeline = v.InferOutput<typeof IosTimelineSchema>;

export interface IosTimelineInput {
  readonly type: WidgetType;
  readonly setups: readonly NumberedWidgetOptions[];
  /** Only what `setups` need, since all of it counts toward `dataTimestamp`. */
  readonly data: WidgetData;
  readonly screenWidth: number;
}

/**
 * The entries of one widget type, in the format that expo-widgets stores. They hold up to 288
 * trees, so `yieldToEventLoop` is awaited before each setup of each entry.
 */
export async function buildIosTimeline(
  input: IosTimelineInput,
  time: TimeContext,
  yieldToEventLoop: () => Promise<void>,
): Promise<IosTimeline> {
  const { type, setups, data } = input;
  const constants = JSON.stringify(LAYOUT_CONSTANTS);
  const dataTimestamp = getDataTimestamp(data);
  const timeline: IosTimeline = [];
  for (const timestamp of getWidgetTimeline(setups, data, time)) {
    const entryTime = { ...time, now: timestamp };
    const trees: IosEntryProps['trees'] = {};
    for (const setup of setups) {
      await yieldToEventLoop();
      trees[getSetupKey(setup.setupNumber)] = serializeFamilyTrees(setup, input, entryTime);
    }
    timeline.push({ timestamp, props: { trees, constants, type, dataTimestamp } });
  }
  return timeline;
}

function serializeFamilyTrees(
  options: WidgetOptions,
  { data, screenWidth }: IosTimelineInput,
  time: TimeContext,
): Record<string, string> {
  const trees: Record<string, string> = {};
  for (const size of WIDGET_SIZES) {
    const tree = buildWidgetTree(options, data, getIosWidgetDimensions(size, screenWidth), time);
    trees[IOS_FAMILY_NAMES[size]] = serializeTree(tree);
  }
  if (!WIDGET_CATALOG[options.type].supportsLockScreen) return trees;

  for (const family of LOCK_SCREEN_FAMILIES) {
    const tree = buildLockScreenTree(options, data, family, time);
    trees[IOS_FAMILY_NAMES[family]] = serializeTree(tree);
  }
  return trees;
}

/** One non-ASCII character doubles a string's size in UserDefaults, which holds at most 4 MB. */
function serializeTree(tree: WidgetTree): string {
  return JSON.stringify(tree).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** The epoch milliseconds of the newest quote, headline or digest, or 0 with none. */
export function getDataTimestamp({ quotes, marketNews, marketDigest }: WidgetData): number {
  const instants = [
    ...Object.values(quotes).map((quote) => quote?.asOf),
    ...marketNews.map((item) => item.publishedAt),
    marketDigest?.generatedAt,
  ];
  return Math.max(...instants.map((instant) => (instant ? Date.parse(instant) : 0)));
}
