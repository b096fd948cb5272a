import {
  buildCardRound,
  buildEntry,
  buildGolfEvent,
  buildStrokePlayScorecard,
} from '@test/builders/golf';
import { buildSlideContext } from '@test/builders/slideContext';

import { createRange } from '../collections/arrays';
import { buildScorecard } from './buildScorecard';
import type { GolfEvent, GolfMatch } from './golf';
import { getScorecardKey, GOLF_LEADERBOARD_KEY } from './golfFeeds';
import { golfSlideSource } from './golfSlides';
import type { LeaderboardSlide } from './leaderboardSlides';

const FIELD = createRange(156).map((index) => buildEntry(`${index}`, { toPar: index - 70 }));

function buildEventSlides(events: GolfEvent[], follows: string[] = [], now?: string) {
  const feeds = { [GOLF_LEADERBOARD_KEY]: { events } };
  return golfSlideSource.buildSlides(
    buildSlideContext({ follows: ['league:pga', ...follows], feeds, now }),
  );
}

function buildLeaderboardPages(fields: Partial<GolfEvent>, follows?: string[]) {
  return buildEventSlides(
    [buildGolfEvent({ entries: FIELD, ...fields })],
    follows,
  ) as LeaderboardSlide[];
}

function buildGolferSlides(scorecards: Record<string, unknown>) {
  const follows = Object.keys(scorecards).map((id) => `golfer:${id}`);
  const feeds = Object.fromEntries(
    Object.entries(scorecards).map(([id, scorecard]) => [getScorecardKey(id), scorecard]),
  );
  return golfSlideSource.buildSlides(buildSlideContext({ follows, feeds }));
}

function buildCupEvent(...sessions: [session: string, status: GolfMatch['status']][]) {
  const matches = sessions.map(([session, status], index): GolfMatch => ({
    id: session,
    session,
    status,
    sides: [[{ id: `${index}`, name: 'Home' }], [{ id: '99', name: 'Away' }]],
    leader: null,
    thru: 0,
    holeWinners: [],
  }));
  const team = { abbreviation: 'USA', points: 0 };
  return buildGolfEvent({ format: 'match', cup: { teams: [team, team], matches } });
}

describe('feed keys', () => {
  test('a followed golfer needs only that scorecard', () => {
    const context = buildSlideContext({ follows: ['golfer:9037'] });

    expect(golfSlideSource.getFeedKeys(context)).toEqual(['golf-scorecard/9037']);
  });

  test('the followed tour needs only the leaderboard', () => {
    const context = buildSlideContext({ follows: ['league:pga'] });

    expect(golfSlideSource.getFeedKeys(context)).toEqual(['golf-leaderboard/pga']);
  });
});

describe('scorecards', () => {
  test('a slide names its golfer', () => {
    expect(buildGolferSlides({ 1: buildStrokePlayScorecard() })).toMatchObject([
      { golferId: '1', golferName: 'Golfer 1' },
    ]);
  });

  test('a new hole keeps the id of the slide', () => {
    const getSlideId = (strokes: number[]) =>
      buildGolferSlides({ 1: buildStrokePlayScorecard({ rounds: [buildCardRound(strokes)] }) })[0]
        ?.id;

    expect(getSlideId([4, 3])).toBe(getSlideId([4]));
  });

  test('a golfer who is not playing has no slide', () => {
    expect(buildGolferSlides({ 1: buildScorecard('1', [], []) })).toEqual([]);
  });

  test('two followed partners share one slide', () => {
    const golfers = [
      { id: '1', name: 'Matt' },
      { id: '2', name: 'Alex' },
    ];
    const events = [
      buildGolfEvent({ format: 'pairs', entries: [buildEntry('team', { golfers })] }),
    ];

    const slides = buildGolferSlides({
      1: buildScorecard('1', events, []),
      2: buildScorecard('2', events, []),
    });

    expect(slides).toMatchObject([{ label: 'Matt / Alex' }]);
  });
});

describe('leaderboard', () => {
  test('its pages hold every entry in order', () => {
    expect(buildLeaderboardPages({}).flatMap(({ rows }) => rows)).toEqual(FIELD);
  });

  test('pins a followed golfer on the first page', () => {
    const [firstPage] = buildLeaderboardPages({}, ['golfer:120']);

    expect(firstPage?.pinnedRows).toEqual([FIELD[120]]);
  });

  test('a projected cut lies below the last entry on the cut score', () => {
    const [page] = buildLeaderboardPages({ cut: { toPar: 2, isProjected: true } });

    expect(page?.cutLine?.entryId).toBe('73');
  });

  test('an actual cut lies above the first entry that missed it, whatever the later scores', () => {
    const entries = [buildEntry('1', { toPar: 8 }), buildEntry('2', { toPar: 3, status: 'cut' })];
    const [page] = buildLeaderboardPages({ entries, cut: { toPar: 2, isProjected: false } });

    expect(page?.cutLine?.entryId).toBe('2');
  });

  test('two events have separate pages', () => {
    const events = ['a', 'b'].map((id) => buildGolfEvent({ id, entries: [buildEntry(id)] }));

    expect(buildEventSlides(events).map(({ page }) => page?.groupId)).toEqual([
      'golf/a/leaderboard',
      'golf/b/leaderboard',
    ]);
  });

  test.each([
    ['2027-01-26T20:00Z', 1],
    ['2027-01-27T12:00Z', 0],
  ])("at %s, Sunday's result has %i slides", (now, slideCount) => {
    const event = buildGolfEvent({
      status: 'final',
      endUtc: '2027-01-24T05:00Z',
      entries: [buildEntry('1')],
    });

    expect(buildEventSlides([event], [], now)).toHaveLength(slideCount);
  });
});

describe('before the event', () => {
  test('an event without a field has only a preview', () => {
    expect(buildEventSlides([buildGolfEvent({ status: 'scheduled' })])).toMatchObject([
      { view: 'preview', course: { name: 'Harbor Links' } },
    ]);
  });

  test('tee times are grouped and in time order', () => {
    const entries = ['14:10', '14:00', '14:10'].map((time, index) =>
      buildEntry(`${index}`, { status: 'scheduled', teeTimeUtc: `2027-01-21T${time}Z` }),
    );

    expect(buildEventSlides([buildGolfEvent({ status: 'scheduled', entries })])[1]).toMatchObject({
      rows: [{ entries: [{ id: '1' }] }, { entries: [{ id: '0' }, { id: '2' }] }],
    });
  });
});

describe('match play', () => {
  const EVENT = buildCupEvent(['Friday', 'final'], ['Saturday', 'live'], ['Sunday', 'scheduled']);

  test('the current session comes first', () => {
    expect(buildEventSlides([EVENT])).toMatchObject([
      { matches: [{ session: 'Saturday' }], isLive: true },
      { matches: [{ session: 'Friday' }] },
      { matches: [{ session: 'Sunday' }] },
    ]);
  });

  test("a followed golfer's slide has only that golfer's matches", () => {
    expect(buildGolferSlides({ 1: buildScorecard('1', [EVENT], []) })).toMatchObject([
      { view: 'cup', matches: [{ session: 'Saturday' }] },
    ]);
  });
});
