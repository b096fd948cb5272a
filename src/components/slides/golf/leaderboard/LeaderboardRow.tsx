import { createRange } from '@rafters/domain/collections/arrays';
import { formatGolferNames } from '@rafters/domain/golf/events';
import type { GolfEntry, GolfEventSummary } from '@rafters/domain/golf/golf';
import { isFollowedEntry } from '@rafters/domain/golf/leaderboardSlides';
import {
  formatPosition,
  formatRoundScore,
  formatToPar,
  isActiveEntry,
  isBetterThanPar,
} from '@rafters/domain/golf/scoring';
import { measureText } from '@rafters/domain/text/measureText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS, type SlideColor } from '@/constants/colors';

import { Box, Row } from '../../shared/Box';
import { PulseOnChange } from '../../shared/PulseOnChange';
import { useSlideClock } from '../../shared/slideEnvironment';
import { SlideIcon } from '../../shared/SlideIcon';
import { SlideText } from '../../shared/SlideText';
import { formatTeeTime } from '../formatTeeTime';
import { getScoreColor } from '../golfColors';
import { GolferNames } from '../GolferNames';
import { GolfTableRow } from './GolfTable';
import type { LeaderboardMetrics } from './leaderboardMetrics';

const NAME_GAP = 16;
const COUNTRY_SIZE = 28;
/** Room for the longest country beside the longest name; a narrower column shows no country. */
const MIN_WIDTH_FOR_COUNTRY = 520;

interface LeaderboardRowProps {
  entry: GolfEntry;
  event: GolfEventSummary;
  metrics: LeaderboardMetrics;
  followedGolferIds: string[];
}

function Cell({
  width,
  size,
  color,
  children,
}: {
  width: number;
  size: number;
  color: SlideColor;
  children: string;
}): ReactElement {
  return (
    <SlideText
      size={size}
      font="numeral"
      color={color}
      align="center"
      fitWidth={width}
      style={{ width }}
    >
      {children}
    </SlideText>
  );
}

function Movement({ entry, metrics }: LeaderboardRowProps): ReactElement {
  const { positionsGained } = entry;
  const size = Math.max(24, metrics.textSize * 0.64);
  const color = positionsGained > 0 ? 'positive' : 'textMuted';
  return (
    <Row style={{ width: metrics.movement }}>
      {metrics.isMovementShown && positionsGained !== 0 && isActiveEntry(entry) && (
        <>
          <SlideIcon
            name={positionsGained > 0 ? 'caret-up' : 'caret-down'}
            size={size * 0.75}
            color={color}
            label={positionsGained > 0 ? 'Up' : 'Down'}
          />
          <SlideText size={size} font="numeral" color={color}>
            {Math.abs(positionsGained)}
          </SlideText>
        </>
      )}
    </Row>
  );
}

function Names({ entry, metrics, followedGolferIds }: LeaderboardRowProps): ReactElement {
  const { golfers } = entry;
  const width = metrics.name - NAME_GAP;
  const color = isActiveEntry(entry) ? 'text' : 'textSecondary';
  const size = metrics.textSize * 0.92;
  const names = formatGolferNames(golfers);
  const freeWidth = width - measureText(names, 'medium') * size;
  const country = golfers.length === 1 ? golfers[0]?.country : undefined;
  const isCountryShown =
    country !== undefined &&
    width >= MIN_WIDTH_FOR_COUNTRY &&
    freeWidth > measureText(country, 'light') * COUNTRY_SIZE + NAME_GAP;
  const isStacked = golfers.length > 1 && width < MIN_WIDTH_FOR_COUNTRY;

  return (
    <Row style={styles.names}>
      {golfers.length === 1 || isStacked ? (
        <GolferNames
          golfers={golfers}
          followedGolferIds={followedGolferIds}
          size={isStacked ? size * 0.72 : size}
          color={color}
          width={width}
        />
      ) : (
        <SlideText size={size * 0.9} color={color} fitWidth={width}>
          {names}
        </SlideText>
      )}
      {isCountryShown && (
        <SlideText size={COUNTRY_SIZE} font="light" color="textSecondary">
          {country}
        </SlideText>
      )}
    </Row>
  );
}

