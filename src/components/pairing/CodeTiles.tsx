import { PAIRING_CODE_LENGTH } from '@rafters/domain/account/pairingCode';
import { createRange } from '@rafters/domain/collections/arrays';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Box, Row } from '@/components/slides/shared/Box';
import { SlideText } from '@/components/slides/shared/SlideText';
import { THEME_COLORS } from '@/constants/colors';

// Fractions of a tile's width.
const GAP_RATIO = 0.12;
const GROUP_GAP_RATIO = 0.3;
const ROW_RATIO = PAIRING_CODE_LENGTH + (PAIRING_CODE_LENGTH - 1) * GAP_RATIO + GROUP_GAP_RATIO;

interface CodeTilesProps {
  /** The tiles are blank without one. */
  code: string | undefined;
  /** In canvas units. */
  width: number;
}

export function CodeTiles({ code, width }: CodeTilesProps): ReactElement {
  const tileWidth = width / ROW_RATIO;
  return (
    <View
      accessible
      testID="pairing-code"
      aria-label={code ? `Code ${[...code].join(' ')}` : 'Waiting for a code'}
    >
      <Row style={{ gap: tileWidth * GAP_RATIO }}>
        {createRange(PAIRING_CODE_LENGTH).map((index) => (
          <Box
            key={index}
            style={[
              styles.tile,
              { width: tileWidth, height: tileWidth * 1.45, borderRadius: tileWidth * 0.14 },
              index === PAIRING_CODE_LENGTH / 2 && { marginLeft: tileWidth * GROUP_GAP_RATIO },
            ]}
          >
            <SlideText size={tileWidth * 1.1} font="numeralBold">
              {code?.charAt(index)}
            </SlideText>
          </Box>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: THEME_COLORS.dark.surface,
  },
});
