import {
  createDefaultWidgetOptions,
  DEFAULT_SETUP_NUMBER,
  type NumberedWidgetOptions,
  type WidgetType,
} from '@tickpane/core';

import type { WidgetPublication } from '@/services/widgetHost/widgetHost';

/** The saved setups of `type`, plus a default for newly placed widgets if their number is unused. */
export function listNumberedSetups(
  type: WidgetType,
  { setups, settings }: WidgetPublication,
): NumberedWidgetOptions[] {
  const savedSetups = setups.filter((setup) => setup.type === type);
  if (savedSetups.some((setup) => setup.setupNumber === DEFAULT_SETUP_NUMBER)) return savedSetups;

  const defaultOptions = createDefaultWidgetOptions(type, settings.defaultStyle);
  return [{ ...defaultOptions, setupNumber: DEFAULT_SETUP_NUMBER }, ...savedSetups];
}
