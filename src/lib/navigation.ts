import { router } from 'expo-router';

/** Falls back to Watchlists when a deep link opened this screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openStock(symbol: string): void {
  router.push({ pathname: '/stock/[symbol]', params: { symbol } });
}

export function openPlans(): void {
  router.navigate('/plans');
}

/** Opens Plans with the AI plan listed first. */
export function openAiPlan(): void {
  router.navigate('/plans?tier=ai');
}
