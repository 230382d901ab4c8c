import { usePortfolioStore } from '@/stores/portfolio';

let generation = 0;

/** Changes whenever the data is cleared. Discard a reply requested under an earlier value. */
export function getPortfolioGeneration(): number {
  return generation;
}

export async function clearPortfolioData(): Promise<void> {
  generation++;
  await usePortfolioStore.clear();
}

export function startPortfolioCleanup(): void {}
