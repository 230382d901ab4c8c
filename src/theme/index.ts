export * from './colors';
export * from './tones';
export * from './typography';
export * from './useTheme';
