import {
  isFollowedEntry,
  type TeeTimeGroup,
  type TeeTimesSlide,
} from '@rafters/domain/golf/leaderboardSlides';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../../shared/Box';
import { useSlideClock, useSlideLayout } from '../../shared/slideEnvironment';
import { SlideText } from '../../shared/SlideText';
import { formatTeeTime } from '../formatTeeTime';
import { GolferNames } from '../GolferNames';
import { GolfTable, GolfTableDivider, GolfTableRow, TABLE_PADDING } from './GolfTable';

const METRICS = {
  wide: { timeWidth: 300, holeWidth: 150, timeSize: 52, nameSize: 46 },
  compact: { timeWidth: 240, holeWidth: 110, timeSize: 44, nameSize: 38 },
  tall: { timeWidth: 220, holeWidth: 110, timeSize: 40, nameSize: 30 },
};

export function TeeTimesView({ slide }: { slide: TeeTimesSlide }): ReactElement {
  const { shape, contentWidth } = useSlideLayout();
  const clock = useSlideClock();
  const { rows, pinnedRows, followedGolferIds } = slide;
  const { timeWidth, holeWidth, timeSize, nameSize } = METRICS[shape];
  const isTall = shape === 'tall';
  const namesWidth = contentWidth - 2 * TABLE_PADDING - timeWidth - holeWidth;
  const columnCount = Math.max(...[...rows, ...pinnedRows].map(({ entries }) => entries.length));
  const entryWidth = isTall ? namesWidth : namesWidth / columnCount;

  const renderGroup = ({ teeTimeUtc, startHole, entries }: TeeTimeGroup): ReactElement => (
    <GolfTableRow
      key={entries[0]?.id}
      isFollowed={entries.some((entry) => isFollowedEntry(entry, followedGolferIds))}
    >
      <SlideText size={timeSize} font="numeralBold" align="center" style={{ width: timeWidth }}>
        {teeTimeUtc ? formatTeeTime(teeTimeUtc, clock) : 'TBD'}
      </SlideText>
      <SlideText
        size={timeSize}
        font="numeral"
        color="textSecondary"
        align="center"
        style={{ width: holeWidth }}
      >
        {startHole ?? '–'}
      </SlideText>
      <Box style={!isTall && styles.entries}>
        {entries.map(({ id, golfers }) => (
          <Box key={id} style={{ width: entryWidth }}>
            <GolferNames
              golfers={golfers}
              followedGolferIds={followedGolferIds}
              size={golfers.length > 1 ? nameSize * 0.7 : nameSize}
              width={entryWidth - 20}
            />
          </Box>
        ))}
      </Box>
    </GolfTableRow>
  );

  return (
    <GolfTable
      columns={[
        { label: 'Tee time', width: timeWidth },
        { label: 'Hole', width: holeWidth },
        { label: 'Players' },
      ]}
    >
      {rows.map(renderGroup)}
      {pinnedRows.length > 0 && <GolfTableDivider label="Your golfers" color="positive" />}
      {pinnedRows.map(renderGroup)}
    </GolfTable>
  );
}

const styles = StyleSheet.create({ entries: { flexDirection: 'row' } });
