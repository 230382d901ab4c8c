export const digestsText = {} as const;
