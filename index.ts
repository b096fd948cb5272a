import { getReactNativePersistence } from 'firebase/auth';

import { registerApp } from '@/registerApp';
import { disconnectedBilling } from '@/services/billing';
import { createFirebaseServices, initializeFirebase } from '@/services/firebase/firebaseServices';
import { unavailablePush } from '@/services/push';
import { secureStorage } from '@/services/secureStorage';
import { watchNetwork } from '@/store/connectionStore';

const firebase = initializeFirebase(
  {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  },
  getReactNativePersistence(secureStorage),
);

registerApp({
  ...createFirebaseServices(firebase, secureStorage),
  identity: { providers: [], requestToken: () => Promise.resolve(null) },
  billing: disconnectedBilling,
  push: unavailablePush,
  watchNetwork,
});
