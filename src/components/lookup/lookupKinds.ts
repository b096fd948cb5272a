import { MAX_SYMBOL_COUNT, symbolSchema } from '@rafters/domain/markets/symbol';
import { MAX_ZIP_COUNT, zipSchema } from '@rafters/domain/weather/zip';
import type { z } from 'zod';

import type { Backend, BackendFailure } from '@/services/backend';

interface LookupKind {
  /** Parses typed text into a follow's `ref`. */
  refSchema: z.ZodType<string, string>;
  maxCount: number;
  pluralName: string;
  providerName: string;
  getNotFoundMessage: (ref: string) => string;
  addFollow: (backend: Backend, ref: string) => Promise<unknown>;
}

/** The kinds of follow that the server checks with a provider before it creates them. */
export const LOOKUP_KINDS = {
  zip: {
    refSchema: zipSchema,
    maxCount: MAX_ZIP_COUNT,
    pluralName: 'ZIP codes',
    providerName: 'weather service',
    getNotFoundMessage: (zip) => `We couldn’t find a US forecast for ZIP ${zip}. Check the digits.`,
    addFollow: (backend, zip) => backend.call('addZip', { zip }),
  },
  symbol: {
    refSchema: symbolSchema,
    maxCount: MAX_SYMBOL_COUNT,
    pluralName: 'symbols',
    providerName: 'quote service',
    getNotFoundMessage: (symbol) =>
      `We couldn’t find a quote for ${symbol}. Use the ticker, like AAPL for Apple.`,
    addFollow: (backend, symbol) => backend.call('addSymbol', { symbol }),
  },
} satisfies Record<string, LookupKind>;

export type LookupKindName = keyof typeof LOOKUP_KINDS;

export function getLookupMessage(
  kind: LookupKindName,
  ref: string,
  failure: BackendFailure,
): string {
  const { maxCount, pluralName, providerName, getNotFoundMessage } = LOOKUP_KINDS[kind];
  switch (failure) {
    case 'not-found':
      return getNotFoundMessage(ref);
    case 'duplicate':
      return `${ref} is already on your list.`;
    case 'limit-reached':
      return `You’ve reached the limit of ${maxCount} ${pluralName}. Remove one to add another.`;
    case 'provider-unavailable':
      return `The ${providerName} isn’t answering right now. Try again in a moment.`;
    case 'rate-limited':
      return 'That’s a lot of searches. Wait a few minutes and try again.';
    case 'unreachable':
      return 'Couldn’t reach Rafters. Check your connection and try again.';
    default:
      return `Couldn’t add ${ref}. Try again.`;
  }
}
