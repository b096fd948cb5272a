import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/slides/shared/Box';
import { SlideIcon } from '@/components/slides/shared/SlideIcon';
import { SlideText } from '@/components/slides/shared/SlideText';
import type { IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/spacing';

interface PairingButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
}

/** A plain button in canvas units, so that it is legible on a TV. */
export function PairingButton({ label, icon, ...props }: PairingButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props} style={styles.button}>
      <Row style={styles.content}>
        <SlideIcon name={icon} size={36} />
        <SlideText size={32}>{label}</SlideText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADIUS.button },
  content: { gap: 12, padding: 8 },
});
