import { ROUNDS } from '@rafters/domain/tournament/rounds';

/** The first match wins: "Regional Semifinal" must not be read as a national semifinal. */
const ROUND_PATTERNS: [pattern: RegExp, round: number][] = [
  [/first four|opening|play-?in/i, ROUNDS.opening],
  [/(1st|first) round|round of 64/i, ROUNDS.first],
  [/(2nd|second) round|round of 32/i, ROUNDS.second],
  [/sweet|regional semifinal/i, ROUNDS.sweet16],
  [/elite|regional final/i, ROUNDS.eliteEight],
  [/final four|semifinal/i, ROUNDS.finalFour],
  [/championship|final/i, ROUNDS.championship],
];

/** Reads "NCAA Men's Basketball Championship - East Region - 1st Round". */
export function parseHeadline(headline: string): { region?: string; round?: number } {
  // The first part is the tournament's name, which always contains "Championship".
  const parts = headline.split(/\s+[-–—]\s+/).slice(1);
  const region = parts.map((part) => /^(.+) region(?:al)?$/i.exec(part)?.[1]).find(Boolean);
  return {
    region: region?.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase()),
    round: ROUND_PATTERNS.find(([pattern]) => parts.some((part) => pattern.test(part)))?.[1],
  };
}
