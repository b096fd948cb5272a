import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './paths';

/** Runs a Node module on this terminal, takes over its exit status, and ends it with this process. */
export async function runProgram(
  modulePath: string,
  programArguments: string[],
  { cwd = ROOT_DIRECTORY, env }: { cwd?: string; env?: Partial<NodeJS.ProcessEnv> } = {},
): Promise<void> {
  const child = spawn(process.execPath, [require.resolve(modulePath), ...programArguments], {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  process.once('exit', () => child.kill());
  await once(child, 'exit');
  process.exitCode = child.exitCode ?? 1;
}
