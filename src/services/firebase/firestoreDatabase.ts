import { profileSchema } from '@rafters/domain/account/accountContent';
import { deviceSchema } from '@rafters/domain/account/devices';
import { entitlementSchema } from '@rafters/domain/account/entitlement';
import { followSchema } from '@rafters/domain/account/follows';
import { messageSchema } from '@rafters/domain/account/messages';
import {
  DEFAULT_ROTATION_SETTINGS,
  rotationSettingsSchema,
} from '@rafters/domain/account/rotationSettings';
import { displayReportSchema, remoteSchema } from '@rafters/domain/remote/remote';
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import type { AccountDatabase } from '../database';
import { watchCollection, watchDocument } from './watchSnapshots';

const MERGE = { merge: true };

export function createFirestoreDatabase(firestore: Firestore, uid: string): AccountDatabase {
  const user = doc(firestore, 'users', uid);
  const rotation = doc(user, 'settings', 'rotation');
  const follows = collection(user, 'follows');
  const messages = collection(user, 'messages');
  const devices = collection(user, 'devices');
  const remotes = collection(user, 'remotes');

  return {
    watchProfile: (observer) => watchDocument(user, profileSchema, observer),
    watchRotation: ({ next, error }) =>
      watchDocument(rotation, rotationSettingsSchema, {
        next: (settings) => next(settings ?? DEFAULT_ROTATION_SETTINGS),
        error,
      }),
    watchFollows: (observer) => watchCollection(follows, followSchema, observer),
    watchMessages: (observer) => watchCollection(messages, messageSchema, observer),
    watchEntitlement: (observer) =>
      watchDocument(doc(firestore, 'entitlements', uid), entitlementSchema, observer),
    watchDevices: (observer) => watchCollection(devices, deviceSchema, observer),
    watchDevice: (deviceId, observer) =>
      watchDocument(doc(devices, deviceId), deviceSchema, observer),
    watchRemote: (deviceId, observer) =>
      watchDocument(doc(remotes, deviceId), remoteSchema, observer),
    watchReport: (deviceId, observer) =>
      watchDocument(doc(user, 'reports', deviceId), displayReportSchema, observer),

    saveProfile: (profile) => setDoc(user, profile, MERGE),
    saveRotation: (changes) =>
      setDoc(rotation, { ...changes, updatedAt: serverTimestamp() }, MERGE),
    addFollow: ({ id, ...follow }) =>
      setDoc(doc(follows, id), { ...follow, createdAt: serverTimestamp() }),
    deleteFollow: (followId) => deleteDoc(doc(follows, followId)),
    createMessageId: () => doc(messages).id,
    saveMessage: ({ id, ...message }) =>
      setDoc(doc(messages, id), { ...message, updatedAt: serverTimestamp() }),
    deleteMessage: (messageId) => deleteDoc(doc(messages, messageId)),
    saveDevice: (deviceId, changes) => updateDoc(doc(devices, deviceId), changes),
    setWatching: (deviceId, isWatching) =>
      setDoc(doc(remotes, deviceId), { watchedAt: isWatching ? serverTimestamp() : null }, MERGE),
    sendCommand: (deviceId, action) =>
      setDoc(
        doc(remotes, deviceId),
        { command: { ...action, id: doc(remotes).id, issuedAt: serverTimestamp() } },
        MERGE,
      ),
  };
}
