import type { Team } from '@rafters/domain/games/game';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';
import { playHaptic } from '@/services/haptics';
import { getTeamTint } from '@/utils/teamColors';

/** A group's four teams make one row. */
export const NATION_CARD_SIZE = { width: '23.4%', height: 96 } as const;

interface NationCardProps {
  team: Team;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function NationCard({ team, isChecked, onChange }: NationCardProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={team.name}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      style={[styles.card, isChecked && { backgroundColor: getTeamTint(team) }]}
    >
      <TeamBadge team={team} size={44} />
      <Text variant="caption" color={isChecked ? 'onFill' : 'text'} align="center">
        {team.shortName}
      </Text>
      {isChecked && (
        <View style={styles.check}>
          <Icon name="checkmark-circle" size={18} color={colors.onFill} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: NATION_CARD_SIZE.width,
    minHeight: NATION_CARD_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  check: { position: 'absolute', top: 3, right: 3 },
}));
