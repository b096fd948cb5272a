import type { PlayoffLeagueId } from '@rafters/domain/playoffs/playoffFormats';
import type { PostseasonGame } from '@rafters/domain/playoffs/playoffs';

export interface PlayoffsProvider {
  /** Returns the postseason games of a US Eastern day (`YYYY-MM-DD`) or month (`YYYY-MM`). */
  getPostseasonGames: (league: PlayoffLeagueId, dayOrMonth: string) => Promise<PostseasonGame[]>;
}
