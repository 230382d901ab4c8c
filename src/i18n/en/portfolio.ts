export const portfolioText = {} as const;
