import {
  buildIosTimeline,
  getDataTimestamp,
  HOUR_MS,
  IOS_TIMELINE_PATH,
  WIDGET_CATALOG,
  type IosEntryProps,
  type IosTimelineInput,
  type RefreshMinutes,
  type WidgetType,
} from '@tickpane/core';
import { createWidget } from 'expo-widgets';
import { Dimensions } from 'react-native';
import { shallow } from 'zustand/shallow';

import { getServices } from '@/services/registry';
import type { WidgetPublication } from '@/services/widgetHost/widgetHost';

import { renderIosWidget, type SetupConfiguration } from './layout';
import { buildTimelineInput, buildTimelineRequest } from './timelineInput';

/** Read from the first entry by plugins/ios/TimelineRefresh.swift. */
interface StoredRefresh {
  readonly url: string;
  readonly body: string;
  readonly intervalSeconds: number;
}

type StoredProps = IosEntryProps & { readonly refresh?: StoredRefresh };

/** Returns a function that brings the stored timeline of `type` up to date with a publication. */
export function createTimelinePublisher(
  type: WidgetType,
): (publication: WidgetPublication) => Promise<void> {
  const { nativeName } = WIDGET_CATALOG[type];
  const widget = createWidget<StoredProps, SetupConfiguration>(nativeName, renderIosWidget);
  let publishedFingerprint = '';

  /** True if the extension has fetched the same setups with newer data than the app has cached. */
  async function isStoredNewer(input: IosTimelineInput, refresh: StoredRefresh): Promise<boolean> {
    const [storedEntry] = await widget.getTimeline();
    if (!storedEntry || !shallow(storedEntry.props.refresh, refresh)) return false;
    return storedEntry.props.dataTimestamp > getDataTimestamp(input.data);
  }

  async function storeTimeline(
    input: IosTimelineInput,
    { time, settings }: WidgetPublication,
  ): Promise<void> {
    const refresh = buildStoredRefresh(input, settings.refreshMinutes);
    if (refresh && (await isStoredNewer(input, refresh))) return;

    const timeline = await buildIosTimeline(input, time, yieldToEventLoop);
    widget.updateTimeline(
      timeline.map(({ timestamp, props }, index) => ({
        date: new Date(timestamp),
        props: index === 0 && refresh ? { ...props, refresh } : props,
      })),
    );
  }

  return async function publishTimeline(publication) {
    await yieldToEventLoop();
    const { time, settings } = publication;
    const screen = Dimensions.get('screen');
    const input = buildTimelineInput(type, publication, Math.min(screen.width, screen.height));

    // A timeline costs dozens of trees and a share of WidgetKit's reload budget. Unchanged inputs
    // are rebuilt once an hour, which extends the scheduled entries.
    const clockState = [Math.floor(time.now / HOUR_MS), time.getUtcOffsetMinutes(time.now)];
    const fingerprint = JSON.stringify([input, settings.refreshMinutes, clockState]);
    if (fingerprint === publishedFingerprint) return;

    await storeTimeline(input, publication);
    publishedFingerprint = fingerprint;
  };
}

function buildStoredRefresh(
  input: IosTimelineInput,
  refreshMinutes: RefreshMinutes,
): StoredRefresh | null {
  if (refreshMinutes === 0) return null;
  const request = buildTimelineRequest(input, Intl.DateTimeFormat().resolvedOptions().timeZone);
  if (!request) return null;
  return {
    url: getServices().apiUrl + IOS_TIMELINE_PATH,
    body: JSON.stringify(request),
    intervalSeconds: refreshMinutes * 60,
  };
}

/** Lets the app handle touches and render. In the foreground, timers fire once a frame. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
