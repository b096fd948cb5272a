import type { Size } from '@rafters/domain/slides/layout';

/** In dp. 960 × 540 is Android TV. */
export const VIEWPORTS: Size[] = [
  { width: 1920, height: 1080 },
  { width: 960, height: 540 },
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 360, height: 640 },
];

export function formatViewport({ width, height }: Size): string {
  return `${width}x${height}`;
}
