import type { GolfEntry, GolfEvent } from '@rafters/domain/golf/golf';
import type { Slide } from '@rafters/domain/slides/buildSlides';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rafters/domain/time/durations';
import type { GolfProvider } from '@rafters/functions/feeds/golf/golfProvider';

import { createContent } from '../../seed/createContent';
import { FIELD_GOLFERS } from '../../seed/golf/golfers';
import { simulateCup } from '../../seed/golf/simulateCup';
import { type SimulatedTournament, simulateTournament } from '../../seed/golf/simulateTournament';
import type { TournamentPlan } from '../../seed/golf/tournamentPlan';
import type { Scenario } from '../scenario';

const ABERG = '4375972';
const MCILROY = '3470';
const SCHEFFLER = '9478';
const SPIETH = '5467';
const DUMONT_DE_CHASSART = '5076011';
const NEERGAARD_PETERSEN = '4858859';
const BEZUIDENHOUT = '9243';

/** Strokes against par, by hole. */
const WINNING_SCORES = [0, -1, 0, 0, 1, -1, 0, -2, 0, 0, -1, 0, -1, 2, -1, 0, 0, -1];
const EXTREME_SCORES = [0, -3, 1, -2, 2, 0, -1, -2, 6, 0, -1, 0, -1, 3, -1, 0, 1, 0];

const PLAN: TournamentPlan = {
  id: 'scenario',
  name: 'World Wide Technology Championship',
  format: 'stroke',
  golfers: FIELD_GOLFERS,
  startMs: Date.parse('2027-02-04T15:00Z'),
  roundIntervalMs: DAY_MS,
  teeSpreadMs: 143 * MINUTE_MS,
  holeDurationMs: 15 * MINUTE_MS,
  scoresByGolferId: {
    [ABERG]: WINNING_SCORES,
    [MCILROY]: WINNING_SCORES,
    [BEZUIDENHOUT]: EXTREME_SCORES,
  },
  exitsByGolferId: {
    [NEERGAARD_PETERSEN]: { status: 'withdrawn', round: 2, holeCount: 6 },
    [SPIETH]: { status: 'disqualified', round: 2, holeCount: 18 },
  },
};

interface ScenarioOptions {
  /** Days and hours since the first tee time. */
  elapsed: [days: number, hours: number];
  golferIds?: string[];
  plan?: Partial<TournamentPlan>;
  /** Changes the event into a state that the simulation does not reach. */
  editEvent?: (event: GolfEvent) => GolfEvent;
  provider?: Partial<GolfProvider>;
  selectSlides?: Scenario['selectSlides'];
}

function createScenario(name: string, follows: string[], options: ScenarioOptions): Scenario {
  const { elapsed, golferIds = [], plan, editEvent = (event) => event, provider } = options;
  const nowMs = PLAN.startMs + elapsed[0] * DAY_MS + elapsed[1] * HOUR_MS;
  const simulate = (): SimulatedTournament => simulateTournament({ ...PLAN, ...plan }, nowMs);
  const golf: GolfProvider = {
    getEvents: () => Promise.resolve([editEvent(simulate().event)]),
    getEventCards: () => Promise.resolve([simulate().eventCards]),
    getTourGolfers: () => Promise.resolve([]),
    ...provider,
  };
  return {
    name: `golf-${name}`,
    kind: 'golf',
    content: createContent({ follows: [...follows, ...golferIds.map((id) => `golfer:${id}`)] }),
    now: new Date(nowMs).toISOString(),
    providers: { golf },
    selectSlides: options.selectSlides,
  };
}

function createScorecardScenario(
  name: string,
  golferId: string,
  options: ScenarioOptions,
): Scenario {
  return createScenario(`scorecard-${name}`, [], { ...options, golferIds: [golferId] });
}

function createEventScenario(name: string, options: ScenarioOptions): Scenario {
  const { selectSlides = (slides) => slides.slice(0, 1) } = options;
  return createScenario(name, ['league:pga'], {
    golferIds: [ABERG, DUMONT_DE_CHASSART],
    ...options,
    selectSlides: (slides) =>
      selectSlides(slides.filter((slide) => slide.kind === 'golf' && slide.view !== 'scorecard')),
  });
}

function createCupScenario(
  name: string,
  follow: string,
  elapsed: ScenarioOptions['elapsed'],
): Scenario {
  const nowMs = PLAN.startMs + elapsed[0] * DAY_MS + elapsed[1] * HOUR_MS;
  return createScenario(`cup-${name}`, [follow], {
    elapsed,
    editEvent: () => simulateCup(PLAN.startMs, nowMs),
    provider: { getEventCards: () => Promise.resolve([]) },
    selectSlides: (slides) => slides.slice(0, 2),
  });
}

/** The two leaders are level, and each makes par on the first extra hole. */
function addPlayoff(event: GolfEvent, status: 'live' | 'final'): GolfEvent {
  const addHoles = (entry: GolfEntry, index: number): GolfEntry => ({
    ...entry,
    position: status === 'live' ? 'T1' : `${index + 1}`,
    playoffHoles: [{ hole: 18, par: 4, strokes: 4 }],
  });
  const entries = [...event.entries.slice(0, 2).map(addHoles), ...event.entries.slice(2)];
  return { ...event, status, round: event.roundCount + 1, entries };
}

