import type { FeedDefinition } from '../feedDefinition';

export const tournamentFeeds: FeedDefinition[] = [];
