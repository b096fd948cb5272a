import { buildTeam } from '@test/builders/games';
import { buildSlideContext } from '@test/builders/slideContext';
import { buildGroup, buildStanding, buildStandings } from '@test/builders/standings';

import { createRange } from '../collections/arrays';
import type { Poll } from '../games/gameFeeds';
import type { TeamLeagueId } from '../leagues/leagues';
import type { Standings } from './standings';
import { type StandingsSlide, standingsSlideSource } from './standingsSlides';

type Options = NonNullable<Parameters<typeof buildSlideContext>[0]>;

function buildSlides(
  league: TeamLeagueId,
  standings: Standings | undefined,
  options: Options = {},
) {
  return standingsSlideSource.buildSlides(
    buildSlideContext({
      ...options,
      follows: [`league:${league}`, ...(options.follows ?? [])],
      feeds: { [`standings/${league}`]: standings, ...options.feeds },
    }),
  );
}

function getRows(slide: StandingsSlide | undefined) {
  return slide?.tablePage.grid.flat().flatMap((table) => table.rows) ?? [];
}

function getColumnTexts(slide: StandingsSlide | undefined, label: string) {
  const index = slide?.tablePage.columns.findIndex((column) => column.label === label) ?? -1;
  return getRows(slide).map((row) => row.cells[index]?.text);
}

function getCutLines(slide: StandingsSlide | undefined) {
  return getRows(slide).flatMap(({ team, cutLine }) => (cutLine ? [[team.id, cutLine.label]] : []));
}

function getViewIds(slides: StandingsSlide[]) {
  return slides.map((slide) => slide.id.split('/')[2]);
}

/** Twelve teams whose ids are their seeds, one game apart; odd seeds are in North. */
function buildConference(league: TeamLeagueId) {
  const rows = createRange(12).map((index) =>
    buildStanding(String(index + 1), 20 - index, 10 + index, { seed: index + 1 }),
  );
  return buildStandings(league, [
    buildGroup(
      'North',
      rows.filter((_, index) => index % 2 === 0),
      'East',
    ),
    buildGroup(
      'South',
      rows.filter((_, index) => index % 2 === 1),
      'East',
    ),
  ]);
}

describe('grouping', () => {
  test.each([
    ['nba', ['conference-East']],
    ['nfl', ['groups']],
    ['mlb', ['groups', 'wild-card-East']],
    ['nhl', ['groups', 'wild-card-East']],
    ['wnba', ['league', 'groups']],
  ] as const)('%s defaults to its custom', (league, expectedViewIds) => {
    expect(getViewIds(buildSlides(league, buildConference(league)))).toEqual(expectedViewIds);
  });

  test('"both" shows the conferences and then the divisions', () => {
    const slides = buildSlides('nba', buildConference('nba'), {
      rotation: { standingsGroupings: { nba: 'both' } },
    });

    expect(getViewIds(slides)).toEqual(['conference-East', 'groups']);
  });

  test('the wild card can be turned off', () => {
    const slides = buildSlides('nhl', buildConference('nhl'), {
      rotation: { wildCardViews: { nhl: false } },
    });

    expect(getViewIds(slides)).toEqual(['groups']);
  });

  test('conferences show when the response has no divisions', () => {
    const standings = buildStandings('nhl', [buildGroup('East', [buildStanding('1', 1, 0)])]);

    expect(getViewIds(buildSlides('nhl', standings))).toEqual(['conference-East']);
  });

  test('a division that has lost its conference has no playoff line', () => {
    const groups = buildConference('nba').groups.map((group) => ({
      ...group,
      conference: undefined,
    }));

    expect(buildSlides('nba', { groups }).map(getCutLines)).toEqual([[], []]);
  });
});

describe('games behind', () => {
  test('a conference counts from its best team', () => {
    const [slide] = buildSlides('nba', buildConference('nba'));

    expect(getColumnTexts(slide, 'GB').slice(0, 3)).toEqual(['–', '1', '2']);
  });

  test('a division counts from its own leader', () => {
    const [slide] = buildSlides('mlb', buildConference('mlb'));

    expect(getColumnTexts(slide, 'GB').slice(6, 9)).toEqual(['–', '2', '4']);
  });

  test('the wild card counts from the last team that qualifies', () => {
    const [, slide] = buildSlides('mlb', buildConference('mlb'));

    expect(getColumnTexts(slide, 'WCGB').slice(0, 6)).toEqual(['–', '–', '+2', '+1', '–', '1']);
  });
});

