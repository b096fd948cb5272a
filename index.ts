import { getReactNativePersistence } from 'firebase/auth';

import { registerApp } from '@/registerApp';
import { disconnectedBilling } from '@/services/billing';
import { readFirebaseOptions, readOAuthSettings } from '@/services/buildSettings';
import { createFirebaseServices, initializeFirebase } from '@/services/firebase/firebaseServices';
import { createOAuthIdentity } from '@/services/oauth/oauthIdentity';
import { unavailablePush } from '@/services/push';
import { secureStorage } from '@/services/secureStorage';
import { watchNetwork } from '@/store/connectionStore';

const firebase = initializeFirebase(
  readFirebaseOptions(),
  getReactNativePersistence(secureStorage),
);

registerApp({
  ...createFirebaseServices(firebase, secureStorage),
  identity: createOAuthIdentity(readOAuthSettings()),
  billing: disconnectedBilling,
  push: unavailablePush,
  watchNetwork,
});
