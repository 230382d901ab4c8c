import {
  FREE_WIDGET_TYPES,
  getWidgetNeeds,
  IosTimelineRequestSchema,
  resolveWidgetSourceRef,
  type IosTimelineInput,
  type IosTimelineRequest,
  type WidgetData,
  type WidgetOptions,
  type WidgetType,
} from '@tickpane/core';
import * as v from 'valibot';

import type { WidgetPublication } from '@/services/widgetHost/widgetHost';

import { listNumberedSetups } from '../numberedSetups';

/** The setups of `type` with their sources resolved, and only the data that they show. */
export function buildTimelineInput(
  type: WidgetType,
  publication: WidgetPublication,
  screenWidth: number,
): IosTimelineInput {
  const setups = listNumberedSetups(type, publication).map((setup) => ({
    ...setup,
    sourceRef: resolveWidgetSourceRef(setup, publication.data.watchlists),
  }));
  return { type, setups, data: selectNeededData(setups, publication.data), screenWidth };
}

/** Null if the timeline may hold portfolio or AI content, which only the app can publish. */
export function buildTimelineRequest(
  { type, setups, data, screenWidth }: IosTimelineInput,
  timeZone: string,
): IosTimelineRequest | null {
  if (data.portfolioDigest || !FREE_WIDGET_TYPES.includes(type)) return null;

  const { watchlists, changeColors } = data;
  const request = { type, setups, watchlists, changeColors, screenWidth, timeZone };
  // Parsing drops the fields that the server does not need, such as setup ids.
  return v.parse(IosTimelineRequestSchema, request);
}

function selectNeededData(setups: readonly WidgetOptions[], data: WidgetData): WidgetData {
  const needs = getWidgetNeeds(setups, data);
  return {
    ...data,
    watchlists: data.watchlists.filter(({ id }) => setups.some((setup) => setup.sourceRef === id)),
    quotes: pickEntries(data.quotes, needs.symbols),
    bars: data.bars.filter((series) =>
      needs.bars.some(({ symbol, range }) => symbol === series.symbol && range === series.range),
    ),
    companyNews: pickEntries(data.companyNews, needs.newsSymbols),
    marketStatus: needs.marketStatus ? data.marketStatus : null,
    marketNews: needs.marketNews ? data.marketNews : [],
    marketDigest: needs.marketDigest ? data.marketDigest : null,
    portfolio: needs.portfolio ? data.portfolio : null,
    portfolioNews: needs.portfolio ? data.portfolioNews : [],
    portfolioDigest: needs.portfolioDigest ? data.portfolioDigest : null,
  };
}

function pickEntries<Value>(
  record: Readonly<Record<string, Value>>,
  keys: readonly string[],
): Record<string, Value | undefined> {
  return Object.fromEntries(keys.map((key) => [key, record[key]]));
}
