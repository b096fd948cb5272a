import { parseArgs } from 'node:util';

import { createLocalFeedCache } from '../src/feeds/localFeedCache';
import { createHttpProviders } from '../src/providers/providers';

async function printFeed(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { now: { type: 'string' } },
    allowPositionals: true,
  });
  const [key] = positionals;
  if (!key) throw new Error('Usage: npm run -s feed -- KEY [--now ISO_TIME]');
  const nowMs = values.now ? Date.parse(values.now) : Date.now();
  if (Number.isNaN(nowMs)) throw new Error(`--now must be an ISO 8601 time, got "${values.now}"`);

  const { data } = await createLocalFeedCache(
    createHttpProviders(process.env),
    () => nowMs,
  ).readFeed(key);
  console.log(JSON.stringify(data, null, 2));
}

printFeed().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
