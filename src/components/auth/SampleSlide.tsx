import type { GameSlide } from '@rafters/domain/games/gameSlides';
import { getPreviewLayout } from '@rafters/domain/slides/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameSlideView } from '@/components/slides/games/GameSlideView';
import { SlideClockContext, SlideLayoutContext } from '@/components/slides/shared/slideEnvironment';
import { THEME_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';

export const SAMPLE_ASPECT_RATIO = 16 / 9;

const SAMPLE_CLOCK = { timeZone: 'UTC', clock24h: false, nowMs: Date.UTC(2026, 0, 18, 19, 42) };

const SAMPLE_SLIDE: GameSlide = {
  id: 'sample',
  kind: 'games',
  title: 'NFL',
  subtitle: 'Sunday night',
  isLive: true,
  feedKeys: [],
  game: {
    id: 'sample',
    league: 'nfl',
    startUtc: '2026-01-18T17:00:00Z',
    status: 'live',
    period: 4,
    clock: '2:41',
    lastPlay: 'Pass short right to the BUF 34 for 9 yards, out of bounds.',
    fieldPosition: {
      possessionTeamId: 'away',
      yardLine: 34,
      down: 3,
      distance: 6,
      driveStartYardLine: 75,
    },
    away: {
      id: 'away',
      name: 'Kansas City Chiefs',
      shortName: 'Chiefs',
      abbreviation: 'KC',
      color: '#e31837',
      alternateColor: '#ffb612',
      score: 27,
      periodScores: [7, 10, 3, 7],
    },
    home: {
      id: 'home',
      name: 'Buffalo Bills',
      shortName: 'Bills',
      abbreviation: 'BUF',
      color: '#00338d',
      alternateColor: '#d50a0a',
      score: 24,
      periodScores: [3, 14, 0, 7],
    },
  },
};

/** An illustration of a display, for the screens that come before the owner has any content. */
export function SampleSlide({ width }: { width: number }): ReactElement {
  return (
    <View accessible role="img" aria-label="A TV showing a live football game" style={styles.bezel}>
      <View style={{ width, aspectRatio: SAMPLE_ASPECT_RATIO }}>
        <SlideLayoutContext value={getPreviewLayout(width)}>
          <SlideClockContext value={SAMPLE_CLOCK}>
            <GameSlideView slide={SAMPLE_SLIDE} />
          </SlideClockContext>
        </SlideLayoutContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    alignSelf: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: THEME_COLORS.dark.separator,
    overflow: 'hidden',
  },
});
