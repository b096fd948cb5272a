import type { GolfFormat } from '@rafters/domain/golf/golf';
import { isBetterThanPar } from '@rafters/domain/golf/scoring';

import { SLIDE_COLORS, type SlideColor } from '@/constants/colors';

export const GOLF_COLORS = {
  backdrop: '#1b4a2f',
  championBackdrop: '#6b5522',
  tableHeader: '#17402a',
  followedRow: '#1a4d31',
  totalColumn: '#ffffff0f',
  albatross: '#c9a4ff',
  eagle: SLIDE_COLORS.gold,
  birdie: SLIDE_COLORS.negativeFill,
  bogey: '#3b6ea8',
  doubleBogey: '#274a73',
  doubleBogeyOutline: '#6094cf',
};

const CUP_TEAM_COLORS: Record<string, string> = { USA: '#b9242c', EUR: '#1f4fb0', INTL: '#d9ad3c' };
const OTHER_CUP_TEAM_COLOR = '#3b6ea8';

export function getCupTeamColor(abbreviation: string): string {
  return CUP_TEAM_COLORS[abbreviation] ?? OTHER_CUP_TEAM_COLOR;
}

export function getScoreColor(toPar: number | null, format: GolfFormat): SlideColor {
  return isBetterThanPar(toPar, format) ? 'negative' : 'text';
}
