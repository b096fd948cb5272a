import type { Game, GameTeam } from '@rafters/domain/games/game';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';

import { getSeededTeam } from '../teams/seededTeams';

type ExampleTeam = [abbreviation: string, fields?: Partial<GameTeam>];

const TONIGHT = '2027-01-12T01:10:00.000Z';
const EARLIER = '2027-01-11T22:05:00.000Z';

function createGame(
  league: TeamLeagueId,
  away: ExampleTeam,
  home: ExampleTeam,
  fields: Partial<Game>,
): Game {
  const createTeam = ([abbreviation, teamFields]: ExampleTeam): GameTeam => ({
    ...getSeededTeam(league, abbreviation),
    score: teamFields?.periodScores?.reduce((total, score) => total + score) ?? 0,
    ...teamFields,
  });
  const status = fields.status ?? 'live';
  const startUtc = status === 'scheduled' ? TONIGHT : EARLIER;
  return {
    id: `${away[0]}-${home[0]}`,
    league,
    startUtc,
    status,
    away: createTeam(away),
    home: createTeam(home),
    ...fields,
  };
}

/** States that the simulator does not reach, on the evening of 11 January 2027, US Eastern. */
export const EXAMPLE_GAMES = {
  'football-live': createGame(
    'nfl',
    ['KC', { record: '13-4', periodScores: [7, 10, 3, 7] }],
    ['BUF', { record: '12-5', periodScores: [3, 14, 0, 7] }],
    {
      period: 4,
      clock: '2:41',
      roundLabel: 'Divisional Round',
      isPostseason: true,
      channel: 'CBS',
      lastPlay: 'Pass short right to the BUF 34 for 9 yards, out of bounds.',
      fieldPosition: {
        possessionTeamId: '12',
        yardLine: 34,
        down: 3,
        distance: 6,
        driveStartYardLine: 75,
      },
    },
  ),
  'football-goal-line-long-play': createGame(
    'ncaaf',
    ['NU', { record: '9-2', apRank: 24, periodScores: [7, 14, 0, 7, 7, 8, 2] }],
    ['MSST', { record: '10-1', apRank: 11, periodScores: [3, 10, 8, 7, 7, 8, 0] }],
    {
      period: 7,
      clock: '0:00',
      note: 'Edward Jones Big 12 Championship',
      channel: 'SEC Network',
      lastPlay:
        'No huddle, shotgun. Pass complete short left to the NU 9, pushed out of bounds at the NU 2 for 16 yards. PENALTY on Northwestern, roughing the passer, half the distance to the goal, enforced at the end of the play. The previous play was reviewed and the ruling on the field stands.',
      fieldPosition: {
        possessionTeamId: '344',
        yardLine: 99,
        down: 1,
        distance: 1,
        driveStartYardLine: 75,
      },
    },
  ),
  'basketball-playoffs': createGame(
    'nba',
    ['MIN', { record: '49-33', periodScores: [32, 23, 33, 21, 9] }],
    ['POR', { record: '52-30', periodScores: [19, 31, 35, 24, 12] }],
    {
      period: 5,
      clock: '39.0',
      isPostseason: true,
      roundLabel: 'West Semifinals - Game 7',
      channel: 'NBC',
      series: { summary: 'Series tied 3-3', homeWins: 3, awayWins: 3, isCompleted: false },
      lastPlay: 'Step-back three-pointer from 27 feet, Trail Blazers',
    },
  ),
  'baseball-live': createGame(
    'mlb',
    ['ARI', { record: '81-64', periodScores: [0, 2, 0, 0, 1, 0, 0, 2], hits: 11, errors: 0 }],
    ['BAL', { record: '77-68', periodScores: [1, 0, 0, 0, 0, 1, 0], hits: 6, errors: 1 }],
    {
      period: 8,
      doubleheaderNumber: 2,
      channel: 'MLB.TV',
      lastPlay: 'Pitch 4: Strike 2, foul',
      baseball: { half: 'top', balls: 1, strikes: 2, outs: 2, bases: [true, false, true] },
    },
  ),
  'baseball-rain-delay': createGame(
    'mlb',
    ['CHC', { periodScores: [0, 0, 3, 0, 0, 0], hits: 4, errors: 0 }],
    ['STL', { periodScores: [0, 1, 0, 0, 0], hits: 3, errors: 0 }],
    {
      period: 6,
      statusDetail: 'stopped',
      statusText: 'Rain Delay, Top 6th',
      venue: 'Busch Stadium',
    },
  ),
  'baseball-start-delayed': createGame(
    'mlb',
    ['NYY', { record: '88-57' }],
    ['BOS', { record: '80-65' }],
    {
      status: 'scheduled',
      statusDetail: 'startDelayed',
      startUtc: '2027-01-12T00:05:00.000Z',
      venue: 'Fenway Park',
    },
  ),
  'baseball-postponed': createGame(
    'mlb',
    ['ATL', { record: '70-75' }],
    ['NYM', { record: '79-66' }],
    {
      status: 'postponed',
      note: 'Inclement weather - Makeup date July 29',
      venue: 'Citi Field',
    },
  ),
  'baseball-extra-innings': createGame(
    'mlb',
    [
      'LAD',
      {
        record: '90-55',
        periodScores: [0, 0, 1, 0, 0, 2, 0, 0, 0, 0, 1, 0, 2],
        hits: 14,
        errors: 2,
      },
    ],
    [
      'SD',
      {
        record: '85-60',
        periodScores: [2, 0, 0, 0, 0, 0, 0, 1, 0, 0, 1, 0, 0],
        hits: 10,
        errors: 0,
      },
    ],
    {
      status: 'final',
      period: 13,
      venue: 'Petco Park',
    },
  ),
  'hockey-shootout': createGame(
    'nhl',
    ['CBJ', { record: '20-17-5', periodScores: [1, 1, 1, 0, 0] }],
    ['VGK', { record: '26-11-4', periodScores: [0, 2, 1, 0, 1] }],
    {
      status: 'final',
      period: 5,
      statusText: 'Final/SO',
      venue: 'T-Mobile Arena',
    },
  ),
  'soccer-live': createGame(
    'epl',
    ['NFO', { record: '7-5-8', score: 1 }],
    ['ARS', { record: '14-4-2', score: 3 }],
    {
      period: 2,
      clock: "90'+4'",
      channel: 'Peacock',
      goals: [
        { teamId: '359', scorer: 'B. Saka', minute: "12'" },
        { teamId: '393', scorer: 'M. Gibbs-White', minute: "38'" },
        { teamId: '359', scorer: 'B. Saka', minute: "45'+2'", isPenalty: true },
        { teamId: '359', scorer: 'D. Rice', minute: "81'" },
      ],
    },
  ),
  'soccer-penalties': createGame(
    'ucl',
    ['RMA', { aggregateScore: 2, shootoutScore: 4, isWinner: true }],
    ['DOR', { score: 1, aggregateScore: 2, shootoutScore: 2 }],
    {
      status: 'final',
      period: 5,
      statusText: 'FT-Pens',
      roundLabel: 'Round of 16',
      leg: 2,
      goals: [{ teamId: '124', scorer: 'S. Guirassy', minute: "67'" }],
    },
  ),
  'soccer-odds': createGame('mls', ['NE', { record: '9-7-8' }], ['SKC', { record: '11-4-9' }], {
    status: 'scheduled',
    channel: 'Apple TV',
    venue: "Children's Mercy Park",
    odds: { spread: -0.5, total: 2.5, moneylineHome: -115, moneylineAway: 290, moneylineDraw: 265 },
  }),
  'time-undecided': createGame('wnba', ['GS', { record: '29-15' }], ['LV', { record: '31-13' }], {
    status: 'scheduled',
    startUtc: '2027-01-23T05:00:00.000Z',
    isTimeTbd: true,
    isPostseason: true,
    roundLabel: 'Semifinals - Game 4 If Necessary',
    series: { summary: 'LV leads series 2-1', homeWins: 2, awayWins: 1, isCompleted: false },
  }),
} satisfies Record<string, Game>;
