import type { CupSlide } from '@rafters/domain/golf/cupSlides';
import { getCupScoreHeight, getMatchListHeight } from '@rafters/domain/golf/golfLayout';
import type { ReactElement } from 'react';

import { Box } from '../../shared/Box';
import { useSlideLayout } from '../../shared/slideEnvironment';
import { CupScore } from './CupScore';
import { MatchRow } from './MatchRow';

const ROW_GAP = 8;
const MAX_ROW_HEIGHT = 280;

export function CupView({ slide }: { slide: CupSlide }): ReactElement {
  const layout = useSlideLayout();
  const { teams, matches, isFinal, isSessionShown, followedGolferIds } = slide;
  const listHeight = getMatchListHeight(layout);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, (listHeight + ROW_GAP) / matches.length - ROW_GAP);
  // The team score takes the room that a short list leaves.
  const spareHeight = listHeight + ROW_GAP - matches.length * (rowHeight + ROW_GAP);
  return (
    <Box style={{ gap: layout.gap }}>
      <CupScore teams={teams} isFinal={isFinal} height={getCupScoreHeight(layout) + spareHeight} />
      <Box style={{ gap: ROW_GAP }}>
        {matches.map((match) => (
          <MatchRow
            key={match.id}
            match={match}
            teams={teams}
            height={rowHeight}
            isSessionShown={isSessionShown}
            followedGolferIds={followedGolferIds}
          />
        ))}
      </Box>
    </Box>
  );
}
