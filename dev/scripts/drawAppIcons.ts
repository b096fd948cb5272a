import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { runCommand } from '@rafters/functions/scripts/runCommand';

import { THEME_COLORS } from '@/constants/colors';

import { getChromiumOptions } from './chromium';
import { ROOT_DIRECTORY } from './paths';

const { dark, light } = THEME_COLORS;
const BACKDROP = `linear-gradient(#4a1f1e, ${dark.background} 75%)`;
const FONT_PATH = require.resolve('@expo-google-fonts/oswald/600SemiBold/Oswald_600SemiBold.ttf');

interface Artwork {
  name: string;
  width: number;
  height: number;
  /** The mark's height as a fraction of the image's. */
  markRatio: number;
  hasName?: boolean;
  isTransparent?: boolean;
  color?: string;
  dotColor?: string;
}

const SQUARE = { width: 1024, height: 1024 };
/** Android crops an adaptive icon and the splash image to a circle of about 61% of the side. */
const CROPPED_SQUARE = { ...SQUARE, markRatio: 0.35, isTransparent: true };

function describeTvImage(name: string, width: number, height: number, markRatio = 0.24): Artwork {
  return { name: `tv/${name}`, width, height, markRatio, hasName: true };
}

const ARTWORKS: Artwork[] = [
  { name: 'icon', ...SQUARE, markRatio: 0.54 },
  { name: 'adaptive-icon', ...CROPPED_SQUARE },
  { name: 'monochrome-icon', ...CROPPED_SQUARE, dotColor: dark.text },
  { name: 'splash-dark', ...CROPPED_SQUARE },
  { name: 'splash-light', ...CROPPED_SQUARE, color: light.text },
  describeTvImage('android-banner', 640, 360, 0.27),
  describeTvImage('apple-icon', 1280, 768),
  describeTvImage('apple-icon-small', 400, 240),
  describeTvImage('apple-icon-small-2x', 800, 480),
  describeTvImage('top-shelf', 1920, 720),
  describeTvImage('top-shelf-2x', 3840, 1440),
  describeTvImage('top-shelf-wide', 2320, 720),
  describeTvImage('top-shelf-wide-2x', 4640, 1440),
];

/** The shapes and proportions are those of src/components/ui/Logo.tsx. */
function renderArtwork(artwork: Artwork, fontBase64: string): string {
  const { color = dark.text, dotColor = dark.negativeFill } = artwork;
  const size = artwork.height * artwork.markRatio;
  return `
    <style>
      @font-face { font-family: Oswald; src: url(data:font/ttf;base64,${fontBase64}); }
      body {
        margin: 0; height: 100vh; display: flex; align-items: center; justify-content: center;
        gap: ${size * 0.26}px; background: ${artwork.isTransparent ? 'none' : BACKDROP};
        color: ${color}; font: ${size * 0.84}px Oswald; letter-spacing: ${size * 0.08}px;
      }
    </style>
    <svg height="${size}" viewBox="0 0 80 64" style="margin-bottom: ${size * 0.14}px">
      <g fill="none" stroke="${color}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round">
        <rect x="3" y="21" width="74" height="40" rx="7" />
        <path d="M21 21 40 3l19 18M19 33v16" />
        <rect x="50" y="33" width="12" height="16" rx="2" />
      </g>
      <circle cx="34.5" cy="35.5" r="3.6" fill="${dotColor}" />
      <circle cx="34.5" cy="46.5" r="3.6" fill="${dotColor}" />
    </svg>${artwork.hasName ? 'RAFTERS' : ''}`;
}

runCommand(async () => {
  const fontBase64 = readFileSync(FONT_PATH, 'base64');
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage();
    for (const artwork of ARTWORKS) {
      await page.setViewportSize({ width: artwork.width, height: artwork.height });
      await page.setContent(renderArtwork(artwork, fontBase64));
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'assets', `${artwork.name}.png`),
        omitBackground: artwork.isTransparent,
      });
    }
  } finally {
    await browser.close();
  }
});
