import { isEntitled } from '@rafters/domain/account/entitlement';
import { SECOND_MS } from '@rafters/domain/time/durations';
import type { CallableRequest } from 'firebase-functions/https';

import { readEntitlement } from '../entitlements/entitlementRecords';
import { type DeviceKey, isDeviceActive } from '../pairing/devices';
import { Refusal } from './refusal';

type Request = CallableRequest<unknown>;

export interface Client {
  address: string;
}

export interface Owner {
  uid: string;
  signedInAt: number;
}

/** Keep equal to the list in firestore.rules. */
const OWNER_SIGN_IN_PROVIDERS = ['password', 'google.com', 'apple.com'];

function requireSession({ auth }: Request): NonNullable<Request['auth']> {
  if (!auth) throw new Refusal('signed-out', 'The request has no ID token');
  return auth;
}

async function requireEntitlement(uid: string): Promise<void> {
  if (!isEntitled(await readEntitlement(uid), Date.now())) {
    throw new Refusal('not-entitled', 'The account has no active entitlement');
  }
}

export function allowAnyClient({ rawRequest }: Request): Client {
  // A client can send this header itself, but Google's front end appends the last entry.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return { address: forwardedAddress ?? rawRequest.ip ?? 'unknown' };
}

/**
 * A display shares its owner's uid and can shed its `deviceId` claim through the Auth API, so the
 * owner is recognised by how the session was signed in, not only by the absence of that claim.
 */
export function requireOwner(request: Request): Owner {
  const { uid, token } = requireSession(request);
  if ('deviceId' in token || !OWNER_SIGN_IN_PROVIDERS.includes(token.firebase.sign_in_provider)) {
    throw new Refusal('forbidden', "The ID token is not an owner's");
  }
  return { uid, signedInAt: token.auth_time * SECOND_MS };
}

export async function requireEntitledOwner(request: Request): Promise<Owner> {
  const owner = requireOwner(request);
  await requireEntitlement(owner.uid);
  return owner;
}

/** Accepts a revoked display too. */
export function requireDisplay(request: Request): DeviceKey {
  const { uid, token } = requireSession(request);
  const deviceId: unknown = token.deviceId;
  if (typeof deviceId !== 'string') {
    throw new Refusal('forbidden', 'The ID token has no deviceId claim');
  }
  return { uid, deviceId };
}

/** Accepts the owner or an unrevoked display of an entitled account. */
export async function requireViewer(request: Request): Promise<{ uid: string }> {
  if (!('deviceId' in requireSession(request).token)) return requireEntitledOwner(request);

  const display = requireDisplay(request);
  const [isActive] = await Promise.all([isDeviceActive(display), requireEntitlement(display.uid)]);
  if (!isActive) throw new Refusal('device-revoked', `Device "${display.deviceId}" is revoked`);
  return display;
}
