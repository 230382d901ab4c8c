// The Expo config loads this file in plain Node, so it must have no runtime imports.

/** Module paths of the bundled font files, keyed by PostScript name. */
export const WIDGET_FONT_FILES = {
  'Inter-Medium': '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  'Inter-SemiBold': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  'JetBrainsMono-Regular':
    '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf',
  'JetBrainsMono-Bold': '@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf',
  'Newsreader-Regular': '@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf',
  'Newsreader-SemiBold': '@expo-google-fonts/newsreader/600SemiBold/Newsreader_600SemiBold.ttf',
  'Newsreader-MediumItalic':
    '@expo-google-fonts/newsreader/500Medium_Italic/Newsreader_500Medium_Italic.ttf',
  'Doto-Black': '@expo-google-fonts/doto/900Black/Doto_900Black.ttf',
};
export type WidgetFont = keyof typeof WIDGET_FONT_FILES;

/** The iOS extension draws these fonts as the system font, whose widths are close to Inter's. */
export const IOS_SYSTEM_FONT_WEIGHTS: Partial<Record<WidgetFont, 'medium' | 'semibold'>> = {
  'Inter-Medium': 'medium',
  'Inter-SemiBold': 'semibold',
};
