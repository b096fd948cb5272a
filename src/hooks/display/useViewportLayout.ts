import { getSlideLayout, type SlideLayout } from '@rafters/domain/slides/layout';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the slide layout of the whole screen. */
export function useViewportLayout(): SlideLayout {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(
    () => getSlideLayout({ width, height }, { top, right, bottom, left }),
    [width, height, top, right, bottom, left],
  );
}
