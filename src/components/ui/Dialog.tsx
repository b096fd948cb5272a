import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { useControlScale } from '@/hooks/useControlScale';
import { createThemedStyles } from '@/hooks/useTheme';

import { Button } from './Button';
import { Text } from './Text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Fields between the message and the buttons. */
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const scale = useControlScale();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
        >
          <View style={[styles.dialog, { transform: [{ scale }] }]}>
            <Text variant="heading" role="heading" align="center">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            )}
            {children}
            <View style={styles.buttons}>
              <Button
                label={cancelLabel}
                variant="outline"
                hasTVPreferredFocus
                onPress={onCancel}
                style={styles.button}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isBusy={isBusy}
                onPress={onConfirm}
                style={styles.button}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.background,
  },
  buttons: { flexDirection: 'row', gap: 10, marginTop: SPACING.sm },
  button: { flex: 1, borderRadius: RADIUS.pill, paddingHorizontal: SPACING.md },
}));
