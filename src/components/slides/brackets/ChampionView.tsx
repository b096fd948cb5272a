import type { Champion, ChampionWin } from '@rafters/domain/brackets/bracket';
import type { Team } from '@rafters/domain/games/game';
import type { Size } from '@rafters/domain/slides/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { addAlpha } from '@/utils/color';
import { getTeamTint } from '@/utils/teamColors';

import { Box, Panel, Row } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideIcon } from '../shared/SlideIcon';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';

const WIN_GAP = 10;
const MAX_WIN_HEIGHT = 160;
const MAX_TALL_WIN_HEIGHT = 112;

/** The `backdrop` of the `SlideFrame` around a `ChampionView`. */
export function ChampionBackdrop({ team }: { team: Team }): ReactElement {
  return (
    <Gradient
      colors={[getTeamTint(team), SLIDE_COLORS.background]}
      locations={[0.15, 0.95]}
      direction="downRight"
    />
  );
}

/** Fills a slide's content area with the champion and the wins that took it there. */
export function ChampionView({ champion }: { champion: Champion }): ReactElement {
  const { shape, contentWidth, contentHeight, gap } = useSlideLayout();
  const isTall = shape === 'tall';
  const winCount = champion.wins.length;
  const winWidth = isTall ? contentWidth : contentWidth * 0.42;
  const winPitch = isTall
    ? Math.min(MAX_TALL_WIN_HEIGHT, (contentHeight * 0.56) / winCount)
    : Math.min(MAX_WIN_HEIGHT, contentHeight / winCount);
  const heroSize = isTall
    ? { width: contentWidth, height: contentHeight - winPitch * winCount - gap }
    : { width: contentWidth - (winCount > 0 ? winWidth + gap : 0), height: contentHeight };

  return (
    <Box style={[styles.content, { flexDirection: isTall ? 'column' : 'row' }]}>
      <ChampionHero champion={champion} size={heroSize} />
      <Box style={styles.wins}>
        {champion.wins.map((win, index) => (
          <WinRow
            key={win.roundLabel}
            win={win}
            size={{ width: winWidth, height: winPitch - WIN_GAP }}
            isTitleWin={index === winCount - 1}
          />
        ))}
      </Box>
    </Box>
  );
}

function ChampionHero({ champion, size }: { champion: Champion; size: Size }): ReactElement {
  const unit = Math.min(size.height, size.width * 1.1) / 100;
  const textWidth = size.width * 0.94;
  return (
    <Box style={[styles.hero, size]}>
      <Box style={[styles.ring, { padding: unit * 2.5, borderRadius: unit * 25 }]}>
        <SlideTeamBadge team={champion.team} size={unit * 40} />
      </Box>
      <Row style={{ gap: unit * 1.6, marginTop: unit * 4 }}>
        <SlideIcon name="trophy" size={unit * 6} color="gold" />
        <SlideText
          size={unit * 6.2}
          font="medium"
          color="gold"
          isUppercase
          fitWidth={textWidth - unit * 8}
        >
          {champion.title}
        </SlideText>
      </Row>
      <SlideText size={unit * 17} font="semibold" isUppercase fitWidth={textWidth}>
        {champion.team.shortName}
      </SlideText>
      {champion.detail !== undefined && (
        <SlideText size={unit * 4.8} font="light" color="textSecondary" fitWidth={textWidth}>
          {champion.detail}
        </SlideText>
      )}
    </Box>
  );
}

function WinRow({
  win,
  size,
  isTitleWin,
}: {
  win: ChampionWin;
  size: Size;
  isTitleWin: boolean;
}): ReactElement {
  const unit = Math.min(size.height, size.width / 6);
  const { opponent, opponentSeed } = win;
  const textWidth = size.width - unit * 2.9;
  return (
    <Panel
      style={[
        styles.win,
        size,
        { gap: unit * 0.2, paddingHorizontal: unit * 0.24 },
        isTitleWin && styles.titleWin,
      ]}
    >
      <SlideTeamBadge team={opponent} size={unit * 0.62} />
      <Box style={styles.winText}>
        <SlideText
          size={unit * 0.21}
          color={isTitleWin ? 'gold' : 'textSecondary'}
          isUppercase
          fitWidth={textWidth}
        >
          {win.roundLabel}
        </SlideText>
        <SlideText size={unit * 0.33} fitWidth={textWidth}>
          {`Beat ${opponentSeed === undefined ? '' : `No. ${opponentSeed} `}${opponent.shortName}`}
        </SlideText>
      </Box>
      <SlideText size={unit * 0.5} font="numeralBold" fitWidth={unit * 1.4}>
        {win.result}
      </SlideText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  hero: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    borderWidth: 4,
    borderColor: SLIDE_COLORS.gold,
    backgroundColor: SLIDE_COLORS.surfaceTranslucent,
  },
  wins: { gap: WIN_GAP },
  win: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: SLIDE_COLORS.surfaceTranslucent,
  },
  titleWin: {
    borderWidth: 2,
    borderColor: SLIDE_COLORS.gold,
    backgroundColor: addAlpha(SLIDE_COLORS.gold, 0.1),
  },
  winText: { flex: 1 },
});
