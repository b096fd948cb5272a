import type { RemoteAction } from '@rafters/domain/remote/remote';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSlideLayout } from '@/components/slides/shared/slideEnvironment';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { THEME_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useAccount } from '@/hooks/useAccount';
import { useControlScale } from '@/hooks/useControlScale';
import { useServices } from '@/hooks/useServices';

const BAR_HEIGHT = 46;

function useBarPlacement(): { bottom: number; scale: number } {
  return { bottom: Math.max(useSafeAreaInsets().bottom, SPACING.md), scale: useControlScale() };
}

/** Reduces `children` while `hasControls`, so that the controls cover none of the paused slide. */
export function ControlsClearance({
  hasControls,
  children,
}: {
  hasControls: boolean;
  children: ReactNode;
}): ReactElement {
  const { height, scale: layoutScale } = useSlideLayout();
  const bar = useBarPlacement();
  const coveredHeight = bar.bottom + BAR_HEIGHT * bar.scale + SPACING.sm;
  const scale = hasControls ? 1 - coveredHeight / (height * layoutScale) : 1;
  return <View style={[styles.clearance, { transform: [{ scale }] }]}>{children}</View>;
}

/** Steps through the slides, resumes, or leaves: to Home for the owner, by signing out for a display. */
export function PausedControls({
  onCommand,
}: {
  onCommand: (action: RemoteAction) => void;
}): ReactElement {
  const { auth } = useServices();
  const isPaired = useAccount().session.deviceId !== null;
  const { bottom, scale } = useBarPlacement();
  const [isConfirming, setIsConfirming] = useState(false);
  const sendCommand = (type: RemoteAction['type']): void => onCommand({ type, slideId: null });
  return (
    <View style={[styles.host, { bottom }]}>
      <View style={[styles.bar, { transform: [{ scale }] }]}>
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
  clearance: { flex: 1, transformOrigin: 'top' },
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    height: BAR_HEIGHT,
    transformOrigin: 'bottom',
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
