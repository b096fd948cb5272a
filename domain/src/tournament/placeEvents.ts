import { getGameDate } from '../games/gameStatus';
import { getKnownTeams } from '../games/gameTeams';
import { EASTERN_TIME_ZONE } from '../time/zonedTime';
import type { TournamentEvent, TournamentSlot } from './tournament';

/**
 * Gives each of `slots`, which are one round of one region, the game that holds one of its teams.
 * A game without a known team is placed only when it and one slot are all that remain.
 */
export function placeEvents(
  slots: readonly TournamentSlot[],
  events: readonly TournamentEvent[],
): TournamentSlot[] {
  const placedGames = slots.map(({ teamIds }) => {
    const games = events
      .filter((event) => getKnownTeams(event.game).some(({ id }) => teamIds.includes(id)))
      .map(({ game }) => game);
    // A postponed game can stay listed beside the game that replaces it.
    return games.find(({ status }) => status !== 'postponed') ?? games[0];
  });
  const unplacedGames = events
    .filter((event) => getKnownTeams(event.game).length === 0)
    .map(({ game }) => game);
  const freeSlotCount = placedGames.filter((game) => !game).length;
  const dates = new Set(unplacedGames.map((game) => getGameDate(game, EASTERN_TIME_ZONE)));

  return slots.map((slot, index) => {
    const game = placedGames[index];
    if (game) return { ...slot, game };
    if (unplacedGames.length !== freeSlotCount) return slot;
    if (freeSlotCount === 1) return { ...slot, game: unplacedGames[0] };
    return dates.size === 1 ? { ...slot, date: [...dates][0] } : slot;
  });
}
