import type { FeedDefinition } from '../feedDefinition';

export const f1Feeds: FeedDefinition[] = [];
