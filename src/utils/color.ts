const DARK_TEXT = '#1d1d1d';
const LIGHT_TEXT = '#ffffff';

/** `color` is `#rrggbb` throughout this module. */
function getChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** WCAG relative luminance, 0 to 1. */
export function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = getChannels(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export function getTextColorOn(fill: string): string {
  return getContrastRatio(fill, LIGHT_TEXT) >= getContrastRatio(fill, DARK_TEXT)
    ? LIGHT_TEXT
    : DARK_TEXT;
}

/** Large text needs a contrast of only 3, so it stays white on the mid-tones that many teams wear. */
export function getLargeTextColorOn(fill: string): string {
  return getContrastRatio(fill, LIGHT_TEXT) >= 3 ? LIGHT_TEXT : DARK_TEXT;
}

/** Returns `from` at `ratio` 0 and `to` at `ratio` 1. */
export function mixColors(from: string, to: string, ratio: number): string {
  const toChannels = getChannels(to);
  const channels = getChannels(from).map(
    (channel, index) => channel + ((toChannels[index] ?? 0) - channel) * ratio,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

export function addAlpha(color: string, alpha: number): string {
  return `${color}${formatChannel(alpha * 255)}`;
}

/** Euclidean distance in RGB, 0 to 441. */
export function getColorDistance(first: string, second: string): number {
  const secondChannels = getChannels(second);
  return Math.hypot(
    ...getChannels(first).map((channel, index) => channel - (secondChannels[index] ?? 0)),
  );
}
