import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';
import { Platform } from 'react-native';

import type { OAuthSettings } from './oauth/oauthIdentity';

// Expo inlines a variable only where it is written out as `process.env.EXPO_PUBLIC_NAME`.

export function readFirebaseOptions(): FirebaseOptions {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) {
    throw new Error(
      'The build needs EXPO_PUBLIC_FIREBASE_API_KEY and EXPO_PUBLIC_FIREBASE_PROJECT_ID: see .env.example',
    );
  }
  return { apiKey, projectId };
}

export function readOAuthSettings(): OAuthSettings {
  const servicesId = process.env.EXPO_PUBLIC_APPLE_SERVICES_ID;
  const relayUrl = process.env.EXPO_PUBLIC_APPLE_RELAY_URL;
  const [clientId, applicationId] =
    Platform.OS === 'ios'
      ? [process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID, Constants.expoConfig?.ios?.bundleIdentifier]
      : [process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID, Constants.expoConfig?.android?.package];
  return {
    apple: servicesId && relayUrl ? { servicesId, relayUrl } : undefined,
    google: clientId && applicationId ? { clientId, applicationId } : undefined,
  };
}
