import path from 'node:path';

import { bundleFunctions } from './bundleFunctions';
import { runCommand } from './runCommand';

runCommand(() => bundleFunctions(path.resolve(__dirname, '..'), 'src/index.ts'));
