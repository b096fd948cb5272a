export type GamesProvider = object;
