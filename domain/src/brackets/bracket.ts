import type { Game, Team } from '../games/game';
import type { CalendarDate } from '../time/zonedTime';

export interface BracketSide {
  team?: Team;
  /** Shown while `team` is unknown; "To be decided" by default. */
  placeholder?: string;
  /** The two teams that play for this side. They replace `placeholder`. */
  contenders?: Team[];
  seed?: number;
  /** Points, goals or series wins. Absent before play starts. */
  score?: number;
  shootoutScore?: number;
  isLoser?: boolean;
  /** The owner follows or picked the team. */
  isStarred?: boolean;
  /** The team beat a much better seed in this matchup. */
  isUpset?: boolean;
}

/** One game, series or two-legged tie. */
export interface BracketMatchup {
  /** Unique within the bracket. */
  id: string;
  /** Top side, then bottom side. */
  sides: [BracketSide, BracketSide];
  /** Supplies the status line: start time and channel, period and clock, or "Final". */
  game?: Game;
  /** The day of play, for the status line of a matchup that has no `game` yet. */
  date?: CalendarDate;
  /** Fixed text of the status line. With `game`, it follows the game's status where both fit. */
  footnote?: string;
  isLive?: boolean;
  /** Outlined in gold. */
  isTitleMatchup?: boolean;
  /**
   * The matchup that the winner enters, in the column to the left or right. Without it, as in a
   * reseeded round, no connector is drawn.
   */
  nextMatchupId?: string;
}

export interface BracketColumn {
  label: string;
  /** The round in play. Its label is highlighted, and it gets more width. */
  isCurrent?: boolean;
  /** From top to bottom. At most 8 in the `wide` layout, and 4 in the others. */
  matchups: BracketMatchup[];
}

/** The winner of a competition, for `ChampionView`. */
export interface Champion {
  team: Team;
  /** "2027 National Champions". */
  title: string;
  /** "No. 1 seed · East Region". */
  detail?: string;
  /** The champion's wins in order of play; at most 7. */
  wins: ChampionWin[];
}

export interface ChampionWin {
  roundLabel: string;
  opponent: Team;
  opponentSeed?: number;
  /** "69–63", or "4–2" for a series. */
  result: string;
}
