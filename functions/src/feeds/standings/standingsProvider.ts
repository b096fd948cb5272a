export type StandingsProvider = object;
