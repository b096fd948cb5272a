import type { LotteryProvider } from '../../feeds/lottery/lotteryProvider';
import type { HttpClient } from '../httpClient';

export function createSocrataLotteryProvider(http: HttpClient): LotteryProvider {
  return { http };
}
