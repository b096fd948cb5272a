import { sumBy } from '@rafters/domain/collections/arrays';
import { MINUTE_MS } from '@rafters/domain/time/durations';
import fc from 'fast-check';

import { createSeededGolfProvider } from './seededGolfProvider';

async function getEntries(nowMs: number) {
  const [event] = await createSeededGolfProvider(() => nowMs).getEvents();
  return event?.entries ?? [];
}

test('someone is on the course at any time', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1.7e12, max: 2e12 }), async (nowMs) => {
      expect((await getEntries(nowMs)).map(({ status }) => status)).toContain('playing');
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('holes are completed within minutes', async () => {
  const nowMs = Date.parse('2027-01-12T00:42Z');
  const countHoles = async (atMs: number) => sumBy(await getEntries(atMs), ({ thru }) => thru);

  expect(await countHoles(nowMs + 3 * MINUTE_MS)).toBeGreaterThan(await countHoles(nowMs));
});
