import fc from 'fast-check';

import { simulatePostseason } from '../../../dev/seed/playoffs/simulatePostseason';
import {
  buildConferenceStandings,
  buildPostseasonGame,
  buildSeries,
  describeRound,
} from '../../../test/builders/playoffs';
import { buildGameTeam } from '../../../test/builders/games';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { buildPlayoffMatchups } from './buildPlayoffs';
import { PLAYOFF_FORMATS, PLAYOFF_LEAGUE_IDS } from './playoffFormats';

const { nba, nfl, mlb, mls, ucl } = PLAYOFF_FORMATS;
const eastAndWest = buildConferenceStandings('Eastern', 'Western');
const americanAndNational = buildConferenceStandings('American', 'National');

describe('seeds', () => {
  it('fill the matchups that are not scheduled', () => {
    const matchups = buildPlayoffMatchups(nba, [], eastAndWest);

    expect(describeRound(matchups, 'first')).toEqual([
      'E1 v Play-in winner',
      'E4 v E5',
      'E3 v E6',
      'E2 v 7 v 8 winner',
    ]);
  });

  it('give way to the real games', () => {
    const games = [
      buildPostseasonGame('first', 'E4', 'E6'),
      buildPostseasonGame('first', 'E3', 'E5'),
    ];

    expect(
      describeRound(buildPlayoffMatchups(nba, games, eastAndWest), 'first').slice(1, 3),
    ).toEqual(['E4 v E6', 'E3 v E5']);
  });

  it('never repeat a team that the schedule has elsewhere', () => {
    const matchups = buildPlayoffMatchups(
      nba,
      [buildPostseasonGame('first', 'E4', 'E6')],
      eastAndWest,
    );

    expect(describeRound(matchups, 'first')[2]).toBe('E3 v ?');
  });

  it('are not needed to connect real games', () => {
    const games = [
      ...buildSeries('first', 'E1', 'E8', 'WWWW'),
      ...buildSeries('first', 'E2', 'E7', 'WWWW'),
      ...buildSeries('first', 'E4', 'E5', 'WWWW'),
      buildPostseasonGame('quarterfinal', 'E1', 'E4'),
    ];

    expect(describeRound(buildPlayoffMatchups(nba, games, undefined), 'first').slice(0, 2)).toEqual(
      ['E1 v E8', 'E4 v E5'],
    );
  });
});

describe('a series', () => {
  const buildFourFiveSeries = (results: string) =>
    buildPlayoffMatchups(nba, buildSeries('first', 'E4', 'E5', results), eastAndWest).find(
      ({ games }) => games.length > 0,
    );

  it('counts wins', () => {
    expect(buildFourFiveSeries('WLW-')?.sides.map(({ score }) => score)).toEqual([2, 1]);
  });

  it('has no winner before the fourth win', () => {
    expect(buildFourFiveSeries('WWW-')?.winnerId).toBeUndefined();
  });

  it('drops the games that a sweep made unnecessary', () => {
    expect(buildFourFiveSeries('LLLL---')?.games).toHaveLength(4);
  });

  it('advances its winner before the next round is scheduled', () => {
    const matchups = buildPlayoffMatchups(
      nba,
      buildSeries('first', 'E4', 'E5', 'LLLL'),
      eastAndWest,
    );

    expect(describeRound(matchups, 'quarterfinal')[0]).toBe('? v E5');
  });

  it('counts a shootout as a win in MLS', () => {
    const game = buildPostseasonGame('first', 'E4', 'E5', {
      status: 'final',
      home: buildGameTeam('E4', { score: 1, shootoutScore: 2 }),
      away: buildGameTeam('E5', { score: 1, shootoutScore: 4 }),
    });

    const matchup = buildPlayoffMatchups(mls, [game], eastAndWest).find(
      ({ games }) => games.length > 0,
    );

    expect(matchup?.sides.map(({ score }) => score)).toEqual([0, 1]);
  });
});

describe('the NBA play-in', () => {
  const openingGames = [
    ...buildSeries('playInSeventhSeed', 'E7', 'E8', 'L'),
    ...buildSeries('playInElimination', 'E9', 'E10', 'L'),
  ];

  it('sends the loser of 7 v 8 to meet the winner of 9 v 10', () => {
    expect(
      describeRound(buildPlayoffMatchups(nba, openingGames, eastAndWest), 'playInEighthSeed'),
    ).toEqual(['E7 v E10']);
  });

  it('awards seeds 7 and 8', () => {
    const games = [...openingGames, ...buildSeries('playInEighthSeed', 'E7', 'E10', 'L')];

    const firstRound = buildPlayoffMatchups(nba, games, eastAndWest).filter(
      ({ roundId }) => roundId === 'first',
    );

    expect([firstRound[3]?.sides[1], firstRound[0]?.sides[1]]).toMatchObject([
      { team: { id: 'E8' }, seed: 7 },
      { team: { id: 'E10' }, seed: 8 },
    ]);
  });

  it('keeps its own seeds after the standings are rewritten', () => {
    const [matchup] = buildPlayoffMatchups(
      nba,
      buildSeries('playInSeventhSeed', 'E8', 'E7', 'L'),
      eastAndWest,
    );

    expect(matchup?.sides).toMatchObject([
      { team: { id: 'E8' }, seed: 7 },
      { team: { id: 'E7' }, seed: 8 },
    ]);
  });
});

