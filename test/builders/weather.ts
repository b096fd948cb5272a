import type { Weather } from '@rafters/domain/weather/weather';

/** Boston on the evening of Monday 11 January 2027. */
export function buildWeather(fields: Partial<Weather> = {}): Weather {
  return {
    zip: '02108',
    place: 'Boston, MA',
    latitude: 42.3576,
    longitude: -71.0684,
    timeZone: 'America/New_York',
    tempF: 38,
    condition: 'Partly Cloudy',
    observedAt: '2027-01-11T23:54:00.000Z',
    hourly: [],
    forecast: [
      { date: '2027-01-11', hi: null, lo: 27, condition: 'Clear', precipitationPct: 0 },
      { date: '2027-01-12', hi: 44, lo: 29, condition: 'Rain', precipitationPct: 80 },
    ],
    alerts: [],
    ...fields,
  };
}
