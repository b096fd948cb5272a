export type GolfProvider = object;
