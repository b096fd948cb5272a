import { MAX_SYMBOL_COUNT } from '@rafters/domain/markets/symbol';
import { MAX_ZIP_COUNT } from '@rafters/domain/weather/zip';
import { getUserCollection } from '@rafters/functions/database';
import { createFailedRecord } from '@rafters/functions/feeds/cache/feedRecords';
import { EMPTY_FEED_RECORD } from '@rafters/functions/feeds/cache/feedStore';
import { getFeedReference } from '@rafters/functions/feeds/cache/firestoreFeedStore';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { callFunction } from '../../dev/harness/emulatorClient';
import { resetServerState } from '../../dev/harness/publishFeed';
import { createOwner, getOutcome, type OwnerSession, setRemainingQuota } from './support/sessions';

afterEach(resetServerState);

function addZip(zip: string, { idToken }: OwnerSession) {
  return getOutcome(callFunction('addZip', { zip }, idToken));
}

function addSymbol(symbol: string, { idToken }: OwnerSession) {
  return getOutcome(callFunction('addSymbol', { symbol }, idToken));
}

async function readFollows({ uid }: OwnerSession) {
  const { docs } = await getUserCollection(uid, 'follows').get();
  return docs.map((follow) => ({ id: follow.id, ...follow.data() }));
}

function createFollowIds(kind: string, length: number) {
  return Array.from({ length }, (_, index) => `${kind}:${90001 + index}`);
}

test('lookUpZip returns the place and follows nothing', async () => {
  const owner = await createOwner();

  expect(await callFunction('lookUpZip', { zip: ' 02108-1234 ' }, owner.idToken)).toEqual({
    zip: '02108',
    place: 'Boston, MA',
  });
  expect(await readFollows(owner)).toEqual([]);
});

test('addZip follows the ZIP code under its place name', async () => {
  const owner = await createOwner();

  await addZip('02108', owner);

  expect(await readFollows(owner)).toEqual([
    {
      id: 'zip:02108',
      kind: 'zip',
      ref: '02108',
      label: 'Boston, MA',
      sort: expect.any(Number),
      createdAt: expect.any(Timestamp),
    },
  ]);
});

test.each([
  ['1234', 'invalid-request'],
  ['00000', 'not-found'],
  ['02108', 'duplicate'],
])('addZip refuses %s as %s', async (zip, expected) => {
  expect(await addZip(zip, await createOwner({ follows: ['zip:02108'] }))).toBe(expected);
});

test('addZip tells an unreachable provider from an unknown ZIP code', async () => {
  const record = createFailedRecord(EMPTY_FEED_RECORD, 'unavailable', Date.now() + 60_000);
  await getFeedReference(getFirestore(), 'weather/02108').set(record);

  expect(await addZip('02108', await createOwner())).toBe('provider-unavailable');
});

test('of concurrent requests for the tenth ZIP code, one succeeds', async () => {
  const owner = await createOwner({ follows: createFollowIds('zip', MAX_ZIP_COUNT - 1) });

  const outcomes = await Promise.all(['02108', '10001', '60601'].map((zip) => addZip(zip, owner)));

  expect(outcomes.sort()).toEqual(['accepted', 'limit-reached', 'limit-reached']);
  expect(await readFollows(owner)).toHaveLength(MAX_ZIP_COUNT);
});

test('addSymbol follows a symbol typed in lower case', async () => {
  const owner = await createOwner();

  const { name } = await callFunction('addSymbol', { symbol: 'brk.b' }, owner.idToken);

  expect(await readFollows(owner)).toMatchObject([{ id: 'symbol:BRK.B', label: name }]);
});

test('addSymbol refuses a symbol without a quote', async () => {
  expect(await addSymbol('ZZZZZZZZ', await createOwner())).toBe('not-found');
});

test('addSymbol refuses the twenty-sixth symbol', async () => {
  const owner = await createOwner({ follows: createFollowIds('symbol', MAX_SYMBOL_COUNT) });

  expect(await addSymbol('AAPL', owner)).toBe('limit-reached');
});

test('ZIP codes and symbols share a limit on lookups', async () => {
  const owner = await createOwner();
  await setRemainingQuota('lookups', owner.uid, 1);

  expect(await addZip('02108', owner)).toBe('accepted');
  expect(await addSymbol('AAPL', owner)).toBe('rate-limited');
});
