import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

// Hermes has no `Intl.supportedValuesOf`, and no IANA id names cities such as Boston or Seattle.

export type TimeZoneOption = (typeof rawTimeZones)[number];

const MAIN_US_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

/** Returns the zone that has `timeZone` as its id or as an alias. */
export function findTimeZone(timeZone: string): TimeZoneOption | undefined {
  return (
    rawTimeZones.find(({ name }) => name === timeZone) ??
    rawTimeZones.find(({ group }) => group.includes(timeZone))
  );
}

export function formatTimeZone(timeZone: string): string {
  return findTimeZone(timeZone)?.alternativeName ?? timeZone.replaceAll('_', ' ');
}

/** Lists `firstTimeZones`, then the main US zones, then the rest from west to east. */
export function listTimeZones(firstTimeZones: string[]): TimeZoneOption[] {
  const leadingZones = [...firstTimeZones, ...MAIN_US_TIME_ZONES].flatMap(
    (timeZone) => findTimeZone(timeZone) ?? [],
  );
  return [...new Set([...leadingZones, ...rawTimeZones])];
}

export function getTimeZoneSearchText({
  alternativeName,
  mainCities,
  countryName,
  abbreviation,
  group,
}: TimeZoneOption): string {
  return [alternativeName, ...mainCities, countryName, abbreviation, ...group].join(' ');
}
