import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStartPath } from '@/components/session/useAccess';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { SignInMethod } from '@/services/auth';
import { selectIsStorePurchase, useEntitlementStore } from '@/store/entitlementStore';

import { PasswordConfirmation, ProviderConfirmation } from './DeletionConfirmation';
import { IconList, type IconListItem } from './IconList';

const CONSEQUENCES: IconListItem[] = [
  { icon: 'trash-outline', text: 'Everything you follow, your messages and settings are erased.' },
  { icon: 'tv-outline', text: 'All your displays are signed out.' },
];
const BILLING_CONSEQUENCE: IconListItem = {
  icon: 'card-outline',
  text: 'Billing doesn’t stop by itself. Cancel the subscription in your app store.',
};

function Confirmation(): ReactElement {
  const { auth } = useServices();
  const [method, setMethod] = useState<SignInMethod | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (method === 'loading') auth.getSignInMethod().then(setMethod, () => setMethod('failed'));
  }, [auth, method]);

  if (method === 'loading') return <Skeleton count={2} />;
  if (method === 'failed')
    return <ErrorState subject="your account" onRetry={() => setMethod('loading')} />;
  return method === 'password' ? (
    <PasswordConfirmation />
  ) : (
    <ProviderConfirmation provider={method} />
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { email } = useAccount().session;
  const startPath = useStartPath();
  // Deletion ends the entitlement while this screen shows, which must not change its text.
  const [isStorePurchase] = useState(() => selectIsStorePurchase(useEntitlementStore.getState()));
  // When it fails after that, the screens behind this one are gone.
  const canGoBack = router.canGoBack();
  return (
    <Screen title="Delete account" hasBackButton={canGoBack}>
      <Card style={styles.card}>
        <View>
          <Text variant="heading" color="negative">
            This can’t be undone
          </Text>
          {email !== null && <Text color="textSecondary">{email}</Text>}
        </View>
        <IconList items={isStorePurchase ? [...CONSEQUENCES, BILLING_CONSEQUENCE] : CONSEQUENCES} />
      </Card>
      <View style={styles.actions}>
        <Confirmation />
        <Button
          label="Keep my account"
          variant="plain"
          onPress={() => (router.canGoBack() ? router.back() : router.replace(startPath))}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg }, actions: { gap: SPACING.md } });
