import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';

import type { KeyValueStorage } from '../secureStorage';
import type { Services } from '../services';
import { createFirebaseAuth } from './firebaseAuth';
import { createFirebaseBackend } from './firebaseBackend';
import { createFirestoreDatabase } from './firestoreDatabase';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  /** The origin and path under which each function answers by its name. */
  functionsUrl: string;
}

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functionsUrl: `https://us-central1-${options.projectId}.cloudfunctions.net`,
  };
}

export function createFirebaseServices(
  { auth, firestore, functionsUrl }: FirebaseClients,
  storage: KeyValueStorage,
): Pick<Services, 'auth' | 'backend' | 'openDatabase' | 'storage'> {
  return {
    auth: createFirebaseAuth(auth, storage),
    backend: createFirebaseBackend(functionsUrl, async () => {
      await auth.authStateReady();
      return auth.currentUser?.getIdToken();
    }),
    openDatabase: (uid) => createFirestoreDatabase(firestore, uid),
    storage,
  };
}
