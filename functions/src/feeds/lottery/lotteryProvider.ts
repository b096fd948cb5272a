import type { LotteryDraw, LotteryGameId } from '@rafters/domain/lottery/lottery';

export interface LotteryProvider {
  /** Returns up to `drawCount` published draws, latest first. */
  getLatestDraws: (gameId: LotteryGameId, drawCount: number) => Promise<LotteryDraw[]>;
}
