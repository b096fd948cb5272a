import { MAX_DEVICE_COUNT } from '@rafters/domain/api/callables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconList, type IconListItem } from '@/components/account/IconList';
import { SignOutButton } from '@/components/account/SignOutButton';
import { BrandedScreen } from '@/components/auth/BrandedScreen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useAccount } from '@/hooks/useAccount';
import { useEntitlementStore } from '@/store/entitlementStore';

import { PlanOffer } from './PlanOffer';

const CONTENT_HEIGHT = 440;

const BENEFITS: IconListItem[] = [
  { icon: 'material:scoreboard-outline', text: 'Live scores, standings, brackets and golf' },
  { icon: 'partly-sunny-outline', text: 'Weather, markets, lottery and your own messages' },
  { icon: 'tv-outline', text: `Up to ${MAX_DEVICE_COUNT} displays, all run from your phone` },
];

export function SubscribeScreen(): ReactElement {
  const { email } = useAccount().session;
  const hasLapsed = useEntitlementStore((state) => state.entitlement !== null);
  return (
    <BrandedScreen
      tagline={
        hasLapsed
          ? 'Your subscription has ended. Your setup is saved.'
          : 'Subscribe to put your teams on every screen.'
      }
      contentHeight={CONTENT_HEIGHT}
      footer={
        <View style={styles.footer}>
          {email !== null && (
            <Text variant="detail" color="textSecondary" align="center">
              Signed in as {email}
            </Text>
          )}
          <View style={styles.accountActions}>
            <SignOutButton />
            <Button
              label="Delete account"
              variant="plainDestructive"
              onPress={() => router.push('/delete-account')}
            />
          </View>
        </View>
      }
    >
      <IconList items={BENEFITS} />
      <PlanOffer />
    </BrandedScreen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.lg },
  accountActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xxl,
  },
});
