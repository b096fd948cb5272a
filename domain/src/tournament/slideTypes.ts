import type { BracketColumn, Champion } from '../brackets/bracket';
import type { FeedKey } from '../feeds/feedKey';
import type { Game } from '../games/game';
import type { SlideBase } from '../slides/slideSource';
import { joinDetails } from '../text/formatText';
import type { PickSummary } from './pickSummary';
import { TOURNAMENT_KEY, type TournamentTeam } from './tournament';

export interface BracketSlide extends SlideBase<'bracket'> {
  view: 'bracket';
  columns: BracketColumn[];
}

/** One region's seat in the Final Four. */
export interface RegionalBerth {
  region: string;
  winner?: TournamentTeam;
  isStarred: boolean;
  /** The two teams of the regional final. */
  contenders?: TournamentTeam[];
  /** The regional final. */
  game?: Game;
}

/** The Final Four while the pairing of its regions is unknown. */
export interface BerthsSlide extends SlideBase<'bracket'> {
  view: 'berths';
  berths: RegionalBerth[];
}

export interface ChampionSlide extends SlideBase<'bracket'> {
  view: 'champion';
  champion: Champion;
}

export interface PicksSlide extends SlideBase<'bracket'> {
  view: 'picks';
  /** The cards of this page, row by row. */
  rows: PickSummary[][];
}

export type TournamentSlide = BracketSlide | BerthsSlide | ChampionSlide | PicksSlide;

export const COMMON_SLIDE_FIELDS: { kind: 'bracket'; feedKeys: FeedKey[] } = {
  kind: 'bracket',
  feedKeys: [TOURNAMENT_KEY],
};

export function formatSubtitle(...details: (string | false | undefined)[]): string {
  return joinDetails("Men's Tournament", ...details);
}

export function createBracketSlide(
  heading: Pick<BracketSlide, 'id' | 'page' | 'title' | 'subtitle'>,
  columns: BracketColumn[],
): BracketSlide {
  const isLive = columns.some(({ matchups }) => matchups.some((matchup) => matchup.isLive));
  return { ...COMMON_SLIDE_FIELDS, ...heading, view: 'bracket', columns, isLive };
}
