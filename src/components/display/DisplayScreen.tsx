import { DEFAULT_DISPLAY_PREFERENCES } from '@rafters/domain/account/devices';
import type { SlideLayout } from '@rafters/domain/slides/layout';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ContentGate } from '@/components/session/ContentGate';
import { SlideLayoutContext } from '@/components/slides/shared/slideEnvironment';
import { useKeepAwakeWhileVisible } from '@/hooks/display/useKeepAwakeWhileVisible';
import { useViewportLayout } from '@/hooks/display/useViewportLayout';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { ThemeOverrideContext } from '@/hooks/useTheme';
import { DisplayConnection } from '@/store/displayConnection';
import { recordAccessEnd } from '@/store/sessionStore';

import { DisplayNotice } from './DisplayNotice';
import { DisplayPlayer } from './DisplayPlayer';

const LOADING_NOTICE = <DisplayNotice kind="loading" />;

export function DisplayScreen(): ReactElement {
  const { deviceId } = useAccount().session;
  const layout = useViewportLayout();
  useKeepAwakeWhileVisible();
  return (
    <View style={styles.screen} testID="display-screen">
      <ThemeOverrideContext value="dark">
        <SlideLayoutContext value={layout}>
          {deviceId === null ? (
            <ContentGate fallback={LOADING_NOTICE}>
              <DisplayPlayer layout={layout} preferences={DEFAULT_DISPLAY_PREFERENCES} />
            </ContentGate>
          ) : (
            <PairedDisplay deviceId={deviceId} layout={layout} />
          )}
        </SlideLayoutContext>
      </ThemeOverrideContext>
    </View>
  );
}

function PairedDisplay({
  deviceId,
  layout,
}: {
  deviceId: string;
  layout: SlideLayout;
}): ReactElement {
  const { auth, backend } = useServices();
  const { database } = useAccount();
  const connection = useMemo(
    () =>
      new DisplayConnection({
        backend,
        database,
        deviceId,
        onAccessEnded: (status) => {
          recordAccessEnd(status);
          void auth.signOut();
        },
      }),
    [auth, backend, database, deviceId],
  );
  useEffect(() => connection.start(), [connection]);

  // Playing before the preferences are known could show a hidden kind or an undelayed score.
  const preferences = useStore(connection.preferences);
  if (!preferences) return LOADING_NOTICE;
  return (
    <ContentGate fallback={LOADING_NOTICE}>
      <DisplayPlayer layout={layout} preferences={preferences} connection={connection} />
    </ContentGate>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: '#000000' } });
