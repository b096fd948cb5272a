import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Row } from '@/components/slides/shared/Box';
import { Gradient } from '@/components/slides/shared/Gradient';
import { useSlideLayout } from '@/components/slides/shared/slideEnvironment';
import { SlideIcon } from '@/components/slides/shared/SlideIcon';
import { SlideText } from '@/components/slides/shared/SlideText';
import type { IconName } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { SLIDE_COLORS } from '@/constants/colors';
import { useAccount } from '@/hooks/useAccount';
import { ThemeOverrideContext } from '@/hooks/useTheme';
import { selectIsOffline, useConnectionStore } from '@/store/connectionStore';

export type NoticeKind = 'noContent' | 'noData' | 'loading' | 'offline';

const NOTICES: Record<NoticeKind, { icon: IconName; title: string; message: string }> = {
  noContent: {
    icon: 'phone-portrait-outline',
    title: 'Choose content on your phone',
    message: 'Teams, golfers, weather and messages appear here as you pick them.',
  },
  noData: {
    icon: 'phone-portrait-outline',
    title: 'Choose content on your phone',
    message:
      'Nothing you follow has anything to show right now. It will appear by itself when it does.',
  },
  loading: {
    icon: 'material:scoreboard-outline',
    title: 'Getting the latest',
    message: 'Your slides will start in a moment.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Waiting for a connection',
    message: 'Your slides will start by themselves once this screen is back online.',
  },
};

/** What a display shows while it has no slides. */
export function DisplayNotice({ kind }: { kind: NoticeKind }): ReactElement {
  const { email } = useAccount().session;
  const { shape, scale, margins, contentWidth } = useSlideLayout();
  const isOffline = useConnectionStore(selectIsOffline);
  const { icon, title, message } = NOTICES[isOffline && kind !== 'noContent' ? 'offline' : kind];
  const isWide = shape === 'wide';
  return (
    <Box
      style={[
        styles.screen,
        {
          paddingTop: margins.top,
          paddingRight: margins.right,
          paddingBottom: margins.bottom,
          paddingLeft: margins.left,
        },
      ]}
    >
      <Gradient colors={['#2f3136', SLIDE_COLORS.background]} direction="downLeft" />
      <Row style={styles.header}>
        <ThemeOverrideContext value="dark">
          <Logo size={62 * scale} />
        </ThemeOverrideContext>
        {isOffline && (
          <SlideIcon name="cloud-offline-outline" size={40} color="textSecondary" label="Offline" />
        )}
      </Row>
      <Box style={[styles.body, { gap: isWide ? 32 : 20 }]}>
        <Box style={styles.ring}>
          <SlideIcon name={icon} size={84} />
        </Box>
        <SlideText size={isWide ? 104 : 80} font="medium" align="center" maxLines={2}>
          {title}
        </SlideText>
        <SlideText
          size={isWide ? 42 : 36}
          font="light"
          color="textSecondary"
          align="center"
          maxLines={3}
        >
          {message}
        </SlideText>
        {email !== null && (
          <Row style={styles.account}>
            <SlideIcon name="person-circle-outline" size={48} color="textSecondary" />
            <SlideText size={40} fitWidth={contentWidth - 140} style={styles.email}>
              {email}
            </SlideText>
          </Row>
        )}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  header: { height: 72, justifyContent: 'space-between' },
  body: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 40 },
  ring: {
    width: 168,
    height: 168,
    borderRadius: 84,
    borderWidth: 5,
    borderColor: SLIDE_COLORS.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
  account: {
    maxWidth: '100%',
    height: 84,
    gap: 16,
    marginTop: 12,
    paddingLeft: 24,
    paddingRight: 36,
    borderRadius: 42,
    backgroundColor: SLIDE_COLORS.surfaceTranslucent,
  },
  email: { flexShrink: 1 },
});
