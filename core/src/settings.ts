import * as v from 'valibot';

export const WIDGET_STYLES = ['ios', 'terminal', 'paper', 'nothing'] as const;
export const WidgetStyleSchema = v.picklist(WIDGET_STYLES);
export type WidgetStyle = (typeof WIDGET_STYLES)[number];

/** 0 turns background refresh off. */
export const REFRESH_MINUTES = [0, 15, 30, 60] as const;
export type RefreshMinutes = (typeof REFRESH_MINUTES)[number];

export const CHANGE_COLOR_SCHEMES = ['greenUp', 'redUp', 'blueOrange'] as const;
export const ChangeColorSchemeSchema = v.picklist(CHANGE_COLOR_SCHEMES);
export type ChangeColorScheme = (typeof CHANGE_COLOR_SCHEMES)[number];

export type ChangeHue = 'green' | 'red' | 'blue' | 'orange';

/** The app theme and each widget style supply their own shade of each hue. */
export const CHANGE_HUES: Record<ChangeColorScheme, { gain: ChangeHue; loss: ChangeHue }> = {
  greenUp: { gain: 'green', loss: 'red' },
  redUp: { gain: 'red', loss: 'green' },
  blueOrange: { gain: 'blue', loss: 'orange' },
};

export const SettingsSchema = v.object({
  refreshMinutes: v.picklist(REFRESH_MINUTES),
  defaultStyle: WidgetStyleSchema,
  changeColors: ChangeColorSchemeSchema,
  hideAmounts: v.boolean(),
  notificationsAllowed: v.boolean(),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  refreshMinutes: 15,
  defaultStyle: 'ios',
  changeColors: 'greenUp',
  hideAmounts: false,
  notificationsAllowed: false,
};
