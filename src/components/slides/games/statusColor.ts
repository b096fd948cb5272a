import type { Game } from '@rafters/domain/games/game';

import type { SlideColor } from '@/constants/colors';

/** Red marks live play, and yellow a game that is held up or called off. */
export function getStatusColor({ status, statusDetail }: Game): SlideColor {
  const isHeldUp = statusDetail === 'startDelayed' || statusDetail === 'stopped';
  if (isHeldUp || status === 'postponed') return 'warning';
  return status === 'live' ? 'negative' : 'text';
}
