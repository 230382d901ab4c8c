import * as v from 'valibot';

import { ChartRangeSchema } from '../market';
import { WidgetStyleSchema, type WidgetStyle } from '../settings';
import { isValidSymbol } from '../symbols';
import { InstantSchema } from '../time';
import { WIDGET_CATALOG, WIDGET_SIZES, WIDGET_TYPES, type WidgetType } from './catalog';

export const WIDGET_OPACITY_STEP = 5;

/** `auto` follows the style and the system appearance. `light` and `dark` name the text. */
export const WIDGET_TEXT_COLORS = ['auto', 'light', 'dark'] as const;

export const WIDGET_SORT_ORDERS = ['list', 'gainers', 'losers', 'symbol'] as const;
export type WidgetSortOrder = (typeof WIDGET_SORT_ORDERS)[number];

/** The part of a setup that decides what is drawn. */
export const WidgetOptionsSchema = v.object({
  type: v.picklist(WIDGET_TYPES),
  /** Null selects the type's default source. */
  sourceRef: v.nullable(v.pipe(v.string(), v.minLength(1), v.maxLength(40))),
  style: WidgetStyleSchema,
  opacity: v.pipe(v.number(), v.minValue(0), v.maxValue(100), v.multipleOf(WIDGET_OPACITY_STEP)),
  textColor: v.picklist(WIDGET_TEXT_COLORS),
  largerText: v.boolean(),
  chartRange: ChartRangeSchema,
  sortOrder: v.picklist(WIDGET_SORT_ORDERS),
});
export type WidgetOptions = v.InferOutput<typeof WidgetOptionsSchema>;

export const WidgetSetupSchema = v.pipe(
  v.object({
    ...WidgetOptionsSchema.entries,
    id: v.pipe(v.string(), v.uuid()),
    /** Unique within a type. On iOS, Edit Widget selects a setup by this number. */
    setupNumber: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
    /** The placed Android widget that shows this setup, if any. */
    widgetId: v.nullable(v.pipe(v.number(), v.safeInteger())),
    size: v.picklist(WIDGET_SIZES),
    updatedAt: InstantSchema,
  }),
  v.check((setup) => hasValidSource(setup), 'sourceRef must be a valid symbol'),
);
export type WidgetSetup = v.InferOutput<typeof WidgetSetupSchema>;

/** A malformed symbol would fail the quote request that every list and widget shares. */
export function hasValidSource({
  type,
  sourceRef,
}: Pick<WidgetOptions, 'type' | 'sourceRef'>): boolean {
  return (
    WIDGET_CATALOG[type].sourceKind !== 'symbol' || sourceRef === null || isValidSymbol(sourceRef)
  );
}

export function createDefaultWidgetOptions(type: WidgetType, style: WidgetStyle): WidgetOptions {
  return {
    type,
    sourceRef: null,
    style,
    opacity: 100,
    textColor: 'auto',
    largerText: false,
    chartRange: '1D',
    sortOrder: 'list',
  };
}
