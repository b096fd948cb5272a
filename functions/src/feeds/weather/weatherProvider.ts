import type {
  Coordinates,
  Weather,
  WeatherAlert,
  ZipLocation,
} from '@rafters/domain/weather/weather';

export type WeatherReport = Omit<Weather, keyof ZipLocation | 'zip' | 'alerts'>;

export interface WeatherProvider {
  /** Throws `FeedError('not-found')` for `coordinates` outside the provider's coverage. */
  getReport: (coordinates: Coordinates, nowMs: number) => Promise<WeatherReport>;
  getAlerts: (coordinates: Coordinates) => Promise<WeatherAlert[]>;
}
