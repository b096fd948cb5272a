import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { useIsVisible } from '@/hooks/useIsVisible';

/** `useKeepAwake` releases only on unmount, and a screen that another one covers stays mounted. */
export function useKeepAwakeWhileVisible(): void {
  const tag = useId();
  const isVisible = useIsVisible();
  useEffect(() => {
    if (!isVisible) return;
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  }, [isVisible, tag]);
}
