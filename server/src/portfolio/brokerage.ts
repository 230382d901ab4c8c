export type Brokerage = object;
