import type { Settings, TimeContext, WidgetData, WidgetSetup, WidgetType } from '@tickpane/core';

/** Everything that a host needs to draw its widgets. */
export interface WidgetPublication {
  readonly setups: readonly WidgetSetup[];
  readonly data: WidgetData;
  readonly time: TimeContext;
  readonly settings: Pick<Settings, 'defaultStyle' | 'refreshMinutes'>;
}

/** The home screen on which widgets are drawn. */
export interface WidgetHost {
  /**
   * The field of a setup by which a placed widget finds it.
   *
   * - `setupNumber` (iOS): the app never learns of placed widgets. The user saves numbered setups
   *   and selects one under Edit Widget.
   * - `widgetId` (Android): each placed widget has its own setup, which is deleted with it.
   */
  readonly addressing: 'setupNumber' | 'widgetId';
  /** False where the system keeps its own backing behind a transparent background. */
  readonly showsWallpaper: boolean;
  /** Redraws every widget. Calls never overlap. */
  publish(publication: WidgetPublication): Promise<void>;
  /** Opens the launcher's prompt to add a widget. Resolves to false if the launcher has none. */
  requestPin?(type: WidgetType): Promise<boolean>;
}
