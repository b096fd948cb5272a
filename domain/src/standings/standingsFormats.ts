import type { RotationSettings, StandingsGrouping } from '../account/rotationSettings';
import type { GameLeagueId } from '../leagues/leagues';
import type { ColumnSet } from './columns';
import type { CutLine } from './table';

export interface SeedCutLine extends CutLine {
  lastSeed: number;
}

export interface WildCardFormat {
  /** Teams of each division that qualify directly. */
  divisionBerthCount: number;
  wildCardCount: number;
  columns: ColumnSet;
}

export interface StandingsFormat {
  columns: ColumnSet;
  /** Present where the league has both conferences and divisions. */
  customaryGrouping?: StandingsGrouping;
  /** What the league calls a conference, where it has another word. */
  conferenceTerm?: string;
  cutLines?: SeedCutLine[];
  /** The playoffs ignore conferences, so the cut lines belong to a table of the whole league. */
  isSeededLeagueWide?: boolean;
  wildCard?: WildCardFormat;
}

const BASKETBALL_COLUMNS: ColumnSet = {
  ids: ['wins', 'losses', 'winPercentage', 'gamesBehind', 'streak'],
  primaryIds: ['wins', 'losses'],
};
const HOCKEY_COLUMNS: ColumnSet = {
  ids: ['gamesPlayed', 'wins', 'losses', 'overtimeLosses', 'points'],
  primaryIds: ['points'],
};
const SOCCER_COLUMNS: ColumnSet = {
  ids: ['matchesPlayed', 'wins', 'draws', 'losses', 'goalDifference', 'points'],
  primaryIds: ['points'],
};
const COLLEGE_COLUMNS: ColumnSet = {
  ids: ['conferenceRecord', 'conferencePercentage', 'overallRecord', 'streak'],
  primaryIds: ['conferenceRecord'],
};
/** Independents play no conference games. */
export const INDEPENDENT_COLUMNS: ColumnSet = {
  ids: ['overallRecord', 'winPercentage', 'streak'],
  primaryIds: ['overallRecord'],
};

function createPlayoffLine(lastSeed: number): SeedCutLine {
  return { lastSeed, label: 'Playoff line', tone: 'positive' };
}

export const STANDINGS_FORMATS: Record<GameLeagueId, StandingsFormat> = {
  nba: {
    columns: BASKETBALL_COLUMNS,
    customaryGrouping: 'conference',
    cutLines: [createPlayoffLine(6), { lastSeed: 10, label: 'Play-in line', tone: 'warning' }],
  },
  wnba: { columns: BASKETBALL_COLUMNS, cutLines: [createPlayoffLine(8)], isSeededLeagueWide: true },
  // A conference's eight best are not always its playoff teams, so only the wild card has a line.
  nhl: {
    columns: HOCKEY_COLUMNS,
    customaryGrouping: 'division',
    wildCard: { divisionBerthCount: 3, wildCardCount: 2, columns: HOCKEY_COLUMNS },
  },
  nfl: {
    columns: {
      ids: ['wins', 'losses', 'ties', 'winPercentage', 'divisionRecord', 'conferenceRecord'],
      primaryIds: ['wins', 'losses', 'ties'],
    },
    customaryGrouping: 'division',
    cutLines: [{ lastSeed: 4, label: 'Wild cards', tone: 'blue' }, createPlayoffLine(7)],
  },
  mlb: {
    columns: {
      ids: ['wins', 'losses', 'winPercentage', 'gamesBehind'],
      primaryIds: ['wins', 'losses'],
    },
    customaryGrouping: 'division',
    conferenceTerm: 'League',
    cutLines: [{ lastSeed: 3, label: 'Wild cards', tone: 'blue' }, createPlayoffLine(6)],
    wildCard: {
      divisionBerthCount: 1,
      wildCardCount: 3,
      columns: {
        ids: ['wins', 'losses', 'winPercentage', 'wildCardGamesBehind'],
        primaryIds: ['wins', 'losses'],
      },
    },
  },
  ncaaf: { columns: COLLEGE_COLUMNS },
  ncaab: { columns: COLLEGE_COLUMNS },
  epl: { columns: SOCCER_COLUMNS },
  ucl: { columns: SOCCER_COLUMNS },
  mls: {
    columns: SOCCER_COLUMNS,
    cutLines: [createPlayoffLine(7), { lastSeed: 9, label: 'Wild card line', tone: 'warning' }],
  },
  'world-cup': { columns: SOCCER_COLUMNS },
};

/** Returns undefined for a league that offers no choice of grouping. */
export function getGrouping(
  league: GameLeagueId,
  settings: RotationSettings,
): StandingsGrouping | undefined {
  const { customaryGrouping } = STANDINGS_FORMATS[league];
  return customaryGrouping && (settings.standingsGroupings[league] ?? customaryGrouping);
}

export function isWildCardShown(league: GameLeagueId, settings: RotationSettings): boolean {
  return (
    STANDINGS_FORMATS[league].wildCard !== undefined && (settings.wildCardViews[league] ?? true)
  );
}
