import type { GamesProvider } from '@rafters/functions/feeds/games/gamesProvider';

import { getSeededTeams } from '../teams/seededTeams';

export function createSeededGamesProvider(getNowMs: () => number): GamesProvider {
  return {
    getGames: () => Promise.resolve([]),
    getSchedule: () => Promise.resolve([]),
    getTeams: (league) => Promise.resolve(getSeededTeams(league)),
    getPoll: () => Promise.resolve({ publishedUtc: new Date(getNowMs()).toISOString(), ranks: [] }),
  };
}
