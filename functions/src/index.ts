import { createFunctions } from './createFunctions';
import { rejectingReceiptVerifier } from './entitlements/receiptVerifier';
import { createHttpProviders } from './providers/providers';

module.exports = createFunctions({
  providers: createHttpProviders(process.env),
  receiptVerifier: rejectingReceiptVerifier,
  getFeedNowMs: Date.now,
});
