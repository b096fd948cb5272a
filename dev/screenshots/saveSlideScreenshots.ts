import path from 'node:path';

import { chromium } from '@playwright/test';
import { getSlideLayout, type Size } from '@rafters/domain/slides/layout';

import { getChromiumOptions } from '../scripts/chromium';
import { serveWebBuild } from '../scripts/webBuild';
import { openGallery, showSlide } from './galleryPage';
import { loadScenario, type Scenario } from './scenario';
import { formatViewport } from './viewports';

/** Saves `{outputDirectory}/{viewport}/{scenario}-{number}.png` and prints each layout fault. */
export async function saveSlideScreenshots(
  outputDirectory: string,
  scenarios: Scenario[],
  viewports: Size[],
): Promise<void> {
  const frameBuilders = await Promise.all(
    scenarios.map(async (scenario) => ({
      name: scenario.name,
      buildFrames: await loadScenario(scenario),
    })),
  );
  const server = await serveWebBuild();
  const browser = await chromium.launch(getChromiumOptions());
  try {
    for (const viewport of viewports) {
      const page = await browser.newPage({
        viewport,
        deviceScaleFactor: viewport.width < 900 ? 2 : 1,
      });
      await openGallery(page, server.origin);
      for (const { name, buildFrames } of frameBuilders) {
        const frames = buildFrames(getSlideLayout(viewport));
        if (frames.length === 0) console.log(`${formatViewport(viewport)}/${name}: no slides`);
        for (const [index, frame] of frames.entries()) {
          const fileName = `${formatViewport(viewport)}/${name}-${index + 1}.png`;
          const { faults, truncatedTexts } = await showSlide(page, frame);
          for (const fault of faults) console.log(`${fileName}: ${fault}`);
          for (const text of truncatedTexts) console.log(`${fileName}: ellipsis in "${text}"`);
          await page.screenshot({ path: path.join(outputDirectory, fileName) });
        }
      }
      await page.close();
    }
  } finally {
    await browser.close();
    server.close();
  }
}
