import { F1_WEEKEND_KEY, getRace, type Session } from '@rafters/domain/f1/weekend';
import { createLocalFeedCache } from '@rafters/functions/feeds/localFeedCache';
import { createEspnF1Provider } from '@rafters/functions/providers/espn/f1/espnF1Provider';

import { createFakeHttpClient } from '../fakes/fakeHttpClient';
import { readSample } from './samples';

function createProvider(sampleName: string) {
  return createEspnF1Provider(
    createFakeHttpClient(() => readSample(`espn/f1/scoreboard-2026-${sampleName}.json`)),
  );
}

async function loadFeed(sampleName: string, now: string) {
  const cache = createLocalFeedCache({ f1: createProvider(sampleName) }, () => Date.parse(now));
  return (await cache.readFeed(F1_WEEKEND_KEY)).data;
}

function getTopThree(session: Session | undefined) {
  return session?.positions.slice(0, 3).map(({ shortName }) => shortName);
}

test('Qatar is on lap 25 although the event reads final', async () => {
  const { weekend } = await loadFeed('qatar-race-live', '2026-11-29T16:41Z');
  const race = weekend && getRace(weekend);

  expect(weekend).toMatchObject({
    name: 'Qatar Grand Prix',
    circuit: 'Lusail International Circuit',
  });
  expect(race).toMatchObject({ status: 'live', lap: 25, startUtc: '2026-11-29T16:00:00.000Z' });
  expect(race?.positions).toHaveLength(22);
  expect(getTopThree(race)).toEqual(['G. Russell', 'K. Antonelli', 'O. Piastri']);
});

test('Singapore is a sprint weekend', async () => {
  const { lastWeekend } = await loadFeed('singapore-sprint-final', '2026-10-13T12:00Z');

  expect(lastWeekend?.sessions.map(({ name }) => name)).toEqual([
    'Practice 1',
    'Sprint Qualifying',
    'Sprint',
    'Qualifying',
    'Race',
  ]);
  expect(getTopThree(lastWeekend?.sessions[2])).toEqual([
    'M. Verstappen',
    'L. Hamilton',
    'C. Leclerc',
  ]);
});

test.each([
  ['singapore-sprint-final', 62, ['M. Verstappen', 'C. Leclerc', 'K. Antonelli']],
  ['abu-dhabi-final-reduced', 58, ['M. Verstappen', 'O. Piastri', 'K. Antonelli']],
])('%s has the result of its race of %i laps', async (sampleName, lap, expectedTopThree) => {
  const { lastWeekend, lastResults } = await loadFeed(sampleName, '2026-12-22T12:00Z');
  const race = lastWeekend && getRace(lastWeekend);

  expect(race).toMatchObject({ lap, positions: lastResults });
  expect(getTopThree(race)).toEqual(expectedTopThree);
});

test('Bahrain has five canceled sessions without drivers', async () => {
  const [weekend] = await createProvider('bahrain-canceled-reduced').getSeason(2026);

  expect(weekend?.sessions).toMatchObject(Array(5).fill({ status: 'canceled', positions: [] }));
});

test('Bahrain is neither a last race nor a next session', async () => {
  expect(await loadFeed('bahrain-canceled-reduced', '2026-04-01T12:00Z')).toEqual({
    lastResults: [],
  });
});
