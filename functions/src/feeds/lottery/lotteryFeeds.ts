import type { FeedDefinition } from '../feedDefinition';

export const lotteryFeeds: FeedDefinition[] = [];
