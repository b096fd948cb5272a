import { createRange } from '@rafters/domain/collections/arrays';
import type { Size } from '@rafters/domain/slides/layout';
import type { Sky } from '@rafters/domain/weather/sky';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { getSkyGradient } from '@/components/weather/skyColors';
import { SLIDE_COLORS } from '@/constants/colors';

import { Box } from '../shared/Box';
import { Gradient } from '../shared/Gradient';
import { useSlideLayout } from '../shared/slideEnvironment';
import { SlideSvg } from '../shared/SlideSvg';

/** One layer of identical marks. `stroke` is an SVG path command relative to each mark. */
interface Particles {
  count: number;
  stroke: string;
  width: number;
  opacity: number;
}

const DOT = 'h0.1';
const STARS: Particles[] = [
  { count: 70, stroke: DOT, width: 3, opacity: 0.3 },
  { count: 16, stroke: DOT, width: 5, opacity: 0.4 },
];
const RAIN: Particles[] = [
  { count: 70, stroke: 'l-12 44', width: 2, opacity: 0.08 },
  { count: 24, stroke: 'l-20 74', width: 3, opacity: 0.1 },
];
const SNOW: Particles[] = [
  { count: 80, stroke: DOT, width: 7, opacity: 0.14 },
  { count: 24, stroke: DOT, width: 15, opacity: 0.12 },
];

const PARTICLES_BY_SKY: Record<Sky, Particles[]> = {
  clear: [],
  partlyCloudy: [],
  wind: [],
  cloudy: [],
  fog: [],
  rain: RAIN,
  storm: RAIN,
  sleet: [...RAIN.slice(0, 1), ...SNOW.slice(0, 1)],
  snow: SNOW,
};

/** Returns a fraction that looks random and is the same on every render. */
function getScatterFraction(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

function getParticlesPath({ count, stroke }: Particles, { width, height }: Size): string {
  return createRange(count)
    .map((index) => {
      const seed = count * 100 + index;
      const x = Math.round(getScatterFraction(seed) * width);
      const y = Math.round(getScatterFraction(seed * 7) * height);
      return `M${x} ${y}${stroke}`;
    })
    .join('');
}

export function SkyBackdrop({ sky, isDay }: { sky: Sky; isDay: boolean }): ReactElement {
  const layout = useSlideLayout();
  const hasStars = !isDay && (sky === 'clear' || sky === 'partlyCloudy');
  return (
    <Box style={StyleSheet.absoluteFill}>
      <Gradient colors={getSkyGradient(sky, isDay)} direction="downRight" />
      <Box>
        <SlideSvg width={layout.width} height={layout.height}>
          {(hasStars ? STARS : PARTICLES_BY_SKY[sky]).map((particles, index) => (
            <Path
              key={index}
              d={getParticlesPath(particles, layout)}
              stroke={SLIDE_COLORS.text}
              strokeWidth={particles.width}
              strokeOpacity={particles.opacity}
              strokeLinecap="round"
            />
          ))}
        </SlideSvg>
      </Box>
    </Box>
  );
}
