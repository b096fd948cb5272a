import { formatNextDraw } from '@rafters/domain/lottery/formatDraw';
import { getLotteryKey, LOTTERY_GAMES, type LotteryGameId } from '@rafters/domain/lottery/lottery';
import { joinDetails } from '@rafters/domain/text/formatText';
import { formatCalendarDate } from '@rafters/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useClock } from '@/hooks/useClock';
import { useFeed } from '@/hooks/useFeed';
import { createThemedStyles } from '@/hooks/useTheme';
import { getTextColorOn } from '@/utils/color';

import { getBalls } from './lotteryColors';

const BALL_SIZE = 44;
const CARD_HEIGHT = 126;

export function LatestDrawCard({ gameId }: { gameId: LotteryGameId }): ReactElement {
  const styles = useStyles();
  const clock = useClock();
  const { data: results, problem, retry } = useFeed(getLotteryKey(gameId));
  const { bonusName, multiplierName } = LOTTERY_GAMES[gameId];

  if (problem) {
    return (
      <Card style={styles.problem}>
        <Text color="textSecondary" style={styles.problemText}>
          The latest numbers aren’t available right now.
        </Text>
        <Button label="Try again" variant="plain" onPress={retry} />
      </Card>
    );
  }
  if (!results) return <Skeleton count={1} height={CARD_HEIGHT} />;

  const { drawDate, numbers, bonus, multiplier } = results;
  return (
    <Card>
      <Text variant="label" color="textSecondary">
        {joinDetails(
          formatCalendarDate(drawDate, 'dddd, MMM D'),
          multiplier !== undefined && `${multiplierName} ${multiplier}×`,
        )}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${numbers.join(', ')}, ${bonusName} ${bonus}`}
        style={styles.balls}
      >
        {getBalls(gameId, results).map(({ value, color }, index) => (
          <View key={index} style={[styles.ball, { backgroundColor: color }]}>
            <Text
              variant="numeral"
              maxFontSizeMultiplier={1.2}
              style={{ color: getTextColorOn(color) }}
            >
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="detail" color="textSecondary">
        {`Next draw: ${formatNextDraw(gameId, clock)}`}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  problem: { flexDirection: 'row', alignItems: 'center' },
  problemText: { flex: 1 },
  balls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  ball: {
    width: BALL_SIZE,
    height: BALL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.separator,
  },
}));
