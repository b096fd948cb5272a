import type { PlayoffsProvider } from '../../../feeds/playoffs/playoffsProvider';
import type { HttpClient } from '../../httpClient';

export function createEspnPlayoffsProvider(http: HttpClient): PlayoffsProvider {
  return { http };
}
