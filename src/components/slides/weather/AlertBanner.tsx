import { getFitCount } from '@rafters/domain/slides/layout';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { Clock } from '@rafters/domain/time/formatTime';
import { formatAlertPeriod } from '@rafters/domain/weather/formatWeather';
import type { WeatherAlert } from '@rafters/domain/weather/weather';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { getTextColorOn } from '@/utils/color';

import { Box, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideText } from '../shared/SlideText';

export const ALERT_BANNER_HEIGHT = 100;
const MIN_BANNER_WIDTH = 540;
/** The icon, its gap and the padding. */
const TEXT_INSET = 126;

/** Shows the most severe of `alerts` side by side, and counts the rest. */
export function AlertBanner({
  alerts,
  clock,
}: {
  alerts: WeatherAlert[];
  clock: Clock;
}): ReactElement {
  const { shape, contentWidth, gap } = useSlideLayout();
  const visibleAlerts = alerts.slice(0, getFitCount(contentWidth, MIN_BANNER_WIDTH, gap));
  const hiddenCount = alerts.length - visibleAlerts.length;
  const textWidth = (contentWidth + gap) / visibleAlerts.length - gap - TEXT_INSET;

  const isOneLine = shape !== 'tall' && alerts.length === 1;

  return (
    <Row style={{ gap }}>
      {visibleAlerts.map((alert, index) => {
        const fill = alert.isSevere ? SLIDE_COLORS.negativeFill : SLIDE_COLORS.warning;
        const textProps = { customColor: getTextColorOn(fill), fitWidth: textWidth };
        const hasMore = hiddenCount > 0 && index === visibleAlerts.length - 1;
        return (
          <Row key={index} style={[styles.banner, { backgroundColor: fill }]}>
            <SlideIcon name="warning" size={56} customColor={textProps.customColor} />
            <Box style={[styles.text, isOneLine && styles.oneLine]}>
              <SlideText size={isOneLine ? 48 : 36} font="semibold" isUppercase {...textProps}>
                {alert.event}
              </SlideText>
              <SlideText size={isOneLine ? 38 : 26} {...textProps}>
                {joinDetails(formatAlertPeriod(alert, clock), hasMore && `${hiddenCount} more`)}
              </SlideText>
            </Box>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    height: ALERT_BANNER_HEIGHT,
    borderRadius: 16,
    paddingHorizontal: 24,
    gap: 20,
  },
  text: { flex: 1 },
  oneLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
