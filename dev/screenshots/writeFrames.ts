import { writeFileSync } from 'node:fs';

import { getSlideLayout } from '@rafters/domain/slides/layout';
import { runCommand } from '@rafters/functions/scripts/runCommand';

import type { GalleryFrame } from '../gallery/galleryApi';
import { ALL_SCENARIOS } from './allScenarios';
import { loadScenario } from './scenario';
import { VIEWPORTS } from './viewports';

export interface ScenarioFrames {
  name: string;
  /** In the order of `VIEWPORTS`. */
  framesByViewport: GalleryFrame[][];
}

// Writes the frames of every scenario as JSON to the path in the first argument.
runCommand(async () => {
  const [outputPath] = process.argv.slice(2);
  if (!outputPath) throw new Error('Usage: tsx writeFrames.ts OUTPUT_PATH');
  const scenarios = await Promise.all(
    ALL_SCENARIOS.map(async (scenario): Promise<ScenarioFrames> => {
      const buildFrames = await loadScenario(scenario);
      const framesByViewport = VIEWPORTS.map((viewport) => buildFrames(getSlideLayout(viewport)));
      return { name: scenario.name, framesByViewport };
    }),
  );
  writeFileSync(outputPath, JSON.stringify(scenarios));
});
