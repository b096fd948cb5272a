import type { FeedDefinition } from '../feedDefinition';

export const golfFeeds: FeedDefinition[] = [];
