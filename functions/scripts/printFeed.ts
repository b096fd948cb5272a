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

  // Every source of a feed logs its own failure. The warnings are held back so that a failed
  // command prints one line.
  const warnings: string[] = [];
  console.warn = (warning: string) => warnings.push(warning.replace(/\s+/g, ' '));

  const cache = createLocalFeedCache(createHttpProviders(process.env), () => nowMs);
  const { data } = await cache.readFeed(key).catch((error: Error) => {
    throw new Error([error.message, ...warnings.slice(0, 1)].join('. '));
  });
  for (const warning of warnings) console.error(warning);
  console.log(JSON.stringify(data, null, 2));
}

runCommand(printFeed);
