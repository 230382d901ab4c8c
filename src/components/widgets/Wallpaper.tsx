import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import type { ColorScheme } from '@/theme';

const WALLPAPER_COLORS = {
  light: { sky: ['#A9BCFA', '#D5CFF6', '#FBDDCB'], ridge: '#6D86EC' },
  dark: { sky: ['#111A4A', '#2B2A78', '#7A3F7E'], ridge: '#080C2B' },
};

/** Translucent, so that the ridges deepen where they overlap. Coordinates are percentages. */
const RIDGE_PATHS = [
  'M0 72C14 74 22 62 36 64S58 66 70 58 90 54 100 48V100H0Z',
  'M0 80C12 76 24 82 40 77S62 68 76 71 92 68 100 64V100H0Z',
  'M0 92C18 92 28 84 46 86S78 86 100 78V100H0Z',
];

/** A home-screen wallpaper that fills its parent, for showing widgets against. */
export function Wallpaper({ scheme }: { readonly scheme: ColorScheme }) {
  const gradientId = useId();
  const { sky, ridge } = WALLPAPER_COLORS[scheme];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.25" y2="0.75">
            {sky.map((color, index) => (
              <Stop key={color} offset={index / (sky.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        {RIDGE_PATHS.map((path) => (
          <Path key={path} d={path} fill={ridge} fillOpacity={0.3} />
        ))}
      </Svg>
    </View>
  );
}
