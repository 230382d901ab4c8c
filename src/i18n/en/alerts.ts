export const alertsText = {} as const;
