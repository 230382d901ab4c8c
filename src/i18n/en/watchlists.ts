export const watchlistsText = {} as const;
