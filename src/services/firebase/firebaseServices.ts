import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import type { KeyValueStorage } from '../secureStorage';
import type { Services } from '../services';
import { createFirebaseAuth } from './firebaseAuth';
import { createFirebaseBackend } from './firebaseBackend';
import { createFirestoreDatabase } from './firestoreDatabase';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

export function createFirebaseServices(
  { auth, firestore, functions }: FirebaseClients,
  storage: KeyValueStorage,
): Pick<Services, 'auth' | 'backend' | 'openDatabase' | 'storage'> {
  return {
    auth: createFirebaseAuth(auth, storage),
    backend: createFirebaseBackend(functions),
    openDatabase: (uid) => createFirestoreDatabase(firestore, uid),
    storage,
  };
}
