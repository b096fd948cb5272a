import type { CupTeam, GolfCup } from '@rafters/domain/golf/golf';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Polygon } from 'react-native-svg';

import { getTextColorOn } from '@/utils/color';

import { Box, Panel, Row } from '../../shared/Box';
import { PulseOnChange } from '../../shared/PulseOnChange';
import { useSlideLayout } from '../../shared/slideEnvironment';
import { SlideIcon } from '../../shared/SlideIcon';
import { SlideSvg } from '../../shared/SlideSvg';
import { SlideText } from '../../shared/SlideText';
import { getCupTeamColor } from '../golfColors';

const SLANT_WIDTH = 20;
/** From this height, a team's name is set above its points. */
const MIN_STACKED_HEIGHT = 230;
const TEAM_NAMES: Record<string, string> = {
  USA: 'United States',
  EUR: 'Europe',
  INTL: 'International',
};

/** Returns "14½" for 14.5. */
function formatPoints(points: number | null): string {
  if (points === null) return '–';
  return Number.isInteger(points) ? `${points}` : `${Math.floor(points) || ''}½`;
}

interface CupScoreProps {
  teams: GolfCup['teams'];
  isFinal: boolean;
  height: number;
}

export function CupScore({ teams, isFinal, height }: CupScoreProps): ReactElement {
  const { contentWidth: width } = useSlideLayout();
  const [firstTeam, secondTeam] = teams;
  const isStacked = height >= MIN_STACKED_HEIGHT;
  const pointsSize = isStacked ? Math.min(height * 0.6, width * 0.36) : height * 0.86;
  const middle = width / 2;
  const nameSize = isStacked ? Math.min(pointsSize * 0.28, middle * 0.115) : pointsSize * 0.42;

  const renderTeam = (
    team: CupTeam,
    rival: CupTeam,
    direction: 'row' | 'row-reverse',
  ): ReactElement => {
    const color = getTextColorOn(getCupTeamColor(team.abbreviation));
    const hasWon = isFinal && (team.points ?? 0) > (rival.points ?? 0);
    return (
      <Box
        style={[
          styles.team,
          isStacked ? styles.stackedTeam : [styles.inlineTeam, { flexDirection: direction }],
        ]}
      >
        <Row style={[styles.name, { flexDirection: direction, height: nameSize * 1.3 }]}>
          <SlideText
            size={nameSize}
            font="semibold"
            customColor={color}
            isUppercase
            fitWidth={middle * (isStacked ? 0.72 : 0.5)}
          >
            {TEAM_NAMES[team.abbreviation] ?? team.abbreviation}
          </SlideText>
          {hasWon && (
            <SlideIcon
              name="trophy"
              size={Math.min(nameSize * 0.9, middle * 0.1)}
              customColor={color}
              label="Winner"
            />
          )}
        </Row>
        <PulseOnChange value={team.points}>
          <SlideText size={pointsSize} font="numeralBold" customColor={color}>
            {formatPoints(team.points)}
          </SlideText>
        </PulseOnChange>
      </Box>
    );
  };

  return (
    <Panel
      style={[styles.panel, { height, backgroundColor: getCupTeamColor(secondTeam.abbreviation) }]}
    >
      <Box style={StyleSheet.absoluteFill}>
        <SlideSvg width={width} height={height}>
          <Polygon
            points={`0,0 ${middle + SLANT_WIDTH},0 ${middle - SLANT_WIDTH},${height} 0,${height}`}
            fill={getCupTeamColor(firstTeam.abbreviation)}
          />
        </SlideSvg>
      </Box>
      {renderTeam(firstTeam, secondTeam, 'row')}
      {renderTeam(secondTeam, firstTeam, 'row-reverse')}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row' },
  team: { width: '50%', alignItems: 'center' },
  stackedTeam: { justifyContent: 'center' },
  inlineTeam: { justifyContent: 'space-between', paddingHorizontal: 48 },
  name: { gap: 14 },
});
