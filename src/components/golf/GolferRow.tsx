import { describeAppearance } from '@rafters/domain/golf/golferDirectory';
import type { GolferDirectory, GolferListing } from '@rafters/domain/golf/golfFeeds';
import { formatToPar, isBetterThanPar, NO_POSITION } from '@rafters/domain/golf/scoring';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckRow } from '@/components/ui/CheckRow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/spacing';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

interface GolferProps {
  golfer: GolferListing;
  events: GolferDirectory['events'];
}

/** The golfer's position over the score, or an icon for a golfer without one. */
function StandingBadge({ golfer: { appearance }, events }: GolferProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const format = events?.find(({ id }) => id === appearance?.eventId)?.format ?? 'stroke';
  return (
    <View style={styles.badge}>
      {appearance && appearance.position !== NO_POSITION ? (
        <>
          <Text variant="numeral" style={styles.position}>
            {appearance.position}
          </Text>
          <Text
            variant="numeral"
            style={styles.score}
            color={isBetterThanPar(appearance.toPar, format) ? 'negative' : 'textSecondary'}
          >
            {formatToPar(appearance.toPar, format)}
          </Text>
        </>
      ) : (
        <Icon name={appearance ? 'golf' : 'person-outline'} size={20} color={colors.textMuted} />
      )}
    </View>
  );
}

function getRowProps({ golfer, events }: GolferProps): ListRowProps {
  return {
    title: golfer.name,
    detail: joinDetails(golfer.country, describeAppearance(golfer.appearance, events)) || undefined,
    leading: <StandingBadge golfer={golfer} events={events} />,
  };
}

export function GolferRow({
  isFollowed,
  onChange,
  ...props
}: GolferProps & { isFollowed: boolean; onChange: (isFollowed: boolean) => void }): ReactElement {
  return <CheckRow {...getRowProps(props)} isChecked={isFollowed} onChange={onChange} />;
}

export function FollowedGolferRow({
  onRemove,
  ...props
}: GolferProps & { onRemove: () => void }): ReactElement {
  return (
    <ListRow
      {...getRowProps(props)}
      action={
        <IconButton
          icon="trash-outline"
          label={`Remove ${props.golfer.name}`}
          color="textSecondary"
          size={22}
          onPress={onRemove}
        />
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 46,
    minHeight: 46,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  position: { fontSize: 19, lineHeight: 22 },
  score: { fontSize: 14, lineHeight: 16 },
}));
