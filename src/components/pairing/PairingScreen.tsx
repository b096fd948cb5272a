import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { SlideLayoutContext } from '@/components/slides/shared/slideEnvironment';
import { useKeepAwakeWhileVisible } from '@/hooks/display/useKeepAwakeWhileVisible';
import { useViewportLayout } from '@/hooks/display/useViewportLayout';
import { ThemeOverrideContext } from '@/hooks/useTheme';
import { clearUnpairReason, useSessionStore } from '@/store/sessionStore';

import { PairingButton } from './PairingButton';
import { PairingLayout } from './PairingLayout';
import { usePairing } from './usePairing';

function returnToSignIn(): void {
  // The guard of Sign-in opens with this change, which renders before the router handles the action.
  clearUnpairReason();
  router.dismissTo('/sign-in');
}

/** Code sign-in. */
export function PairingScreen(): ReactElement {
  useKeepAwakeWhileVisible();
  const layout = useViewportLayout();
  const unpairReason = useSessionStore((state) => state.unpairReason);
  const { retry, ...state } = usePairing();

  const actions = (
    <>
      {state.problem && (
        <PairingButton label="Try again" icon="refresh" hasTVPreferredFocus onPress={retry} />
      )}
      {!Platform.isTV && (
        <PairingButton label="Sign in instead" icon="person-outline" onPress={returnToSignIn} />
      )}
    </>
  );
  return (
    <ThemeOverrideContext value="dark">
      <SlideLayoutContext value={layout}>
        <PairingLayout {...state} unpairReason={unpairReason} actions={actions} />
      </SlideLayoutContext>
    </ThemeOverrideContext>
  );
}
