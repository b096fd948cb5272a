export type MarketsProvider = object;
