import type { Weekend } from '@rafters/domain/f1/weekend';
import { z } from 'zod';

import type { F1Provider } from '../../../feeds/f1/f1Provider';
import type { HttpClient } from '../../httpClient';
import { parseRecords } from '../../parseRecords';
import { getSitePath, MAX_EVENT_LIMIT } from '../leaguePaths';
import { weekendSchema } from './weekendSchema';

const scoreboardSchema = z.object({ events: z.array(z.unknown()) });

export function createEspnF1Provider(http: HttpClient): F1Provider {
  const getWeekends = async (query?: Record<string, number>): Promise<Weekend[]> => {
    const body = await http.getJson(getSitePath('f1', 'scoreboard'), query);
    return parseRecords(weekendSchema, scoreboardSchema.parse(body).events, 'F1 weekend');
  };
  return {
    getSeason: (year) => getWeekends({ dates: year, limit: MAX_EVENT_LIMIT }),
    getCurrentWeekends: () => getWeekends(),
  };
}
