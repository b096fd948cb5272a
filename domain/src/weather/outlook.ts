import { HOUR_MS } from '../time/durations';
import { getCalendarDate } from '../time/zonedTime';
import {
  type CurrentConditions,
  type ForecastDay,
  type ForecastHour,
  isAlertActive,
  MAX_OBSERVATION_AGE_MS,
  type Weather,
  type WeatherAlert,
} from './weather';

/** The part of a weather feed that still applies. A display can hold one feed for hours offline. */
export interface Outlook {
  current: CurrentConditions;
  today?: ForecastDay;
  laterHours: ForecastHour[];
  laterDays: ForecastDay[];
  alerts: WeatherAlert[];
}

/** The hourly forecast replaces an observation that is too old to describe `nowMs`. */
function getCurrentConditions(weather: Weather, nowMs: number): CurrentConditions {
  const { observedAt, hourly } = weather;
  if (observedAt && nowMs - Date.parse(observedAt) <= MAX_OBSERVATION_AGE_MS) return weather;
  const currentHour = hourly.find(({ startsAt }) => {
    const startMs = Date.parse(startsAt);
    return startMs <= nowMs && nowMs < startMs + HOUR_MS;
  });
  return currentHour ?? weather;
}

export function getOutlook(weather: Weather, nowMs: number): Outlook {
  const localDate = getCalendarDate(nowMs, weather.timeZone);
  return {
    current: getCurrentConditions(weather, nowMs),
    today: weather.forecast.find((day) => day.date === localDate),
    laterHours: weather.hourly.filter((hour) => Date.parse(hour.startsAt) > nowMs),
    laterDays: weather.forecast.filter((day) => day.date > localDate),
    alerts: weather.alerts.filter((alert) => isAlertActive(alert, nowMs)),
  };
}
