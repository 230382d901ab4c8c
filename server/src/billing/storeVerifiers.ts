export type StoreVerifiers = object;
