import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_SOURCES } from '@/constants/fonts';
import { useServices } from '@/hooks/useServices';
import { clearCache } from '@/services/deviceCache';
import { resetClock } from '@/services/serverClock';
import { syncSession, useSessionStore } from '@/store/sessionStore';

import { AccountConnections } from './AccountConnections';
import { AccountLoading } from './AccountLoading';
import { AccountProvider } from './AccountProvider';
import { GuardedStack } from './GuardedStack';
import { PendingApproval } from './PendingApproval';
import { SystemChrome } from './SystemChrome';
import { useAccess } from './useAccess';

/** The root layout. The splash screen stays until the fonts and the saved session have loaded. */
export function AppShell(): ReactElement {
  const services = useServices();
  const [hasFonts, fontError] = useFonts(FONT_SOURCES);
  const session = useSessionStore((state) => state.session);
  const access = useAccess();
  const isReady = (hasFonts || fontError !== null) && session !== undefined;

  useEffect(() => services.watchNetwork(), [services]);
  useEffect(() => syncSession(services), [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  // React has run the children's clean-ups by now, so no store writes to the cache after this.
  useEffect(() => {
    if (session !== null) return;
    resetClock();
    void clearCache();
  }, [session]);

  return (
    <GestureHandlerRootView>
      <AccountProvider session={session ?? null}>
        {session && <AccountConnections />}
        {isReady && (
          <>
            {access === 'checking' ? <AccountLoading /> : <GuardedStack access={access} />}
            <PendingApproval access={access} />
            <SystemChrome />
          </>
        )}
        <ToastHost />
      </AccountProvider>
    </GestureHandlerRootView>
  );
}
