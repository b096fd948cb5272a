import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/hooks/useServices';
import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@/schemas/credentials';

import { getAuthMessage } from './authMessages';
import { EmailField, PasswordField } from './CredentialFields';
import { FormError } from './FormError';

interface CredentialsFormProps {
  isNewAccount?: boolean;
  initialEmail?: string;
  onFieldFocus?: () => void;
  /** Under the button. `getEmail` returns the address typed so far. */
  renderLinks?: (getEmail: () => string) => ReactNode;
}

/** Signs in or creates an account. The route guards then leave the screen. */
export function CredentialsForm({
  isNewAccount = false,
  initialEmail = '',
  onFieldFocus,
  renderLinks,
}: CredentialsFormProps): ReactElement {
  const { auth } = useServices();
  const { control, handleSubmit, getValues, setError, setFocus, formState } = useForm({
    resolver: zodResolver(isNewAccount ? signUpSchema : signInSchema),
    defaultValues: { email: initialEmail, password: '' },
  });

  const submit = handleSubmit(async ({ email, password }) => {
    const sendCredentials = isNewAccount ? auth.signUpWithPassword : auth.signInWithPassword;
    await sendCredentials(email, password).catch((error: unknown) =>
      setError('root', { message: getAuthMessage(error) }),
    );
  });

  return (
    <View style={styles.form}>
      <EmailField
        control={control}
        name="email"
        isLabelHidden={!isNewAccount}
        onFocus={onFieldFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        isLabelHidden={!isNewAccount}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        placeholder={isNewAccount ? `${MIN_PASSWORD_LENGTH} characters or more` : 'Password'}
        onFocus={onFieldFocus}
        onSubmitEditing={() => void submit()}
      />
      <FormError message={formState.errors.root?.message} />
      <Button
        label={isNewAccount ? 'Create account' : 'Sign in'}
        isBusy={formState.isSubmitting}
        onPress={() => void submit()}
      />
      {renderLinks?.(() => getValues('email'))}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md } });
