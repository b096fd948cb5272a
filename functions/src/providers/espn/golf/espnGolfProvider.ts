import type { GolfProvider } from '../../../feeds/golf/golfProvider';
import type { HttpClient } from '../../httpClient';

export function createEspnGolfProvider(http: HttpClient): GolfProvider {
  return { http };
}
