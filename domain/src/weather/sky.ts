import { getPosition, getTimes } from 'suncalc';

import { DAY_MS } from '../time/durations';
import type { Coordinates } from './weather';

/** The kinds of weather that have their own icon and backdrop. */
export type Sky =
  'clear' | 'partlyCloudy' | 'cloudy' | 'fog' | 'wind' | 'rain' | 'sleet' | 'snow' | 'storm';

/** The first match wins, so a condition that names two kinds gets the more significant one. */
const SKY_PATTERNS: [Sky, RegExp][] = [
  ['storm', /thunder|t-storm|tornado|funnel|hurricane|tropical storm/i],
  ['sleet', /sleet|freezing (rain|drizzle)|ice pellets|hail|wintry|rain.{1,5}snow|snow.{1,5}rain/i],
  ['snow', /snow|flurries|blizzard/i],
  ['rain', /rain|shower|drizzle/i],
  ['fog', /fog|mist|haze|smoke|dust|sand/i],
  ['partlyCloudy', /partly/i],
  ['cloudy', /cloudy|overcast/i],
  ['clear', /sunny|clear|fair|few clouds|hot|cold/i],
  ['wind', /wind|breezy|blustery/i],
];

/** Classifies the provider's wording, such as "Partly Sunny then Slight Chance Light Snow". */
export function getSky(condition: string): Sky {
  const likelyParts = condition.split(' then ').filter((part) => !/^slight chance/i.test(part));
  const text = likelyParts.join(' then ') || condition;
  return SKY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'cloudy';
}

export function isDaylight({ latitude, longitude }: Coordinates, epochMs: number): boolean {
  return getPosition(new Date(epochMs), latitude, longitude).altitude > 0;
}

export interface SunEvent {
  name: 'Sunrise' | 'Sunset';
  epochMs: number;
}

/** Returns undefined during the polar day and night of northern Alaska. */
export function getNextSunEvent(
  { latitude, longitude }: Coordinates,
  nowMs: number,
): SunEvent | undefined {
  return [nowMs, nowMs + DAY_MS]
    .flatMap((dayMs): SunEvent[] => {
      const { sunrise, sunset } = getTimes(new Date(dayMs), latitude, longitude);
      if (!sunrise || !sunset) return [];
      return [
        { name: 'Sunrise', epochMs: sunrise.getTime() },
        { name: 'Sunset', epochMs: sunset.getTime() },
      ];
    })
    .find((event) => event.epochMs > nowMs);
}
