import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getAuthMessage, getProviderMessage } from '@/components/auth/authMessages';
import { PasswordField } from '@/components/auth/CredentialFields';
import { FormError } from '@/components/auth/FormError';
import { IDENTITY_PROVIDERS } from '@/components/auth/identityProviders';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { reauthenticationSchema } from '@/schemas/credentials';
import { getAuthFailure } from '@/services/auth';
import { BackendError } from '@/services/backend';
import type { IdentityProvider } from '@/services/identity';
import type { Services } from '@/services/services';
import { showToast } from '@/store/toastStore';

const DELETE_LABEL = 'Delete my account';
const UNFINISHED_MESSAGE = 'Deleting didn’t finish. Check your connection and try again.';

/** The server requires a sign-in within the last few minutes. */
async function deleteAccount({ auth, backend }: Services): Promise<void> {
  await backend.call('deleteAccount', {});
  await auth.signOut();
  showToast({ message: 'Your account has been deleted.' });
}

export function PasswordConfirmation(): ReactElement {
  const services = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(reauthenticationSchema),
    defaultValues: { password: '' },
  });

  const submit = handleSubmit(async ({ password }) => {
    try {
      await services.auth.reauthenticateWithPassword(password);
      await deleteAccount(services);
    } catch (error) {
      if (error instanceof BackendError) setError('root', { message: UNFINISHED_MESSAGE });
      else if (getAuthFailure(error) === 'wrong-credentials')
        setError('password', { message: 'That isn’t your password' });
      else setError('root', { message: getAuthMessage(error) });
    }
  });

  return (
    <>
      <PasswordField
        control={control}
        name="password"
        placeholder="Enter it to confirm"
        enterKeyHint="done"
      />
      <FormError message={formState.errors.root?.message} />
      <Button
        label={DELETE_LABEL}
        variant="destructive"
        isBusy={formState.isSubmitting}
        onPress={() => void submit()}
      />
    </>
  );
}

export function ProviderConfirmation({ provider }: { provider: IdentityProvider }): ReactElement {
  const services = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmAndDelete(): Promise<void> {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      const token = await services.identity.requestToken(provider);
      if (token) {
        await services.auth.reauthenticateWithIdentity(token);
        await deleteAccount(services);
      }
    } catch (error) {
      setErrorMessage(
        error instanceof BackendError ? UNFINISHED_MESSAGE : getProviderMessage(error, provider),
      );
    }
    setIsBusy(false);
  }

  return (
    <>
      <Text color="textSecondary">
        You’ll sign in with {IDENTITY_PROVIDERS[provider].name} once more to confirm it’s you.
      </Text>
      <FormError message={errorMessage} />
      <Button
        label={DELETE_LABEL}
        variant="destructive"
        isBusy={isBusy}
        onPress={() => void confirmAndDelete()}
      />
    </>
  );
}
