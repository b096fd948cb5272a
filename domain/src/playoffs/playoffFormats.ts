export const PLAYOFF_LEAGUE_IDS = ['nfl', 'nba', 'mlb', 'nhl', 'wnba', 'ucl', 'mls'] as const;
export type PlayoffLeagueId = (typeof PLAYOFF_LEAGUE_IDS)[number];

export function isPlayoffLeagueId(value: string): value is PlayoffLeagueId {
  return (PLAYOFF_LEAGUE_IDS as readonly string[]).includes(value);
}

export type RoundId =
  | 'playInSeventhSeed'
  | 'playInElimination'
  | 'playInEighthSeed'
  | 'wildCard'
  | 'knockoutPlayoff'
  | 'first'
  | 'quarterfinal'
  | 'semifinal'
  | 'final';

export interface RoundFormat {
  id: RoundId;
  name: string;
  /** The most games that a matchup can take. 2 is a two-legged tie, decided on aggregate. */
  gameCount: 1 | 2 | 3 | 5 | 7;
}

/** A seed number, or a result of an earlier qualifier. */
export type Entrant = number | { winnerOf: RoundId } | { loserOf: RoundId };

/** A single game in each conference that precedes the bracket. The first entrant is at home. */
export interface QualifierFormat extends RoundFormat {
  entrants: [Entrant, Entrant];
  /** Describes an undecided side: "7 v 8 loser". */
  shortName: string;
  /** What is at stake. */
  note: string;
  /** Replaces the winner's seed. */
  awardedSeed?: number;
}

export interface QualifyingFormat {
  name: string;
  games: QualifierFormat[];
}

export interface PlayoffFormat {
  title: string;
  /** Names the winner of the final. */
  championTitle: string;
  /** Empty where the league has a single bracket. */
  conferences: string[];
  /** `division`: three per division and two wild cards. `record`: league-wide win percentage. */
  seeding: 'rank' | 'division' | 'record';
  qualifying?: QualifyingFormat;
  /** One conference's first round, top to bottom. A lone entrant has a bye. */
  openingMatchups: ([Entrant] | [Entrant, Entrant])[];
  /** How later rounds are paired. `reseed`: best remaining seed against worst. */
  pairing: 'fixed' | 'reseed' | 'draw';
  rounds: RoundFormat[];
}

const EAST_AND_WEST = ['East', 'West'];

