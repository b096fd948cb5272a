import { createContent } from '../../seed/createContent';
import { GAME_DURATION_MS } from '../../seed/games/simulateGame';
import { simulateWorldCup } from '../../seed/worldCup/seededWorldCupProvider';
import { DEFAULT_SCENARIO_TIME, type Scenario } from '../scenario';

/** Bosnia-Herzegovina, the longest name. */
const LONGEST_NAME_TEAM_ID = '452';

/** Shows the slides with `slideIds`, for an owner who follows the tournament and `teamId`. */
function createScenario(
  name: string,
  now: string,
  slideIds: string[],
  teamId = LONGEST_NAME_TEAM_ID,
): Scenario {
  return {
    name: `world-cup-${name}`,
    kind: 'worldCup',
    content: createContent({ follows: ['league:world-cup', `team:world-cup:${teamId}`] }),
    now,
    selectSlides: (slides) =>
      slides.filter(({ id }) => slideIds.includes(id.replace('world-cup/', ''))),
  };
}

const finishedMatches = simulateWorldCup(Date.parse(DEFAULT_SCENARIO_TIME));

/** Returns a time in the extra time of the first match that went to penalties. */
function getExtraTime(): string {
  const match = finishedMatches.find(({ game }) => game.home.shootoutScore !== undefined);
  return new Date(Date.parse(match?.game.startUtc ?? '') + 0.9 * GAME_DURATION_MS).toISOString();
}

const championId = finishedMatches
  .flatMap(({ stage, game }) => (stage === 'final' ? [game.home, game.away] : []))
  .find(({ isWinner }) => isWinner)?.id;

export const worldCupScenarios: Scenario[] = [
  createScenario('before-start', '2026-06-01T16:00Z', ['teams/0', 'matches/0']),
  createScenario('group-stage', '2026-06-17T23:25Z', ['teams/0', 'matches/0', 'groups/0']),
  createScenario('round-of-32', '2026-06-30T20:25Z', ['matches/0', 'opening/0']),
  createScenario('extra-time', getExtraTime(), ['matches/0']),
  createScenario('semifinals', '2026-07-14T20:25Z', ['matches/0', 'closing/0']),
  createScenario(
    'finished',
    DEFAULT_SCENARIO_TIME,
    ['teams/0', 'results/0', 'results/1', 'results/2', 'results/3'],
    championId,
  ),
];
