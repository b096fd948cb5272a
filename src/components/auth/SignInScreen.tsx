import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';

import { CredentialsForm } from './CredentialsForm';

export function SignInScreen(): ReactElement {
  return (
    <Screen title={<Logo size={24} />} hasBackButton={false}>
      <CredentialsForm />
      <Button
        label="Use this device as a display"
        icon="tv-outline"
        variant="plain"
        onPress={() => router.push('/pair')}
      />
    </Screen>
  );
}
