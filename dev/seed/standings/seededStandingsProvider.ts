import type { StandingsProvider } from '@rafters/functions/feeds/standings/standingsProvider';

export function createSeededStandingsProvider(getNowMs: () => number): StandingsProvider {
  return {
    getStandings: () =>
      Promise.resolve({ season: new Date(getNowMs()).getUTCFullYear(), groups: [] }),
  };
}
