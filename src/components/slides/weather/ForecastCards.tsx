import { formatCalendarDate } from '@rafters/domain/time/zonedTime';
import { formatTemperature } from '@rafters/domain/weather/formatWeather';
import type { ForecastDay } from '@rafters/domain/weather/weather';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SKY_TEXT_COLORS } from '@/components/weather/skyColors';
import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { PrecipitationChance } from './PrecipitationChance';
import { SlideSkyIcon } from './SlideSkyIcon';

/** The landscape forecast: one card per day. Sizes follow `height`. */
export function ForecastCards({
  days,
  height,
}: {
  days: ForecastDay[];
  height: number;
}): ReactElement {
  const { contentWidth, gap } = useSlideLayout();
  const temperatureSize = Math.min(height * 0.2, contentWidth / days.length / 4.6);
  return (
    <Row style={{ gap }}>
      {days.map(({ date, hi, lo, condition, precipitationPct }) => (
        <Box key={date} style={[styles.card, { height }]}>
          <SlideText size={height * 0.11} isUppercase>
            {formatCalendarDate(date, 'ddd')}
          </SlideText>
          <SlideSkyIcon condition={condition} isDay size={height * 0.36} />
          <Box style={[styles.chance, { height: height * 0.125 }]}>
            <PrecipitationChance chancePct={precipitationPct} size={height * 0.085} />
          </Box>
          <Row style={styles.temperatures}>
            {hi !== null && (
              <SlideText size={temperatureSize} font="numeralBold">
                {formatTemperature(hi)}
              </SlideText>
            )}
            {lo !== null && (
              <SlideText size={temperatureSize} font="numeral" customColor={SKY_TEXT_COLORS.low}>
                {formatTemperature(lo)}
              </SlideText>
            )}
          </Row>
        </Box>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: SLIDE_COLORS.surfaceTranslucent,
  },
  chance: { justifyContent: 'center' },
  temperatures: { gap: 14 },
});
