import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '@rafters/functions/scripts/runCommand';

import { exportWebBuild } from '../scripts/webBuild';
import { createContent } from '../seed/createContent';
import { ALL_SCENARIOS } from './allScenarios';
import { saveScreenScreenshots } from './saveScreenScreenshots';
import { saveSlideScreenshots } from './saveSlideScreenshots';
import type { Scenario } from './scenario';
import { findScreenShots } from './screenShot';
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
  const isSelected = ({ name }: { name: string }): boolean => new RegExp(values.only).test(name);
  const scenarios: Scenario[] = values.follow
    ? [{ name: 'rotation', now: values.now, content: createContent({ follows: values.follow }) }]
    : ALL_SCENARIOS.filter(isSelected);

  const shots = values.follow ? [] : (await findScreenShots()).filter(isSelected);

  if (!values['no-export']) exportWebBuild();
  if (scenarios.length > 0) await saveSlideScreenshots(outputDirectory, scenarios, viewports);
  await saveScreenScreenshots(outputDirectory, shots, viewports);
}

runCommand(saveScreenshots);