describe('cut lines', () => {
  test('the NBA has a playoff line and a play-in line', () => {
    const [slide] = buildSlides('nba', buildConference('nba'));

    expect(getCutLines(slide)).toEqual([
      ['6', 'Playoff line'],
      ['10', 'Play-in line'],
    ]);
  });

  test('the WNBA has its line after the eighth team of the league', () => {
    const [slide] = buildSlides('wnba', buildConference('wnba'));

    expect(getCutLines(slide)).toEqual([['8', 'Playoff line']]);
  });

  test('the NHL has its line after three teams of each division and two wild cards', () => {
    const [, slide] = buildSlides('nhl', buildConference('nhl'));

    expect(
      getRows(slide)
        .slice(0, 8)
        .map(({ team }) => team.id),
    ).toEqual(['1', '3', '5', '2', '4', '6', '7', '8']);
    expect(getCutLines(slide)).toEqual([['8', 'Wild card line']]);
  });

  test('a missing row does not move a line', () => {
    const groups = buildConference('nba').groups.map((group) => ({
      ...group,
      rows: group.rows.filter(({ seed }) => seed !== 3),
    }));

    expect(getCutLines(buildSlides('nba', { groups })[0])[0]).toEqual(['6', 'Playoff line']);
  });
});

describe('legend', () => {
  function getLegendLabels(league: TeamLeagueId, overrides: Parameters<typeof buildStanding>[3]) {
    const standings = buildStandings(league, [
      buildGroup('East', [buildStanding('1', 9, 1, overrides)]),
    ]);
    return buildSlides(league, standings)[0]
      ?.tablePage.legendLines.flat()
      .map(({ label }) => label);
  }

  test("a mark has its league's meaning", () => {
    expect(
      getLegendLabels('mlb', { clinch: { mark: 'x', description: 'Clinched Division' } }),
    ).toEqual(['Clinched Division']);
  });

  test('a last place is a zone, not an elimination', () => {
    expect(getLegendLabels('ucl', { zone: 'Eliminated' })).toEqual(['Elimination zone']);
  });

  test("an unknown zone keeps the provider's words", () => {
    expect(getLegendLabels('epl', { zone: 'Club World Cup' })).toEqual(['Club World Cup']);
  });
});

describe('before the season', () => {
  test('a table without a game is not shown', () => {
    const standings = buildStandings('nba', [buildGroup('East', [buildStanding('1', 0, 0)])]);

    expect(buildSlides('nba', standings)).toEqual([]);
  });

  test('empty standings give no slide', () => {
    expect(buildSlides('nba', { groups: [] })).toEqual([]);
  });
});

describe('college conferences', () => {
  const standings = buildStandings('ncaaf', [
    { ...buildGroup('SEC', [buildStanding('333', 9, 1)]), id: '8' },
    { ...buildGroup('MAC', [buildStanding('195', 8, 2)]), id: '15' },
    { ...buildGroup('FBS Independents', [buildStanding('87', 7, 3)]), id: '18' },
  ]);

  function getSubtitles(options: Options) {
    return buildSlides('ncaaf', standings, options).map((slide) => slide.subtitle);
  }

  test('the major ones show by default', () => {
    expect(getSubtitles({})).toEqual(['SEC']);
  });

  test("a followed team's conference replaces the major ones", () => {
    expect(getSubtitles({ follows: ['team:ncaaf:195'] })).toEqual(['MAC']);
  });

  test("the owner's choice replaces the default", () => {
    expect(
      getSubtitles({ follows: ['team:ncaaf:195'], rotation: { conferenceIds: { ncaaf: ['8'] } } }),
    ).toEqual(['SEC']);
  });

  test('a choice of conferences that no longer exist gives the default', () => {
    expect(getSubtitles({ rotation: { conferenceIds: { ncaaf: ['999'] } } })).toEqual(['SEC']);
  });

  test('independents have no conference column', () => {
    const [slide] = buildSlides('ncaaf', standings, { follows: ['team:ncaaf:87'] });

    expect(slide?.tablePage.columns.map(({ label }) => label)).toEqual(['OVR', 'PCT', 'STRK']);
  });
});

describe('AP Top 25', () => {
  const poll: Poll = {
    publishedUtc: '2027-01-11T08:00Z',
    ranks: [
      { rank: 1, previousRank: 3, team: buildTeam('1') },
      { rank: 2, previousRank: 2, team: buildTeam('2') },
      { rank: 3, previousRank: 2, team: buildTeam('3') },
      { rank: 4, team: buildTeam('4') },
    ],
  };

  function buildPollSlides(shownPoll: Poll, options: Options = {}) {
    return buildSlides('ncaab', undefined, { ...options, feeds: { 'rankings/ncaab': shownPoll } });
  }

  test("the subtitle has the poll's US date in any time zone", () => {
    const [slide] = buildPollSlides(poll, { profile: { timeZone: 'Pacific/Honolulu' } });

    expect(slide?.subtitle).toBe('College Basketball · Jan 11');
  });

  test('each team has its movement', () => {
    expect(getRows(buildPollSlides(poll)[0]).map(({ cells }) => cells.at(-1))).toMatchObject([
      { text: '2', arrow: 'up' },
      { text: '–' },
      { text: '1', arrow: 'down' },
      { text: 'NEW' },
    ]);
  });

  test("no team is new in a season's first poll", () => {
    const [slide] = buildPollSlides({ ranks: [{ rank: 1, team: buildTeam('1') }] });

    expect(getColumnTexts(slide, 'MOVE')).toEqual(['–']);
  });

  test('the poll leaves in the off-season', () => {
    expect(buildPollSlides(poll, { now: '2027-07-01T00:00Z' })).toEqual([]);
  });
});
