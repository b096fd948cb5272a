import { HOLE_COUNT } from '@rafters/domain/golf/golf';
import { MINUTE_MS } from '@rafters/domain/time/durations';
import type { GolfProvider } from '@rafters/functions/feeds/golf/golfProvider';

import { FIELD_GOLFERS, RESTING_GOLFERS } from './golfers';
import { type SimulatedTournament, simulateTournament } from './simulateTournament';
import { ROUND_COUNT } from './tournamentPlan';

const HOLE_DURATION_MS = 3 * MINUTE_MS;
const TEE_SPREAD_MS = 26 * MINUTE_MS;
/** A round starts when the previous one ends, so someone is always on the course. */
const ROUND_INTERVAL_MS = TEE_SPREAD_MS + HOLE_COUNT * HOLE_DURATION_MS;
/** Each tournament is joined at round 2, so the leaderboard is never empty. */
const CYCLE_MS = (ROUND_COUNT - 1) * ROUND_INTERVAL_MS;
const EVENT_NAMES = ['Harbor Classic', 'Cypress Invitational', 'Pacific Coast Open'];

export function createSeededGolfProvider(getNowMs: () => number): GolfProvider {
  const simulate = (): SimulatedTournament => {
    const nowMs = getNowMs();
    const cycleIndex = Math.floor(nowMs / CYCLE_MS);
    return simulateTournament(
      {
        id: `${cycleIndex}`,
        name: EVENT_NAMES[cycleIndex % EVENT_NAMES.length] ?? '',
        format: 'stroke',
        golfers: FIELD_GOLFERS,
        startMs: cycleIndex * CYCLE_MS - ROUND_INTERVAL_MS,
        roundIntervalMs: ROUND_INTERVAL_MS,
        teeSpreadMs: TEE_SPREAD_MS,
        holeDurationMs: HOLE_DURATION_MS,
      },
      nowMs,
    );
  };
  return {
    getEvents: () => Promise.resolve([simulate().event]),
    getEventCards: () => Promise.resolve([simulate().eventCards]),
    getTourGolfers: () => Promise.resolve([...FIELD_GOLFERS, ...RESTING_GOLFERS]),
  };
}
