import { deduplicateBy, isDefined } from '../collections/arrays';
import { addCourseDetails, getOpeningRound } from './courses';
import { deriveEvent } from './deriveEvent';
import { getEventSummary, getMatchGolfers } from './events';
import type { GolfCard, GolfCardRound, GolfEntry, GolfEvent, GolfEventCards } from './golf';
import type { GolfScorecard, MatchPlayScorecard, StrokePlayScorecard } from './golfFeeds';
import { createHoleValues, getDeficit, isActiveEntry } from './scoring';

/** Takes each round from `card`, and from the leaderboard's totals where `card` lacks it. */
function mergeRounds(event: GolfEvent, entry: GolfEntry, card?: GolfCard): GolfCardRound[] {
  const totalsOnlyRounds = entry.rounds.map((round) => ({
    ...round,
    holes: createHoleValues(),
    pars: createHoleValues(),
  }));
  return deduplicateBy([...totalsOnlyRounds, ...(card?.rounds ?? [])], ({ round }) => `${round}`)
    .filter(({ round }) => round <= event.roundCount)
    .sort((first, second) => first.round - second.round);
}

function getEntryDeficit(event: GolfEvent, entry: GolfEntry): number | null {
  const rival = event.entries.find(
    (other) => other !== entry && isActiveEntry(other) && other.toPar !== null,
  );
  if (!isActiveEntry(entry) || entry.toPar === null || !isDefined(rival?.toPar)) return null;
  return getDeficit(entry.toPar, rival.toPar, event.format);
}

function buildStrokePlayScorecard(
  golferId: string,
  event: GolfEvent,
  cards: GolfCard[] = [],
): StrokePlayScorecard | undefined {
  const entry = event.entries.find(({ golfers }) => golfers.some(({ id }) => id === golferId));
  const golfer = entry?.golfers.find(({ id }) => id === golferId);
  if (!entry || !golfer) return undefined;

  const card = cards.find(({ id }) => id === entry.id);
  const rounds = addCourseDetails(mergeRounds(event, entry, card), event.courses);
  return {
    type: 'strokePlay',
    golfer,
    event: getEventSummary(event),
    entry,
    deficit: getEntryDeficit(event, entry),
    cut: event.cut,
    rounds,
    openingRound: rounds.length === 0 ? getOpeningRound(event.courses) : undefined,
  };
}

function buildMatchPlayScorecard(
  golferId: string,
  event: GolfEvent,
): MatchPlayScorecard | undefined {
  const matches = (event.cup?.matches ?? []).filter((match) =>
    getMatchGolfers(match).some(({ id }) => id === golferId),
  );
  const golfer = matches.flatMap(getMatchGolfers).find(({ id }) => id === golferId);
  if (!event.cup || !golfer) return undefined;
  const cup = { teams: event.cup.teams, matches };
  return { type: 'matchPlay', golfer, event: getEventSummary(event), cup, rounds: [] };
}

/**
 * Joins the leaderboard and the hole scores by event id. Either source can be empty or can list
 * other events than the other one; an event with hole scores takes precedence.
 */
export function buildScorecard(
  golferId: string,
  events: GolfEvent[],
  eventCardsList: GolfEventCards[],
): GolfScorecard {
  for (const eventCards of eventCardsList) {
    const event = events.find(({ id }) => id === eventCards.id);
    const scorecard =
      (event && buildStrokePlayScorecard(golferId, event, eventCards.cards)) ??
      // A pair's card has a team id, which only the leaderboard maps to golfers.
      (eventCards.format === 'pairs'
        ? undefined
        : buildStrokePlayScorecard(golferId, deriveEvent(eventCards), eventCards.cards));
    if (scorecard) return scorecard;
  }
  for (const event of events) {
    const scorecard =
      buildStrokePlayScorecard(golferId, event) ?? buildMatchPlayScorecard(golferId, event);
    if (scorecard) return scorecard;
  }
  return { type: 'notEntered', rounds: [] };
}
