export const languageModelSettings = {};
