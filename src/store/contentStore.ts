import {
  type AccountContent,
  accountContentSchema,
  profileSchema,
} from '@rafters/domain/account/accountContent';
import { getCalendars } from 'expo-localization';
import { create } from 'zustand';

import type { AccountDatabase, Observer } from '@/services/database';
import { readCache, writeCache } from '@/services/deviceCache';

interface ContentState {
  /** Null until it has come from the device cache or the server. */
  content: AccountContent | null;
}

export const useContentStore = create<ContentState>(() => ({ content: null }));

function sortByPosition<Item extends { sort: number }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.sort - second.sort);
}

export function getDeviceProfile(): AccountContent['profile'] {
  const [calendar] = getCalendars();
  return profileSchema.parse({ timeZone: calendar.timeZone, clock24h: calendar.uses24hourClock });
}

/** Keeps the store and the device cache equal to the account's content until the result is called. */
export function syncContent(database: AccountDatabase, uid: string, isOwner: boolean): () => void {
  const cacheKey = `content/${uid}`;
  let parts: Partial<AccountContent> = {};
  let isActive = true;

  function publish(nextParts: Partial<AccountContent>): void {
    parts = nextParts;
    const { profile, rotation, follows, messages } = parts;
    if (!isActive || !profile || !rotation || !follows || !messages) return;
    const content = { profile, rotation, follows, messages };
    useContentStore.setState({ content });
    void writeCache(cacheKey, content);
  }

  function observe<Value>(toParts: (value: Value) => Partial<AccountContent>): Observer<Value> {
    return { next: (value) => publish({ ...parts, ...toParts(value) }) };
  }

  void readCache(cacheKey, accountContentSchema).then((cached) => publish({ ...cached, ...parts }));

  let isFirstProfile = true;
  const subscriptions = [
    database.watchProfile(
      observe((profile) => {
        // A new account takes this device's time zone. A profile that disappears later belongs to
        // an account that is being deleted, and must not be written again.
        if (!profile && isOwner && isFirstProfile)
          database.saveProfile(getDeviceProfile()).catch(console.warn);
        isFirstProfile = false;
        return { profile: profile ?? getDeviceProfile() };
      }),
    ),
    database.watchRotation(observe((rotation) => ({ rotation }))),
    database.watchFollows(observe((follows) => ({ follows: sortByPosition(follows) }))),
    database.watchMessages(observe((messages) => ({ messages: sortByPosition(messages) }))),
  ];

  return () => {
    isActive = false;
    for (const unsubscribe of subscriptions) unsubscribe();
    useContentStore.setState({ content: null });
  };
}
