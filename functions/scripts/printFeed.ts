import { parseArgs } from 'node:util';

import { createLocalFeedCache } from '../src/feeds/localFeedCache';
import { createHttpProviders } from '../src/providers/providers';
import { parseTimeOption, runCommand } from './runCommand';

async function printFeed(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { now: { type: 'string' } },
    allowPositionals: true,
  });
  const [key] = positionals;
  if (!key) throw new Error('Usage: npm run -s feed -- KEY [--now ISO_TIME]');
  const nowMs = values.now ? parseTimeOption('--now', values.now) : Date.now();

  const { data } = await createLocalFeedCache(
    createHttpProviders(process.env),
    () => nowMs,
  ).readFeed(key);
  console.log(JSON.stringify(data, null, 2));
}

runCommand(printFeed);
