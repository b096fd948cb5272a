import path from 'node:path';
import { parseArgs } from 'node:util';

import { exportWebBuild } from '../scripts/webBuild';
import { createContent } from '../seed/createContent';
import { ALL_SCENARIOS } from './allScenarios';
import { saveSlideScreenshots } from './saveSlideScreenshots';
import type { Scenario } from './scenario';
import { formatViewport, VIEWPORTS } from './viewports';

const USAGE = `Usage: npm run screenshots -- DIRECTORY [options]
  --only PATTERN   only the scenarios and screens whose name matches this regular expression
  --size WxH       only this size; repeatable
  --follow ID      the rotation of this follow, such as team:nfl:8, instead of the scenarios; repeatable
  --now ISO_TIME   the time for --follow (default: now)
  --no-export      reuse the last web build`;

async function saveScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      size: { type: 'string', multiple: true },
      follow: { type: 'string', multiple: true },
      now: { type: 'string', default: new Date().toISOString() },
      'no-export': { type: 'boolean', default: false },
    },
  });
  if (!positionals[0]) throw new Error(USAGE);
  const outputDirectory = path.resolve(positionals[0]);
  const viewports = VIEWPORTS.filter(
    (viewport) => values.size?.includes(formatViewport(viewport)) ?? true,
  );
  const scenarios: Scenario[] = values.follow
    ? [{ name: 'rotation', now: values.now, content: createContent({ follows: values.follow }) }]
    : ALL_SCENARIOS.filter((scenario) => new RegExp(values.only).test(scenario.name));

  if (!values['no-export']) exportWebBuild();
  await saveSlideScreenshots(outputDirectory, scenarios, viewports);
}

saveScreenshots().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
