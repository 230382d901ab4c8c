export function startPortfolioCleanup(): void {}
