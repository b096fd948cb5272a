import type { FeedKey } from '../feeds/feedKey';
import type { CalendarDate } from '../time/zonedTime';

export interface Coordinates {
  latitude: number;
  longitude: number;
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
  /** Set when the hazard has not begun at the time of the load. */
  startsAt?: string;
  endsAt?: string;
}

export interface Weather extends CurrentConditions, Coordinates {
  zip: string;
  /** Such as "Boston, MA". */
  place: string;
  timeZone: string;
  forecast: ForecastDay[];
  /** Severe alerts come first. */
  alerts: WeatherAlert[];
}

export function getWeatherKey(zip: string): FeedKey<Weather> {
  return `weather/${zip}`;
}
