import { randomUUID } from 'node:crypto';

import type { Device } from '@rafters/domain/account/devices';
import { DAY_MS } from '@rafters/domain/time/durations';
import { getUserCollection, getUserReference } from '@rafters/functions/database';
import { writeEntitlement } from '@rafters/functions/entitlements/entitlementRecords';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import type { Credentials } from '../../harness/emulatorClient';
import { type ContentOptions, createContent } from '../createContent';

export const TEST_PASSWORD = 'rafters-dev';

export interface AccountOptions extends ContentOptions {
  /** Defaults to a new address. */
  email?: string;
  /** Defaults to true. Without an entitlement the account has never subscribed. */
  isEntitled?: boolean;
  /** Device documents that no display is signed in as. Ids default to `device-0`, `device-1`, … */
  devices?: (Partial<Device> & { name: string })[];
}

export interface Account extends Credentials {
  uid: string;
}

async function writeContent(uid: string, options: AccountOptions): Promise<void> {
  const { profile, rotation, follows, messages } = createContent(options);
  const now = FieldValue.serverTimestamp();
  const batch = getFirestore().batch();
  batch.set(getUserReference(uid), profile);
  batch.set(getUserCollection(uid, 'settings').doc('rotation'), { ...rotation, updatedAt: now });
  for (const { id, ...follow } of follows) {
    batch.set(getUserCollection(uid, 'follows').doc(id), { ...follow, createdAt: now });
  }
  for (const { id, ...message } of messages) {
    batch.set(getUserCollection(uid, 'messages').doc(id), { ...message, updatedAt: now });
  }
  options.devices?.forEach(({ id, lastSeenAt = Date.now(), ...device }, index) => {
    batch.set(getUserCollection(uid, 'devices').doc(id ?? `device-${index}`), {
      platform: 'tv',
      revoked: false,
      ...device,
      lastSeenAt: lastSeenAt === null ? null : Timestamp.fromMillis(lastSeenAt),
      createdAt: now,
    });
  });
  await batch.commit();
}

/** Creates a user and its documents on the emulators. */
export async function createAccount(options: AccountOptions = {}): Promise<Account> {
  const { email = `owner-${randomUUID().slice(0, 8)}@example.com`, isEntitled = true } = options;
  const { uid } = await getAuth().createUser({ email, password: TEST_PASSWORD });
  await writeContent(uid, options);
  if (isEntitled) {
    const expiresAt = Date.now() + 30 * DAY_MS;
    await writeEntitlement(uid, { active: true, expiresAt, source: 'fake-store' });
  }
  return { uid, email, password: TEST_PASSWORD };
}
