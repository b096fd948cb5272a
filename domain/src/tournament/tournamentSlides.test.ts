import { buildSlideContext } from '@test/builders/slideContext';
import { buildTournamentInRound, type ProgressOptions } from '@test/builders/tournament';

import { createRange } from '../collections/arrays';
import { buildTournament } from './buildTournament';
import type { BerthsSlide, BracketSlide, ChampionSlide, PicksSlide } from './slideTypes';
import { TOURNAMENT_KEY } from './tournament';
import { tournamentSlideSource } from './tournamentSlides';

const PHONE = { width: 390, height: 844 };
const LEAGUE_FOLLOW = 'league:ncaab';

interface Options extends ProgressOptions {
  follows?: string[];
  picks?: string[];
  now?: string;
  viewport?: typeof PHONE;
}

function buildContext({
  follows = [LEAGUE_FOLLOW],
  picks = [],
  now = '2027-03-20',
  viewport,
  ...options
}: Options) {
  return buildSlideContext({
    follows: [...follows, ...picks.map((teamId) => `tourney_team:2027:${teamId}`)],
    feeds: { [TOURNAMENT_KEY]: buildTournamentInRound(options) },
    now,
    viewport,
  });
}

function buildSlides(options: Options) {
  return tournamentSlideSource.buildSlides(buildContext(options));
}

function findSlides<Slide = BracketSlide>(idPrefix: string, options: Options) {
  return buildSlides(options).filter(({ id }) => id.startsWith(`bracket/${idPrefix}`)) as Slide[];
}

function getTitles(options: Options) {
  return buildSlides(options).map(({ title }) => title);
}

function getLabels(slide: BracketSlide | undefined) {
  return slide?.columns.map(({ label }) => label);
}

describe('the rotation', () => {
  test.each([
    [[LEAGUE_FOLLOW], [TOURNAMENT_KEY]],
    [['tourney_team:2027:150'], [TOURNAMENT_KEY]],
    [['tourney_team:2026:150'], []],
    [['league:nba'], []],
  ])('with the follows %j requests %j', (follows, expectedKeys) => {
    expect(tournamentSlideSource.getFeedKeys(buildSlideContext({ follows }))).toEqual(expectedKeys);
  });

  test('requests the list of all teams for a pick that is not in the field', () => {
    const context = buildContext({ currentRound: 1, picks: ['absent'] });

    expect(tournamentSlideSource.getFeedKeys(context)).toEqual([TOURNAMENT_KEY, 'teams/ncaab']);
  });

  test('has no slides before the field is announced', () => {
    const feeds = { [TOURNAMENT_KEY]: buildTournament(2027, []) };

    expect(
      tournamentSlideSource.buildSlides(buildSlideContext({ follows: [LEAGUE_FOLLOW], feeds })),
    ).toEqual([]);
  });

  test('has one slide per region', () => {
    expect(getTitles({ currentRound: 1 })).toEqual([
      'East Region',
      'Midwest Region',
      'South Region',
      'West Region',
    ]);
  });

  test('drops the regions once all are won', () => {
    expect(getTitles({ currentRound: 5 })).toEqual(['Final Four']);
  });

  test('keeps the champion for a week after the final', () => {
    expect(getTitles({ currentRound: 7, now: '2027-03-30T23:00Z' })).toEqual([
      'Champions',
      'Final Four',
    ]);
  });

  test('has no slides more than a week after the final', () => {
    expect(getTitles({ currentRound: 7, now: '2027-03-31T12:00Z' })).toEqual([]);
  });

  test("gives last year's picks no slide", () => {
    const follows = [LEAGUE_FOLLOW, 'tourney_team:2026:East-1'];

    expect(getTitles({ currentRound: 1, follows })).not.toContain('My Teams');
  });
});

describe('a region', () => {
  test.each([
    [2, ['First Round', 'Second Round', 'Sweet 16', 'Elite Eight']],
    [3, ['Second Round', 'Sweet 16', 'Elite Eight']],
    [4, ['Sweet 16', 'Elite Eight']],
  ])('in round %i shows %j on a TV', (currentRound, expectedLabels) => {
    expect(getLabels(findSlides('region/East', { currentRound })[0])).toEqual(expectedLabels);
  });

  test('shows the first round in two halves on a phone', () => {
    const slides = findSlides('region/East', { currentRound: 1, viewport: PHONE });

    const topSeeds = slides.map(({ columns }) =>
      columns[0]?.matchups.map(({ sides }) => sides[0].seed),
    );
    expect(topSeeds).toEqual([
      [1, 8, 5, 4],
      [6, 3, 7, 2],
    ]);
  });

  test('is live only while one of its own games is', () => {
    const slides = findSlides('region', { currentRound: 1, statuses: { 'South-1-3': 'live' } });

    expect(slides.filter(({ isLive }) => isLive).map(({ title }) => title)).toEqual([
      'South Region',
    ]);
  });

  test('stars a pick', () => {
    const [slide] = findSlides('region/East', { currentRound: 1, picks: ['East-16'] });

    expect(slide?.columns[0]?.matchups[0]?.sides.map(({ isStarred }) => isStarred)).toEqual([
      false,
      true,
    ]);
  });

  test('keeps each score with its team and marks the loser', () => {
    const [slide] = findSlides('region/East', { currentRound: 2, chooseWinnerIndex: () => 1 });

    expect(slide?.columns[0]?.matchups[0]?.sides).toMatchObject([
      { seed: 1, score: 60, isLoser: true },
      { seed: 16, score: 70, isLoser: false },
    ]);
  });

  test('marks a win as an upset from five seeds of difference', () => {
    const [slide] = findSlides('region/East', { currentRound: 2, chooseWinnerIndex: () => 1 });

    const upsetSeeds = slide?.columns[0]?.matchups
      .flatMap(({ sides }) => sides)
      .filter(({ isUpset }) => isUpset)
      .map(({ seed }) => seed);
    expect(upsetSeeds).toEqual([16, 12, 13, 11, 14, 15]);
  });

  test('names the two teams that can take an undecided side', () => {
    const [slide] = findSlides('region/East', { currentRound: 1 });

    expect(slide?.columns[1]?.matchups[0]?.sides[0].contenders).toMatchObject([
      { id: 'East-1' },
      { id: 'East-16' },
    ]);
  });
});

