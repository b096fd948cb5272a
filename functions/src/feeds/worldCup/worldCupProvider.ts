export type WorldCupProvider = object;
