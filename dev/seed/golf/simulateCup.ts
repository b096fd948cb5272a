import { createRange, sumBy } from '@rafters/domain/collections/arrays';
import {
  type Golfer,
  type GolfEvent,
  type GolfMatch,
  HOLE_COUNT,
  type SideIndex,
} from '@rafters/domain/golf/golf';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rafters/domain/time/durations';

import { createRandom } from '../random';
import { FIELD_GOLFERS } from './golfers';
import { SEEDED_COURSE } from './tournamentPlan';

const TEAM_SIZE = 12;
const HOLE_DURATION_MS = 14 * MINUTE_MS;
const TEE_INTERVAL_MS = 16 * MINUTE_MS;
const EUROPEAN_COUNTRIES = /England|Scotland|Ireland|Sweden|Norway|Denmark|Austria/;

const SESSIONS = [
  { name: 'Friday Morning Foursomes', offsetMs: 0, sideSize: 2, matchCount: 4 },
  { name: 'Friday Afternoon Four-Balls', offsetMs: 5.5 * HOUR_MS, sideSize: 2, matchCount: 4 },
  { name: 'Saturday Morning Foursomes', offsetMs: DAY_MS, sideSize: 2, matchCount: 4 },
  {
    name: 'Saturday Afternoon Four-Balls',
    offsetMs: DAY_MS + 5.5 * HOUR_MS,
    sideSize: 2,
    matchCount: 4,
  },
  { name: 'Sunday Singles', offsetMs: 2 * DAY_MS + 4 * HOUR_MS, sideSize: 1, matchCount: 12 },
];

const ROSTERS = [/USA/, EUROPEAN_COUNTRIES].map((countryPattern) =>
  FIELD_GOLFERS.filter(({ country = '' }) => countryPattern.test(country)).slice(0, TEAM_SIZE),
);

type MatchProgress = Pick<GolfMatch, 'status' | 'leader' | 'margin' | 'thru' | 'holeWinners'>;

function playMatch(id: string, elapsedMs: number): MatchProgress {
  const random = createRandom(id);
  const maxHoleCount = Math.min(HOLE_COUNT, Math.floor(elapsedMs / HOLE_DURATION_MS));
  const holeWinners: GolfMatch['holeWinners'] = [];
  let lead = 0;
  while (holeWinners.length < maxHoleCount && Math.abs(lead) <= HOLE_COUNT - holeWinners.length) {
    const winner = ([0, 1, null, null] as const)[Math.floor(random() * 4)] ?? null;
    holeWinners.push(winner);
    if (winner !== null) lead += winner === 0 ? 1 : -1;
  }
  const remainingCount = HOLE_COUNT - holeWinners.length;
  const isWonEarly = remainingCount > 0 && Math.abs(lead) > remainingCount;
  const openStatus = elapsedMs < 0 ? 'scheduled' : 'live';
  const progress = { thru: holeWinners.length, holeWinners };
  const status = isWonEarly || remainingCount === 0 ? 'final' : openStatus;
  if (lead === 0) return { ...progress, status, leader: null };
  const margin = `${Math.abs(lead)} ${isWonEarly ? `& ${remainingCount}` : 'Up'}`;
  return { ...progress, status, leader: lead > 0 ? 0 : 1, margin };
}

/** Returns a Ryder Cup that starts at `startMs`. Pairings are published half a day ahead. */
export function simulateCup(startMs: number, nowMs: number): GolfEvent {
  const matches = SESSIONS.flatMap(({ name, offsetMs, sideSize, matchCount }, sessionIndex) => {
    if (startMs + offsetMs > nowMs + DAY_MS / 2) return [];
    return createRange(matchCount).map((index): GolfMatch => {
      const id = `cup-${sessionIndex}-${index}`;
      const teeTimeMs = startMs + offsetMs + index * TEE_INTERVAL_MS;
      const firstIndex = ((index + sessionIndex) * sideSize) % TEAM_SIZE;
      const getSide = (side: SideIndex): Golfer[] =>
        ROSTERS[side]?.slice(firstIndex, firstIndex + sideSize) ?? [];
      return {
        id,
        session: name,
        sides: [getSide(0), getSide(1)],
        teeTimeUtc: new Date(teeTimeMs).toISOString(),
        ...playMatch(id, nowMs - teeTimeMs),
      };
    });
  });
  const finalMatches = matches.filter(({ status }) => status === 'final');
  const getPoints = (side: SideIndex): number =>
    sumBy(finalMatches, ({ leader }) => (leader === null ? 0.5 : Number(leader === side)));
  return {
    id: 'cup',
    name: 'Ryder Cup',
    format: 'match',
    status:
      finalMatches.length === sumBy(SESSIONS, ({ matchCount }) => matchCount) ? 'final' : 'live',
    round: 1,
    roundCount: SESSIONS.length,
    courses: [SEEDED_COURSE],
    entries: [],
    cup: {
      teams: [
        { abbreviation: 'USA', points: getPoints(0) },
        { abbreviation: 'EUR', points: getPoints(1) },
      ],
      matches,
    },
  };
}
