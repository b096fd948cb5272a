import { getLotteryKey, type LotteryGameId } from '@rafters/domain/lottery/lottery';
import { HOUR_MS } from '@rafters/domain/time/durations';
import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';
import { buildSocrataDraw, SOCRATA_MEGA_MILLIONS, SOCRATA_POWERBALL } from '@test/fixtures/lottery';

import { createSocrataLotteryProvider } from '../../providers/socrata/socrataLotteryProvider';
import { createLocalFeedCache } from '../localFeedCache';

const MONDAY_NOON = '2027-01-11T17:00Z';

function createFeed(body: unknown, now = MONDAY_NOON, gameId: LotteryGameId = 'powerball') {
  const state = { body, nowMs: Date.parse(now) };
  const lottery = createSocrataLotteryProvider(createFakeHttpClient(() => state.body));
  const cache = createLocalFeedCache({ lottery }, () => state.nowMs);
  return { state, readFeed: () => cache.readFeed(getLotteryKey(gameId)) };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('reads the sixth Powerball number as the bonus', async () => {
  expect((await createFeed(SOCRATA_POWERBALL).readFeed()).data).toMatchObject({
    drawDate: '2027-01-09',
    numbers: [4, 12, 19, 33, 61],
    bonus: 7,
    multiplier: 3,
  });
});

test('keeps a bonus that equals a main number', async () => {
  const { earlierDraws } = (await createFeed(SOCRATA_POWERBALL).readFeed()).data;

  expect(earlierDraws).toMatchObject([{ numbers: [2, 8, 21, 40, 68], bonus: 21 }]);
});

test('reads the Mega Ball from its own column, with no multiplier', async () => {
  const { data } = await createFeed(SOCRATA_MEGA_MILLIONS, MONDAY_NOON, 'megamillions').readFeed();

  expect(data).toEqual({
    game: 'megamillions',
    drawDate: '2027-01-08',
    numbers: [9, 24, 29, 61, 67],
    bonus: 8,
    earlierDraws: [],
  });
});

test.each(['04 12 19 33 61', '04 12 xx 33 61 07', '04 04 19 33 61 07', '00 12 19 33 61 07'])(
  'drops a draw with the numbers "%s"',
  async (numbers) => {
    const body = [
      buildSocrataDraw('2027-01-11', { winning_numbers: numbers }),
      ...SOCRATA_POWERBALL,
    ];

    expect((await createFeed(body).readFeed()).data.drawDate).toBe('2027-01-09');
  },
);

test.each([
  ['no rows', []],
  ['an older draw', [buildSocrataDraw('2027-01-06')]],
  ['an error object', { error: true }],
])('keeps the last draw when the provider returns %s', async (_description, body) => {
  const { state, readFeed } = createFeed(SOCRATA_POWERBALL);
  await readFeed();

  Object.assign(state, { body, nowMs: state.nowMs + HOUR_MS });

  expect((await readFeed()).data.drawDate).toBe('2027-01-09');
});

describe('refresh', () => {
  const TUESDAY_3_AM = '2027-01-12T08:00Z';

  test('is hourly on a draw day', async () => {
    expect((await createFeed(SOCRATA_POWERBALL).readFeed()).cadenceSeconds).toBe(3600);
  });

  test('stays hourly on the next day until the draw is published', async () => {
    expect((await createFeed(SOCRATA_POWERBALL, TUESDAY_3_AM).readFeed()).cadenceSeconds).toBe(
      3600,
    );
  });

  test('is daily once the draw is published', async () => {
    const { readFeed } = createFeed([buildSocrataDraw('2027-01-11')], TUESDAY_3_AM);

    expect((await readFeed()).cadenceSeconds).toBe(86_400);
  });

  test('resumes at the start of the next draw day', async () => {
    const { readFeed } = createFeed([buildSocrataDraw('2027-01-11')], '2027-01-13T02:00Z');

    expect((await readFeed()).refreshAt).toBe(Date.parse('2027-01-13T05:00Z'));
  });
});
