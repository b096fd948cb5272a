import { CADENCE_SECONDS } from '@rafters/domain/feeds/cadence';
import { getMarketStatus, getQuoteSession } from '@rafters/domain/markets/marketSession';
import { getChangePct, MARKET_INDEXES, type Quote } from '@rafters/domain/markets/quote';
import { HOUR_MS, MINUTE_MS } from '@rafters/domain/time/durations';

import type { FeedDefinition, FeedResult } from '../feedDefinition';

type Schedule = Pick<FeedResult<Quote>, 'cadenceSeconds' | 'refreshAt'>;

function getSchedule({ session, isUsListing }: Quote, nowMs: number): Schedule {
  if (session !== 'closed') return { cadenceSeconds: CADENCE_SECONDS.quote };
  // The next opening of an exchange abroad is unknown until its first trade arrives.
  if (!isUsListing) return { cadenceSeconds: CADENCE_SECONDS.scheduled };

  // A feed is Delayed after three cadences. A third of the closure, plus the session cadence, keeps
  // a closing price current until three minutes into the next session.
  const { endMs } = getMarketStatus(nowMs);
  const closedMinutes = (endMs - nowMs) / MINUTE_MS;
  return {
    cadenceSeconds: Math.ceil(closedMinutes / 3) * 60 + CADENCE_SECONDS.quote,
    // A fund publishes its price in the evening, so a closed market is still read hourly.
    refreshAt: Math.min(endMs, nowMs + HOUR_MS),
  };
}

const quoteFeed: FeedDefinition<Quote> = {
  keyPattern: /^quote\/(\^[A-Z]{1,9}|[A-Z0-9][A-Z0-9.]{0,9})$/,
  load: async ({ params: [symbol = ''], nowMs, getProvider }) => {
    const providerQuote = await getProvider('markets').getQuote(symbol);
    const quote = {
      ...providerQuote,
      name: MARKET_INDEXES.find((index) => index.symbol === symbol)?.name ?? providerQuote.name,
      changePct: getChangePct(providerQuote.price, providerQuote.previousClose),
      session: getQuoteSession(providerQuote, nowMs),
    };
    return { data: quote, ...getSchedule(quote, nowMs) };
  },
};

export const marketsFeeds: FeedDefinition[] = [quoteFeed];
