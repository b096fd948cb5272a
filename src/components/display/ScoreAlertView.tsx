import { formatAlertHeadline } from '@rafters/domain/gameDay/alertText';
import type { GameAlert } from '@rafters/domain/gameDay/gameAlerts';
import type { GolfAlert, ScoreAlert } from '@rafters/domain/gameDay/scoreAlerts';
import { formatGameStatus } from '@rafters/domain/games/gameStatus';
import { getSideOrder } from '@rafters/domain/games/gameText';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Panel, Row } from '@/components/slides/shared/Box';
import { Gradient } from '@/components/slides/shared/Gradient';
import { useSlideClock, useSlideLayout } from '@/components/slides/shared/slideEnvironment';
import { SlideText } from '@/components/slides/shared/SlideText';
import { SlideTeamBadge } from '@/components/slides/shared/SlideTeamBadge';
import { SLIDE_COLORS } from '@/constants/colors';
import { getLargeTextColorOn, mixColors } from '@/utils/color';
import { getTeamColor } from '@/utils/teamColors';

import { FadeIn } from './FadeIn';

const GOLF_COLOR = '#1b6b3a';
const SIZES = {
  wide: { emblem: 280, headline: 270, detail: 64, gap: 24 },
  compact: { emblem: 200, headline: 200, detail: 52, gap: 12 },
  tall: { emblem: 340, headline: 220, detail: 52, gap: 48 },
};

/** Takes the whole screen in the scoring team's colour. */
export function ScoreAlertView({ alert }: { alert: ScoreAlert }): ReactElement {
  const { shape, contentWidth } = useSlideLayout();
  const sizes = SIZES[shape];
  const fill = alert.type === 'eagle' ? GOLF_COLOR : getTeamColor(alert.game[alert.side]);
  const textColor = getLargeTextColorOn(fill);
  const shade = mixColors(fill, textColor === SLIDE_COLORS.text ? '#000000' : '#ffffff', 0.45);
  return (
    <FadeIn testID="score-alert" role="alert">
      <Box style={[styles.screen, { gap: sizes.gap }]}>
        <Gradient colors={[fill, fill, shade]} direction="downRight" />
        <Box
          style={[
            styles.emblem,
            { width: sizes.emblem, height: sizes.emblem, borderRadius: sizes.emblem / 2 },
          ]}
        >
          {alert.type === 'eagle' ? (
            <SlideText size={sizes.emblem * 0.7} font="numeralBold" color="gold">
              {alert.strokes}
            </SlideText>
          ) : (
            <SlideTeamBadge team={alert.game[alert.side]} size={sizes.emblem * 0.78} />
          )}
        </Box>
        <SlideText
          size={sizes.headline}
          font="semibold"
          customColor={textColor}
          isUppercase
          fitWidth={contentWidth}
        >
          {formatAlertHeadline(alert)}
        </SlideText>
        <Panel style={styles.detail}>
          {alert.type === 'eagle' ? <HoleDetail alert={alert} /> : <ScoreDetail alert={alert} />}
        </Panel>
      </Box>
    </FadeIn>
  );
}

function ScoreDetail({ alert: { game, side: scoringSide } }: { alert: GameAlert }): ReactElement {
  const size = SIZES[useSlideLayout().shape].detail;
  const clock = useSlideClock();
  return (
    <>
      <Row style={{ gap: size }}>
        {getSideOrder(game).map((side) => {
          const color = side === scoringSide ? 'text' : 'textSecondary';
          return (
            <Row key={side} style={{ gap: size / 3 }}>
              <SlideText size={size} font="medium" color={color}>
                {game[side].abbreviation}
              </SlideText>
              <SlideText size={size * 1.7} font="numeralBold" color={color}>
                {game[side].score}
              </SlideText>
            </Row>
          );
        })}
      </Row>
      <SlideText
        size={size * 0.6}
        color={game.status === 'live' ? 'negative' : 'textSecondary'}
        isUppercase
      >
        {formatGameStatus(game, clock)}
      </SlideText>
    </>
  );
}

function HoleDetail({ alert }: { alert: GolfAlert }): ReactElement {
  const { shape, contentWidth } = useSlideLayout();
  const size = SIZES[shape].detail;
  const width = contentWidth - 2 * styles.detail.paddingHorizontal;
  return (
    <>
      <SlideText size={size * 1.3} font="medium" fitWidth={width}>
        {alert.golferName}
      </SlideText>
      <SlideText size={size * 0.6} color="textSecondary" fitWidth={width}>
        {joinDetails(
          `Hole ${alert.hole}`,
          alert.par !== null && `Par ${alert.par}`,
          alert.eventName,
        )}
      </SlideText>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SLIDE_COLORS.background,
  },
  detail: {
    alignItems: 'center',
    paddingHorizontal: 56,
    paddingVertical: 20,
    borderRadius: 28,
    backgroundColor: SLIDE_COLORS.background,
  },
});
