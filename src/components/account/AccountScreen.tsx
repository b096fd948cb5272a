import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type Appearance, useAppearanceStore } from '@/store/appearanceStore';
import { selectIsStorePurchase, useEntitlementStore } from '@/store/entitlementStore';

import { AccountCard } from './AccountCard';
import { useSignOut } from './useSignOut';

const APPEARANCE_OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AccountScreen(): ReactElement {
  const appearance = useAppearanceStore((state) => state.appearance);
  const isStorePurchase = useEntitlementStore(selectIsStorePurchase);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const [isSigningOut, signOut] = useSignOut();
  return (
    <Screen title="Account">
      <Section
        footnote={
          isStorePurchase ? 'Change or cancel the subscription in your app store.' : undefined
        }
      >
        <AccountCard />
      </Section>
      <Section title="Appearance" footnote="For this device. Slides are always dark.">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => useAppearanceStore.setState({ appearance: value })}
        />
      </Section>
      <Section title="About">
        <ListRow
          title="Data credits"
          icon="library-outline"
          onPress={() => router.push('/credits')}
        />
        <ListRow
          title="Version"
          icon="information-circle-outline"
          value={Constants.expoConfig?.version}
        />
      </Section>
      <Section>
        <ListRow
          title="Sign out"
          icon="log-out-outline"
          hasChevron={false}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          title="Delete account"
          icon="trash-outline"
          isDestructive
          onPress={() => router.push('/delete-account')}
        />
      </Section>
      <Dialog
        isVisible={isConfirmingSignOut}
        title="Sign out?"
        message="Your displays keep running, and your setup stays saved."
        confirmLabel="Sign out"
        isBusy={isSigningOut}
        onConfirm={signOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
