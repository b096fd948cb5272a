import { formatEventDates, formatEventName } from '@rafters/domain/golf/events';
import type { PreviewSlide } from '@rafters/domain/golf/leaderboardSlides';
import { joinDetails } from '@rafters/domain/text/formatText';
import { measureText } from '@rafters/domain/text/measureText';
import { formatDayAndTime } from '@rafters/domain/time/formatTime';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Panel, Row } from '../../shared/Box';
import { useSlideClock, useSlideLayout } from '../../shared/slideEnvironment';
import { SlideIcon } from '../../shared/SlideIcon';
import { SlideText } from '../../shared/SlideText';

const METRICS = {
  wide: { nameSize: 160, textSize: 52, factHeight: 200 },
  compact: { nameSize: 120, textSize: 42, factHeight: 160 },
  tall: { nameSize: 112, textSize: 40, factHeight: 116 },
};
const FACT_PADDING = 28;

/** Splits `name` at the space that leaves its two lines closest in length. */
function splitName(name: string): string[] {
  const middle = name.length / 2;
  const [splitIndex] = [...name.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((first, second) => Math.abs(first - middle) - Math.abs(second - middle));
  return splitIndex ? [name.slice(0, splitIndex), name.slice(splitIndex + 1)] : [name];
}

export function PreviewView({ slide }: { slide: PreviewSlide }): ReactElement {
  const { shape, contentWidth, gap } = useSlideLayout();
  const clock = useSlideClock();
  const { event, course, purse, defendingChampion, firstTeeTimeUtc } = slide;
  const { nameSize, textSize, factHeight } = METRICS[shape];
  const isTall = shape === 'tall';
  const name = formatEventName(event);
  const nameLines = isTall ? splitName(name) : [name];
  const widestLine = Math.max(...nameLines.map((line) => measureText(line, 'semibold')));

  const facts = [
    {
      label: 'First tee time',
      value: firstTeeTimeUtc && formatDayAndTime(Date.parse(firstTeeTimeUtc), clock),
    },
    {
      label: 'Course',
      value: joinDetails(
        course?.par !== undefined && `Par ${course.par}`,
        course?.totalYards !== undefined && `${course.totalYards.toLocaleString('en-US')} yards`,
      ),
    },
    { label: 'Purse', value: purse },
    { label: 'Defending champion', value: defendingChampion },
  ].filter(({ value }) => value);
  const factWidth = isTall ? contentWidth : (contentWidth + gap) / facts.length - gap;

  return (
    <Box style={styles.fill}>
      <Box style={[styles.event, { gap: gap / 2 }]}>
        <Row style={styles.dates}>
          <SlideIcon name="golf" size={textSize} color="gold" />
          <SlideText size={textSize} font="medium" color="gold" isUppercase>
            {formatEventDates(event)}
          </SlideText>
        </Row>
        <Box>
          {nameLines.map((line) => (
            <SlideText
              key={line}
              size={Math.min(nameSize, contentWidth / widestLine)}
              font="semibold"
              align="center"
            >
              {line}
            </SlideText>
          ))}
        </Box>
        <SlideText size={textSize} fitWidth={contentWidth}>
          {course?.name}
        </SlideText>
        <SlideText size={textSize * 0.8} font="light" color="textSecondary" fitWidth={contentWidth}>
          {course?.location}
        </SlideText>
      </Box>
      <Box style={{ flexDirection: isTall ? 'column' : 'row', gap }}>
        {facts.map(({ label, value }) => (
          <Panel key={label} style={[styles.fact, { width: factWidth, height: factHeight }]}>
            <SlideText size={textSize * 0.55} color="textSecondary" isUppercase>
              {label}
            </SlideText>
            <SlideText size={textSize} font="medium" fitWidth={factWidth - 2 * FACT_PADDING}>
              {value}
            </SlideText>
          </Panel>
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  event: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dates: { gap: 16 },
  fact: { alignItems: 'center', justifyContent: 'center', gap: 4 },
});
