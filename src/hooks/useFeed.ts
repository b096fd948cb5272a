import { type FeedKey, getFeedData } from '@rafters/domain/feeds/feedKey';
import { useEffect } from 'react';

import { type FeedProblem, useFeedStore } from '@/store/feeds/feedStore';

import { useAccount } from './useAccount';

export interface FeedQuery<Data> {
  data: Data | undefined;
  /** Set only while there is no `data`; with neither, the feed is loading. */
  problem: FeedProblem | undefined;
  retry: () => void;
}

/** Keeps `keys` loaded and current in the feed store while the component is mounted. */
export function useFeedSubscription(keys: readonly string[]): void {
  const { feedPoller } = useAccount();
  const joinedKeys = keys.join('\n');
  useEffect(
    () => feedPoller.subscribe(joinedKeys.split('\n').filter(Boolean)),
    [feedPoller, joinedKeys],
  );
}

/** Loads one feed; nothing while `key` is undefined. */
export function useFeed<Data>(key: FeedKey<Data> | undefined): FeedQuery<Data> {
  const { feedPoller } = useAccount();
  const keys = key === undefined ? [] : [key];
  useFeedSubscription(keys);
  const data = useFeedStore((state) =>
    key === undefined ? undefined : getFeedData(state.data, key),
  );
  const problem = useFeedStore((state) =>
    key === undefined || key in state.data ? undefined : state.problems[key],
  );
  return { data, problem, retry: () => feedPoller.refresh(keys) };
}
