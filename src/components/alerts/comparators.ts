import type { AlertRule } from '@tickpane/core';
import type { LucideIcon } from 'lucide-react-native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { Tone } from '@/theme';

export const COMPARATOR_STYLES: Record<AlertRule['comparator'], { icon: LucideIcon; tone: Tone }> =
  {
    above: { icon: TrendingUp, tone: 'gain' },
    below: { icon: TrendingDown, tone: 'loss' },
  };
