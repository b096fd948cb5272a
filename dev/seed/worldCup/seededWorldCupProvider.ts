import { getGameDate } from '@rafters/domain/games/gameStatus';
import type { Standings } from '@rafters/domain/standings/standings';
import { EASTERN_TIME_ZONE } from '@rafters/domain/time/zonedTime';
import { getEditionYear, type WorldCupMatch } from '@rafters/domain/worldCup/worldCup';
import type { WorldCupProvider } from '@rafters/functions/feeds/worldCup/worldCupProvider';

import { getGroupTables, simulateGroupMatches } from './simulateGroups';
import { simulateKnockoutMatches } from './simulateKnockout';

function getCurrentEditionYear(nowMs: number): number {
  return getEditionYear(new Date(nowMs).getUTCFullYear());
}

/** Returns the latest edition as it stands at `nowMs`: the 2026 draw with simulated results. */
export function simulateWorldCup(nowMs: number): WorldCupMatch[] {
  const year = getCurrentEditionYear(nowMs);
  const groupMatches = simulateGroupMatches(year, nowMs);
  return [...groupMatches, ...simulateKnockoutMatches(year, getGroupTables(groupMatches), nowMs)];
}

export function getSeededWorldCupStandings(nowMs: number): Standings {
  const year = getCurrentEditionYear(nowMs);
  return { season: year, groups: getGroupTables(simulateGroupMatches(year, nowMs)) };
}

export function createSeededWorldCupProvider(getNowMs: () => number): WorldCupProvider {
  return {
    getMatches: (dayOrYear) =>
      Promise.resolve(
        simulateWorldCup(getNowMs()).filter(({ game }) =>
          getGameDate(game, EASTERN_TIME_ZONE).startsWith(dayOrYear),
        ),
      ),
  };
}
