import { isDefined, sumBy } from '@rafters/domain/collections/arrays';
import { deriveEvent } from '@rafters/domain/golf/deriveEvent';
import { formatGolferNames, getEventSummary } from '@rafters/domain/golf/events';
import {
  type GolfCard,
  type GolfCardRound,
  type GolfEntry,
  type GolfEvent,
  type GolfEventCards,
  type GolfEventStatus,
  HOLE_COUNT,
} from '@rafters/domain/golf/golf';
import { createHoleValues, isActiveEntry, sumStrokes } from '@rafters/domain/golf/scoring';

import {
  type Contestant,
  CUT_ROUND,
  getCutTotal,
  getRankValue,
  getTotalAfter,
  planContestants,
  sumScores,
} from './planContestants';
import { ROUND_COUNT, SEEDED_COURSE, type TournamentPlan } from './tournamentPlan';

const EXIT_POSITIONS = { cut: 'CUT', withdrawn: 'WD', disqualified: 'DQ' };
type ExitStatus = keyof typeof EXIT_POSITIONS;

export interface SimulatedTournament {
  event: GolfEvent;
  eventCards: GolfEventCards;
}

interface Progress {
  status: GolfEventStatus;
  round: number;
  /** The round that entries describe: the next one once a round is complete. */
  entryRound: number;
}

function getProgress(plan: TournamentPlan, nowMs: number): Progress {
  const elapsedMs = nowMs - plan.startMs;
  if (elapsedMs < 0) return { status: 'scheduled', round: 1, entryRound: 1 };
  const round = Math.min(ROUND_COUNT, Math.floor(elapsedMs / plan.roundIntervalMs) + 1);
  const roundEndMs =
    (round - 1) * plan.roundIntervalMs + plan.teeSpreadMs + HOLE_COUNT * plan.holeDurationMs;
  if (elapsedMs < roundEndMs) return { status: 'live', round, entryRound: round };
  return round === ROUND_COUNT
    ? { status: 'final', round, entryRound: round }
    : { status: 'roundComplete', round, entryRound: round + 1 };
}

function playRounds(contestant: Contestant, plan: TournamentPlan, nowMs: number): GolfCardRound[] {
  const { teeTimes, scores, exit } = contestant;
  return teeTimes.slice(0, exit?.round).flatMap(({ teeTimeMs, startHole }, index) => {
    const round = index + 1;
    const maxHoleCount = exit?.round === round ? exit.holeCount : HOLE_COUNT;
    const holeCount = Math.min(maxHoleCount, Math.floor((nowMs - teeTimeMs) / plan.holeDurationMs));
    if (holeCount <= 0) return [];
    const playedScores = createHoleValues((hole) =>
      (hole - startHole + HOLE_COUNT) % HOLE_COUNT < holeCount ? scores[index]?.[hole - 1] : null,
    );
    const pars = SEEDED_COURSE.pars.map((par, holeIndex) =>
      playedScores[holeIndex] === null ? null : par,
    );
    const holes = pars.map((par, holeIndex) => par && par + (playedScores[holeIndex] ?? 0));
    const toPar = sumScores(playedScores.filter(isDefined), plan);
    const isComplete = holeCount === HOLE_COUNT;
    return [{ round, strokes: sumStrokes(holes), toPar, isComplete, holes, pars, startHole }];
  });
}

function getExitStatus(
  { exit, teeTimes }: Contestant,
  plan: TournamentPlan,
  { entryRound }: Progress,
  nowMs: number,
): ExitStatus | undefined {
  const exitTeeTime = exit && teeTimes[exit.round - 1];
  if (exitTeeTime && nowMs >= exitTeeTime.teeTimeMs + exit.holeCount * plan.holeDurationMs)
    return exit.status;
  return entryRound > teeTimes.length ? 'cut' : undefined;
}

/** Returns the tournament as the provider reports it at `nowMs`. */
export function simulateTournament(plan: TournamentPlan, nowMs: number): SimulatedTournament {
  const progress = getProgress(plan, nowMs);
  const { status, round, entryRound } = progress;
  const sectionOrder = [undefined, ...Object.keys(EXIT_POSITIONS)];
  const standings = planContestants(plan)
    .map((contestant) => {
      const rounds = playRounds(contestant, plan, nowMs);
      const exitStatus = getExitStatus(contestant, plan, progress, nowMs);
      return {
        contestant,
        rounds,
        exitStatus,
        section: 2 * sectionOrder.indexOf(exitStatus) + (rounds.length === 0 ? 1 : 0),
        rankValue: getRankValue(
          sumBy(rounds, ({ toPar }) => toPar ?? 0),
          plan,
        ),
        startRankValue: getRankValue(getTotalAfter(contestant, entryRound - 1, plan), plan),
      };
    })
    .sort((first, second) => first.section - second.section || first.rankValue - second.rankValue);
  const activeStandings = standings.filter(({ exitStatus }) => !exitStatus);

  const cards = standings.map(({ contestant: { id, golfers }, rounds, exitStatus }): GolfCard => ({
    id,
    name: formatGolferNames(golfers),
    country: golfers[0]?.country,
    isActive: !exitStatus,
    rounds,
  }));
  const eventCards: GolfEventCards = {
    id: plan.id,
    name: plan.name,
    format: plan.format,
    status,
    round,
    roundCount: ROUND_COUNT,
    startUtc: new Date(plan.startMs).toISOString(),
    endUtc: new Date(plan.startMs + (ROUND_COUNT - 1) * plan.roundIntervalMs).toISOString(),
    cards,
  };

  const derivedEntries = deriveEvent({ ...eventCards, round: entryRound }).entries;
  const entries = standings.flatMap((standing, index): GolfEntry[] => {
    const entry = derivedEntries[index];
    if (!entry) return [];
    const { contestant, exitStatus, rankValue, startRankValue } = standing;
    const { golfers, teeTimes } = contestant;
    if (exitStatus)
      return [{ ...entry, golfers, status: exitStatus, position: EXIT_POSITIONS[exitStatus] }];
    const { teeTimeMs = 0, startHole } = teeTimes[entryRound - 1] ?? {};
    const aheadAtStart = activeStandings.filter((other) => other.startRankValue < startRankValue);
    const aheadNow = activeStandings.filter((other) => other.rankValue < rankValue);
    return [
      {
        ...entry,
        golfers,
        status: entry.status === 'scheduled' && teeTimeMs <= nowMs ? 'playing' : entry.status,
        startHole,
        teeTimeUtc: new Date(teeTimeMs).toISOString(),
        positionsGained: entryRound > 1 ? aheadAtStart.length - aheadNow.length : 0,
      },
    ];
  });

  const isProjected = entryRound === CUT_ROUND;
  const cutValue = isProjected
    ? getCutTotal(entries.filter(isActiveEntry).map(({ toPar }) => getRankValue(toPar ?? 0, plan)))
    : Math.max(
        ...activeStandings.map(({ contestant }) =>
          getRankValue(getTotalAfter(contestant, CUT_ROUND, plan), plan),
        ),
      );
  const event: GolfEvent = {
    ...getEventSummary(eventCards),
    courses: [SEEDED_COURSE],
    purse: '$9,500,000',
    defendingChampion: plan.golfers[0]?.name,
    cut: entryRound >= CUT_ROUND ? { toPar: getRankValue(cutValue, plan), isProjected } : undefined,
    entries,
  };
  return { event, eventCards };
}
