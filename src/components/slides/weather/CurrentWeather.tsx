import { joinDetails } from '@rafters/domain/text/formatText';
import { measureText } from '@rafters/domain/text/measureText';
import { type Clock, formatTime } from '@rafters/domain/time/formatTime';
import {
  formatCondition,
  formatFeelsLike,
  formatHighAndLow,
  formatTemperature,
  formatWindAndHumidity,
} from '@rafters/domain/weather/formatWeather';
import type { Outlook } from '@rafters/domain/weather/outlook';
import { getNextSunEvent, isDaylight } from '@rafters/domain/weather/sky';
import type { Coordinates } from '@rafters/domain/weather/weather';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SKY_TEXT_COLORS } from '@/components/weather/skyColors';

import { Box, Row } from '../shared/Box';
import { useSlideClock, useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { SlideSkyIcon } from './SlideSkyIcon';

const GAP = 48;
/** The condition and three lines of details, where they are under the temperature. */
const STACKED_TEXT_HEIGHT = 236;

interface CurrentWeatherProps {
  outlook: Outlook;
  coordinates: Coordinates;
  localClock: Clock;
  height: number;
}

function getDetailLines(
  { outlook: { current, today }, coordinates, localClock }: CurrentWeatherProps,
  ownerClock: Clock,
): string[] {
  const sunEvent = getNextSunEvent(coordinates, localClock.nowMs);
  const localTime = formatTime(localClock.nowMs, localClock);
  return [
    joinDetails(today && formatHighAndLow(today), formatFeelsLike(current)),
    formatWindAndHumidity(current),
    joinDetails(
      sunEvent && `${sunEvent.name} ${formatTime(sunEvent.epochMs, localClock)}`,
      localTime !== formatTime(ownerClock.nowMs, ownerClock) && `Local time ${localTime}`,
    ),
  ].filter(Boolean);
}

/** The focal point: icon and temperature, with the details beside them or under them. */
export function CurrentWeather(props: CurrentWeatherProps): ReactElement {
  const { outlook, coordinates, localClock, height } = props;
  const { shape, contentWidth } = useSlideLayout();
  const detailLines = getDetailLines(props, useSlideClock());
  const isStacked = shape === 'tall';

  const temperature = formatTemperature(outlook.current.tempF);
  // The icon is about as wide as the font size.
  const widthRatio = measureText(temperature, 'numeralBold') + 0.9;
  const temperatureSize = isStacked
    ? Math.min((height - STACKED_TEXT_HEIGHT) / 1.1, (contentWidth - GAP) / widthRatio)
    : Math.min(height / 1.1, (contentWidth * 0.56) / widthRatio);
  const textWidth = contentWidth - (isStacked ? 0 : temperatureSize * widthRatio + 2 * GAP);
  const textSize = isStacked ? 34 : Math.min(44, height / 7.5);
  const condition = formatCondition(outlook.current.condition);
  // A condition that needs more than a moderate reduction wraps instead.
  const isWrapped = !isStacked && measureText(condition, 'medium') * textSize * 1.2 > textWidth;
  const textProps = { fitWidth: textWidth, align: isStacked ? 'center' : 'left' } as const;

  return (
    <Box style={[isStacked ? styles.column : styles.row, { height }]}>
      <Row style={{ gap: isStacked ? GAP / 2 : GAP }}>
        <SlideSkyIcon
          condition={outlook.current.condition}
          isDay={isDaylight(coordinates, localClock.nowMs)}
          size={temperatureSize * 0.9}
        />
        <SlideText size={temperatureSize} font="numeralBold">
          {temperature}
        </SlideText>
      </Row>
      <Box style={{ maxWidth: textWidth }}>
        {isWrapped ? (
          <SlideText size={textSize * 1.2} font="medium" maxLines={2}>
            {condition}
          </SlideText>
        ) : (
          <SlideText size={textSize * 1.9} font="medium" {...textProps}>
            {condition}
          </SlideText>
        )}
        {detailLines.map((line) => (
          <SlideText
            key={line}
            size={textSize}
            font="light"
            customColor={SKY_TEXT_COLORS.secondary}
            {...textProps}
          >
            {line}
          </SlideText>
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP },
  column: { alignItems: 'center', justifyContent: 'center' },
});
