import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { CALLABLE_REQUEST_SCHEMAS } from '@rafters/domain/api/callables';
import { MINUTE_MS } from '@rafters/domain/time/durations';
import { bundleFunctions } from '@rafters/functions/scripts/bundleFunctions';

import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../scripts/paths';
import { connectAdminToEmulators, EMULATOR_PORTS, PROJECT_ID } from './emulatorAdmin';
import { getFunctionUrl } from './emulatorClient';
import { requireFreePort, requireProgram } from './prerequisites';

export const EMULATOR_LOG_PATH = path.join(ROOT_DIRECTORY, 'emulators.log');
const START_TIMEOUT_MS = 4 * MINUTE_MS;
const LOG_POLL_MS = 250;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Tests and screenshots use seeded records, whatever the developer's shell has set. */
const SEEDED_PROVIDER_ENVIRONMENT = {
  SPORTS_API_URL: '',
  WEATHER_API_URL: '',
  QUOTES_API_URL: '',
  LOTTERY_API_URL: '',
};

export interface EmulatorOptions {
  /** firebase.test.json listens on loopback; firebase.dev.json on every interface, for a phone. */
  configName?: 'firebase.test.json' | 'firebase.dev.json';
  /** Variables for the functions, such as a provider URL. By default all providers are seeded. */
  environment?: Record<string, string>;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

async function waitUntilReady(emulators: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!hasExited(emulators) && Date.now() < deadline) {
    const log = readFileSync(EMULATOR_LOG_PATH, 'utf8');
    if (log.includes('Failed to load function definition')) break;
    if (log.includes('All emulators ready')) return;
    await sleep(LOG_POLL_MS);
  }
  throw new Error(`The emulators did not start: see ${EMULATOR_LOG_PATH}`);
}

/** Starts the emulators, connects the Admin SDK, and stops them when `run` ends or on Ctrl-C. */
export async function withEmulators<Result>(
  run: () => Promise<Result>,
  {
    configName = 'firebase.test.json',
    environment = SEEDED_PROVIDER_ENVIRONMENT,
  }: EmulatorOptions = {},
): Promise<Result> {
  requireProgram('firebase', 'install it with `npm install --global firebase-tools`');
  requireProgram('java', 'the Firestore emulator needs a Java runtime');
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(port, `the ${name} emulator`);
  }
  await bundleFunctions(path.join(DEV_DIRECTORY, 'functions'), 'index.ts');

  const logDescriptor = openSync(EMULATOR_LOG_PATH, 'w');
  const emulators = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--config=${configName}`,
      `--project=${PROJECT_ID}`,
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        ...environment,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
      stdio: ['ignore', logDescriptor, logDescriptor],
      // In its own process group the CLI gets one SIGINT, from here; a second would orphan Java.
      detached: true,
    },
  );
  const exit = once(emulators, 'exit');
  const requestStop = (): void => {
    if (!emulators.killed) emulators.kill('SIGINT');
  };
  // An uncaught exception, such as a closed stdout, skips the `finally` below.
  process.once('exit', requestStop);
  const stop = async (): Promise<void> => {
    requestStop();
    await exit;
  };
  const stopAndExit = (): void => void stop().then(() => process.exit(130));
  for (const signal of STOP_SIGNALS) process.on(signal, stopAndExit);

  try {
    await waitUntilReady(emulators);
    connectAdminToEmulators();
    return await run();
  } finally {
    await stop();
    for (const signal of STOP_SIGNALS) process.off(signal, stopAndExit);
  }
}

/**
 * The emulator starts a process for the first call of each function and for each concurrent call,
 * which takes seconds. A request without a body starts one and is rejected before the handler runs.
 */
export async function warmFunctions(): Promise<void> {
  const concurrentNames = ['getFeeds', 'getFeeds', 'sendHeartbeat'];
  await Promise.all(
    [...Object.keys(CALLABLE_REQUEST_SCHEMAS), ...concurrentNames].map((name) =>
      fetch(getFunctionUrl(name)),
    ),
  );
}