/** Today's score and the holes played, or across both columns the tee time. */
function Progress({ entry, event, metrics }: LeaderboardRowProps): ReactElement {
  const clock = useSlideClock();
  const { status, teeTimeUtc, startHole = 1, thru } = entry;
  const width = metrics.today + metrics.thru;
  const backNineMark = startHole > 1 ? '*' : '';
  if (!isActiveEntry(entry)) return <Box style={{ width }} />;
  if (status !== 'finished' && thru === 0) {
    return (
      <Cell width={width} size={metrics.textSize * 0.8} color="textSecondary">
        {teeTimeUtc ? formatTeeTime(teeTimeUtc, clock) + backNineMark : '–'}
      </Cell>
    );
  }
  const today = entry.rounds.find(({ round }) => round === entry.round)?.toPar ?? null;
  const finishedLabel = entry.playoffHoles ? 'Playoff' : 'F';
  return (
    <>
      <Cell
        width={metrics.today}
        size={metrics.textSize}
        color={getScoreColor(today, event.format)}
      >
        {formatToPar(today, event.format)}
      </Cell>
      <Cell
        width={metrics.thru}
        size={metrics.textSize}
        color={status === 'finished' ? 'textSecondary' : 'text'}
      >
        {status === 'finished' ? finishedLabel : `${thru}${backNineMark}`}
      </Cell>
    </>
  );
}

export function LeaderboardRow(props: LeaderboardRowProps): ReactElement {
  const { entry, event, metrics, followedGolferIds } = props;
  const { textSize } = metrics;
  const isActive = isActiveEntry(entry);
  const isLeader = entry.position === '1' || entry.position === 'T1';
  const isHighlighted = isActive && isBetterThanPar(entry.toPar, event.format);
  const activeColor = isLeader ? 'gold' : 'text';

  return (
    <GolfTableRow isFollowed={isFollowedEntry(entry, followedGolferIds)}>
      <Box style={[styles.centered, { width: metrics.position }]}>
        {isLeader && event.status === 'final' ? (
          <SlideIcon name="trophy" size={textSize} color="gold" label="Winner" />
        ) : (
          <SlideText
            size={textSize}
            font="numeralBold"
            color={isActive ? activeColor : 'textSecondary'}
            fitWidth={metrics.position - 10}
          >
            {formatPosition(entry.position)}
          </SlideText>
        )}
      </Box>
      <Movement {...props} />
      <Names {...props} />
      <Box style={[styles.centered, { width: metrics.total }]}>
        <PulseOnChange value={entry.toPar}>
          <Box
            style={[
              styles.total,
              { width: metrics.total * 0.82, height: textSize * 1.24 },
              isHighlighted && styles.highlightedTotal,
            ]}
          >
            <SlideText
              size={textSize * 1.05}
              font="numeralBold"
              color={isActive ? 'text' : 'textSecondary'}
            >
              {formatToPar(entry.toPar, event.format)}
            </SlideText>
          </Box>
        </PulseOnChange>
      </Box>
      {metrics.today > 0 && <Progress {...props} />}
      {metrics.round > 0 &&
        createRange(event.roundCount).map((index) => {
          const round = entry.rounds.find(({ round }) => round === index + 1);
          return (
            <Cell key={index} width={metrics.round} size={textSize * 0.88} color="textSecondary">
              {round?.isComplete ? formatRoundScore(round, event.format) : '–'}
            </Cell>
          );
        })}
    </GolfTableRow>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  names: { flex: 1, gap: NAME_GAP },
  total: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: SLIDE_COLORS.surfaceTranslucent,
  },
  highlightedTotal: { backgroundColor: SLIDE_COLORS.negativeFill },
});
