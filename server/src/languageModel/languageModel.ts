export type LanguageModel = object;
