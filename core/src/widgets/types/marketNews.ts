import { WIDGET_CATALOG } from '../catalog';
import type { LayoutContext, WidgetContent } from '../layout/context';
import { LINKS } from '../links';
import { createNewsContent } from '../parts/headlines';

export function layOutMarketNews(context: LayoutContext): WidgetContent {
  return {
    title: WIDGET_CATALOG.marketNews.title,
    link: LINKS.market,
    ...createNewsContent(context, context.data.marketNews, { showsSymbol: false }),
  };
}
