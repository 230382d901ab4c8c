import { setImmediate } from 'node:timers/promises';

import {
  buildIosTimeline,
  IOS_TIMELINE_PATH,
  IosTimelineRequestSchema,
  IosTimelineSchema,
  type TimeContext,
} from '@tickpane/core';
import { IANAZone } from 'luxon';

import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/validation';
import { loadWidgetData } from './loadWidgetData';

/** Fits six setups on six full lists of the longest symbols. */
const MAX_BODY_BYTES = 32 * 1024;

export function registerWidgetRoutes(app: App, context: ServerContext): void {
  app.post(
    IOS_TIMELINE_PATH,
    {
      bodyLimit: MAX_BODY_BYTES,
      schema: {
        summary: 'Build the timeline of a free iOS widget type. The request is not stored',
        body: IosTimelineRequestSchema,
        response: { 200: IosTimelineSchema },
      },
    },
    async (request) => {
      const { type, watchlists, changeColors, screenWidth, timeZone } = request.body;
      const getUtcOffsetMinutes = createOffsetLookup(timeZone);
      const setups = request.body.setups.map((setup) => ({ ...setup, type }));
      const data = await loadWidgetData(context, setups, { watchlists, changeColors });
      const time = { now: context.clock.now(), getUtcOffsetMinutes };
      return buildIosTimeline({ type, setups, data, screenWidth }, time, setImmediate);
    },
  );
}

function createOffsetLookup(timeZone: string): TimeContext['getUtcOffsetMinutes'] {
  // Luxon caches a formatter for each spelling of a name, so one case keeps that cache bounded.
  const zone = new IANAZone(timeZone.toLowerCase());
  if (!zone.isValid) {
    throw new HttpError(400, 'invalid_request', `timeZone: "${timeZone}" is not an IANA time zone`);
  }
  // A lookup formats a date, and every tree asks for the same few instants.
  const offsets: Record<number, number> = {};
  return (epochMs) => (offsets[epochMs] ??= zone.offset(epochMs));
}
