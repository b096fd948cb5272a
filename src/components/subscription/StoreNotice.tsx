import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useThemeColors } from '@/hooks/useTheme';

import type { CheckoutProblem } from './checkout';

type NoticeKind = CheckoutProblem | 'no-store';

const TONES = {
  error: { icon: 'alert-circle-outline', color: 'negative' },
  waiting: { icon: 'hourglass-outline', color: 'warning' },
  information: { icon: 'information-circle-outline', color: 'text' },
} as const satisfies Record<string, { icon: IconName; color: string }>;

const NOTICES: Record<NoticeKind, { tone: keyof typeof TONES; title: string; message: string }> = {
  refused: {
    tone: 'error',
    title: 'The store declined the purchase',
    message: 'You weren’t charged. Check your payment method and try again.',
  },
  pending: {
    tone: 'waiting',
    title: 'Waiting for approval',
    message: 'Rafters opens by itself as soon as the store confirms the purchase.',
  },
  stalled: {
    tone: 'waiting',
    title: 'The store hasn’t answered yet',
    message: 'If the purchase goes through, Rafters opens by itself. You can also try again.',
  },
  'store-failed': {
    tone: 'error',
    title: 'Couldn’t reach the store',
    message: 'Check your connection and try again.',
  },
  'nothing-to-restore': {
    tone: 'information',
    title: 'Nothing to restore',
    message: 'The store account on this device has no Rafters subscription.',
  },
  expired: {
    tone: 'information',
    title: 'That subscription has ended',
    message: 'Buy a new one to carry on where you left off.',
  },
  'receipt-invalid': {
    tone: 'error',
    title: 'The store didn’t confirm that purchase',
    message: 'If you were charged, tap Restore in a few minutes.',
  },
  'receipt-in-use': {
    tone: 'error',
    title: 'That purchase belongs to another account',
    message: 'Sign out, then sign in with the Rafters account that bought it.',
  },
  unconfirmed: {
    tone: 'error',
    title: 'Couldn’t confirm your purchase',
    message: 'Check your connection and tap Restore. You won’t be charged again.',
  },
  'no-store': {
    tone: 'information',
    title: 'No store is connected',
    message:
      'This version of Rafters can’t sell subscriptions. Ask whoever gave you the app to activate your account, and it opens by itself.',
  },
};

export function StoreNotice({ kind }: { kind: NoticeKind }): ReactElement {
  const colors = useThemeColors();
  const { tone, title, message } = NOTICES[kind];
  const { icon, color } = TONES[tone];
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card role="alert" style={styles.notice}>
      <Icon name={icon} size={24} color={colors[color]} />
      <View style={styles.text}>
        <Text variant="title" color={color}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
