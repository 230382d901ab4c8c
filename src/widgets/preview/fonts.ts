import { Doto_900Black } from '@expo-google-fonts/doto/900Black';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_500Medium_Italic } from '@expo-google-fonts/newsreader/500Medium_Italic';
import { Newsreader_600SemiBold } from '@expo-google-fonts/newsreader/600SemiBold';
import type { WidgetFont } from '@tickpane/core';
import type { FontSource } from 'expo-font';

export const WIDGET_FONTS: Record<WidgetFont, FontSource> = {
  'Inter-Medium': Inter_500Medium,
  'Inter-SemiBold': Inter_600SemiBold,
  'JetBrainsMono-Regular': JetBrainsMono_400Regular,
  'JetBrainsMono-Bold': JetBrainsMono_700Bold,
  'Newsreader-Regular': Newsreader_400Regular,
  'Newsreader-SemiBold': Newsreader_600SemiBold,
  'Newsreader-MediumItalic': Newsreader_500Medium_Italic,
  'Doto-Black': Doto_900Black,
};
