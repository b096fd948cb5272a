import {
  type FollowTarget,
  getFollowId,
  MAX_FOLLOW_LABEL_LENGTH,
} from '@rafters/domain/account/follows';
import type { CallableResponses } from '@rafters/domain/api/callables';
import type { FeedKey } from '@rafters/domain/feeds/feedKey';
import { getQuoteKey } from '@rafters/domain/markets/quote';
import { MAX_SYMBOL_COUNT } from '@rafters/domain/markets/symbol';
import { getWeatherKey } from '@rafters/domain/weather/weather';
import { MAX_ZIP_COUNT } from '@rafters/domain/weather/zip';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '../callables/refusal';
import { getUserCollection } from '../database';
import type { FeedCache } from '../feeds/cache/feedCache';
import { getFeedErrorCode } from '../feeds/feedError';
import { enforceRateLimit } from '../limits/rateLimits';

/** Reading through the cache also has the feed ready when the displays ask for it. */
async function lookUpFeed<Data>(uid: string, key: FeedKey<Data>, cache: FeedCache): Promise<Data> {
  await enforceRateLimit('lookups', { uid });
  try {
    return (await cache.readFeed(key)).data;
  } catch (error) {
    throw getFeedErrorCode(error) === 'not-found'
      ? new Refusal('not-found', `The provider does not know "${key}"`)
      : new Refusal('provider-unavailable', `Feed "${key}" could not be loaded`);
  }
}

async function createFollow(uid: string, target: FollowTarget, maxCount: number): Promise<void> {
  const follows = getUserCollection(uid, 'follows');
  const id = getFollowId(target);
  await getFirestore().runTransaction(async (transaction) => {
    const { docs } = await transaction.get(follows.where('kind', '==', target.kind));
    if (docs.some((follow) => follow.id === id)) {
      throw new Refusal('duplicate', `Follow "${id}" exists`);
    }
    if (docs.length >= maxCount) {
      throw new Refusal('limit-reached', `The account has ${maxCount} ${target.kind} follows`);
    }
    transaction.create(follows.doc(id), {
      ...target,
      label: target.label.slice(0, MAX_FOLLOW_LABEL_LENGTH),
      sort: Date.now(),
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}

export async function lookUpZip(
  uid: string,
  zip: string,
  cache: FeedCache,
): Promise<CallableResponses['lookUpZip']> {
  const { place } = await lookUpFeed(uid, getWeatherKey(zip), cache);
  return { zip, place };
}

export async function addZip(
  uid: string,
  zip: string,
  cache: FeedCache,
): Promise<CallableResponses['addZip']> {
  const { place } = await lookUpZip(uid, zip, cache);
  await createFollow(uid, { kind: 'zip', ref: zip, label: place }, MAX_ZIP_COUNT);
  return { zip, place };
}

export async function addSymbol(
  uid: string,
  symbol: string,
  cache: FeedCache,
): Promise<CallableResponses['addSymbol']> {
  const { name } = await lookUpFeed(uid, getQuoteKey(symbol), cache);
  await createFollow(uid, { kind: 'symbol', ref: symbol, label: name }, MAX_SYMBOL_COUNT);
  return { symbol, name };
}
