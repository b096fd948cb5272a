import type { FeedDataByKey } from '@rafters/domain/feeds/feedKey';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AccountProvider } from '@/components/session/AccountProvider';
import { ContentGate } from '@/components/session/ContentGate';
import { ToastHost } from '@/components/ui/ToastHost';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

import { type ContentOptions, createContent } from '../../dev/seed/createContent';
import { createFakeBackend, type FakeHandlers } from '../fakes/fakeBackend';
import { createFakeDatabase, type FakeRecords } from '../fakes/fakeDatabase';

export interface RenderScreenOptions extends ContentOptions {
  feeds?: FeedDataByKey;
  handlers?: FakeHandlers;
  records?: Partial<FakeRecords>;
  /** Signs in as this display instead of as the owner. */
  deviceId?: string;
  /** Starts with the backend and the database unreachable. */
  isOffline?: boolean;
}

/** Advances the fake timers that `renderRouter` installs, and renders the result. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders `screen` as the only route of a signed-in account, on fake services and fake timers. */
export async function renderScreen(
  screen: ReactElement,
  { feeds, handlers, records, deviceId, isOffline = false, ...content }: RenderScreenOptions = {},
) {
  const backend = Object.assign(createFakeBackend(feeds, handlers), { isReachable: !isOffline });
  const database = createFakeDatabase({
    ...createContent(content),
    isReachable: !isOffline,
    ...records,
  });
  const signOut = jest.fn(() => Promise.resolve());
  const services = {
    backend,
    openDatabase: () => database,
    auth: { signOut },
  } as unknown as Services;
  const session = { uid: 'owner', email: 'owner@example.com', deviceId: deviceId ?? null };

  const view = renderRouter({
    index: () => (
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <AccountProvider session={session}>
            <ContentGate fallback={<View />}>{screen}</ContentGate>
            <ToastHost />
          </AccountProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    ),
    '[...path]': () => null,
  });
  await advanceTime(1);
  return { backend, database, signOut, view };
}
