export const transferText = {} as const;
