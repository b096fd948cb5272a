import { runCommand } from '@rafters/functions/scripts/runCommand';

import { warmFunctions, withEmulators } from '../harness/emulators';
import { runProgram } from './runProgram';

runCommand(() =>
  withEmulators(async () => {
    await warmFunctions();
    // The test files share the emulators' feed cache and rate limits, so they run one at a time.
    await runProgram('jest/bin/jest', [
      '--selectProjects=backend',
      '--runInBand',
      ...process.argv.slice(2),
    ]);
  }),
);
