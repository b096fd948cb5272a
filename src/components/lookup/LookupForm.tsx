import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { type BackendFailure, getBackendFailure } from '@/services/backend';
import { playHaptic } from '@/services/haptics';

import { getLookupMessage, LOOKUP_KINDS, type LookupKindName } from './lookupKinds';
import { useLookupFollows } from './useLookupFollows';

interface LookupFormProps extends TextFieldProps {
  kind: LookupKindName;
  buttonLabel: string;
  /** Receives the parsed `ref`. A rejection is shown under the field, which keeps its text. */
  onSubmit: (ref: string) => Promise<unknown>;
}

/** A field with its button, for a ZIP code or a symbol. */
export function LookupForm({
  kind,
  buttonLabel,
  onSubmit,
  ...fieldProps
}: LookupFormProps): ReactElement {
  const { refSchema, maxCount } = LOOKUP_KINDS[kind];
  const { follows } = useLookupFollows(kind);
  const { control, handleSubmit, getValues, setError, reset, formState } = useForm({
    resolver: zodResolver(z.object({ query: refSchema })),
    defaultValues: { query: '' },
  });

  // The server enforces both rules too. Checking here answers without a request.
  async function getSubmitFailure(ref: string): Promise<BackendFailure | undefined> {
    if (follows.some((follow) => follow.ref === ref)) return 'duplicate';
    if (follows.length >= maxCount) return 'limit-reached';
    return onSubmit(ref).then(() => undefined, getBackendFailure);
  }

  const submitForm = handleSubmit(async ({ query: ref }) => {
    const submittedText = getValues('query');
    const failure = await getSubmitFailure(ref);
    playHaptic(failure ? 'error' : 'success');
    if (failure) setError('query', { message: getLookupMessage(kind, ref, failure) });
    // The owner may have typed the next entry while the request ran.
    else if (getValues('query') === submittedText) reset();
  });

  function submitOnce(): void {
    if (!formState.isSubmitting) void submitForm();
  }

  return (
    <FormTextField
      {...fieldProps}
      control={control}
      name="query"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={submitOnce}
      trailing={
        <Button
          label={buttonLabel}
          isBusy={formState.isSubmitting}
          onPress={submitOnce}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, margin: SPACING.xs, borderRadius: RADIUS.card },
});
