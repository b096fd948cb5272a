import {
  PLAYOFF_FORMATS,
  type PlayoffLeagueId,
  type RoundId,
} from '@rafters/domain/playoffs/playoffFormats';
import type { PostseasonGame } from '@rafters/domain/playoffs/playoffs';

/** Tested in order against a game's headline or, in soccer, its season's slug. */
const ROUND_PATTERNS: Record<PlayoffLeagueId, [RegExp, RoundId][]> = {
  nfl: [
    [/wild ?card/i, 'first'],
    [/divisional/i, 'quarterfinal'],
    [/championship/i, 'semifinal'],
    [/super bowl/i, 'final'],
  ],
  nba: [
    [/play-in.*7th/i, 'playInSeventhSeed'],
    [/play-in.*9th/i, 'playInElimination'],
    [/play-in.*8th seed/i, 'playInEighthSeed'],
    [/(1st|first) round/i, 'first'],
    [/semifinal|(2nd|second) round/i, 'quarterfinal'],
    [/(east|west).*final/i, 'semifinal'],
    [/final/i, 'final'],
  ],
  mlb: [
    [/[AN]LWC|wild ?card/i, 'first'],
    [/[AN]LDS|division series/i, 'quarterfinal'],
    [/[AN]LCS|championship series/i, 'semifinal'],
    [/world series/i, 'final'],
  ],
  nhl: [
    [/(1st|first) round/i, 'first'],
    [/semifinal|(2nd|second) round/i, 'quarterfinal'],
    [/(east|west).*final/i, 'semifinal'],
    [/final/i, 'final'],
  ],
  wnba: [
    [/(1st|first) round/i, 'first'],
    [/semifinal/i, 'semifinal'],
    [/final/i, 'final'],
  ],
  ucl: [
    [/^knockout.*play-?offs?$/, 'knockoutPlayoff'],
    [/^round-of-16$/, 'first'],
    [/^quarter-?finals$/, 'quarterfinal'],
    [/^semi-?finals$/, 'semifinal'],
    [/^final$/, 'final'],
  ],
  mls: [
    [/wild-card/, 'wildCard'],
    [/round-one/, 'first'],
    [/conference.*semifinal/, 'quarterfinal'],
    [/conference.*final/, 'semifinal'],
    [/^mls-cup$/, 'final'],
  ],
};

/** In the order of a format's `conferences`. */
const CONFERENCE_PATTERNS = [
  /\b(east|AFC|AL(WC|DS|CS|\b)|american)/i,
  /\b(west|NFC|NL(WC|DS|CS|\b)|national)/i,
];

/** Returns undefined for a game outside the bracket, such as the Pro Bowl or a league match. */
export function parseRoundName(
  league: PlayoffLeagueId,
  roundName: string,
): Omit<PostseasonGame, 'game'> | undefined {
  const roundId = ROUND_PATTERNS[league].find(([pattern]) => pattern.test(roundName))?.[1];
  if (!roundId) return undefined;
  const conferenceIndex = CONFERENCE_PATTERNS.findIndex((pattern) => pattern.test(roundName));
  const hasConference =
    PLAYOFF_FORMATS[league].conferences.length > 0 && roundId !== 'final' && conferenceIndex >= 0;
  return hasConference ? { roundId, conferenceIndex } : { roundId };
}
