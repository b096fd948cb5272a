import { expect, test } from '@playwright/test';
import { getSlideLayout } from '@rafters/domain/slides/layout';

import { ALL_SCENARIOS } from '../../dev/screenshots/allScenarios';
import { openGallery, showSlide } from '../../dev/screenshots/galleryPage';
import { loadScenario } from '../../dev/screenshots/scenario';
import { formatViewport, VIEWPORTS } from '../../dev/screenshots/viewports';

let scenarios: { name: string; buildFrames: Awaited<ReturnType<typeof loadScenario>> }[];

test.beforeAll(async () => {
  scenarios = await Promise.all(
    ALL_SCENARIOS.map(async (scenario) => ({
      name: scenario.name,
      buildFrames: await loadScenario(scenario),
    })),
  );
});

for (const viewport of VIEWPORTS) {
  test(`every scenario has slides that fit ${formatViewport(viewport)}`, async ({
    page,
    baseURL,
  }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await openGallery(page, baseURL!);

    const failures: string[] = [];
    for (const { name, buildFrames } of scenarios) {
      const frames = buildFrames(getSlideLayout(viewport));
      if (frames.length === 0) failures.push(`${name}: no slides`);
      for (const [index, frame] of frames.entries()) {
        const { faults } = await showSlide(page, frame).catch(async (error: unknown) => {
          // A slide that throws unmounts the gallery.
          await openGallery(page, baseURL!);
          return { faults: [String(error)] };
        });
        failures.push(...faults.map((fault) => `${name}-${index + 1}: ${fault}`));
      }
    }

    expect(failures).toEqual([]);
  });
}
