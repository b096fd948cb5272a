import type { AccountContent } from '@rafters/domain/account/accountContent';
import type { FeedDataByKey } from '@rafters/domain/feeds/feedKey';
import { buildSlides, getFeedKeys, type Slide } from '@rafters/domain/slides/buildSlides';
import type { SlideLayout } from '@rafters/domain/slides/layout';
import type { SlideKind } from '@rafters/domain/slides/slideKinds';
import { createLocalFeedCache } from '@rafters/functions/feeds/localFeedCache';
import type { Providers } from '@rafters/functions/providers/providers';

import type { GalleryFrame } from '../gallery/galleryApi';
import { createDevProviders } from '../seed/devProviders';

/** Monday 11 January 2027, 7:42 PM US Eastern. */
export const DEFAULT_SCENARIO_TIME = '2027-01-12T00:42Z';

/** One state of one slide kind, for screenshots and the layout check. */
export interface Scenario {
  /** Kebab case, starting with the feature: `golf-missed-cut`. */
  name: string;
  /** Only this kind's slides are built. Without it, the whole rotation is. */
  kind?: SlideKind;
  content: AccountContent;
  /** ISO 8601. */
  now?: string;
  /** Replaces seeded providers, to show a state that they do not reach at `now`. */
  providers?: Partial<Providers>;
  /** Replaces feeds. Keys that are absent here are loaded through the providers. */
  feeds?: FeedDataByKey;
  /** Chooses the slides to show; all of them by default. */
  selectSlides?: (slides: Slide[]) => Slide[];
  status?: GalleryFrame['status'];
}

/** Loads feeds as a display does: repeatedly, because some keys depend on loaded feeds. */
export async function loadFeeds(
  content: AccountContent,
  providers: Partial<Providers>,
  nowMs: number,
  initialFeeds: FeedDataByKey = {},
): Promise<FeedDataByKey> {
  const cache = createLocalFeedCache(providers, () => nowMs);
  const feeds = { ...initialFeeds };
  const getMissingKeys = (): string[] =>
    getFeedKeys({ content, feeds, nowMs }).filter((key) => !(key in feeds));
  for (let keys = getMissingKeys(); keys.length > 0; keys = getMissingKeys()) {
    for (const key of keys) feeds[key] = (await cache.readFeed(key).catch(() => undefined))?.data;
  }
  return feeds;
}

/** Loads the scenario's feeds once, and returns a function that builds its frames for a layout. */
export async function loadScenario(
  scenario: Scenario,
): Promise<(layout: SlideLayout) => GalleryFrame[]> {
  const nowMs = Date.parse(scenario.now ?? DEFAULT_SCENARIO_TIME);
  const { rotation, profile } = scenario.content;
  const content = {
    ...scenario.content,
    rotation: { ...rotation, order: scenario.kind ? [scenario.kind] : rotation.order },
  };
  const providers = { ...createDevProviders(() => nowMs), ...scenario.providers };
  const feeds = await loadFeeds(content, providers, nowMs, scenario.feeds);

  return (layout) => {
    const slides = buildSlides({ content, feeds, nowMs, layout });
    return (scenario.selectSlides?.(slides) ?? slides).map((slide) => ({
      slide,
      layout,
      clock: { ...profile, nowMs },
      status: scenario.status ?? {},
    }));
  };
}
