import type { WeatherProvider } from '../../feeds/weather/weatherProvider';
import type { HttpClient } from '../httpClient';

export function createNwsWeatherProvider(http: HttpClient): WeatherProvider {
  return { http };
}
