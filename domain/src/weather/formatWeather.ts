import { joinDetails } from '../text/formatText';
import { type Clock, formatDayAndTime, formatTime } from '../time/formatTime';
import { getWallClock } from '../time/zonedTime';
import type { CurrentConditions, ForecastDay, WeatherAlert } from './weather';

/** A smaller difference from the temperature is not worth a mention. */
const MIN_FEELS_LIKE_DIFFERENCE_F = 3;

/** Returns "38°" or "−4°". */
export function formatTemperature(tempF: number): string {
  return `${tempF < 0 ? '−' : ''}${Math.abs(tempF)}°`;
}

/** Returns "Heavy rain and fog" for "Heavy Rain and Fog/Mist". */
export function formatCondition(condition: string): string {
  const text = condition.replace('Fog/Mist', 'Fog').toLowerCase();
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "High 41° · Low 27°", or "Low tonight 27°" once the daytime has passed. */
export function formatHighAndLow({ hi, lo }: ForecastDay): string {
  return joinDetails(
    hi !== null && `High ${formatTemperature(hi)}`,
    lo !== null && `${hi === null ? 'Low tonight' : 'Low'} ${formatTemperature(lo)}`,
  );
}

export function formatFeelsLike({ tempF, feelsLikeF = tempF }: CurrentConditions): string {
  const isNotable = Math.abs(feelsLikeF - tempF) >= MIN_FEELS_LIKE_DIFFERENCE_F;
  return isNotable ? `Feels like ${formatTemperature(feelsLikeF)}` : '';
}

/** Returns "Wind NW 12 mph · Humidity 54%", without the values that the station omits. */
export function formatWindAndHumidity(current: CurrentConditions): string {
  const { windMph, windDirection, humidityPct } = current;
  const wind = ['Wind', windDirection, windMph, 'mph'].filter(Boolean).join(' ');
  return joinDetails(
    windMph !== undefined && (windMph === 0 ? 'Wind calm' : wind),
    humidityPct !== undefined && `Humidity ${humidityPct}%`,
  );
}

/** Returns "8 PM" or "20:00". */
export function formatHour(epochMs: number, clock: Clock): string {
  return clock.clock24h
    ? formatTime(epochMs, clock)
    : getWallClock(epochMs, clock.timeZone).format('h A');
}

/** Returns "From tomorrow 6:00 AM" before the hazard begins, and then "Until 9:00 PM". */
export function formatAlertPeriod({ startsAt, endsAt }: WeatherAlert, clock: Clock): string {
  const formatInstant = (instant: string): string =>
    formatDayAndTime(Date.parse(instant), clock).replace('Tomorrow', 'tomorrow');
  if (startsAt && Date.parse(startsAt) > clock.nowMs) return `From ${formatInstant(startsAt)}`;
  return endsAt ? `Until ${formatInstant(endsAt)}` : 'Until further notice';
}
