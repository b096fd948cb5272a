import type { CallableName } from '@rafters/domain/api/callables';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { runWith } from 'firebase-functions/v1';

import { createAppleSignInRelay } from './accounts/appleSignInRelay';
import { deleteAccount, deleteAccountData } from './accounts/deleteAccount';
import {
  allowAnyClient,
  requireDisplay,
  requireEntitledOwner,
  requireOwner,
  requireViewer,
} from './callables/callers';
import { createCallable } from './callables/createCallable';
import { submitReceipt } from './entitlements/receipts';
import type { ReceiptVerifier } from './entitlements/receiptVerifier';
import { FeedCache } from './feeds/cache/feedCache';
import { createFirestoreFeedStore } from './feeds/cache/firestoreFeedStore';
import { FEED_DEFINITIONS } from './feeds/feedDefinitions';
import { getFeeds } from './feeds/getFeeds';
import { addSymbol, addZip, lookUpZip } from './follows/checkedFollows';
import { reserveQuota } from './limits/rateLimits';
import { revokeDevice } from './pairing/devices';
import { sendHeartbeat } from './pairing/heartbeat';
import { approvePairingCode, createPairingCode, pollPairingCode } from './pairing/pairingCodes';
import type { Providers } from './providers/providers';

export interface ServerServices {
  providers: Partial<Providers>;
  receiptVerifier: ReceiptVerifier;
  /** The clock of the feeds alone. Pairing, heartbeats and entitlements use the system time. */
  getFeedNowMs: () => number;
}

type Callables = Record<CallableName, HttpsFunction>;
type Functions = Callables & { appleSignInRelay: HttpsFunction; onUserDeleted: unknown };

function createCallables({ providers, receiptVerifier, getFeedNowMs }: ServerServices): Callables {
  const cache = new FeedCache({
    store: createFirestoreFeedStore(getFirestore()),
    definitions: FEED_DEFINITIONS,
    providers,
    getNowMs: getFeedNowMs,
  });
  return {
    createPairingCode: createCallable('createPairingCode', allowAnyClient, createPairingCode),
    pollPairingCode: createCallable('pollPairingCode', allowAnyClient, pollPairingCode),
    approvePairingCode: createCallable(
      'approvePairingCode',
      requireEntitledOwner,
      approvePairingCode,
    ),
    sendHeartbeat: createCallable('sendHeartbeat', requireDisplay, (request, display) =>
      sendHeartbeat(request, display, receiptVerifier),
    ),
    revokeDevice: createCallable('revokeDevice', requireOwner, ({ deviceId }, { uid }) =>
      revokeDevice({ uid, deviceId }),
    ),
    getFeeds: createCallable('getFeeds', requireViewer, (request, { uid }) =>
      getFeeds(request, {
        cache,
        getNowMs: getFeedNowMs,
        reserveMisses: (missCount) => reserveQuota('uncachedFeeds', { uid }, missCount),
      }),
    ),
    lookUpZip: createCallable('lookUpZip', requireEntitledOwner, ({ zip }, { uid }) =>
      lookUpZip(uid, zip, cache),
    ),
    addZip: createCallable('addZip', requireEntitledOwner, ({ zip }, { uid }) =>
      addZip(uid, zip, cache),
    ),
    addSymbol: createCallable('addSymbol', requireEntitledOwner, ({ symbol }, { uid }) =>
      addSymbol(uid, symbol, cache),
    ),
    submitReceipt: createCallable('submitReceipt', requireOwner, ({ receipt }, { uid }) =>
      submitReceipt(uid, receipt, receiptVerifier),
    ),
    deleteAccount: createCallable('deleteAccount', requireOwner, (_request, owner) =>
      deleteAccount(owner),
    ),
  };
}

/** Call once per process. An entry point exports each result under its name. */
export function createFunctions(services: ServerServices): Functions {
  initializeApp();
  // Parsing the largest provider response needs more than the default 256 MiB.
  setGlobalOptions({ memory: '512MiB', maxInstances: 100 });
  return {
    ...createCallables(services),
    appleSignInRelay: createAppleSignInRelay(),
    // Only first-generation functions have Auth triggers. `failurePolicy` retries a failed run.
    onUserDeleted: runWith({ failurePolicy: true })
      .auth.user()
      .onDelete((user) => deleteAccountData(user.uid)),
  };
}
