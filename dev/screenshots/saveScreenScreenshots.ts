import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import type { Size } from '@rafters/domain/slides/layout';

import { pairDisplay, PHONE_VIEWPORT, signInOwner, TV_VIEWPORT } from '../harness/appPages';
import { warmFunctions, withEmulators } from '../harness/emulators';
import { publishFeed, resetServerState } from '../harness/publishFeed';
import { getChromiumOptions } from '../scripts/chromium';
import { serveWebBuild } from '../scripts/webBuild';
import { createAccount } from '../seed/accounts/createAccount';
import type { ScreenShot } from './screenShot';
import { formatViewport } from './viewports';

const OWNER_SIZES = ['390x844', '360x640', '820x1180'];
/** Longer than the app's transitions. */
const SETTLE_MS = 600;

function isDisplayShot({ role }: ScreenShot): boolean {
  return role === 'display' || role === 'unpaired-display';
}

function selectViewports(shot: ScreenShot, viewports: Size[]): Size[] {
  return viewports.filter(
    (viewport) => isDisplayShot(shot) || OWNER_SIZES.includes(formatViewport(viewport)),
  );
}

async function openShot(page: Page, shot: ScreenShot): Promise<void> {
  const { role = 'owner', content, feeds = {} } = shot;
  const account = await createAccount(content);
  for (const [key, data] of Object.entries(feeds)) await publishFeed(key, data);
  if (role === 'owner') await signInOwner(page, account);
  if (role === 'display') await pairDisplay(page, account);
  await shot.beforeOpen?.(page, account);
  if (shot.path) await page.goto(shot.path);
  await (shot.prepare ? shot.prepare(page, account) : page.getByText(/\w/).first().waitFor());
}

async function saveVariants(
  page: Page,
  shot: ScreenShot,
  outputDirectory: string,
  viewports: Size[],
): Promise<void> {
  const colorSchemes = isDisplayShot(shot) ? (['dark'] as const) : (['light', 'dark'] as const);
  for (const viewport of selectViewports(shot, viewports)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      const fileName = `${shot.name}-${colorScheme}.png`;
      await page.screenshot({
        path: path.join(outputDirectory, formatViewport(viewport), fileName),
      });
    }
  }
}

/**
 * Saves `{outputDirectory}/{viewport}/{shot}-{colorScheme}.png`. A shot that fails is reported,
 * saved as `{shot}-failed.png`, and does not stop the others.
 */
export async function saveScreenScreenshots(
  outputDirectory: string,
  shots: ScreenShot[],
  viewports: Size[],
): Promise<void> {
  const selectedShots = shots.filter((shot) => selectViewports(shot, viewports).length > 0);
  if (selectedShots.length === 0) return;

  await withEmulators(async () => {
    await warmFunctions();
    const server = await serveWebBuild();
    const browser = await chromium.launch(getChromiumOptions());
    try {
      for (const shot of selectedShots) {
        const page = await browser.newPage({
          baseURL: server.origin,
          viewport: isDisplayShot(shot) ? TV_VIEWPORT : PHONE_VIEWPORT,
          deviceScaleFactor: isDisplayShot(shot) ? 1 : 2,
          timezoneId: 'America/New_York',
        });
        try {
          await openShot(page, shot);
          await saveVariants(page, shot, outputDirectory, viewports);
        } catch (error) {
          console.error(`${shot.name}: ${String(error)}`);
          process.exitCode = 1;
          await page.screenshot({ path: path.join(outputDirectory, `${shot.name}-failed.png`) });
        }
        await page.close();
        await resetServerState();
      }
    } finally {
      await browser.close();
      server.close();
    }
  });
}
