import { CHANGE_HUES, type ChangeColorScheme, type ChangeHue } from '@tickpane/core';

export type ColorScheme = 'light' | 'dark';

const BASE_COLORS = {
  light: {
    canvas: '#FCFAF8',
    surface: '#FFFFFF',
    muted: '#F4F1EE',
    line: '#ECE9E6',
    'line-strong': '#C5BFB9',
    ink: '#191715',
    secondary: '#605B56',
    accent: '#2447C9',
    'accent-tint': '#EAEEFC',
    'accent-line': '#D3DBF7',
    'on-accent': '#FFFFFF',
    header: '#2447C9',
    'header-control': '#4361D1',
    'on-header': '#FFFFFF',
    warning: '#7A4A00',
    'warning-tint': '#FCEFD8',
  },
  dark: {
    canvas: '#0D0C0B',
    surface: '#1A1816',
    muted: '#272421',
    line: '#2E2B28',
    'line-strong': '#57514B',
    ink: '#F6F4F2',
    secondary: '#ADA69F',
    accent: '#97ACFF',
    'accent-tint': '#1F2649',
    'accent-line': '#2E3868',
    'on-accent': '#0B1236',
    header: '#192A78',
    'header-control': '#34438A',
    'on-header': '#FFFFFF',
    warning: '#F5C36B',
    'warning-tint': '#33260E',
  },
};

const HUES: Record<ColorScheme, Record<ChangeHue, { solid: string; tint: string }>> = {
  light: {
    green: { solid: '#11734A', tint: '#E3F5EC' },
    red: { solid: '#BE2A20', tint: '#FDECEA' },
    blue: { solid: '#0B62C4', tint: '#E4F0FD' },
    orange: { solid: '#A84A00', tint: '#FDEEDF' },
  },
  dark: {
    green: { solid: '#4ED397', tint: '#132D21' },
    red: { solid: '#FF8A80', tint: '#391A17' },
    blue: { solid: '#6DB6FF', tint: '#12283F' },
    orange: { solid: '#FFAB5E', tint: '#38230F' },
  },
};

/** Tokens name roles. `gain` and `loss` follow the user's setting; `success` and `danger` do not. */
export function buildPalette(scheme: ColorScheme, changeColors: ChangeColorScheme) {
  const hues = HUES[scheme];
  const { gain, loss } = CHANGE_HUES[changeColors];
  return {
    ...BASE_COLORS[scheme],
    success: hues.green.solid,
    'success-tint': hues.green.tint,
    danger: hues.red.solid,
    'danger-tint': hues.red.tint,
    gain: hues[gain].solid,
    'gain-tint': hues[gain].tint,
    loss: hues[loss].solid,
    'loss-tint': hues[loss].tint,
    transparent: 'transparent',
  };
}

export type Palette = ReturnType<typeof buildPalette>;
export type ColorToken = keyof Palette;
