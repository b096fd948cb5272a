import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH, SPACING } from '@/constants/spacing';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';
import { useConnectionStore } from '@/store/connectionStore';

import { Icon } from './Icon';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Text } from './Text';

/** True above the tab bar, which takes the bottom inset itself and needs no back button. */
export const TabScreenContext = createContext(false);

/** Spread these on a list that is the child of a `Screen` with `isScrollable={false}`. */
export const SCREEN_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  contentContainerStyle: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
} as const;

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False when the child is a virtualised list, which scrolls itself. */
  isScrollable?: boolean;
  /** Stays above the keyboard and the bottom edge; usually the main `Button`. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** An owner screen: safe areas, header, offline notice, keyboard avoidance and a centred column. */
export function Screen({
  title,
  hasBackButton,
  action,
  isScrollable = true,
  footer,
  testID,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = use(TabScreenContext);
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      <View style={[styles.column, padding]}>
        {title !== undefined && (
          <ScreenHeader title={title} hasBackButton={hasBackButton ?? !isTab} action={action} />
        )}
        <OfflineNotice />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[SCREEN_LIST_PROPS.contentContainerStyle, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

function OfflineNotice(): ReactElement | null {
  const colors = useThemeColors();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  if (hasNetwork) return null;
  return (
    <View role="alert" style={noticeStyles.notice}>
      <Icon name="cloud-offline-outline" size={18} color={colors.warning} />
      <Text color="warning" style={noticeStyles.text}>
        You’re offline. Reconnect to make changes.
      </Text>
    </View>
  );
}

const noticeStyles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  text: { flexShrink: 1 },
});

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  content: { gap: SPACING.xl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));
