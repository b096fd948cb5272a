import { splitEvenly } from '@rafters/domain/collections/arrays';
import type { Classification } from '@rafters/domain/f1/f1Slides';
import { formatLap } from '@rafters/domain/f1/formatSession';
import type { DriverPosition, Session } from '@rafters/domain/f1/weekend';
import { getFitCount, type Size } from '@rafters/domain/slides/layout';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box, Panel, Row } from '../shared/Box';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideText } from '../shared/SlideText';
import { Podium, PODIUM_SIZE } from './Podium';

const HEADING_HEIGHT = 138;
const MIN_PODIUM_HEIGHT = 270;
const MAX_PODIUM_HEIGHT = 460;
const PODIUM_HEIGHT_RATIO = 0.48;
const MIN_COLUMN_LIMIT = 3;
const PREFERRED_COLUMN_WIDTH = 400;
const PREFERRED_ROW_HEIGHT = 52;
/** Rows get this low before a driver is left out. */
const MIN_ROW_HEIGHT = 36;
const MIN_WIDTH_WITH_FULL_NAME = 350;
const LIST_PADDING = 8;
/** Positions that score points, or that reach the last part of qualifying. */
const HIGHLIGHTED_COUNTS: Record<Session['type'], number> = { race: 10, sprint: 8, timed: 10 };

interface ClassificationViewProps {
  classification: Classification;
  size: Size;
}

/** A session's top three, and as many other drivers as fit. The heading of a partial list says "Top 15". */
export function ClassificationView({
  classification,
  size,
}: ClassificationViewProps): ReactElement {
  const { gap } = useSlideLayout();
  const { weekend, session } = classification;
  const isLive = session.status === 'live';

  const bodyHeight = size.height - HEADING_HEIGHT;
  const hasList = session.positions.length > PODIUM_SIZE;
  const podiumHeight = hasList
    ? Math.min(MAX_PODIUM_HEIGHT, Math.max(MIN_PODIUM_HEIGHT, bodyHeight * PODIUM_HEIGHT_RATIO))
    : Math.min(bodyHeight, size.width * 0.6);

  const rowsHeight = bodyHeight - podiumHeight - gap - 2 * LIST_PADDING;
  const columnLimit = Math.max(MIN_COLUMN_LIMIT, getFitCount(size.width, PREFERRED_COLUMN_WIDTH));
  const requiredRowCount = Math.ceil((session.positions.length - PODIUM_SIZE) / columnLimit);
  const maxRowCount = Math.min(
    Math.max(requiredRowCount, getFitCount(rowsHeight, PREFERRED_ROW_HEIGHT)),
    getFitCount(rowsHeight, MIN_ROW_HEIGHT),
  );
  const others = session.positions.slice(PODIUM_SIZE, PODIUM_SIZE + maxRowCount * columnLimit);
  const shownCount = PODIUM_SIZE + others.length;
  const columns = splitEvenly(others, maxRowCount);
  const rowSize = {
    width: size.width / columns.length,
    height: rowsHeight / (columns[0]?.length ?? 1),
  };

  return (
    <Box style={[size, styles.classification]}>
      <Box style={{ height: HEADING_HEIGHT }}>
        <SlideText
          size={28}
          font="medium"
          color={isLive ? 'negative' : 'textSecondary'}
          isUppercase
        >
          {joinDetails(
            isLive ? session.name : `${session.name} result`,
            formatLap(session),
            shownCount < session.positions.length && `Top ${shownCount}`,
          )}
        </SlideText>
        <SlideText size={62} font="semibold" fitWidth={size.width}>
          {weekend.name}
        </SlideText>
      </Box>
      <Podium session={session} size={{ width: size.width, height: podiumHeight }} />
      {hasList && (
        <Panel style={[styles.list, { marginTop: gap }]}>
          {columns.map((positions, index) => (
            <Box key={index}>
              {positions.map((position) => (
                <DriverRow
                  key={position.driver}
                  position={position}
                  size={rowSize}
                  isHighlighted={position.pos <= HIGHLIGHTED_COUNTS[session.type]}
                />
              ))}
            </Box>
          ))}
        </Panel>
      )}
    </Box>
  );
}

interface DriverRowProps {
  position: DriverPosition;
  size: Size;
  isHighlighted: boolean;
}

function DriverRow({ position, size, isHighlighted }: DriverRowProps): ReactElement {
  const fontSize = Math.min(36, size.width / 8.6, size.height * 0.7);
  const padding = fontSize * 0.6;
  const numberWidth = fontSize * 1.4;
  const color = isHighlighted ? 'text' : 'textSecondary';
  const isWide = size.width >= MIN_WIDTH_WITH_FULL_NAME;
  return (
    <Row style={[size, { paddingLeft: padding }]}>
      <SlideText size={fontSize} font="numeralBold" color={color} style={{ width: numberWidth }}>
        {position.pos}
      </SlideText>
      <SlideText size={fontSize} color={color} fitWidth={size.width - padding - numberWidth}>
        {isWide ? position.driver : position.shortName}
      </SlideText>
    </Row>
  );
}

const styles = StyleSheet.create({
  classification: { justifyContent: 'center' },
  list: {
    flexDirection: 'row',
    paddingVertical: LIST_PADDING,
    backgroundColor: SLIDE_COLORS.surfaceTranslucent,
  },
});
