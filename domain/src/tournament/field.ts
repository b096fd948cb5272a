import type { Side } from '../games/game';
import { getWinningSide } from '../games/gameStatus';
import { getKnownTeams, toTeam } from '../games/gameTeams';
import { ROUNDS, SEED_ORDER } from './rounds';
import type { TournamentEvent, TournamentTeam } from './tournament';

/** What the listed games say about one team. */
export interface Entrant {
  team: TournamentTeam;
  /** The first round in which the team has a listed game. */
  firstRound: number;
  /** The last round that it has reached, by a listed game or by winning the round before. */
  lastRound: number;
}

export type EntrantsById = ReadonlyMap<string, Entrant>;

/** The two seeds of a first-round game add up to 17, so either one gives the other. */
function getSeed({ round, homeSeed, awaySeed }: TournamentEvent, side: Side): number | undefined {
  const [seed, opponentSeed] = side === 'home' ? [homeSeed, awaySeed] : [awaySeed, homeSeed];
  if (seed !== undefined || opponentSeed === undefined || round !== ROUNDS.first) return seed;
  return SEED_ORDER.length + 1 - opponentSeed;
}

/** Merges each team's games. The result does not depend on the order of `events`. */
export function collectEntrants(events: readonly TournamentEvent[]): EntrantsById {
  const entrants = new Map<string, Entrant>();
  for (const event of events) {
    const { game, round, region } = event;
    for (const side of ['home', 'away'] as const) {
      if (game[side].isPlaceholder) continue;
      const { id } = game[side];
      const known = entrants.get(id);
      const reachedRound = getWinningSide(game) === side ? round + 1 : round;
      entrants.set(id, {
        team: {
          ...toTeam(game[side]),
          seed: known?.team.seed ?? getSeed(event, side),
          region: known?.team.region ?? region,
        },
        firstRound: Math.min(known?.firstRound ?? round, round),
        lastRound: Math.max(known?.lastRound ?? reachedRound, reachedRound),
      });
    }
  }
  return entrants;
}

export function getEventEntrants(event: TournamentEvent, entrants: EntrantsById): Entrant[] {
  return getKnownTeams(event.game).flatMap(({ id }) => entrants.get(id) ?? []);
}
