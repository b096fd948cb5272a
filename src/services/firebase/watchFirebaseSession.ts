import { type Auth, onIdTokenChanged, type User } from 'firebase/auth';
import { z } from 'zod';

import type { Session } from '@/store/account';

import type { Unsubscribe } from '../database';
import { createSavedValue } from '../savedValue';
import type { KeyValueStorage } from '../secureStorage';

const sessionSchema = z.object({
  uid: z.string(),
  email: z.string().nullable(),
  deviceId: z.string().nullable(),
});

async function readSession(user: User): Promise<Session> {
  const { deviceId } = (await user.getIdTokenResult()).claims;
  return {
    uid: user.uid,
    email: user.email,
    deviceId: typeof deviceId === 'string' ? deviceId : null,
  };
}

/**
 * Firebase reports a stored user only after reloading it from the network, and its claims only with
 * an unexpired ID token. A saved copy of the session stands in until then, so that a display starts
 * at once. The copy grants nothing: the server checks the token of every request.
 */
export function watchFirebaseSession(
  auth: Auth,
  storage: KeyValueStorage,
  listener: (session: Session | null) => void,
): Unsubscribe {
  const savedSession = createSavedValue(storage, 'rafters.session', sessionSchema);
  let reportedJson: string | undefined;
  let isActive = true;

  /** Returns whether `session` differs from the last one reported. */
  function report(session: Session | null): boolean {
    const json = JSON.stringify(session);
    if (!isActive || json === reportedJson) return false;
    reportedJson = json;
    listener(session);
    return true;
  }

  const restored = savedSession.read().then(report);

  async function handleUser(user: User | null): Promise<void> {
    await restored;
    const session = user && (await readSession(user));
    if (user === auth.currentUser && report(session)) await savedSession.write(session);
  }

  const unsubscribe = onIdTokenChanged(auth, (user) => {
    // Offline with an expired token this rejects, and runs again after the next token refresh.
    handleUser(user).catch((error: unknown) => console.warn('Reading the session failed', error));
  });
  return () => {
    isActive = false;
    unsubscribe();
  };
}
