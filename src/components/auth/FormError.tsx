import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/services/haptics';

/** A failure of the whole form rather than of one field. */
export function FormError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (!message) return;
    playHaptic('error');
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? (
    <Text color="negative" role="alert">
      {message}
    </Text>
  ) : null;
}
