import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

import { useSlideLayout } from './slideEnvironment';

/** An SVG whose size and coordinates are in canvas units. */
export function SlideSvg({
  width,
  height,
  children,
}: {
  width: number;
  height: number;
  children: ReactNode;
}): ReactElement {
  const { scale } = useSlideLayout();
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      {children}
    </Svg>
  );
}
