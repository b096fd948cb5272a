import { buildEntry, buildGolfEvent } from '@test/builders/golf';

import type { GolfEvent } from './golf';
import { buildGolferDirectory, describeAppearance } from './golferDirectory';

const NOW_MS = Date.parse('2027-01-11');
const TOUR_GOLFERS = [
  { id: '1', name: 'Golfer 1' },
  { id: '2', name: 'Golfer 2' },
];
const EVENT = buildGolfEvent({ entries: [buildEntry('3'), buildEntry('2', { position: 'T7' })] });
const OLD_EVENT = { ...EVENT, status: 'final' as const, endUtc: '2026-12-06T05:00Z' };

test('lists each golfer once, with the field before the rest of the tour', () => {
  const { golfers } = buildGolferDirectory(TOUR_GOLFERS, [EVENT], NOW_MS);

  expect(golfers.map(({ id, appearance }) => [id, appearance?.position])).toEqual([
    ['2', 'T7'],
    ['3', '1'],
    ['1', undefined],
  ]);
});

test.each<[string, string | undefined, GolfEvent[] | undefined]>([
  ['2', 'Harbor Classic', [EVENT]],
  ['1', 'Not playing this week', [EVENT]],
  ['2', 'Not playing this week', [OLD_EVENT]],
  ['2', 'Next field not announced yet', [buildGolfEvent({ status: 'scheduled' })]],
  ['2', undefined, undefined],
])('describes golfer %s as "%s"', (golferId, expectedText, events) => {
  const directory = buildGolferDirectory(TOUR_GOLFERS, events, NOW_MS);
  const golfer = directory.golfers.find(({ id }) => id === golferId);

  expect(describeAppearance(golfer?.appearance, directory.events)).toBe(expectedText);
});
