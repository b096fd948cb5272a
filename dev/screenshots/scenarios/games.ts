import type { Game } from '@rafters/domain/games/game';

import { createContent } from '../../seed/createContent';
import { EXAMPLE_GAMES } from '../../seed/games/exampleGames';
import type { Scenario } from '../scenario';

function createExampleScenario(name: string, game: Game): Scenario {
  return {
    name: `game-${name}`,
    kind: 'games',
    content: createContent({ follows: [`team:${game.league}:${game.home.id}`] }),
    feeds: {
      'scoreboard/epl': { games: [] },
      'scoreboard/ucl': { games: [] },
      [`scoreboard/${game.league}`]: { games: [game] },
      [`schedule/${game.league}/${game.home.id}`]: { games: [] },
    },
  };
}

export const gameScenarios: Scenario[] = [
  ...Object.entries(EXAMPLE_GAMES).map(([name, game]) => createExampleScenario(name, game)),
  {
    ...createExampleScenario('all-badges', EXAMPLE_GAMES['football-goal-line-long-play']),
    status: { isPaused: true, isDelayed: true, isOffline: true },
  },
  {
    name: 'game-seeded',
    kind: 'games',
    content: createContent({
      follows: ['team:nfl:8', 'team:nba:2', 'team:epl:359', 'team:nhl:5', 'team:ncaab:150'],
    }),
  },
  {
    ...createExampleScenario('next-with-last-result', EXAMPLE_GAMES['soccer-odds']),
    feeds: {
      'scoreboard/mls': { games: [] },
      'schedule/mls/186': {
        games: [
          {
            ...EXAMPLE_GAMES['soccer-odds'],
            id: 'last',
            status: 'final',
            startUtc: '2027-01-09T01:30:00.000Z',
            home: { ...EXAMPLE_GAMES['soccer-odds'].home, score: 2 },
          },
          { ...EXAMPLE_GAMES['soccer-odds'], startUtc: '2027-01-17T01:30:00.000Z' },
        ],
      },
    },
  },
];
