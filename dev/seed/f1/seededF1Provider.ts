import type { F1Provider } from '@rafters/functions/feeds/f1/f1Provider';

export function createSeededF1Provider(getNowMs: () => number): F1Provider {
  return { getNowMs };
}
