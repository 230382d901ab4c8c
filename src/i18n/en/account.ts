export const accountText = {} as const;
