import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { IdentityProvider } from '@/services/identity';

import { getProviderMessage } from './authMessages';
import { FormError } from './FormError';
import { IDENTITY_PROVIDERS } from './identityProviders';

/** One button per configured provider, and the rule that separates them from the email form. */
export function ProviderButtons(): ReactElement | null {
  const styles = useStyles();
  const { auth, identity } = useServices();
  const [busyProvider, setBusyProvider] = useState<IdentityProvider>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn(provider: IdentityProvider): Promise<void> {
    setBusyProvider(provider);
    setErrorMessage(undefined);
    try {
      const token = await identity.requestToken(provider);
      if (token) await auth.signInWithIdentity(token);
    } catch (error) {
      setErrorMessage(getProviderMessage(error, provider));
    }
    setBusyProvider(undefined);
  }

  if (identity.providers.length === 0) return null;
  return (
    <View style={styles.buttons}>
      {identity.providers.map((provider) => (
        <Button
          key={provider}
          label={`Continue with ${IDENTITY_PROVIDERS[provider].name}`}
          icon={IDENTITY_PROVIDERS[provider].icon}
          variant="outline"
          isBusy={busyProvider === provider}
          disabled={busyProvider !== undefined}
          onPress={() => void signIn(provider)}
        />
      ))}
      <FormError message={errorMessage} />
      <View style={styles.separator}>
        <View style={styles.rule} />
        <Text color="textSecondary">or</Text>
        <View style={styles.rule} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: { gap: SPACING.md },
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.separator },
}));
