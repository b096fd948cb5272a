import type { Game } from '@rafters/domain/games/game';
import { DAY_MS } from '@rafters/domain/time/durations';
import { buildTournament } from '@rafters/domain/tournament/buildTournament';
import type { TournamentEvent } from '@rafters/domain/tournament/tournament';

import { buildGame, buildGameTeam } from './games';

export const REGIONS = ['East', 'Midwest', 'South', 'West'];
/** Written out, so that the tests do not share the table that they check. */
const FIRST_ROUND_SEEDS = [
  [1, 16],
  [8, 9],
  [5, 12],
  [4, 13],
  [6, 11],
  [3, 14],
  [7, 10],
  [2, 15],
];
/** Round `n` is played `n` days later. */
const OPENING_START_MS = Date.parse('2027-03-17T23:00Z');

/** `id` is "East-1", or "East-16b" for the second team of an opening game. */
export interface Contender {
  id: string;
  seed: number;
  region: string;
}

export interface PlannedGame {
  id: string;
  region?: string;
  round: number;
  slot: number;
  /** Top, then bottom. */
  teams: Contender[];
  /** The game that decides each of `teams`. */
  feeders: (PlannedGame | undefined)[];
  winner: Contender;
}

export interface PlanOptions {
  /** The seed lines that have an opening game, such as "East-16". */
  openingLines?: string[];
  /** The first two regions meet in one semifinal and the last two in the other. */
  regionOrder?: string[];
  /** By default the top team wins. */
  chooseWinnerIndex?: (gameId: string) => number;
}

/** Returns every game of a tournament in order of play. Ids are "East-1-0" or "national-5-0". */
export function planTournament({
  openingLines = [],
  regionOrder = REGIONS,
  chooseWinnerIndex = () => 0,
}: PlanOptions = {}): PlannedGame[] {
  const games: PlannedGame[] = [];
  type Side = { team: Contender; feeder?: PlannedGame };

  function playGame(sides: Side[], round: number, slot: number): Side {
    const teams = sides.map(({ team }) => team);
    const region = round <= 4 ? teams[0]!.region : undefined;
    const id = `${region ?? 'national'}-${round}-${slot}`;
    const winner = teams[chooseWinnerIndex(id)]!;
    const game = {
      id,
      region,
      round,
      slot,
      teams,
      feeders: sides.map(({ feeder }) => feeder),
      winner,
    };
    games.push(game);
    return { team: winner, feeder: game };
  }

  let sides = regionOrder.flatMap((region) =>
    FIRST_ROUND_SEEDS.flat().map((seed, line): Side => {
      const team = { id: `${region}-${seed}`, seed, region };
      if (!openingLines.includes(team.id)) return { team };
      return playGame([{ team }, { team: { ...team, id: `${team.id}b` } }], 0, line);
    }),
  );
  for (const [roundIndex, slotCount] of [8, 4, 2, 1, 2, 1].entries()) {
    const previousSides = sides;
    sides = Array.from({ length: previousSides.length / 2 }, (_, index) =>
      playGame(previousSides.slice(2 * index, 2 * index + 2), roundIndex + 1, index % slotCount),
    );
  }
  return games;
}

export interface ListOptions {
  getStatus: (game: PlannedGame) => Game['status'];
  /** Whether the provider has entered the winner of the final `feeder` in its next game. */
  isWinnerEntered?: (feeder: PlannedGame) => boolean;
  /** Whether the bottom team is listed as the home team. */
  isSwapped?: (game: PlannedGame) => boolean;
}

/** Returns `games` as a provider lists them. In a started game the eventual winner leads 70–60. */
export function listEvents(
  games: PlannedGame[],
  { getStatus, isWinnerEntered = () => true, isSwapped = () => false }: ListOptions,
): TournamentEvent[] {
  return games.map((planned) => {
    const status = getStatus(planned);
    const sides = planned.teams.map((team, index) => {
      const feeder = planned.feeders[index];
      const isListed =
        status !== 'scheduled' ||
        !feeder ||
        (getStatus(feeder) === 'final' && isWinnerEntered(feeder));
      if (!isListed) return { team: buildGameTeam(`-${index + 1}`, { isPlaceholder: true }) };
      const score = status === 'scheduled' ? 0 : team === planned.winner ? 70 : 60;
      return { team: buildGameTeam(team.id, { shortName: team.id, score }), seed: team.seed };
    });
    const [home, away] = isSwapped(planned) ? sides.reverse() : sides;
    return {
      region: planned.region,
      round: planned.round,
      homeSeed: home!.seed,
      awaySeed: away!.seed,
      game: buildGame({
        id: planned.id,
        league: 'ncaab',
        startUtc: new Date(OPENING_START_MS + planned.round * DAY_MS).toISOString(),
        status,
        home: home!.team,
        away: away!.team,
        ...(status === 'live' && { period: 2, clock: '4:07' }),
      }),
    };
  });
}

export interface ProgressOptions extends PlanOptions {
  /** The rounds before this one are final; 7 ends the tournament. */
  currentRound: number;
  /** The status of single games by id. Other games of `currentRound` on are scheduled. */
  statuses?: Record<string, Game['status']>;
  isWinnerEntered?: ListOptions['isWinnerEntered'];
}

export function listEventsInRound({ currentRound, statuses, ...options }: ProgressOptions) {
  return listEvents(planTournament(options), {
    ...options,
    getStatus: ({ id, round }) => statuses?.[id] ?? (round < currentRound ? 'final' : 'scheduled'),
  });
}

/** Returns the 2027 feed. Its championship starts at 2027-03-23T23:00Z. */
export function buildTournamentInRound(options: ProgressOptions) {
  return buildTournament(2027, listEventsInRound(options));
}
