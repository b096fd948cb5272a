import { formatGameStatus } from '@rafters/domain/games/gameStatus';
import type { Spotlight, SpotlightSide } from '@rafters/domain/playoffs/spotlight';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { getMatchupTints } from '@/utils/teamColors';

import { Box, Row } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { PulseOnChange } from '../shared/PulseOnChange';
import { useSlideClock, useSlideLayout } from '../shared/slideEnvironment';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';
import { getGameStripHeight, SeriesGameStrip } from './SeriesGameStrip';

interface PartProps {
  width: number;
  /** A hundredth of the height that the part can fill. */
  unit: number;
}

export function SpotlightBackdrop({ sides }: Pick<Spotlight, 'sides'>): ReactElement {
  const tints = getMatchupTints(sides[0].team ?? {}, sides[1].team ?? {});
  return <Gradient colors={[tints.away, SLIDE_COLORS.background, tints.home]} direction="right" />;
}

/** One series, tie or final: both teams, the score and every game. */
export function SpotlightView({ spotlight }: { spotlight: Spotlight }): ReactElement {
  const layout = useSlideLayout();
  const { shape, contentWidth, contentHeight } = layout;
  const { sides, games } = spotlight;
  const heroHeight = contentHeight - getGameStripHeight(games.length, layout);
  const isTall = shape === 'tall';

  const teamWidth = contentWidth * (isTall ? 0.48 : 0.29);
  const teamUnit = Math.min(heroHeight * (isTall ? 0.54 : 1), teamWidth * 1.4) / 100;
  const [first, second] = sides.map((side, index) => (
    <TeamColumn key={index} side={side} width={teamWidth} unit={teamUnit} />
  ));
  const scoreWidth = isTall ? contentWidth : contentWidth - 2 * teamWidth;
  const scoreUnit = Math.min(heroHeight * (isTall ? 0.62 : 1), scoreWidth) / 100;
  const score = <ScoreColumn spotlight={spotlight} width={scoreWidth} unit={scoreUnit} />;

  return (
    <>
      <Box style={[styles.hero, { height: heroHeight }]}>
        <Row style={styles.teams}>
          {first}
          {!isTall && score}
          {second}
        </Row>
        {isTall && score}
      </Box>
      {games.length > 0 && <SeriesGameStrip spotlight={spotlight} />}
    </>
  );
}

function TeamColumn({ side, width, unit }: PartProps & { side: SpotlightSide }): ReactElement {
  const { team, caption, isStarred } = side;
  return (
    <Box style={[styles.column, { width }]}>
      {team && <SlideTeamBadge team={team} size={unit * 48} />}
      <SlideText
        size={unit * 13}
        font="semibold"
        isUppercase
        fitWidth={width - 8}
        style={{ marginTop: unit * 3 }}
      >
        {team?.shortName}
      </SlideText>
      <Row style={{ gap: unit * 1.5 }}>
        {isStarred && <SlideIcon name="star" size={unit * 5.5} color="gold" label="Your team" />}
        <SlideText size={unit * 6} font="light" color="textSecondary">
          {caption}
        </SlideText>
      </Row>
    </Box>
  );
}

function ScoreColumn({
  spotlight,
  width,
  unit,
}: PartProps & { spotlight: Spotlight }): ReactElement {
  const clock = useSlideClock();
  const { sides, heading, summary, game } = spotlight;
  const [firstScore, secondScore] = sides.map(({ score }) => score);
  const hasScores = firstScore !== undefined && secondScore !== undefined;
  const scoreSize = unit * (hasScores && Math.max(firstScore, secondScore) > 99 ? 29 : 38);
  const shootout =
    sides[0].shootoutScore !== undefined &&
    sides.map(({ shootoutScore }) => shootoutScore ?? 0).join('–');
  const isLive = game?.status === 'live';
  const renderScore = (score: number, { isLoser }: SpotlightSide): ReactElement => (
    <PulseOnChange value={score}>
      <SlideText size={scoreSize} font="numeralBold" color={isLoser ? 'textMuted' : 'text'}>
        {score}
      </SlideText>
    </PulseOnChange>
  );

  return (
    <Box style={[styles.column, { width }]}>
      <SlideText size={unit * 6} font="medium" color="gold" isUppercase fitWidth={width}>
        {heading}
      </SlideText>
      {hasScores ? (
        <Row style={{ gap: unit * 3.5 }}>
          {renderScore(firstScore, sides[0])}
          <Box style={[styles.dash, { width: unit * 5, height: unit * 1.4 }]} />
          {renderScore(secondScore, sides[1])}
        </Row>
      ) : (
        <SlideText size={unit * 26} font="light" color="textSecondary" isUppercase>
          vs
        </SlideText>
      )}
      {summary !== undefined && (
        <SlideText size={unit * 7.5} font="medium" fitWidth={width}>
          {summary}
        </SlideText>
      )}
      {game && (
        <SlideText size={unit * 6.5} color={isLive ? 'negative' : 'textSecondary'} fitWidth={width}>
          {joinDetails(
            game.status === 'scheduled' && hasScores && 'Next',
            formatGameStatus(game, clock),
            shootout,
            game.status !== 'final' && game.channel,
          )}
        </SlideText>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'space-evenly' },
  teams: { justifyContent: 'space-between' },
  column: { alignItems: 'center' },
  dash: { backgroundColor: SLIDE_COLORS.textMuted },
});
