import { joinDetails } from '@rafters/domain/text/formatText';
import { formatCondition, formatTemperature } from '@rafters/domain/weather/formatWeather';
import { getOutlook } from '@rafters/domain/weather/outlook';
import { getSky, isDaylight } from '@rafters/domain/weather/sky';
import { getWeatherKey } from '@rafters/domain/weather/weather';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '@/components/slides/shared/Gradient';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { THEME_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useFeed } from '@/hooks/useFeed';
import { useNowMs } from '@/hooks/useNowMs';
import { ThemeOverrideContext } from '@/hooks/useTheme';

import { getSkyGradient } from './skyColors';
import { SkyIcon } from './SkyIcon';

const ICON_SIZE = 44;

interface PlaceCardProps {
  zip: string;
  place: string;
  /** A control at the end of the card. */
  action?: ReactNode;
}

/** A place with its current weather, on the sky that its slide has. It is dark in both themes. */
export function PlaceCard({ zip, place, action }: PlaceCardProps): ReactElement {
  const nowMs = useNowMs();
  const { data: weather, problem } = useFeed(getWeatherKey(zip));
  const outlook = weather && getOutlook(weather, nowMs);
  const sky = getSky(outlook?.current.condition ?? '');
  const isDay = weather !== undefined && isDaylight(weather, nowMs);
  const status =
    outlook && (outlook.alerts[0]?.event ?? formatCondition(outlook.current.condition));

  return (
    <ThemeOverrideContext value="dark">
      <View style={[styles.card, action !== undefined && styles.cardWithAction]}>
        {outlook && <Gradient colors={getSkyGradient(sky, isDay)} direction="right" />}
        <View style={styles.text}>
          <Text variant="title">{place}</Text>
          <Text variant="detail">
            {joinDetails(zip, status, problem && 'No forecast right now. We’ll keep trying.')}
          </Text>
        </View>
        {outlook && (
          <View style={styles.conditions}>
            <SkyIcon sky={sky} isDay={isDay} size={ICON_SIZE} />
            <Text variant="numeralLarge">{formatTemperature(outlook.current.tempF)}</Text>
          </View>
        )}
        {!outlook && !problem && (
          <View style={styles.skeleton}>
            <Skeleton count={1} height={ICON_SIZE} />
          </View>
        )}
        {action}
      </View>
    </ThemeOverrideContext>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: THEME_COLORS.dark.surface,
  },
  cardWithAction: { paddingRight: SPACING.xs },
  text: { flex: 1 },
  conditions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  skeleton: { width: 2 * ICON_SIZE },
});
