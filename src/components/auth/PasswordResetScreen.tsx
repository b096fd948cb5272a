import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { passwordResetSchema } from '@/schemas/credentials';

import { getAuthMessage } from './authMessages';
import { EmailField } from './CredentialFields';
import { FormError } from './FormError';

export function PasswordResetScreen(): ReactElement {
  const { auth } = useServices();
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string>();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: initialEmail },
  });

  const submit = handleSubmit(({ email }) =>
    auth.sendPasswordReset(email).then(
      () => setRecipient(email),
      (error: unknown) => setError('root', { message: getAuthMessage(error) }),
    ),
  );

  if (recipient !== undefined) {
    return (
      <Screen title="Reset password">
        <EmptyState
          icon="mail-outline"
          title="Check your email"
          message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
        >
          <Button label="Back to sign in" onPress={() => router.dismissTo('/sign-in')} />
          <Button
            label="Use another email"
            variant="plain"
            onPress={() => setRecipient(undefined)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Reset password">
      <Text color="textSecondary">
        Enter the email you signed up with, and we’ll send a link to choose a new password.
      </Text>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <FormError message={formState.errors.root?.message} />
      <Button label="Send link" isBusy={formState.isSubmitting} onPress={() => void submit()} />
    </Screen>
  );
}
