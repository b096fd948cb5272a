import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Box } from '@/components/slides/shared/Box';
import { useSlideLayout } from '@/components/slides/shared/slideEnvironment';
import { SlideIcon } from '@/components/slides/shared/SlideIcon';
import { SLIDE_COLORS, THEME_COLORS } from '@/constants/colors';

/** The rest of the card is the quiet zone that scanners need. */
const SYMBOL_RATIO = 0.84;

interface ApprovalQrCodeProps {
  code: string | undefined;
  /** In canvas units. */
  size: number;
}

export function ApprovalQrCode({ code, size }: ApprovalQrCodeProps): ReactElement {
  const { scale } = useSlideLayout();
  const shape = { width: size, height: size, borderRadius: size * 0.06 };
  if (!code) {
    return (
      <Box style={[styles.card, styles.blank, shape]}>
        <SlideIcon name="qr-code-outline" size={size * 0.3} color="line" />
      </Box>
    );
  }
  return (
    <Box style={[styles.card, shape]} testID="pairing-qr-code">
      <QRCode
        value={createURL(`approve/${code}`, { scheme: 'rafters' })}
        size={size * SYMBOL_RATIO * scale}
        color={SLIDE_COLORS.background}
        backgroundColor={SLIDE_COLORS.text}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', backgroundColor: SLIDE_COLORS.text },
  blank: { backgroundColor: THEME_COLORS.dark.surface },
});
