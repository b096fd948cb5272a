import type { FeedKey } from '../feeds/feedKey';
import type { Game, Team } from '../games/game';
import type { PlayoffLeagueId, RoundId } from './playoffFormats';

export interface PostseasonGame {
  game: Game;
  roundId: RoundId;
  /** Index in the format's `conferences`. Absent in a final and in a single bracket. */
  conferenceIndex?: number;
}

export interface SeededTeam {
  team: Team;
  seed?: number;
  /** Where the seed comes from, if its number does not say: "Atlantic 2nd", "Wild card 1". */
  seedLabel?: string;
}

/** A side that is not decided yet has no `team`. */
export interface PlayoffSide extends Partial<SeededTeam> {
  placeholder?: string;
  /** The score of a single game, the aggregate of a tie, or series wins. Absent before play. */
  score?: number;
}

/** One game, two-legged tie or series. */
export interface PlayoffMatchup {
  id: string;
  roundId: RoundId;
  conferenceIndex?: number;
  sides: [PlayoffSide, PlayoffSide];
  /** In order of play. Empty for a matchup that is not scheduled yet. */
  games: Game[];
  winnerId?: string;
  /** The first side advances without playing. */
  isBye?: boolean;
  /** Absent while a reseeding or a draw has yet to decide where the winner goes. */
  nextMatchupId?: string;
}

/** `matchups` is empty outside the postseason. Each round's matchups run from top to bottom. */
export interface Playoffs {
  /** The year of the latest game. */
  year?: number;
  matchups: PlayoffMatchup[];
}

export function getPlayoffsKey(league: PlayoffLeagueId): FeedKey<Playoffs> {
  return `playoffs/${league}`;
}
