import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { parseTimeOption, runCommand } from '@rafters/functions/scripts/runCommand';

import { EMULATOR_LOG_PATH, warmFunctions, withEmulators } from '../harness/emulators';
import { requireFreePort } from '../harness/prerequisites';
import { createAccount } from '../seed/accounts/createAccount';
import { EMPTY_ACCOUNT, getFurnishedAccount } from '../seed/accounts/testLogins';
import { EXPO_ENVIRONMENT } from './expo';
import { DEV_DIRECTORY } from './paths';
import { runProgram } from './runProgram';

const EXPO_PORT = 8081;

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

async function seedAndStartExpo(feedNowMs: number): Promise<void> {
  const [furnished, empty] = await Promise.all([
    createAccount(getFurnishedAccount(feedNowMs)),
    createAccount(EMPTY_ACCOUNT),
    warmFunctions(),
  ]);
  const lanAddress = findLanAddress();
  const phoneInstructions = lanAddress
    ? `on this Wi-Fi, open exp://${lanAddress}:${EXPO_PORT} in Expo Go, or scan the QR code below`
    : 'connect this computer to a network, then start again';
  console.log(`
Rafters is running. Ctrl-C stops everything.

  Phone            ${phoneInstructions}
  Browser preview  http://localhost:${EXPO_PORT}
  Display          http://localhost:${EXPO_PORT}/pair, in a private window
  Server log       ${EMULATOR_LOG_PATH}

  Test logins (password: ${furnished.password})
    ${furnished.email}  subscribed, follows something of every kind
    ${empty.email}      empty, and not subscribed yet
`);
  await runProgram('expo/bin/cli', ['start', `--port=${EXPO_PORT}`], {
    cwd: DEV_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  });
}

runCommand(async () => {
  const { now } = parseArgs({ options: { now: { type: 'string' } } }).values;
  const offsetMs = now === undefined ? 0 : parseTimeOption('--now', now) - Date.now();
  await requireFreePort(EXPO_PORT, 'the Expo dev server');
  console.log('Starting the Firebase emulators, which takes about half a minute…');
  await withEmulators(() => seedAndStartExpo(Date.now() + offsetMs), {
    configName: 'firebase.dev.json',
    environment: { FEED_CLOCK_OFFSET_MS: String(offsetMs) },
  });
});
