import { splitEvenly } from '@rafters/domain/collections/arrays';
import type { Team } from '@rafters/domain/games/game';
import { ROUNDS, SEED_ORDER } from '@rafters/domain/tournament/rounds';

import { createRandom } from '../random';
import { getSeededTeam } from '../teams/seededTeams';
import { SEEDED_FIELD, SEEDED_SEMIFINALS } from './seededField';

/** How much each seed of difference adds to the better seed's chance of winning. */
const WIN_CHANCE_PER_SEED = 0.035;

/** A team, with the game that it must win to take its side. */
export interface Contender {
  team: Team;
  seed: number;
  region: string;
  qualifier?: PlannedGame;
}

export interface PlannedGame {
  round: number;
  /** From 0 among all games of the round. */
  index: number;
  home: Contender;
  away: Contender;
  winner: 'home' | 'away';
}

/** Decides every game in advance, so that the results do not depend on the date. */
function planGames(): PlannedGame[] {
  const random = createRandom('tournament');
  const games: PlannedGame[] = [];

  /** Returns the winner of the game between `contenders`. A lone contender has a bye. */
  function playGame(contenders: Contender[], round: number): Contender {
    const [home, away] = [...contenders].sort((a, b) => a.seed - b.seed);
    if (!home) throw new Error(`A game of round ${round} has no contenders`);
    if (!away) return home;
    const homeChance = 0.5 + (away.seed - home.seed) * WIN_CHANCE_PER_SEED;
    const winner = random() < homeChance ? 'home' : 'away';
    const index = games.filter((game) => game.round === round).length;
    const game: PlannedGame = { round, index, home, away, winner };
    games.push(game);
    return { ...game[winner], qualifier: game };
  }

  let contenders = SEEDED_SEMIFINALS.flat().flatMap((region) => {
    const seedLines = SEEDED_FIELD[region]?.split(' ') ?? [];
    return SEED_ORDER.map((seed) => {
      const abbreviations = seedLines[seed - 1]?.split('/') ?? [];
      const teams = abbreviations.map((abbreviation) => getSeededTeam('ncaab', abbreviation));
      return playGame(
        teams.map((team) => ({ team, seed, region })),
        ROUNDS.opening,
      );
    });
  });
  for (let round: number = ROUNDS.first; round <= ROUNDS.championship; round += 1) {
    contenders = splitEvenly(contenders, 2).map((pair) => playGame(pair, round));
  }
  return games;
}

export const PLANNED_GAMES = planGames();
