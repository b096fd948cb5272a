export type PlayoffsProvider = object;
