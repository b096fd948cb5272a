import type { WeatherProvider } from '@rafters/functions/feeds/weather/weatherProvider';

export function createSeededWeatherProvider(getNowMs: () => number): WeatherProvider {
  return { getNowMs };
}
