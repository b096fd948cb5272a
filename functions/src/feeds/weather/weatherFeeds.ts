import type { FeedDefinition } from '../feedDefinition';

export const weatherFeeds: FeedDefinition[] = [];
