export async function refreshMarketDigest(): Promise<void> {}
export async function refreshPortfolioDigest(): Promise<void> {}
