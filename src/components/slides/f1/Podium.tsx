import type { DriverPosition, Session } from '@rafters/domain/f1/weekend';
import type { Size } from '@rafters/domain/slides/layout';
import { normalizeSearchText } from '@rafters/domain/text/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SLIDE_COLORS } from '@/constants/colors';
import { addAlpha } from '@/utils/color';

import { Box, Panel, Row } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { PulseOnChange } from '../shared/PulseOnChange';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideTeamBadge } from '../shared/SlideTeamBadge';
import { SlideText } from '../shared/SlideText';

export const PODIUM_SIZE = 3;

/** From left to right, as on a podium. `index` is into the session's positions. */
const STEPS = [
  { index: 1, heightRatio: 0.88, medalColor: '#c9ced6' },
  { index: 0, heightRatio: 1, medalColor: SLIDE_COLORS.gold },
  { index: 2, heightRatio: 0.8, medalColor: '#e0955a' },
];

export function Podium({ session, size }: { session: Session; size: Size }): ReactElement {
  const { gap } = useSlideLayout();
  const width = (size.width - gap * (PODIUM_SIZE - 1)) / PODIUM_SIZE;
  const hasMedals = session.status === 'final' && session.type !== 'timed';
  return (
    <Row style={[size, styles.podium, { gap }]}>
      {STEPS.map(({ index, heightRatio, medalColor }) => {
        const position = session.positions[index];
        return (
          position && (
            <PodiumStep
              key={index}
              position={position}
              size={{ width, height: size.height * heightRatio }}
              nameSize={Math.min(width * 0.17, size.height * 0.16)}
              color={hasMedals ? medalColor : SLIDE_COLORS.text}
            />
          )
        );
      })}
    </Row>
  );
}

function splitDriverName({ driver, shortName }: DriverPosition): [given: string, family: string] {
  const familyName = shortName.replace(/^\S\. /, '');
  return [driver.replace(familyName, '').trim(), familyName];
}

interface PodiumStepProps {
  position: DriverPosition;
  size: Size;
  nameSize: number;
  color: string;
}

function PodiumStep({ position, size, nameSize, color }: PodiumStepProps): ReactElement {
  const [givenName, familyName] = splitDriverName(position);
  const padding = nameSize * 0.4;
  const textWidth = size.width - 2 * padding;
  const numeralSize = Math.min(size.height * 0.4, size.width * 0.6);
  const flag = {
    abbreviation: normalizeSearchText(familyName).replace(/ /g, '').slice(0, 3).toUpperCase(),
    color: SLIDE_COLORS.background,
    alternateColor: color,
    logoUrl: position.flagUrl,
  };
  return (
    <Panel style={[size, styles.step, { padding }]}>
      <Gradient colors={[addAlpha(color, 0.26), addAlpha(color, 0)]} />
      <Box style={[styles.edge, { backgroundColor: color }]} />
      <Row style={styles.top}>
        <SlideText size={numeralSize} font="numeralBold" customColor={color}>
          {position.pos}
        </SlideText>
        <SlideTeamBadge team={flag} size={nameSize * 1.6} />
      </Row>
      <PulseOnChange value={position.driver}>
        <SlideText size={nameSize * 0.62} font="light" fitWidth={textWidth}>
          {givenName}
        </SlideText>
        <SlideText size={nameSize} font="semibold" isUppercase fitWidth={textWidth}>
          {familyName}
        </SlideText>
      </PulseOnChange>
    </Panel>
  );
}

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end', justifyContent: 'center' },
  step: { justifyContent: 'space-between' },
  edge: { position: 'absolute', top: 0, left: 0, right: 0, height: 6 },
  top: { justifyContent: 'space-between' },
});
