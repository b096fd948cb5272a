import type { Game } from '@rafters/domain/games/game';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';

import { createContent } from '../../seed/createContent';
import { EXAMPLE_GAMES } from '../../seed/games/exampleGames';
import type { Scenario } from '../scenario';

const EXAMPLES = Object.values(EXAMPLE_GAMES);

function createSeededScenario(league: TeamLeagueId): Scenario {
  return {
    name: `scoreboard-${league}`,
    kind: 'scoreboards',
    content: createContent({ follows: [`league:${league}`] }),
    selectSlides: (slides) => slides.slice(0, 2),
  };
}

function createExampleScenario(name: string, games: Game[]): Scenario {
  return {
    ...createSeededScenario('nfl'),
    name: `scoreboard-${name}`,
    feeds: { 'scoreboard/nfl': { games } },
    selectSlides: undefined,
  };
}

export const scoreboardScenarios: Scenario[] = [
  ...(['nba', 'nfl', 'ncaab', 'epl'] as const).map(createSeededScenario),
  createExampleScenario('one-game', [EXAMPLE_GAMES['football-live']]),
  createExampleScenario('two-games', [
    EXAMPLE_GAMES['basketball-playoffs'],
    EXAMPLE_GAMES['soccer-odds'],
  ]),
  createExampleScenario('three-games', EXAMPLES.slice(0, 3)),
  createExampleScenario('every-status', EXAMPLES),
];
