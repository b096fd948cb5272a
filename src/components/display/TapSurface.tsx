import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Covers the display and reports a tap, or the select button of a TV remote. */
export function TapSurface({ label, onTap }: { label: string; onTap: () => void }): ReactElement {
  // A tap gesture never receives a remote's buttons; a focused Pressable does.
  if (Platform.isTV) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        hasTVPreferredFocus
        onPress={onTap}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const tap = Gesture.Tap()
    .withTestId('display-tap')
    .maxDistance(30)
    .runOnJS(true)
    .onEnd((_event, isSuccessful) => isSuccessful && onTap());
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onTap}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
