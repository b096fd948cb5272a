import type { FeedDefinition } from '../feedDefinition';

export const worldCupFeeds: FeedDefinition[] = [];
