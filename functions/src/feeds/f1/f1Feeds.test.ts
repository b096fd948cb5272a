import { buildF1Slide } from '@rafters/domain/f1/f1Slides';
import { F1_WEEKEND_KEY } from '@rafters/domain/f1/weekend';
import { SECOND_MS } from '@rafters/domain/time/durations';
import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';
import { buildEspnSession, buildEspnWeekend, ESPN_F1_SEASON } from '@test/fixtures/f1';
import { ESPN_STATUS_TYPES } from '@test/fixtures/games';

import { createEspnF1Provider } from '../../providers/espn/f1/espnF1Provider';
import { createLocalFeedCache } from '../localFeedCache';

const { scheduled, live, final } = ESPN_STATUS_TYPES;
const CANCELED = { name: 'STATUS_CANCELED', state: 'post' };
const SESSION_COMPLETE = { name: 'STATUS_SESSION_COMPLETE', state: 'in' };
const DURING_RACE = '2026-12-06T13:40Z';

/** `events` is mutable and holds the response by year, or under `current`. Other requests fail. */
function createFeed(now: string, events: Record<string, unknown[]>) {
  const clock = { nowMs: Date.parse(now) };
  const http = createFakeHttpClient(({ query }) => ({ events: events[query.dates ?? 'current'] }));
  const cache = createLocalFeedCache({ f1: createEspnF1Provider(http) }, () => clock.nowMs);
  const read = () => cache.readFeed(F1_WEEKEND_KEY);
  const refreshWith = (current: unknown[]) => {
    events.current = current;
    clock.nowMs += 300 * SECOND_MS;
    return read();
  };
  return { http, read, refreshWith };
}

function buildRaceWeekend(id: string, date: string, statusType: typeof CANCELED) {
  return buildEspnWeekend(id, `Grand Prix ${id}`, [buildEspnSession('Race', date, statusType)]);
}

function buildFinale(statusType: typeof CANCELED) {
  return buildRaceWeekend('2', '2026-12-06T13:00Z', statusType);
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('two days after a race, when the next weekend has no drivers', () => {
  const now = '2026-12-01T16:00Z';

  test("the feed has the last race's results and the next practice", async () => {
    const { data } = await createFeed(now, { 2026: ESPN_F1_SEASON.events }).read();

    expect(data.lastResults[0]).toMatchObject({ pos: 1, driver: 'Max Verstappen' });
    expect(data.nextSessionUtc).toBe('2026-12-04T09:30:00.000Z');
  });

  test('the card keeps the results until the next session', async () => {
    const { data } = await createFeed(now, { 2026: ESPN_F1_SEASON.events }).read();

    expect(buildF1Slide(data, Date.parse('2026-12-04T09:29Z'))).toMatchObject({
      classification: { weekend: { name: 'Qatar Grand Prix' }, session: { name: 'Race' } },
      weekend: { name: 'Abu Dhabi Grand Prix' },
    });
  });

  test('the card switches at the next session, without new data', async () => {
    const { data } = await createFeed(now, { 2026: ESPN_F1_SEASON.events }).read();

    expect(buildF1Slide(data, Date.parse('2026-12-04T09:30Z'))).toMatchObject({
      classification: undefined,
      label: 'Abu Dhabi Grand Prix',
    });
  });
});

test('the feed refreshes when the next session starts', async () => {
  const { refreshAt } = await createFeed('2026-12-04T09:10Z', {
    2026: ESPN_F1_SEASON.events,
  }).read();

  expect(refreshAt).toBe(Date.parse('2026-12-04T09:30Z'));
});

describe('a canceled weekend', () => {
  const season = [
    buildRaceWeekend('1', '2026-03-29T05:00Z', final),
    buildRaceWeekend('2', '2026-04-12T15:00Z', CANCELED),
    buildRaceWeekend('3', '2026-05-03T17:00Z', scheduled),
  ];

  test.each(['2026-04-01T00:00Z', '2026-04-14T00:00Z'])(
    'is neither the last nor the next at %s',
    async (now) => {
      const { data } = await createFeed(now, { 2026: season }).read();

      expect(data).toMatchObject({ lastWeekend: { id: '1' }, weekend: { id: '3' } });
    },
  );

  test('takes no round number', async () => {
    expect((await createFeed('2026-04-14T00:00Z', { 2026: season }).read()).data.round).toBe(2);
  });
});

test("a sprint's result shows as the weekend's latest, and is not the last race", async () => {
  const weekend = buildEspnWeekend('2', 'Grand Prix', [
    buildEspnSession('SR', '2026-12-05T10:00Z', final),
    buildEspnSession('Race', '2026-12-06T13:00Z', scheduled),
  ]);
  const now = '2026-12-05T12:00Z';

  const { data } = await createFeed(now, { 2026: [weekend], current: [weekend] }).read();

  expect(data.lastResults).toEqual([]);
  expect(buildF1Slide(data, Date.parse(now))?.classification?.session.name).toBe('Sprint');
});

describe('during a race', () => {
  function createLiveFeed() {
    return createFeed(DURING_RACE, { 2026: ESPN_F1_SEASON.events, current: [buildFinale(live)] });
  }

  test('the card is live although the event reads final', async () => {
    const { data } = await createLiveFeed().read();

    expect(buildF1Slide(data, Date.parse(DURING_RACE))).toMatchObject({
      isLive: true,
      classification: { session: { status: 'live', lap: 25 } },
    });
  });

  test('the feed has the live cadence', async () => {
    expect((await createLiveFeed().read()).cadenceSeconds).toBe(15);
  });

  test('a refresh does not request the season again', async () => {
    const { http, read, refreshWith } = createLiveFeed();
    await read();

    await refreshWith([buildFinale(live)]);

    expect(http.requests.map(({ query }) => query.dates)).toEqual([2026, undefined, undefined]);
  });

  test('a response that falls back to scheduled is ignored', async () => {
    const { read, refreshWith } = createLiveFeed();
    const { data } = await read();

    expect((await refreshWith([buildFinale(scheduled)])).data).toEqual(data);
  });

  test('a complete session is the result before it is declared final', async () => {
    const { data } = await createLiveFeed().refreshWith([buildFinale(SESSION_COMPLETE)]);

    expect(data.lastWeekend).toMatchObject({ id: '2', round: 2 });
  });

  test('the result stays when the provider moves on before the calendar refreshes', async () => {
    const { refreshWith } = createLiveFeed();
    await refreshWith([buildFinale(final)]);

    expect((await refreshWith([])).data.lastWeekend?.id).toBe('2');
  });
});

describe('in the winter break', () => {
  const seasons = {
    2026: [buildFinale(final)],
    2027: [buildRaceWeekend('3', '2027-03-14T15:00Z', scheduled)],
  };

  test.each(['2026-12-20T00:00Z', '2027-01-20T00:00Z'])(
    'the finale and the opener both show at %s',
    async (now) => {
      const { data } = await createFeed(now, seasons).read();

      expect(data).toMatchObject({ lastWeekend: { id: '2' }, weekend: { id: '3' } });
    },
  );

  test('the finale shows alone while the next season is unpublished', async () => {
    const { data } = await createFeed('2026-12-20T00:00Z', { 2026: seasons[2026] }).read();

    expect(data.lastResults).toHaveLength(3);
    expect(data.weekend).toBeUndefined();
  });
});

test('a failed season request is not an empty calendar', async () => {
  await expect(createFeed(DURING_RACE, {}).read()).rejects.toThrow('unavailable');
});
