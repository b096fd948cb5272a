import { runCommand } from '@rafters/functions/scripts/runCommand';

import { warmFunctions, withEmulators } from '../harness/emulators';
import { runProgram } from './runProgram';
import { exportWebBuild, serveWebBuild } from './webBuild';

const NO_EXPORT_OPTION = '--no-export';

runCommand(async () => {
  const options = process.argv.slice(2);
  if (!options.includes(NO_EXPORT_OPTION)) exportWebBuild();
  const playwrightOptions = options.filter((option) => option !== NO_EXPORT_OPTION);

  await withEmulators(async () => {
    await warmFunctions();
    const server = await serveWebBuild();
    await runProgram('@playwright/test/cli', ['test', ...playwrightOptions], {
      env: { WEB_BUILD_ORIGIN: server.origin },
    }).finally(server.close);
  });
});
