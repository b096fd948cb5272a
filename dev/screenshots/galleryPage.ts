import type { Page } from '@playwright/test';

import { GALLERY_PATH, type GalleryFrame, type GalleryReport } from '../gallery/galleryApi';

export async function openGallery(page: Page, origin: string): Promise<void> {
  await page.goto(`${origin}${GALLERY_PATH}`);
  await page.waitForFunction(() => window.showSlide);
}

/** Rejects when the slide throws while rendering. */
export function showSlide(page: Page, frame: GalleryFrame): Promise<GalleryReport> {
  return new Promise<GalleryReport>((resolve, reject) => {
    page.once('pageerror', reject);
    page
      .evaluate(
        (json) => window.showSlide!(JSON.parse(json) as GalleryFrame),
        JSON.stringify(frame),
      )
      .then(resolve, reject)
      .finally(() => page.off('pageerror', reject));
  });
}
