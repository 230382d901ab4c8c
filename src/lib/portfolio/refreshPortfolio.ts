export async function refreshPortfolio(): Promise<void> {}
