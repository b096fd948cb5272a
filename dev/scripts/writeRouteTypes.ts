import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';
import { EXPO_ENVIRONMENT } from './webBuild';

// This command is the only way to generate expo-router's route types without a dev server.
execFileSync('npx', ['expo', 'customize', 'tsconfig.json'], {
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});
