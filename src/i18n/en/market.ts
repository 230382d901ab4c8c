export const marketText = {} as const;
