import { formatCalendarDate, getCalendarDate } from '@rafters/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useAccount } from '@/hooks/useAccount';
import { useAccountContent } from '@/hooks/useAccountContent';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';
import { useEntitlementStore } from '@/store/entitlementStore';

function describeTerm(expiresAt: number | null, timeZone: string): string {
  if (expiresAt === null) return 'No end date';
  return `Through ${formatCalendarDate(getCalendarDate(expiresAt, timeZone), 'MMMM D, YYYY')}`;
}

/** The email and the subscription, which is active wherever this screen can be reached. */
export function AccountCard(): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const { email } = useAccount().session;
  const { timeZone } = useAccountContent().profile;
  const expiresAt = useEntitlementStore((state) => state.entitlement?.expiresAt ?? null);
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <View style={styles.avatar}>
          <Icon name="person" size={24} color={colors.textInverse} />
        </View>
        <View style={styles.text}>
          <Text variant="label" color="textSecondary">
            Signed in as
          </Text>
          <Text variant="title">{email ?? 'An account with no email'}</Text>
        </View>
      </View>
      <View style={styles.rule} />
      <View accessible style={styles.row}>
        <View style={styles.text}>
          <Text variant="title">Subscription</Text>
          <Text variant="detail" color="textSecondary">
            {describeTerm(expiresAt, timeZone)}
          </Text>
        </View>
        <View style={styles.status}>
          <Icon name="checkmark-circle" size={20} color={colors.positive} />
          <Text variant="button" color="positive">
            Active
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
  rule: { height: 1, backgroundColor: colors.surfaceRaised },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
