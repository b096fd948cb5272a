import { zodResolver } from '@hookform/resolvers/zod';
import { CALLABLE_REQUEST_SCHEMAS } from '@rafters/domain/api/callables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONT_STYLES } from '@/constants/fonts';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useTheme';
import { type BackendFailure, getBackendFailure } from '@/services/backend';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';

const FAILURE_MESSAGES: Partial<Record<BackendFailure, string>> = {
  'code-not-found': 'No display is showing that code. Check it and try again.',
  'code-expired': 'That code has expired. Enter the new one on the display.',
  'code-used': 'That code has already been used. A display shows a new one when it is signed out.',
  'rate-limited': 'Too many tries. Wait a few minutes, then try again.',
  'limit-reached': 'You’ve reached the limit of displays. Sign one out to add this one.',
  'not-entitled': 'Adding a display needs an active subscription.',
};
const FALLBACK_MESSAGE = 'Rafters couldn’t be reached. Check your connection and try again.';
const SUGGESTED_NAMES = ['Living Room', 'Kitchen', 'Office', 'Bar'];

/** `linkedCode` comes from the display's QR code. */
export function ApproveScreen({ linkedCode }: { linkedCode?: string }): ReactElement {
  const { backend } = useServices();
  const colors = useThemeColors();
  const { control, formState, handleSubmit, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(CALLABLE_REQUEST_SCHEMAS.approvePairingCode),
    defaultValues: { code: linkedCode ?? '', name: '' },
  });

  const approveCode = handleSubmit(async (request) => {
    try {
      await backend.call('approvePairingCode', request);
      playHaptic('success');
      showToast({ message: `${request.name} is connected` });
      router.dismissTo('/displays');
    } catch (error) {
      playHaptic('error');
      setError('code', { message: FAILURE_MESSAGES[getBackendFailure(error)] ?? FALLBACK_MESSAGE });
    }
  });

  return (
    <Screen
      title="Add a display"
      footer={
        <Button
          label="Approve"
          isBusy={formState.isSubmitting}
          onPress={() => void approveCode()}
        />
      }
    >
      <Text color="textSecondary">
        {linkedCode
          ? 'Check that this code is on a screen in front of you. Approving it signs that screen in to your account.'
          : 'Open Rafters on the TV, or choose “Use this device as a display” on a tablet or phone. Then enter the code on its screen.'}
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        placeholder="XXXX XXXX"
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('name')}
        style={styles.code}
      />
      <View style={styles.nameGroup}>
        <FormTextField
          control={control}
          name="name"
          label="Display name"
          placeholder="Where is it?"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => void approveCode()}
        />
        <View style={styles.suggestions}>
          {SUGGESTED_NAMES.map((name) => (
            <Touchable
              key={name}
              style={[styles.suggestion, { borderColor: colors.separator }]}
              onPress={() => setValue('name', name, { shouldValidate: true })}
            >
              <Text>{name}</Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    ...FONT_STYLES.numeralBold,
    minHeight: 76,
    fontSize: 40,
    letterSpacing: 6,
    textAlign: 'center',
  },
  nameGroup: { gap: SPACING.md },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
