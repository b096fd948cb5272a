import { getSlideLayout } from '@rafters/domain/slides/layout';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SlideLayoutContext } from '@/components/slides/shared/slideEnvironment';
import { Button } from '@/components/ui/Button';
import { ThemeOverrideContext } from '@/hooks/useTheme';
import { clearUnpairReason, useSessionStore } from '@/store/sessionStore';

import { PairingLayout } from './PairingLayout';
import { usePairing } from './usePairing';

function returnToSignIn(): void {
  // The guard of Sign-in opens with this change, which renders before the router handles the action.
  clearUnpairReason();
  router.dismissTo('/sign-in');
}

/** Code sign-in. */
export function PairingScreen(): ReactElement {
  useKeepAwake('pairing', { suppressDeactivateWarnings: true });
  const layout = getSlideLayout(useWindowDimensions(), useSafeAreaInsets());
  const unpairReason = useSessionStore((state) => state.unpairReason);
  const { retry, ...state } = usePairing();

  const actions = (
    <>
      {state.problem && (
        <Button
          label="Try again"
          icon="refresh"
          variant="plain"
          hasTVPreferredFocus
          onPress={retry}
        />
      )}
      {!Platform.isTV && (
        <Button
          label="Sign in instead"
          icon="person-outline"
          variant="plain"
          onPress={returnToSignIn}
        />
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
