import type { Team } from '../games/game';
import { MIN_FONT_SIZE } from '../slides/layout';
import { measureText } from '../text/measureText';

/**
 * Returns "Duke" or "Duke or TCU". Abbreviations replace names that do not fit `width` canvas units
 * at the minimum font size.
 */
export function formatTeamNames(teams: readonly Team[], width: number): string {
  const names = teams.map(({ shortName }) => shortName).join(' or ');
  return measureText(names, 'regular') * MIN_FONT_SIZE <= width
    ? names
    : teams.map(({ abbreviation }) => abbreviation).join(' or ');
}
