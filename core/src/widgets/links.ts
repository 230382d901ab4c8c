export const LINKS = {
  watchlists: '/',
  market: '/market',
  widgets: '/widgets',
  portfolio: '/portfolio',
  plans: '/plans',
};

export function buildLink(screen: 'stock' | 'watchlist' | 'digest', id: string): string {
  return `/${screen}/${encodeURIComponent(id)}`;
}
