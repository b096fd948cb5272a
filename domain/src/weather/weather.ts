import type { FeedKey } from '../feeds/feedKey';
import { HOUR_MS } from '../time/durations';
import type { CalendarDate } from '../time/zonedTime';

/** Stations report hourly, and a report can take another hour to be published. */
export const MAX_OBSERVATION_AGE_MS = 2.5 * HOUR_MS;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface ZipLocation extends Coordinates {
  /** Such as "Boston, MA". */
  place: string;
}

export interface CurrentConditions {
  tempF: number;
  /** The provider's wording, such as "Heavy Rain and Fog/Mist". */
  condition: string;
  feelsLikeF?: number;
  windMph?: number;
  /** The compass point that the wind blows from, such as "NW". */
  windDirection?: string;
  humidityPct?: number;
  /** Absent when no station reports and the values come from the hourly forecast. */
  observedAt?: string;
}

export interface ForecastHour {
  startsAt: string;
  tempF: number;
  condition: string;
}

export interface ForecastDay {
  /** By the calendar of the forecast's location. */
  date: CalendarDate;
  /** Null when the forecast starts after this date's daytime. */
  hi: number | null;
  /** The low of the night that follows. Null when the forecast ends before it. */
  lo: number | null;
  condition: string;
  precipitationPct: number;
}

export interface WeatherAlert {
  /** Such as "Winter Storm Warning". */
  event: string;
  /** True for a threat to life or property, and false for an advisory or a statement. */
  isSevere: boolean;
  startsAt?: string;
  endsAt?: string;
}

export interface Weather extends ZipLocation, CurrentConditions {
  zip: string;
  timeZone: string;
  /** From the current hour on. Empty when the provider has no hourly forecast. */
  hourly: ForecastHour[];
  forecast: ForecastDay[];
  /** Severe alerts come first. */
  alerts: WeatherAlert[];
}

export function getWeatherKey(zip: string): FeedKey<Weather> {
  return `weather/${zip}`;
}

export function isAlertActive({ endsAt }: WeatherAlert, nowMs: number): boolean {
  return endsAt === undefined || Date.parse(endsAt) > nowMs;
}
