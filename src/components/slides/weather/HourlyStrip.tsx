import { getFitCount } from '@rafters/domain/slides/layout';
import type { Clock } from '@rafters/domain/time/formatTime';
import { formatHour, formatTemperature } from '@rafters/domain/weather/formatWeather';
import { isDaylight } from '@rafters/domain/weather/sky';
import type { Coordinates, ForecastHour } from '@rafters/domain/weather/weather';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SKY_TEXT_COLORS } from '@/components/weather/skyColors';
import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { SlideSkyIcon } from './SlideSkyIcon';

export const HOURLY_STRIP_HEIGHT = 184;
const MIN_HOUR_WIDTH = 116;
const MAX_HOUR_COUNT = 12;

interface HourlyStripProps {
  hours: ForecastHour[];
  coordinates: Coordinates;
  localClock: Clock;
}

export function HourlyStrip({ hours, coordinates, localClock }: HourlyStripProps): ReactElement {
  const { contentWidth } = useSlideLayout();
  const hourCount = Math.min(MAX_HOUR_COUNT, getFitCount(contentWidth, MIN_HOUR_WIDTH));
  return (
    <Row style={styles.strip}>
      {hours.slice(0, hourCount).map(({ startsAt, tempF, condition }) => {
        const startMs = Date.parse(startsAt);
        return (
          <Box key={startsAt} style={styles.hour}>
            <SlideText size={26} customColor={SKY_TEXT_COLORS.secondary}>
              {formatHour(startMs, localClock)}
            </SlideText>
            <SlideSkyIcon
              condition={condition}
              isDay={isDaylight(coordinates, startMs)}
              size={60}
            />
            <SlideText size={44} font="numeralBold">
              {formatTemperature(tempF)}
            </SlideText>
          </Box>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: HOURLY_STRIP_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: 16,
    backgroundColor: SLIDE_COLORS.surfaceTranslucent,
  },
  hour: { flex: 1, alignItems: 'center', gap: 6 },
});
