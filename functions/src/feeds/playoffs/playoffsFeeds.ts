import type { FeedDefinition } from '../feedDefinition';

export const playoffsFeeds: FeedDefinition[] = [];
