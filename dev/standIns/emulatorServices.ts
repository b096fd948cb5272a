import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { Platform } from 'react-native';

import { createFirebaseServices, initializeFirebase } from '@/services/firebase/firebaseServices';
import { secureStorage } from '@/services/secureStorage';

import { emulators } from '../../firebase.dev.json';

const FIREBASE_OPTIONS = { projectId: 'demo-rafters', apiKey: 'demo-key' };

/** The emulators run beside the dev server, so its host also works from a real phone. */
function getDevServerHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
}

export function createEmulatorServices(): ReturnType<typeof createFirebaseServices> {
  // A browser has no keychain.
  const isBrowser = Platform.OS === 'web';
  const firebase = initializeFirebase(
    FIREBASE_OPTIONS,
    isBrowser ? browserLocalPersistence : getReactNativePersistence(secureStorage),
  );
  const host = getDevServerHost();
  connectAuthEmulator(firebase.auth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, emulators.firestore.port);
  const functionsUrl = `http://${host}:${emulators.functions.port}/${FIREBASE_OPTIONS.projectId}/us-central1`;
  return createFirebaseServices(
    { ...firebase, functionsUrl },
    isBrowser ? AsyncStorage : secureStorage,
  );
}
