import type { AccountContent } from '../account/accountContent';
import type { FeedDataByKey, FeedKey } from '../feeds/feedKey';
import type { SlideLayout } from './layout';
import type { SlideKind } from './slideKinds';

export interface SlidePage {
  /** Shared by the pages of one table or list. */
  groupId: string;
  index: number;
  count: number;
}

export interface SlideBase<Kind extends SlideKind> {
  /** Stable while the slide's subject stays the same, so that new data never restarts its timer. */
  id: string;
  kind: Kind;
  title: string;
  subtitle?: string;
  /** Names the slide in the owner's list of slides where `title` and `subtitle` do not. */
  label?: string;
  isLive?: boolean;
  /** The slide shows the Delayed badge while any of these feeds is stale. */
  feedKeys: FeedKey[];
  page?: SlidePage;
}

export interface FeedKeyContext {
  content: AccountContent;
  feeds: FeedDataByKey;
  nowMs: number;
}

export interface SlideContext extends FeedKeyContext {
  layout: SlideLayout;
}

/** The pure logic of one slide kind. */
export interface SlideSource<Slide> {
  /** Returns the feeds that this kind needs. They may depend on feeds that are already loaded. */
  getFeedKeys(context: FeedKeyContext): FeedKey[];
  /** Returns no slide for content whose data is missing or empty. */
  buildSlides(context: SlideContext): Slide[];
}

/** Returns the `id` and `page` fields of page `index` of `count`. */
export function getPageFields(
  groupId: string,
  index: number,
  count: number,
): { id: string; page: SlidePage } {
  return { id: `${groupId}/${index}`, page: { groupId, index, count } };
}
