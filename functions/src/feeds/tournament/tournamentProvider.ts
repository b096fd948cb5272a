export type TournamentProvider = object;
