export const portfolioSettings = {};
