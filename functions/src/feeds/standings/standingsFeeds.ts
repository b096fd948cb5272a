import type { FeedDefinition } from '../feedDefinition';

export const standingsFeeds: FeedDefinition[] = [];
