import { createRange } from '@rafters/domain/collections/arrays';
import type { Sky } from '@rafters/domain/weather/sky';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

const COLORS = {
  sun: '#ffd23f',
  moon: '#f5d983',
  cloud: '#f4f7fb',
  darkCloud: '#aab6c6',
  water: '#7db8ff',
  snow: '#ffffff',
};

// All artwork is drawn in a square of 100 by 100.
const CLOUD_PATH = 'M26 76a17 17 0 0 1-2.6-33.8a25 25 0 0 1 48.4-4.1A19 19 0 0 1 74 76Z';
const MOON_PATH = 'M45 14a36 36 0 1 0 41 44A29 29 0 0 1 45 14Z';
const BOLT_PATH = 'M53 52L38 76h11l-4 20l19-28H53l6-16Z';
const FOG_PATH = 'M16 76h50M76 76h8M24 88h10M44 88h34';
const WIND_PATH =
  'M10 38h44a11 11 0 1 0-11-11M10 52h68a11 11 0 1 0-11-11M18 66h38a10 10 0 1 1-10 10';
const RAISED_CLOUD = 'translate(0 -11)';

function Stroke({
  path,
  color,
  width = 6,
}: {
  path: string;
  color: string;
  width?: number;
}): ReactElement {
  return <Path d={path} stroke={color} strokeWidth={width} strokeLinecap="round" fill="none" />;
}

function Sun(): ReactElement {
  return (
    <G>
      <Circle cx={50} cy={50} r={22} fill={COLORS.sun} />
      {createRange(8).map((index) => (
        <G key={index} transform={`rotate(${index * 45} 50 50)`}>
          <Stroke path="M50 9v9" color={COLORS.sun} />
        </G>
      ))}
    </G>
  );
}

function Raindrop({ x }: { x: number }): ReactElement {
  return <Stroke path={`M${x + 3} 75l-6 15`} color={COLORS.water} />;
}

function Snowflake({ x, y }: { x: number; y: number }): ReactElement {
  const path = `M${x} ${y - 8}v16M${x - 7} ${y - 4}l14 8M${x - 7} ${y + 4}l14-8`;
  return <Stroke path={path} color={COLORS.snow} width={3.2} />;
}

function Artwork({ sky, isDay }: { sky: Sky; isDay: boolean }): ReactElement {
  const sunOrMoon = isDay ? <Sun /> : <Path d={MOON_PATH} fill={COLORS.moon} />;
  const raisedCloud = <Path d={CLOUD_PATH} fill={COLORS.cloud} transform={RAISED_CLOUD} />;
  switch (sky) {
    case 'clear':
      return sunOrMoon;
    case 'partlyCloudy':
      return (
        <G>
          <G transform="translate(30 3) scale(0.7)">{sunOrMoon}</G>
          <Path d={CLOUD_PATH} fill={COLORS.cloud} transform="translate(-3 17) scale(0.88)" />
        </G>
      );
    case 'cloudy':
      return (
        <G>
          <Path d={CLOUD_PATH} fill={COLORS.darkCloud} transform="translate(33 8) scale(0.68)" />
          <Path d={CLOUD_PATH} fill={COLORS.cloud} transform="translate(-3 14) scale(0.9)" />
        </G>
      );
    case 'fog':
      return (
        <G>
          {raisedCloud}
          <Stroke path={FOG_PATH} color={COLORS.darkCloud} />
        </G>
      );
    case 'wind':
      return <Stroke path={WIND_PATH} color={COLORS.cloud} />;
    case 'rain':
      return (
        <G>
          {raisedCloud}
          <Raindrop x={31} />
          <Raindrop x={49} />
          <Raindrop x={67} />
        </G>
      );
    case 'sleet':
      return (
        <G>
          {raisedCloud}
          <Raindrop x={28} />
          <Snowflake x={49} y={83} />
          <Raindrop x={70} />
        </G>
      );
    case 'snow':
      return (
        <G>
          {raisedCloud}
          <Snowflake x={28} y={80} />
          <Snowflake x={50} y={87} />
          <Snowflake x={72} y={80} />
        </G>
      );
    case 'storm':
      return (
        <G>
          <Path d={CLOUD_PATH} fill={COLORS.darkCloud} transform={RAISED_CLOUD} />
          <Raindrop x={26} />
          <Path d={BOLT_PATH} fill={COLORS.sun} />
          <Raindrop x={73} />
        </G>
      );
  }
}

interface SkyIconProps {
  sky: Sky;
  isDay: boolean;
  /** In dp. */
  size: number;
}

/** Drawn for a dark background. */
export function SkyIcon({ size, ...props }: SkyIconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Artwork {...props} />
    </Svg>
  );
}
