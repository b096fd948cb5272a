import { execFileSync } from 'node:child_process';

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo command without prompts in `projectDirectory`, and shows only its errors. */
export function runExpo(projectDirectory: string, expoArguments: string[]): void {
  execFileSync('npx', ['expo', ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
