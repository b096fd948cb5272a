import type { Operation } from 'fast-json-patch';
import { z } from 'zod';

export const MAX_KEYS_PER_REQUEST = 100;

export const getFeedsRequestSchema = z.object({
  feeds: z
    .array(z.object({ key: z.string().max(80), etag: z.string().max(64).nullish() }))
    .max(MAX_KEYS_PER_REQUEST, `feeds holds more than ${MAX_KEYS_PER_REQUEST} keys`),
  /** Allows `patch` in place of `data` for a caller that holds the previous version. */
  acceptsPatch: z.boolean().nullish(),
});
export type GetFeedsRequest = z.infer<typeof getFeedsRequestSchema>;

export type FeedErrorCode =
  /** No feed has this key. */
  | 'invalid-key'
  /** The provider does not know the team, ZIP code or symbol. */
  | 'not-found'
  /** The deployment sets no URL for the provider. */
  | 'not-configured'
  /** The provider failed and nothing is cached. */
  | 'unavailable'
  /** The account has requested too many feeds that were not cached. */
  | 'rate-limited';

/** Instants are epoch milliseconds on the server's clock. */
export interface FeedMetadata {
  fetchedAt: number;
  refreshAt: number;
  cadenceSeconds: number;
  etag: string;
}

export interface FeedUpdate extends FeedMetadata {
  key: string;
  /** Omitted when the request's etag is current, or when `patch` is sent. */
  data?: unknown;
  /** JSON Patch (RFC 6902) from the version with the request's etag. */
  patch?: Operation[];
}

export interface FeedFailure {
  key: string;
  error: FeedErrorCode;
  refreshAt: number;
}

export interface GetFeedsResponse {
  serverTime: number;
  feeds: (FeedUpdate | FeedFailure)[];
}
