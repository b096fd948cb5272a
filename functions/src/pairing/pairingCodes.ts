import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import type { DevicePlatform } from '@rafters/domain/account/devices';
import {
  PAIRING_CODE_ALPHABET,
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_LIFETIME_MS,
  PAIRING_POLL_INTERVAL_MS,
} from '@rafters/domain/account/pairingCode';
import {
  type CallableResponses,
  MAX_DEVICE_COUNT,
  type ParsedCallableRequest,
} from '@rafters/domain/api/callables';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import type { Client, Owner } from '../callables/callers';
import { Refusal } from '../callables/refusal';
import { getPrivateCollection, getUserCollection, hashText } from '../database';
import { enforceRateLimit } from '../limits/rateLimits';
import { getDeviceReference, isRevoked } from './devices';

const MIN_COLLECTION_MS = 3 * PAIRING_POLL_INTERVAL_MS;

/** `pairingCodes/{code}`. A TTL policy on `expiresAt` deletes it, typically within a day. */
interface PairingCodeDocument {
  deviceId: string;
  platform: DevicePlatform;
  pollSecretHash: string;
  expiresAt: Timestamp;
  /** The account that approved the code; null while it is pending. */
  uid: string | null;
}

function generateCode(): string {
  return Array.from({ length: PAIRING_CODE_LENGTH }, () =>
    PAIRING_CODE_ALPHABET.charAt(randomInt(PAIRING_CODE_ALPHABET.length)),
  ).join('');
}

function isExpired(pairing: PairingCodeDocument): boolean {
  return pairing.expiresAt.toMillis() <= Date.now();
}

export async function createPairingCode(
  { platform }: ParsedCallableRequest<'createPairingCode'>,
  client: Client,
): Promise<CallableResponses['createPairingCode']> {
  await enforceRateLimit('pairingCodes', client);
  const code = generateCode();
  const deviceId = randomUUID();
  const pollSecret = randomBytes(32).toString('base64url');
  const serverTime = Date.now();
  const expiresAt = serverTime + PAIRING_CODE_LIFETIME_MS;
  const pairing: PairingCodeDocument = {
    deviceId,
    platform,
    pollSecretHash: hashText(pollSecret),
    expiresAt: Timestamp.fromMillis(expiresAt),
    uid: null,
  };
  // `create` fails on a collision rather than taking over another display's code.
  await getPrivateCollection('pairingCodes').doc(code).create(pairing);
  return { code, deviceId, pollSecret, expiresAt, serverTime };
}

/** A wrong `pollSecret` gets the same answer as a code that does not exist. */
export async function pollPairingCode({
  code,
  pollSecret,
}: ParsedCallableRequest<'pollPairingCode'>): Promise<CallableResponses['pollPairingCode']> {
  const snapshot = await getPrivateCollection('pairingCodes').doc(code).get();
  const pairing = snapshot.data() as PairingCodeDocument | undefined;
  if (pairing?.pollSecretHash !== hashText(pollSecret) || isExpired(pairing)) {
    return { status: 'expired' };
  }
  const { uid, deviceId } = pairing;
  if (uid === null) return { status: 'pending' };

  // A lost response can be retried only until the device shows that it has its token.
  const device = await getDeviceReference({ uid, deviceId }).get();
  if (isRevoked(device) || device.get('lastSeenAt') !== null) return { status: 'expired' };
  return { status: 'approved', token: await getAuth().createCustomToken(uid, { deviceId }) };
}

export async function approvePairingCode(
  { code, name }: ParsedCallableRequest<'approvePairingCode'>,
  { uid }: Owner,
): Promise<CallableResponses['approvePairingCode']> {
  await enforceRateLimit('approvalAttempts', { uid });
  return getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getPrivateCollection('pairingCodes').doc(code));
    const pairing = snapshot.data() as PairingCodeDocument | undefined;
    if (!pairing) throw new Refusal('code-not-found', `Code "${code}" does not exist`);
    if (pairing.uid !== null) throw new Refusal('code-used', `Code "${code}" is already approved`);
    if (isExpired(pairing)) throw new Refusal('code-expired', `Code "${code}" has expired`);

    const devices = await transaction.get(
      getUserCollection(uid, 'devices').where('revoked', '==', false),
    );
    if (devices.size >= MAX_DEVICE_COUNT) {
      throw new Refusal('limit-reached', `The account has ${MAX_DEVICE_COUNT} devices`);
    }

    const { deviceId, platform } = pairing;
    // An approval in the code's last seconds must still leave the display time to collect it.
    const expiresAt = Math.max(pairing.expiresAt.toMillis(), Date.now() + MIN_COLLECTION_MS);
    transaction.update(snapshot.ref, { uid, expiresAt: Timestamp.fromMillis(expiresAt) });
    transaction.create(getDeviceReference({ uid, deviceId }), {
      name,
      platform,
      revoked: false,
      lastSeenAt: null,
      createdAt: FieldValue.serverTimestamp(),
    });
    return { deviceId };
  });
}