function selectCutLinePage(slides: Slide[]): Slide[] {
  return slides.filter(
    (slide) =>
      slide.kind === 'golf' &&
      slide.view === 'leaderboard' &&
      slide.rows.some(({ id }) => id === slide.cutLine?.entryId),
  );
}

const rejectRequest = (): Promise<never> =>
  Promise.reject(new Error('The provider is unavailable'));
const suspendPlay = (event: GolfEvent): GolfEvent => ({ ...event, status: 'suspended' });
const PAIRS = { format: 'pairs', name: 'Zurich Classic of New Orleans' } as const;
const STABLEFORD = { format: 'stableford', name: 'Barracuda Championship' } as const;

export const golfScenarios: Scenario[] = [
  createScorecardScenario('playing', MCILROY, {
    elapsed: [3, 6],
    plan: { name: 'Harbor Classic' },
  }),
  createScorecardScenario('before-tee-time', DUMONT_DE_CHASSART, { elapsed: [-1, 4] }),
  createScorecardScenario('back-nine-start', ABERG, { elapsed: [2, 5.2] }),
  createScorecardScenario('every-mark', BEZUIDENHOUT, { elapsed: [1, 5] }),
  createScorecardScenario('between-rounds', MCILROY, { elapsed: [2, 9] }),
  createScorecardScenario('suspended', SCHEFFLER, { elapsed: [0, 2], editEvent: suspendPlay }),
  createScorecardScenario('finished', SCHEFFLER, { elapsed: [3, 9] }),
  createScorecardScenario('missed-cut', BEZUIDENHOUT, { elapsed: [2, 3] }),
  createScorecardScenario('withdrawn', NEERGAARD_PETERSEN, { elapsed: [2, 3] }),
  createScorecardScenario('disqualified', SPIETH, { elapsed: [2, 3] }),
  createScorecardScenario('playoff', MCILROY, {
    elapsed: [3, 7],
    editEvent: (event) => addPlayoff(event, 'live'),
  }),
  createScorecardScenario('winner', ABERG, {
    elapsed: [3, 9],
    editEvent: (event) => addPlayoff(event, 'final'),
  }),
  createScorecardScenario('no-leaderboard', ABERG, {
    elapsed: [1, 5],
    provider: { getEvents: rejectRequest },
  }),
  createScorecardScenario('no-holes', ABERG, {
    elapsed: [1, 5],
    provider: { getEventCards: rejectRequest },
  }),
  createScorecardScenario('pairs', NEERGAARD_PETERSEN, { elapsed: [1, 3], plan: PAIRS }),
  createScorecardScenario('stableford', ABERG, { elapsed: [2, 6], plan: STABLEFORD }),

  createEventScenario('leaderboard-live', { elapsed: [2, 4.8] }),
  createEventScenario('leaderboard-first-tee-times', { elapsed: [0, 0.3] }),
  createEventScenario('leaderboard-projected-cut', {
    elapsed: [1, 5],
    selectSlides: selectCutLinePage,
  }),
  createEventScenario('leaderboard-between-rounds', { elapsed: [0, 9] }),
  createEventScenario('leaderboard-suspended', { elapsed: [2, 2], editEvent: suspendPlay }),
  createEventScenario('leaderboard-final', {
    elapsed: [3, 9],
    editEvent: (event) => addPlayoff(event, 'final'),
    selectSlides: (slides) => [
      ...slides.slice(0, 1),
      ...selectCutLinePage(slides),
      ...slides.slice(-1),
    ],
  }),
  createEventScenario('leaderboard-many-followed', {
    elapsed: [1, 4],
    golferIds: FIELD_GOLFERS.slice(-20).map(({ id }) => id),
  }),
  createEventScenario('leaderboard-pairs', { elapsed: [1, 5], plan: PAIRS }),
  createEventScenario('leaderboard-stableford', { elapsed: [2, 5], plan: STABLEFORD }),
  createEventScenario('before-event', {
    elapsed: [-1, 4],
    selectSlides: (slides) => slides.slice(0, 2),
  }),
  createEventScenario('before-pairs-event', {
    elapsed: [-1, 4],
    plan: PAIRS,
    selectSlides: (slides) => slides.slice(1, 2),
  }),
  createEventScenario('before-field', {
    elapsed: [-9, 0],
    plan: { golfers: [], name: 'Harbor Classic' },
  }),

  createCupScenario('pairs-live', 'league:pga', [1, 3.9]),
  createCupScenario('singles-live', 'league:pga', [2, 6.2]),
  createCupScenario('final', 'league:pga', [2, 13]),
  createCupScenario('golfer', `golfer:${ABERG}`, [2, 6.2]),
  createCupScenario('golfer-first-match', `golfer:${SCHEFFLER}`, [0, -1]),
];
