import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import { isAlertActive, type Weather } from '@rafters/domain/weather/weather';

import type { FeedDefinition } from '../feedDefinition';
import { FeedError } from '../feedError';
import { loadZipTable } from './loadZipTable';

const weatherFeed: FeedDefinition<Weather> = {
  keyPattern: /^weather\/(\d{5})$/,
  load: async ({ params: [zip = ''], nowMs, previous, getProvider }) => {
    // A refresh takes the location from the last value, so only a new ZIP code loads the table.
    const location = previous ?? loadZipTable().findZipLocation(zip);
    if (!location) throw new FeedError('not-found', `ZIP code "${zip}" is not in the ZIP table`);
    const { place, latitude, longitude } = location;

    const provider = getProvider('weather');
    const [report, alerts] = await Promise.all([
      provider.getReport(location, nowMs),
      provider.getAlerts(location).catch((error: unknown) => {
        // A failed request is no evidence that a warning has been lifted.
        console.warn(`Alerts for ZIP code "${zip}" failed: ${String(error)}`);
        return previous?.alerts.filter((alert) => isAlertActive(alert, nowMs)) ?? [];
      }),
    ]);
    return {
      data: { zip, place, latitude, longitude, ...report, alerts },
      cadenceSeconds: CADENCE_SECONDS.weather,
    };
  },
};

export const weatherFeeds: FeedDefinition[] = [weatherFeed];
