import { isDefined } from '@rafters/domain/collections/arrays';
import { formatCalendarDate } from '@rafters/domain/time/zonedTime';
import { formatTemperature } from '@rafters/domain/weather/formatWeather';
import type { ForecastDay } from '@rafters/domain/weather/weather';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SKY_TEXT_COLORS } from '@/components/weather/skyColors';
import { SLIDE_COLORS } from '@/constants/colors';
import { mixColors } from '@/utils/color';

import { Box, Panel, Row } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { SlideText } from '../shared/SlideText';
import { PrecipitationChance } from './PrecipitationChance';
import { SlideSkyIcon } from './SlideSkyIcon';

export const FORECAST_ROW_HEIGHT = 80;
const BAR_HEIGHT = 12;

/** One colour per 20 °F, from 10 °F to 110 °F. */
const TEMPERATURE_COLORS = ['#8fa8ff', '#6cc8ff', '#7fe0b4', '#ffd23f', '#ff9440', '#ff655e'];

function getTemperatureColor(tempF: number): string {
  const position = Math.min(Math.max((tempF - 10) / 20, 0), TEMPERATURE_COLORS.length - 1);
  const [from = '', to = from] = TEMPERATURE_COLORS.slice(Math.floor(position));
  return mixColors(from, to, position % 1);
}

function getRange(days: ForecastDay[]): { min: number; max: number } {
  const temperatures = days.flatMap(({ hi, lo }) => [hi, lo]).filter(isDefined);
  return { min: Math.min(...temperatures), max: Math.max(...temperatures) };
}

/** Shows the temperatures of `day` on the scale of all `days`. */
function RangeBar({ day, days }: { day: ForecastDay; days: ForecastDay[] }): ReactElement {
  const dayRange = getRange([day]);
  const weekRange = getRange(days);
  return (
    <Row style={styles.track}>
      <Box style={{ flexGrow: dayRange.min - weekRange.min }} />
      <Box style={[styles.bar, { flexGrow: dayRange.max - dayRange.min }]}>
        <Gradient
          colors={[getTemperatureColor(dayRange.min), getTemperatureColor(dayRange.max)]}
          direction="right"
        />
      </Box>
      <Box style={{ flexGrow: weekRange.max - dayRange.max }} />
    </Row>
  );
}

/** The portrait forecast: one row per day. */
export function ForecastRows({ days }: { days: ForecastDay[] }): ReactElement {
  return (
    <Panel style={styles.panel}>
      {days.map((day, index) => (
        <Row key={day.date} style={[styles.row, index > 0 && styles.separator]}>
          <SlideText size={32} isUppercase style={styles.weekday}>
            {formatCalendarDate(day.date, 'ddd')}
          </SlideText>
          <SlideSkyIcon condition={day.condition} isDay size={60} />
          <Box style={styles.chance}>
            <PrecipitationChance chancePct={day.precipitationPct} size={26} />
          </Box>
          <SlideText
            size={44}
            font="numeral"
            customColor={SKY_TEXT_COLORS.low}
            align="right"
            style={styles.temperature}
          >
            {day.lo !== null && formatTemperature(day.lo)}
          </SlideText>
          <RangeBar day={day} days={days} />
          <SlideText size={44} font="numeralBold" align="right" style={styles.temperature}>
            {day.hi !== null && formatTemperature(day.hi)}
          </SlideText>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 28, backgroundColor: SLIDE_COLORS.surfaceTranslucent },
  row: { height: FORECAST_ROW_HEIGHT, gap: 14 },
  separator: { borderTopWidth: 2, borderTopColor: SLIDE_COLORS.separator },
  weekday: { width: 84 },
  chance: { width: 66 },
  temperature: { width: 86 },
  track: { flex: 1, borderRadius: BAR_HEIGHT / 2, backgroundColor: '#00000040' },
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
});
