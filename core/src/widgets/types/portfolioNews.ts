import { WIDGET_CATALOG } from '../catalog';
import { createNewsContent } from '../parts/headlines';
import { definePortfolioLayout } from '../parts/portfolio';

export const layOutPortfolioNews = definePortfolioLayout(
  WIDGET_CATALOG.portfolioNews.title,
  (context) => createNewsContent(context, context.data.portfolioNews, { showsSymbol: true }),
);