describe('the opening round', () => {
  const openingLines = ['West-11'];

  test('connects each game to the first-round game that it feeds', () => {
    const [slide] = findSlides('opening-round', { currentRound: 0, openingLines });

    expect(slide?.columns).toMatchObject([
      { matchups: [{ nextMatchupId: 'West-1-4' }] },
      {
        matchups: [{ id: 'West-1-4', footnote: 'West Region', sides: [{ seed: 6 }, { seed: 11 }] }],
      },
    ]);
  });

  test('spreads twelve games over two pages on a TV', () => {
    const lines = ['East', 'South', 'West'].flatMap((region) =>
      [11, 12, 15, 16].map((seed) => `${region}-${seed}`),
    );

    expect(findSlides('opening-round', { currentRound: 0, openingLines: lines })).toHaveLength(2);
  });

  test('leaves when the first round starts', () => {
    expect(
      findSlides('opening-round', {
        currentRound: 1,
        openingLines,
        statuses: { 'East-1-0': 'live' },
      }),
    ).toEqual([]);
  });
});

describe('the Final Four', () => {
  test('shows regional winners unpaired while the pairing is unknown', () => {
    const [slide] = findSlides<BerthsSlide>('final-four', {
      currentRound: 4,
      statuses: { 'West-4-0': 'final' },
    });

    expect(slide?.berths.map(({ winner }) => winner?.id)).toEqual([
      undefined,
      undefined,
      undefined,
      'West-1',
    ]);
  });

  test('names the regions that meet', () => {
    const [slide] = findSlides('final-four', {
      currentRound: 5,
      regionOrder: ['East', 'West', 'South', 'Midwest'],
    });

    expect(slide?.columns[0]?.matchups.map(({ footnote }) => footnote)).toEqual([
      'East vs. West',
      'Midwest vs. South',
    ]);
  });

  test("lists the champion's six wins", () => {
    const [slide] = findSlides<ChampionSlide>('champion', { currentRound: 7 });

    expect(slide?.champion.wins.map(({ opponent }) => opponent.id)).toEqual([
      'East-16',
      'East-8',
      'East-5',
      'East-6',
      'Midwest-1',
      'South-1',
    ]);
  });
});

describe('My Teams', () => {
  const options = {
    currentRound: 2,
    statuses: { 'West-2-0': 'live' as const },
    picks: ['absent', 'East-16', 'East-1', 'West-1', 'South-1'],
  };

  function getSummaries(summaryOptions: Options) {
    return findSlides<PicksSlide>('picks', summaryOptions).flatMap(({ rows }) => rows.flat());
  }

  test('orders the picks by state', () => {
    expect(getSummaries(options).map(({ teamId, state }) => [teamId, state])).toEqual([
      ['West-1', 'playing'],
      ['East-1', 'alive'],
      ['South-1', 'alive'],
      ['East-16', 'out'],
      ['absent', 'notInField'],
    ]);
  });

  test('counts the picks that are still alive', () => {
    expect(findSlides('picks', options)[0]?.subtitle).toBe('3 of 5 still alive');
  });

  test('says in which round and to whom a pick lost', () => {
    const [summary] = getSummaries({ currentRound: 4, picks: ['East-8'] });

    expect(summary?.path).toMatchObject([
      { round: 1, outcome: 'won' },
      { round: 2, outcome: 'lost', opponent: { id: 'East-1' }, score: 60, opponentScore: 70 },
    ]);
  });

  test('keeps a regional winner alive while it has no semifinal', () => {
    const [summary] = getSummaries({
      currentRound: 5,
      isWinnerEntered: () => false,
      picks: ['East-1'],
    });

    expect(summary?.state).toBe('alive');
  });

  test('marks the champion', () => {
    expect(getSummaries({ currentRound: 7, picks: ['East-1'] })[0]?.state).toBe('champion');
  });

  test('reaches each of 16 picks on a phone', () => {
    const picks = createRange(16).map((index) => `East-${index + 1}`);

    const teamIds = getSummaries({ currentRound: 1, picks, viewport: PHONE }).map(
      ({ teamId }) => teamId,
    );

    expect(teamIds).toEqual(picks);
  });
});
