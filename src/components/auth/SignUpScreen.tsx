import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { CredentialsForm } from './CredentialsForm';

export function SignUpScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return (
    <Screen title="Create account">
      <Text color="textSecondary">
        One account runs all your displays. You set them up from this phone.
      </Text>
      <CredentialsForm isNewAccount initialEmail={email} />
    </Screen>
  );
}
