import type { RemoteAction } from '@rafters/domain/remote/remote';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { THEME_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useAccount } from '@/hooks/useAccount';
import { useControlScale } from '@/hooks/useControlScale';
import { useServices } from '@/hooks/useServices';

/** Steps through the slides, resumes, or leaves: to Home for the owner, by signing out for a display. */
export function PausedControls({
  onCommand,
}: {
  onCommand: (action: RemoteAction) => void;
}): ReactElement {
  const { auth } = useServices();
  const isPaired = useAccount().session.deviceId !== null;
  const controlScale = useControlScale('bottom');
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  const sendCommand = (type: RemoteAction['type']): void => onCommand({ type, slideId: null });
  return (
    <View style={[styles.host, { bottom: Math.max(insets.bottom, SPACING.md) }]}>
      <View style={[styles.bar, controlScale]}>
        <IconButton
          icon="play-skip-back"
          label="Previous slide"
          size={20}
          onPress={() => sendCommand('previous')}
        />
        <IconButton
          icon="play"
          label="Resume"
          hasTVPreferredFocus
          onPress={() => sendCommand('resume')}
        />
        <IconButton
          icon="play-skip-forward"
          label="Next slide"
          size={20}
          onPress={() => sendCommand('next')}
        />
        <View style={styles.divider} />
        <Button
          label="Exit"
          icon="close"
          variant="plain"
          style={styles.exit}
          onPress={isPaired ? () => setIsConfirming(true) : navigateBack}
        />
      </View>
      <Dialog
        isVisible={isConfirming}
        title="Sign out this display?"
        message="To use it again, you’ll approve a new code from your phone."
        confirmLabel="Sign out"
        isDestructive
        onConfirm={() => void auth.signOut()}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: THEME_COLORS.dark.separator,
    backgroundColor: '#111111f2',
  },
  divider: { width: 1, height: 24, backgroundColor: THEME_COLORS.dark.separator },
  exit: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.pill },
});