describe('the NFL', () => {
  const wildCardGames = [
    ...buildSeries('first', 'A4', 'A5', 'W'),
    ...buildSeries('first', 'A3', 'A6', 'W'),
    ...buildSeries('first', 'A2', 'A7', 'L'),
  ];

  it('pairs nobody in the divisional round until the wild card round is over', () => {
    const matchups = buildPlayoffMatchups(nfl, wildCardGames.slice(0, 2), americanAndNational);

    expect(describeRound(matchups, 'quarterfinal')).toEqual(['A1 v Lowest seed left', '? v ?']);
  });

  it('links no wild card game to a divisional one before the reseeding', () => {
    const matchups = buildPlayoffMatchups(nfl, wildCardGames.slice(0, 2), americanAndNational);

    expect(
      matchups.filter(({ roundId, nextMatchupId }) => roundId === 'first' && nextMatchupId),
    ).toEqual([]);
  });

  it('reseeds so that the top seed meets the lowest one left', () => {
    const matchups = buildPlayoffMatchups(nfl, wildCardGames, americanAndNational);

    expect(describeRound(matchups, 'quarterfinal')).toEqual(['A1 v A7', 'A4 v A3']);
  });
});

it('gives the top two MLB seeds byes and does not reseed', () => {
  const games = [
    ...buildSeries('first', 'A4', 'A5', 'WW'),
    ...buildSeries('first', 'A3', 'A6', 'LL'),
  ];

  expect(
    describeRound(buildPlayoffMatchups(mlb, games, americanAndNational), 'quarterfinal'),
  ).toEqual(['A1 v A4', 'A6 v A2']);
});

describe('a two-legged tie', () => {
  const buildTie = (secondLegStatus: 'live' | 'final') =>
    buildPlayoffMatchups(
      ucl,
      [
        buildPostseasonGame('first', 'X', 'Y', {
          leg: 1,
          status: 'final',
          home: buildGameTeam('X', { score: 3 }),
        }),
        buildPostseasonGame('first', 'Y', 'X', {
          leg: 2,
          status: secondLegStatus,
          startUtc: '2027-01-19T00:00:00.000Z',
          home: buildGameTeam('Y', { score: 2 }),
        }),
      ],
      undefined,
    )[0];

  it('adds a live leg to the aggregate without naming a winner', () => {
    expect(buildTie('live')).toMatchObject({
      sides: [{ score: 3 }, { score: 2 }],
      winnerId: undefined,
    });
  });

  it('goes to the side that leads on aggregate, though it lost the second leg', () => {
    expect(buildTie('final')?.winnerId).toBe('X');
  });
});

describe('at any moment of any postseason', () => {
  const postseasonArbitrary = fc
    .record({
      league: fc.constantFrom(...PLAYOFF_LEAGUE_IDS),
      hourOffset: fc.nat((365 * DAY_MS) / HOUR_MS),
    })
    .map(({ league, hourOffset }) => ({
      format: PLAYOFF_FORMATS[league],
      games: simulatePostseason(league, Date.parse('2027-01-01') + hourOffset * HOUR_MS),
    }))
    .filter(({ games }) => games.length > 0);
  const options = { seed: 4, numRuns: 25 };

  it('does not depend on the order of the games', () => {
    fc.assert(
      fc.property(postseasonArbitrary, ({ format, games }) => {
        expect(buildPlayoffMatchups(format, [...games].reverse(), undefined)).toEqual(
          buildPlayoffMatchups(format, games, undefined),
        );
      }),
      options,
    );
  });

  it('shows each played game exactly once, even without standings', () => {
    fc.assert(
      fc.property(postseasonArbitrary, ({ format, games }) => {
        const shownGames = buildPlayoffMatchups(format, games, undefined).flatMap(
          (matchup) => matchup.games,
        );
        const getFinalIds = (list: typeof shownGames) =>
          list
            .filter(({ status }) => status === 'final')
            .map(({ id }) => id)
            .sort();

        expect(getFinalIds(shownGames)).toEqual(getFinalIds(games.map(({ game }) => game)));
      }),
      options,
    );
  });

  it('leads every connector to a matchup that holds the winner', () => {
    fc.assert(
      fc.property(postseasonArbitrary, ({ format, games }) => {
        const matchups = buildPlayoffMatchups(format, games, undefined);
        for (const { winnerId, nextMatchupId } of matchups.filter(
          (matchup) => matchup.winnerId && matchup.nextMatchupId,
        )) {
          const nextMatchup = matchups.find(({ id }) => id === nextMatchupId);

          expect(nextMatchup?.sides.map(({ team }) => team?.id)).toContain(winnerId);
        }
      }),
      options,
    );
  });
});
