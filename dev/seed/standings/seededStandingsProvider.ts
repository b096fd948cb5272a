import type { StandingsProvider } from '@rafters/functions/feeds/standings/standingsProvider';

export function createSeededStandingsProvider(getNowMs: () => number): StandingsProvider {
  return { getNowMs };
}
