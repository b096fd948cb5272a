import type { FeedDefinition } from '../feedDefinition';

export const gamesFeeds: FeedDefinition[] = [];
