import type { F1Provider } from '../../../feeds/f1/f1Provider';
import type { HttpClient } from '../../httpClient';

export function createEspnF1Provider(http: HttpClient): F1Provider {
  return { http };
}
