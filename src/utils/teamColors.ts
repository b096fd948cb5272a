import type { Team } from '@rafters/domain/games/game';

import { getColorDistance, getLuminance, mixColors } from './color';

type TeamColors = Pick<Team, 'color' | 'alternateColor'>;

const NEUTRAL_COLOR = '#55595f';
const MIN_DISTINCT_DISTANCE = 70;
/** Darker colours vanish on the slide background. */
const MIN_TINT_LUMINANCE = 0.012;
/** Brighter colours leave secondary text with a contrast under 4.5. */
const MAX_TINT_LUMINANCE = 0.06;

export function getTeamColor(team: TeamColors): string {
  return team.color ?? NEUTRAL_COLOR;
}

function limitLuminance(color: string): string {
  let tint = color;
  while (getLuminance(tint) > MAX_TINT_LUMINANCE) tint = mixColors(tint, '#000000', 0.06);
  return tint;
}

function getTintCandidates({ color, alternateColor }: TeamColors): string[] {
  return [color, alternateColor, NEUTRAL_COLOR]
    .filter((candidate) => candidate !== undefined)
    .filter((candidate) => getLuminance(candidate) >= MIN_TINT_LUMINANCE)
    .map(limitLuminance);
}

/** Returns the team's colour as a backdrop on which slide text stays legible. */
export function getTeamTint(team: TeamColors): string {
  return getTintCandidates(team)[0] ?? NEUTRAL_COLOR;
}

/** Returns tints that tell two teams apart; the away team yields when they are similar. */
export function getMatchupTints(
  away: TeamColors,
  home: TeamColors,
): { away: string; home: string } {
  const homeTint = getTeamTint(home);
  const awayTint = getTintCandidates(away).find(
    (tint) => getColorDistance(tint, homeTint) >= MIN_DISTINCT_DISTANCE,
  );
  return { away: awayTint ?? getTeamTint(away), home: homeTint };
}
