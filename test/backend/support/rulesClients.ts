import { randomUUID } from 'node:crypto';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
  type TokenOptions,
} from '@firebase/rules-unit-testing';
import { writeEntitlement } from '@rafters/functions/entitlements/entitlementRecords';
import { setLogLevel } from 'firebase/firestore';
import { getFirestore } from 'firebase-admin/firestore';

import { connectAdminToEmulators, PROJECT_ID } from '../../../dev/harness/emulatorAdmin';

export type ClientFirestore = ReturnType<RulesTestContext['firestore']>;

export const DEVICE_ID = 'tv';
export const OWNER_TOKEN: TokenOptions = { firebase: { sign_in_provider: 'password' } };

/** Registers the hooks for a file of rules tests, and returns a factory of clients. */
export function setUpRulesClients() {
  let environment: RulesTestEnvironment;
  beforeAll(async () => {
    connectAdminToEmulators();
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
  });
  afterAll(() => environment.cleanup());

  return (uid: string | null, token?: TokenOptions): ClientFirestore =>
    (uid === null
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(uid, token)
    ).firestore();
}

/** Returns the uid of a new account with an entitlement and the device `DEVICE_ID`. */
export async function seedAccount({
  active = true,
  expiresAt = null as number | null,
  revoked = false,
} = {}) {
  const uid = randomUUID();
  await writeEntitlement(uid, { active, expiresAt, source: 'operator' });
  await getFirestore()
    .doc(`users/${uid}/devices/${DEVICE_ID}`)
    .set({ name: 'Bar', platform: 'tv', revoked, lastSeenAt: null });
  return uid;
}

/** Resolves to false when the rules deny `operation`, and rejects on any other failure. */
export async function isAllowed(operation: Promise<unknown>) {
  try {
    await operation;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}