/** docs/features/playoffs.md names the source of each format. */
export const PLAYOFF_FORMATS: Record<PlayoffLeagueId, PlayoffFormat> = {
  nfl: {
    title: 'NFL Playoffs',
    championTitle: 'Super Bowl champions',
    conferences: ['AFC', 'NFC'],
    seeding: 'rank',
    openingMatchups: [[1], [4, 5], [3, 6], [2, 7]],
    pairing: 'reseed',
    rounds: [
      { id: 'first', name: 'Wild Card', gameCount: 1 },
      { id: 'quarterfinal', name: 'Divisional', gameCount: 1 },
      { id: 'semifinal', name: 'Championship', gameCount: 1 },
      { id: 'final', name: 'Super Bowl', gameCount: 1 },
    ],
  },
  nba: {
    title: 'NBA Playoffs',
    championTitle: 'NBA champions',
    conferences: EAST_AND_WEST,
    seeding: 'rank',
    qualifying: {
      name: 'Play-In',
      games: [
        {
          id: 'playInSeventhSeed',
          name: '7th Seed Game',
          shortName: '7 v 8',
          gameCount: 1,
          entrants: [7, 8],
          note: 'Winner is the 7th seed',
          awardedSeed: 7,
        },
        {
          id: 'playInElimination',
          name: 'Elimination Game',
          shortName: '9 v 10',
          gameCount: 1,
          entrants: [9, 10],
          note: 'Loser is out',
        },
        {
          id: 'playInEighthSeed',
          name: '8th Seed Game',
          shortName: 'Play-in',
          gameCount: 1,
          entrants: [{ loserOf: 'playInSeventhSeed' }, { winnerOf: 'playInElimination' }],
          note: 'Winner is the 8th seed',
          awardedSeed: 8,
        },
      ],
    },
    openingMatchups: [
      [1, { winnerOf: 'playInEighthSeed' }],
      [4, 5],
      [3, 6],
      [2, { winnerOf: 'playInSeventhSeed' }],
    ],
    pairing: 'fixed',
    rounds: [
      { id: 'first', name: 'First Round', gameCount: 7 },
      { id: 'quarterfinal', name: 'Semifinals', gameCount: 7 },
      { id: 'semifinal', name: 'Conference Finals', gameCount: 7 },
      { id: 'final', name: 'NBA Finals', gameCount: 7 },
    ],
  },
  mlb: {
    title: 'MLB Postseason',
    championTitle: 'World Series champions',
    conferences: ['American League', 'National League'],
    seeding: 'rank',
    openingMatchups: [[1], [4, 5], [3, 6], [2]],
    pairing: 'fixed',
    rounds: [
      { id: 'first', name: 'Wild Card', gameCount: 3 },
      { id: 'quarterfinal', name: 'Division Series', gameCount: 5 },
      { id: 'semifinal', name: 'Championship Series', gameCount: 7 },
      { id: 'final', name: 'World Series', gameCount: 7 },
    ],
  },
  nhl: {
    title: 'NHL Playoffs',
    championTitle: 'Stanley Cup champions',
    conferences: EAST_AND_WEST,
    seeding: 'division',
    // 1 to 3 are the division with the better winner, 4 to 6 the other, 7 and 8 the wild cards.
    openingMatchups: [
      [1, 8],
      [2, 3],
      [4, 7],
      [5, 6],
    ],
    pairing: 'fixed',
    rounds: [
      { id: 'first', name: 'First Round', gameCount: 7 },
      { id: 'quarterfinal', name: 'Second Round', gameCount: 7 },
      { id: 'semifinal', name: 'Conference Final', gameCount: 7 },
      { id: 'final', name: 'Stanley Cup Final', gameCount: 7 },
    ],
  },
  wnba: {
    title: 'WNBA Playoffs',
    championTitle: 'WNBA champions',
    conferences: [],
    seeding: 'record',
    openingMatchups: [
      [1, 8],
      [4, 5],
      [3, 6],
      [2, 7],
    ],
    pairing: 'fixed',
    rounds: [
      { id: 'first', name: 'First Round', gameCount: 3 },
      { id: 'semifinal', name: 'Semifinals', gameCount: 5 },
      { id: 'final', name: 'WNBA Finals', gameCount: 7 },
    ],
  },
  ucl: {
    title: 'Champions League',
    championTitle: 'Champions of Europe',
    conferences: [],
    seeding: 'rank',
    // League positions narrow each draw down, but never decide it.
    openingMatchups: [],
    pairing: 'draw',
    rounds: [
      { id: 'knockoutPlayoff', name: 'Knockout Playoffs', gameCount: 2 },
      { id: 'first', name: 'Round of 16', gameCount: 2 },
      { id: 'quarterfinal', name: 'Quarterfinals', gameCount: 2 },
      { id: 'semifinal', name: 'Semifinals', gameCount: 2 },
      { id: 'final', name: 'Final', gameCount: 1 },
    ],
  },
  mls: {
    title: 'MLS Cup Playoffs',
    championTitle: 'MLS Cup champions',
    conferences: EAST_AND_WEST,
    seeding: 'rank',
    qualifying: {
      name: 'Wild Card',
      games: [
        {
          id: 'wildCard',
          name: 'Wild Card',
          shortName: '8 v 9',
          gameCount: 1,
          entrants: [8, 9],
          note: 'Winner plays the top seed',
        },
      ],
    },
    openingMatchups: [
      [1, { winnerOf: 'wildCard' }],
      [4, 5],
      [3, 6],
      [2, 7],
    ],
    pairing: 'fixed',
    rounds: [
      { id: 'first', name: 'Round One', gameCount: 3 },
      { id: 'quarterfinal', name: 'Semifinals', gameCount: 1 },
      { id: 'semifinal', name: 'Conference Final', gameCount: 1 },
      { id: 'final', name: 'MLS Cup', gameCount: 1 },
    ],
  },
};
