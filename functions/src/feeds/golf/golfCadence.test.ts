import type { GolfEventStatus } from '@rafters/domain/golf/golf';
import { buildEntry, buildGolfEvent } from '@test/builders/golf';

import { getLeaderboardTiming } from './golfCadence';

const TEE_TIME = '2027-01-21T15:00Z';

function getTiming(status: GolfEventStatus, now: string) {
  const entries = [buildEntry('1', { status: 'scheduled', teeTimeUtc: TEE_TIME })];
  return getLeaderboardTiming([buildGolfEvent({ status, entries })], Date.parse(now));
}

test.each([
  ['live', '2027-01-21T14:00Z', 15],
  ['scheduled', '2027-01-21T14:00Z', 300],
  ['scheduled', '2027-01-21T15:00Z', 15],
  ['scheduled', '2027-01-21T18:00Z', 300],
  ['roundComplete', '2027-01-21T15:05Z', 15],
  ['suspended', '2027-01-21T15:05Z', 300],
  ['final', '2027-01-21T15:05Z', 3600],
] as const)('a %s event at %s refreshes every %i s', (status, now, cadenceSeconds) => {
  expect(getTiming(status, now).cadenceSeconds).toBe(cadenceSeconds);
});

test('refreshes at the first tee time', () => {
  expect(getTiming('scheduled', '2027-01-21T14:58Z').refreshAt).toBe(Date.parse(TEE_TIME));
});
