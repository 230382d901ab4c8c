export const widgetsText = {} as const;
