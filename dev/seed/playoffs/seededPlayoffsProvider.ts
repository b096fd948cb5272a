import type { PlayoffsProvider } from '@rafters/functions/feeds/playoffs/playoffsProvider';

export function createSeededPlayoffsProvider(getNowMs: () => number): PlayoffsProvider {
  return { getNowMs };
}
