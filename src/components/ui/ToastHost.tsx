import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';
import { hideToast, useToastStore } from '@/store/toastStore';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;

/** Shows the current toast at the top, clear of the keyboard, the tab bar and footer buttons. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  const textColor = isError ? 'onFill' : 'textInverse';
  return (
    <View style={[styles.host, { top: insets.top + SPACING.xs }]}>
      <View role="alert" style={[styles.toast, isError && styles.error]}>
        <Text color={textColor} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="button" color={textColor}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The side margin leaves the back button reachable.
  host: {
    position: 'absolute',
    left: 52,
    right: 52,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: MAX_COLUMN_WIDTH,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: '0 4px 16px #00000055',
  },
  error: { backgroundColor: colors.negativeFill },
  message: { flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: SPACING.lg,
    paddingLeft: SPACING.xs,
  },
}));
