import { AppState } from 'react-native';

import type { AccountDatabase } from '@/services/database';
import { restoreClock } from '@/services/serverClock';
import type { Services } from '@/services/services';

import { useConnectionStore } from './connectionStore';
import { syncContent } from './contentStore';
import { FeedPoller } from './feeds/feedPoller';

export interface Session {
  uid: string;
  email: string | null;
  /** Set on a paired display; null for the owner. */
  deviceId: string | null;
}

/** The signed-in account's connections. */
export interface Account {
  session: Session;
  database: AccountDatabase;
  feedPoller: FeedPoller;
}

export function createAccount(services: Services, session: Session): Account {
  return {
    session,
    database: services.openDatabase(session.uid),
    feedPoller: new FeedPoller(services.backend),
  };
}

/** Keeps the content and feed stores current until the result is called, which empties them. */
export function connectAccount({ session, database, feedPoller }: Account): () => void {
  void restoreClock();
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') feedPoller.refresh();
  });
  const stopFunctions = [
    syncContent(database, session.uid, session.deviceId === null),
    feedPoller.start(),
    useConnectionStore.subscribe((state, previous) => {
      if (state.hasNetwork && !previous.hasNetwork) feedPoller.refresh();
    }),
  ];
  return () => {
    appStateSubscription.remove();
    for (const stop of stopFunctions) stop();
  };
}
