import type { Team } from '@rafters/domain/games/game';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';
import { playHaptic } from '@/services/haptics';
import { getTextColorOn } from '@/utils/color';
import { getTeamColor } from '@/utils/teamColors';

export const TEAM_CARD_HEIGHT = 124;

interface TeamCardProps {
  team: Team;
  isChosen: boolean;
  onChange: (team: Team, isChosen: boolean) => void;
}

/** Fills with the team's colour when chosen. It shows the full name, because short ones repeat. */
export const TeamCard = memo(function TeamCard({
  team,
  isChosen,
  onChange,
}: TeamCardProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const fill = getTeamColor(team);
  const textColor = isChosen ? getTextColorOn(fill) : colors.text;
  return (
    <View style={styles.cell}>
      <Touchable
        role="checkbox"
        aria-label={team.name}
        aria-checked={isChosen}
        style={[styles.card, isChosen && { backgroundColor: fill, borderColor: colors.text }]}
        onPress={() => {
          playHaptic('selection');
          onChange(team, !isChosen);
        }}
      >
        <TeamBadge team={team} size={54} />
        <View style={styles.nameBox}>
          <Text align="center" style={[styles.name, { color: textColor }]}>
            {team.name}
          </Text>
        </View>
        {isChosen && (
          <View style={styles.check}>
            <Icon name="checkmark-circle" size={22} color={textColor} />
          </View>
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { width: `${100 / 3}%`, padding: SPACING.xs },
  card: {
    flexGrow: 1,
    minHeight: TEAM_CARD_HEIGHT,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 14,
    paddingBottom: SPACING.sm,
    paddingHorizontal: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  nameBox: { flexGrow: 1, justifyContent: 'center' },
  name: { fontSize: 14, lineHeight: 19 },
  check: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
