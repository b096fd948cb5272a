import { createFunctions } from '@rafters/functions/createFunctions';

import { createDevProviders } from '../seed/devProviders';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';

// An offset rather than an instant, so that every functions process has the same running clock.
const feedClockOffsetMs = Number(process.env.FEED_CLOCK_OFFSET_MS ?? 0);

function getFeedNowMs(): number {
  return Date.now() + feedClockOffsetMs;
}

module.exports = createFunctions({
  providers: createDevProviders(getFeedNowMs),
  receiptVerifier: fakeReceiptVerifier,
  getFeedNowMs,
});
