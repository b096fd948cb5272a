import '@expo/metro-runtime';

import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

// The routes are loaded here because Expo rejects a router root outside the project root, which
// src/app is for the dev entry.
const routes = require.context('./app', true, /\.tsx?$/);

/** `overlay` is drawn over the app, for a service that has an interface of its own. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  void SplashScreen.preventAutoHideAsync();
  // By default NetInfo polls a Google address. Our own requests show whether the backend is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  registerRootComponent(function Root() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
        {overlay}
      </ServicesContext>
    );
  });
}
