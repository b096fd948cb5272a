import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Row } from '@/components/slides/shared/Box';
import { Gradient } from '@/components/slides/shared/Gradient';
import { useSlideLayout } from '@/components/slides/shared/slideEnvironment';
import { SlideText } from '@/components/slides/shared/SlideText';
import { Logo } from '@/components/ui/Logo';
import { SLIDE_COLORS } from '@/constants/colors';
import type { PairingState } from '@/store/pairing';
import type { UnpairReason } from '@/store/sessionStore';

import { ApprovalQrCode } from './ApprovalQrCode';
import { CodeTiles } from './CodeTiles';
import { PairingStatus } from './PairingStatus';

const UNPAIR_TEXTS: Record<UnpairReason, string> = {
  'signed-out': 'This display was signed out.',
  lapsed: 'The subscription has ended. Renew it on your phone.',
  'account-deleted': 'This display’s account was deleted.',
};

const HEADER_HEIGHT = 96;
const COLUMN_GAP = 80;
const MAX_CODE_WIDTH = 1060;
/** The height of everything but the QR code in the upright arrangement. */
const TALL_TEXT_HEIGHT = 780;

interface PairingLayoutProps extends PairingState {
  unpairReason: UnpairReason | null;
  /** Buttons, in the header or, upright, at the bottom. */
  actions: ReactNode;
}

export function PairingLayout({
  unpairReason,
  actions,
  ...state
}: PairingLayoutProps): ReactElement {
  const { shape, scale, margins, height, contentWidth, contentHeight } = useSlideLayout();
  const isTall = shape === 'tall';
  const code = state.pairingCode?.code;
  const qrSize = isTall
    ? Math.min(560, height - margins.top - margins.bottom - TALL_TEXT_HEIGHT)
    : Math.min(520, contentHeight * 0.8, contentWidth * 0.32);
  const codeWidth = isTall
    ? Math.min(760, contentWidth - 16)
    : Math.min(MAX_CODE_WIDTH, contentWidth - qrSize - COLUMN_GAP);
  const align = isTall ? 'center' : 'left';

  const heading = (
    <Box style={styles.heading}>
      {unpairReason && (
        <SlideText size={isTall ? 32 : 38} color="warning" align={align} fitWidth={codeWidth}>
          {UNPAIR_TEXTS[unpairReason]}
        </SlideText>
      )}
      <SlideText size={isTall ? 68 : 86} font="medium" align={align}>
        Connect this display
      </SlideText>
      <SlideText
        size={isTall ? 32 : 42}
        font="light"
        color="textSecondary"
        align={align}
        fitWidth={codeWidth}
      >
        Scan with your phone, or enter this in Rafters under Displays:
      </SlideText>
    </Box>
  );
  const qrCode = <ApprovalQrCode code={code} size={qrSize} />;
  const tiles = <CodeTiles code={code} width={codeWidth} />;
  const status = <PairingStatus {...state} />;
  const padding = {
    paddingTop: margins.top,
    paddingBottom: margins.bottom,
    paddingLeft: margins.left,
    paddingRight: margins.right,
  };

  return (
    <Box style={styles.screen} testID="pairing-screen">
      <Gradient
        colors={[SLIDE_COLORS.background, SLIDE_COLORS.surface]}
        locations={[0.35, 1]}
        direction={isTall ? 'down' : 'right'}
      />
      <Box style={[styles.frame, padding]}>
        <Row style={[styles.header, isTall && styles.centered]}>
          <Logo size={64 * scale} />
          {!isTall && <Row style={styles.actions}>{actions}</Row>}
        </Row>
        {isTall ? (
          <Box style={styles.tallBody}>
            {heading}
            {tiles}
            {qrCode}
            {status}
          </Box>
        ) : (
          <Row style={[styles.wideBody, shape === 'wide' && { paddingBottom: HEADER_HEIGHT }]}>
            <Box style={styles.wideText}>
              {heading}
              {tiles}
              {status}
            </Box>
            {qrCode}
          </Row>
        )}
        {isTall && <Row style={[styles.actions, styles.centered]}>{actions}</Row>}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SLIDE_COLORS.background },
  frame: { flex: 1 },
  header: { height: HEADER_HEIGHT, justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
  actions: { gap: 40 },
  heading: { gap: 8 },
  tallBody: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 40 },
  wideBody: { flex: 1, justifyContent: 'space-between' },
  wideText: { gap: 44 },
});
