import { createRange } from '@rafters/domain/collections/arrays';
import type { Game } from '@rafters/domain/games/game';
import type { RoundId } from '@rafters/domain/playoffs/playoffFormats';
import type { PlayoffMatchup, PostseasonGame } from '@rafters/domain/playoffs/playoffs';
import type { Standings } from '@rafters/domain/standings/standings';

import { buildGame, buildGameTeam, buildTeam } from './games';

/** Ten teams per conference. An id is the conference's initial and the seed: "E1". */
export function buildConferenceStandings(...conferenceNames: string[]): Standings {
  return {
    groups: conferenceNames.map((name) => ({
      id: name,
      name,
      shortName: name,
      rows: createRange(10).map((index) => ({
        team: buildTeam(`${name[0]}${index + 1}`),
        wins: 20 - index,
        losses: index,
        seed: index + 1,
        rank: index + 1,
      })),
    })),
  };
}

/** A scheduled game in the first conference. */
export function buildPostseasonGame(
  roundId: RoundId,
  homeId: string,
  awayId: string,
  overrides: Partial<Game> = {},
): PostseasonGame {
  const game = buildGame({
    id: `${roundId}-${homeId}`,
    home: buildGameTeam(homeId),
    away: buildGameTeam(awayId),
    ...overrides,
  });
  return { game, roundId, conferenceIndex: roundId === 'final' ? undefined : 0 };
}

/** `results` has a letter per game for the home team: W won, L lost, * live, - scheduled. */
export function buildSeries(
  roundId: RoundId,
  homeId: string,
  awayId: string,
  results: string,
): PostseasonGame[] {
  const statuses = { W: 'final', L: 'final', '*': 'live', '-': 'scheduled' } as const;
  return ([...results] as (keyof typeof statuses)[]).map((result, index) =>
    buildPostseasonGame(roundId, homeId, awayId, {
      id: `${roundId}-${homeId}-${index}`,
      startUtc: `2027-01-1${index}T00:00:00.000Z`,
      status: statuses[result],
      period: 4,
      home: buildGameTeam(homeId, { score: { W: 100, L: 80, '*': 87, '-': 0 }[result] }),
      away: buildGameTeam(awayId, { score: result === '-' ? 0 : 92 }),
    }),
  );
}

/** Describes a round of the first conference, or of a single bracket: ["E1 v E8", "E4 v ?"]. */
export function describeRound(
  matchups: PlayoffMatchup[],
  roundId: RoundId,
  key: 'id' | 'abbreviation' = 'id',
) {
  return matchups
    .filter((matchup) => matchup.roundId === roundId && !matchup.conferenceIndex)
    .map(({ sides }) =>
      sides.map(({ team, placeholder }) => team?.[key] ?? placeholder ?? '?').join(' v '),
    );
}
