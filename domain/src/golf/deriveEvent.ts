import { getEventSummary } from './events';
import type { GolfCard, GolfEntry, GolfEntryStatus, GolfEvent, GolfEventCards } from './golf';
import { countPlayedHoles, getPosition, NO_POSITION, sumRoundsToPar } from './scoring';

function getStatus(card: GolfCard, roundNumber: number): GolfEntryStatus {
  if (!card.isActive) return 'out';
  const round = card.rounds.find(({ round }) => round === roundNumber);
  if (!round) return 'scheduled';
  return round.isComplete ? 'finished' : 'playing';
}

/**
 * Returns the leaderboard that follows from the hole scores alone. It has no courses, tee times,
 * movement or cut, and cannot tell a missed cut from a withdrawal.
 */
export function deriveEvent(eventCards: GolfEventCards): GolfEvent {
  const { cards, status, round, roundCount } = eventCards;
  const roundNumber = Math.min(round, roundCount);
  const isFinal = status === 'final';
  // The winner of a playoff has the same total as the runners-up, but does not share a position.
  const rankedTotals = cards.map((card, index) =>
    card.isActive && !(isFinal && index === 0) ? sumRoundsToPar(card.rounds) : null,
  );

  const entries = cards.map((card, index): GolfEntry => {
    const { id, name, country, rounds, playoffHoles } = card;
    const currentRound = rounds.find(({ round }) => round === roundNumber);
    const position = card.isActive ? getPosition(rankedTotals, index) : NO_POSITION;
    return {
      id,
      golfers: [{ id, name, country }],
      position: isFinal && index === 0 ? '1' : position,
      toPar: sumRoundsToPar(rounds),
      status: getStatus(card, roundNumber),
      round: roundNumber,
      thru: countPlayedHoles(currentRound?.holes ?? []),
      startHole: currentRound?.startHole,
      positionsGained: 0,
      rounds: rounds.map(({ round, strokes, toPar, isComplete }) => ({
        round,
        strokes,
        toPar,
        isComplete,
      })),
      playoffHoles,
    };
  });
  return { ...getEventSummary(eventCards), courses: [], entries };
}
