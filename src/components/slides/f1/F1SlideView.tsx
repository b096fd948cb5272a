import type { F1Slide } from '@rafters/domain/f1/f1Slides';
import type { ReactElement } from 'react';

import { SlideFrame } from '@/components/display/SlideFrame';
import { SLIDE_COLORS } from '@/constants/colors';

import { Box } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { useSlideLayout } from '../shared/slideEnvironment';
import { ClassificationView } from './ClassificationView';
import { SchedulePanel } from './SchedulePanel';
import { WeekendHero } from './WeekendHero';

const BACKDROP_COLORS = ['#5c100c', SLIDE_COLORS.background] as const;
/** The schedule's share of the content area: of its width in landscape, of its height in portrait. */
const SCHEDULE_WIDTH_RATIO = 0.37;
const SCHEDULE_HEIGHT_RATIO = 0.38;

export function F1SlideView({ slide }: { slide: F1Slide }): ReactElement {
  const { shape, contentWidth, contentHeight, gap } = useSlideLayout();
  const { classification, weekend } = slide;
  const isTall = shape === 'tall';

  const scheduleLength = isTall
    ? contentHeight * SCHEDULE_HEIGHT_RATIO
    : contentWidth * SCHEDULE_WIDTH_RATIO;
  const reservedLength = weekend ? scheduleLength + gap : 0;
  const mainSize = isTall
    ? { width: contentWidth, height: contentHeight - reservedLength }
    : { width: contentWidth - reservedLength, height: contentHeight };
  const scheduleSize = isTall
    ? { width: contentWidth, height: scheduleLength }
    : { width: scheduleLength, height: contentHeight };

  return (
    <SlideFrame
      slide={slide}
      backdrop={<Gradient colors={BACKDROP_COLORS} locations={[0, 0.7]} direction="downRight" />}
    >
      <Box style={{ flexDirection: isTall ? 'column' : 'row', gap }}>
        {classification && <ClassificationView classification={classification} size={mainSize} />}
        {!classification && weekend && <WeekendHero weekend={weekend} size={mainSize} />}
        {weekend && (
          <SchedulePanel
            weekend={weekend}
            size={scheduleSize}
            isNextWeekend={classification !== undefined && classification.weekend.id !== weekend.id}
            hasCountdown={classification !== undefined}
          />
        )}
      </Box>
    </SlideFrame>
  );
}
