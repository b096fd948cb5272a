import type { FeedDefinition } from '../feedDefinition';

export const marketsFeeds: FeedDefinition[] = [];
