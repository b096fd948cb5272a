import type { Game } from '@rafters/domain/games/game';
import { getSideOrder } from '@rafters/domain/games/gameText';
import type { ReactElement } from 'react';

import { SLIDE_COLORS } from '@/constants/colors';
import { addAlpha } from '@/utils/color';
import { getMatchupTints } from '@/utils/teamColors';

import { Gradient } from '../shared/Gradient';
import { useSlideLayout } from '../shared/slideEnvironment';

const { background } = SLIDE_COLORS;

/** Each team's colour behind its side of the screen. */
export function MatchupBackdrop({ game }: { game: Game }): ReactElement {
  const { shape } = useSlideLayout();
  const tints = getMatchupTints(game.away, game.home);
  const [firstSide, secondSide] = getSideOrder(game);
  const [first, second] = [tints[firstSide], tints[secondSide]];

  if (shape === 'tall') {
    return (
      <Gradient
        colors={[first, background, second, background]}
        locations={[0.04, 0.4, 0.6, 0.88]}
      />
    );
  }
  return (
    <>
      <Gradient
        direction="right"
        colors={[first, background, background, second]}
        locations={[0.02, 0.45, 0.55, 0.98]}
      />
      <Gradient colors={[addAlpha(background, 0), background]} locations={[0.45, 0.95]} />
    </>
  );
}
