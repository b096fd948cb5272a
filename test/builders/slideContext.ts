import type { FeedDataByKey } from '@rafters/domain/feeds/feedKey';
import { getSlideLayout, type Size } from '@rafters/domain/slides/layout';
import type { SlideContext } from '@rafters/domain/slides/slideSource';

import { type ContentOptions, createContent } from '../../dev/seed/createContent';

interface SlideContextOptions extends ContentOptions {
  feeds?: FeedDataByKey;
  /** ISO 8601. */
  now?: string;
  viewport?: Size;
}

export function buildSlideContext({
  feeds = {},
  now = '2027-01-12T00:42Z',
  viewport = { width: 1920, height: 1080 },
  ...options
}: SlideContextOptions = {}): SlideContext {
  return {
    content: createContent(options),
    feeds,
    nowMs: Date.parse(now),
    layout: getSlideLayout(viewport),
  };
}
