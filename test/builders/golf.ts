import { buildScorecard } from '@rafters/domain/golf/buildScorecard';
import type {
  GolfCard,
  GolfCardRound,
  GolfCourse,
  GolfEntry,
  GolfEvent,
  GolfEventCards,
  GolfEventSummary,
} from '@rafters/domain/golf/golf';
import type { StrokePlayScorecard } from '@rafters/domain/golf/golfFeeds';
import { createHoleValues, sumStrokes } from '@rafters/domain/golf/scoring';

const EVENT_SUMMARY: GolfEventSummary = {
  id: 'event-1',
  name: 'Harbor Classic',
  format: 'stroke',
  status: 'live',
  round: 1,
  roundCount: 4,
};

/** Every hole is a par 4 unless `parsByHole` differs. */
export function buildCourse(
  fields: Partial<GolfCourse> = {},
  parsByHole: Record<number, number> = {},
): GolfCourse {
  const pars = createHoleValues((hole) => parsByHole[hole] ?? 4);
  const yards = createHoleValues(() => 400);
  return { name: 'Harbor Links', isHost: true, par: sumStrokes(pars) ?? 0, pars, yards, ...fields };
}

/** `strokes` is in playing order from `startHole`, on holes of par 4. */
export function buildCardRound(
  strokes: number[],
  fields: Partial<GolfCardRound> = {},
): GolfCardRound {
  const { startHole = 1 } = fields;
  const holes = createHoleValues((hole) => strokes[(hole - startHole + 18) % 18]);
  const total = sumStrokes(holes) ?? 0;
  return {
    round: 1,
    strokes: total,
    toPar: total - 4 * strokes.length,
    isComplete: strokes.length === 18,
    holes,
    pars: holes.map((holeStrokes) => holeStrokes && 4),
    startHole,
    ...fields,
  };
}

/** A complete round in par. */
export function buildFullRound(round = 1): GolfCardRound {
  return buildCardRound(Array(18).fill(4), { round });
}

export function buildEntry(id: string, fields: Partial<GolfEntry> = {}): GolfEntry {
  return {
    id,
    golfers: [{ id, name: `Golfer ${id}`, country: 'USA' }],
    position: '1',
    toPar: 0,
    status: 'playing',
    round: 1,
    thru: 1,
    positionsGained: 0,
    rounds: [],
    ...fields,
  };
}

export function buildGolfEvent(fields: Partial<GolfEvent> = {}): GolfEvent {
  return { ...EVENT_SUMMARY, courses: [buildCourse()], entries: [], ...fields };
}

export function buildCard(
  id: string,
  rounds: GolfCardRound[],
  fields: Partial<GolfCard> = {},
): GolfCard {
  return { id, name: `Golfer ${id}`, isActive: true, rounds, ...fields };
}

export function buildEventCards(
  cards: GolfCard[],
  fields: Partial<GolfEventCards> = {},
): GolfEventCards {
  return { ...EVENT_SUMMARY, cards, ...fields };
}

export interface ScorecardOptions {
  rounds?: GolfCardRound[];
  entry?: Partial<GolfEntry>;
  event?: Partial<GolfEvent>;
  /** The total of the only other entry. */
  rivalToPar?: number;
}

/** Returns the scorecard of the golfer with the id "1". */
export function buildStrokePlayScorecard({
  rounds = [],
  entry,
  event,
  rivalToPar = 0,
}: ScorecardOptions = {}) {
  const entries = [buildEntry('1', entry), buildEntry('2', { toPar: rivalToPar })];
  const golfEvent = buildGolfEvent({ entries, ...event });
  const eventCards = buildEventCards([buildCard('1', rounds)], { id: golfEvent.id });
  return buildScorecard('1', [golfEvent], [eventCards]) as StrokePlayScorecard;
}
