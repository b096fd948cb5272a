import {
  DEFAULT_DISPLAY_PREFERENCES,
  type DisplayPreferences,
} from '@rafters/domain/account/devices';
import type { FeedVersions } from '@rafters/domain/gameDay/streamDelay';
import { buildSlides, getFeedKeys, type Slide } from '@rafters/domain/slides/buildSlides';
import type { SlideLayout } from '@rafters/domain/slides/layout';
import type { SlideContext } from '@rafters/domain/slides/slideSource';
import { useMemo } from 'react';

import { useAccountContent } from '@/hooks/useAccountContent';
import { useFeedSubscription } from '@/hooks/useFeed';
import { useNowMs } from '@/hooks/useNowMs';
import { useFeedStore } from '@/store/feeds/feedStore';

import { useDelayedFeeds } from './useDelayedFeeds';

export interface SlideSet {
  slides: Slide[];
  /** What `slides` were built from. */
  context: SlideContext;
  feeds: FeedVersions;
  /** True while some feed has neither arrived nor failed, or is withheld by the stream delay. */
  isLoading: boolean;
}

/** Loads the feeds that the account's content needs, and builds the rotation from them. */
export function useSlides(
  layout: SlideLayout,
  { hiddenKinds, streamDelaySeconds }: DisplayPreferences = DEFAULT_DISPLAY_PREFERENCES,
): SlideSet {
  const accountContent = useAccountContent();
  const nowMs = useNowMs();
  const feeds = useDelayedFeeds(streamDelaySeconds);

  const content = useMemo(() => {
    const order = accountContent.rotation.order.filter((kind) => !hiddenKinds.includes(kind));
    return { ...accountContent, rotation: { ...accountContent.rotation, order } };
  }, [accountContent, hiddenKinds]);
  const context = useMemo(
    () => ({ content, feeds: feeds.data, nowMs, layout }),
    [content, feeds, nowMs, layout],
  );
  const feedKeys = useMemo(() => getFeedKeys(context), [context]);
  const slides = useMemo(() => buildSlides(context), [context]);

  useFeedSubscription(feedKeys);
  const isLoading = useFeedStore((state) =>
    feedKeys.some((key) => !(key in feeds.data) && !(key in state.problems)),
  );
  return { slides, context, feeds, isLoading };
}
