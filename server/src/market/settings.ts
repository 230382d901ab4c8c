export const marketSettings = {};
