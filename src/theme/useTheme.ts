import type { ChangeColorScheme } from '@tickpane/core';
import { clsx, type ClassValue } from 'clsx';
import { useColorScheme } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { create, plugin, type Style } from 'twrnc';

import { useSettingsStore } from '@/stores/settings';

import { buildPalette, type ColorScheme, type Palette } from './colors';

export interface Theme {
  readonly scheme: ColorScheme;
  readonly colors: Palette;
  /** Resolves class names to a style. When two classes conflict, the later one wins. */
  readonly tw: (...classes: ClassValue[]) => Style;
}

const SHADOW_UTILITIES = {
  'depth-card': { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.04)' },
  'depth-button': { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.06)' },
  'depth-floating': { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.12)' },
};

// One instance per palette: a new `tw` identity makes memoized components restyle.
const themeCache = new Map<string, Theme>();

export function useTheme(): Theme {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const changeColors = useSettingsStore((settings) => settings.changeColors);
  return getTheme(scheme, changeColors);
}

function getTheme(scheme: ColorScheme, changeColors: ChangeColorScheme): Theme {
  const cacheKey = `${scheme}:${changeColors}`;
  const theme = themeCache.get(cacheKey) ?? buildTheme(scheme, changeColors);
  themeCache.set(cacheKey, theme);
  return theme;
}

function buildTheme(scheme: ColorScheme, changeColors: ChangeColorScheme): Theme {
  const colors = buildPalette(scheme, changeColors);
  const tailwind = create({
    theme: { colors },
    plugins: [plugin(({ addUtilities }) => addUtilities(SHADOW_UTILITIES))],
  });
  return { scheme, colors, tw: (...classes) => tailwind.style(twMerge(clsx(classes))) };
}
