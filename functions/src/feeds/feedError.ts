import type { FeedErrorCode } from '@rafters/domain/feeds/feedApi';

/** A failure that `getFeeds` reports by its `code`. Any other error is reported as `unavailable`. */
export class FeedError extends Error {
  readonly code: FeedErrorCode;

  constructor(code: FeedErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function getFeedErrorCode(error: unknown): FeedErrorCode {
  return error instanceof FeedError ? error.code : 'unavailable';
}
