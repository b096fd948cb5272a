import { memoizeByIdentity } from '../collections/memoize';
import type { GameTeam, Team } from '../games/game';
import { compareByStart } from '../games/gameOrder';
import { findGameTeam, getKnownTeams, toTeam } from '../games/gameTeams';
import { type KnockoutSide, type WorldCup, type WorldCupMatch } from './worldCup';

function fillPlaceholder(gameTeam: GameTeam, { team }: KnockoutSide): GameTeam {
  return gameTeam.isPlaceholder && team ? { ...team, score: 0 } : gameTeam;
}

/** Returns every match in order of play, with the winners that the provider has yet to advance. */
export const getMatches = memoizeByIdentity(
  ({ games, otherMatches }: WorldCup): WorldCupMatch[] => {
    const knockoutMatches = games.flatMap(({ game, stage, sides }) =>
      game
        ? [
            {
              stage,
              game: {
                ...game,
                home: fillPlaceholder(game.home, sides[0]),
                away: fillPlaceholder(game.away, sides[1]),
              },
            },
          ]
        : [],
    );
    return [...otherMatches, ...knockoutMatches].sort((first, second) =>
      compareByStart(first.game, second.game),
    );
  },
);

export interface WorldCupTeam extends Team {
  groupName?: string;
}

export const getTeamsById = memoizeByIdentity((worldCup: WorldCup): Map<string, WorldCupTeam> => {
  const teamsById = new Map<string, WorldCupTeam>();
  for (const { game, groupName } of getMatches(worldCup)) {
    for (const team of getKnownTeams(game)) {
      if (!teamsById.has(team.id)) teamsById.set(team.id, { ...toTeam(team), groupName });
    }
  }
  return teamsById;
});

/** Returns the edition's teams by name. */
export const getWorldCupTeams = memoizeByIdentity((worldCup: WorldCup): WorldCupTeam[] =>
  [...getTeamsById(worldCup).values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  ),
);

export function getTeamMatches(worldCup: WorldCup, teamId: string): WorldCupMatch[] {
  return getMatches(worldCup).filter(({ game }) => findGameTeam(game, teamId));
}
