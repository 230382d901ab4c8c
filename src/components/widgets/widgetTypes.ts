import { hasFeature, WIDGET_CATALOG, type Tier, type WidgetType } from '@tickpane/core';
import type { LucideIcon } from 'lucide-react-native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ChartArea from 'lucide-react-native/icons/chart-area';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Gauge from 'lucide-react-native/icons/gauge';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import List from 'lucide-react-native/icons/list';
import Newspaper from 'lucide-react-native/icons/newspaper';

export const WIDGET_ICONS: Record<WidgetType, LucideIcon> = {
  singleStock: ChartLine,
  watchlist: List,
  splitWatchlist: Columns2,
  indexDashboard: LayoutDashboard,
  marketStatus: Clock,
  marketNews: Newspaper,
  digest: BookOpenText,
  portfolioGraph: ChartArea,
  portfolioNews: BriefcaseBusiness,
  performance: Gauge,
};

export function isWidgetTypeLocked(type: WidgetType, tier: Tier): boolean {
  const { requiredFeature } = WIDGET_CATALOG[type];
  return requiredFeature !== undefined && !hasFeature(tier, requiredFeature);
}
