import { getFirestore } from 'firebase-admin/firestore';

import {
  type ClientFirestore,
  DEVICE_ID,
  isAllowed,
  OWNER_TOKEN,
  seedAccount,
  setUpRulesClients,
} from './support/rulesClients';
import { COMMAND, FOLLOW, MESSAGE, ROTATION } from './support/validDocuments';

const createClient = setUpRulesClients();
const DISPLAY_TOKEN = { deviceId: DEVICE_ID };

/** Each role has an account of its own to act on, so one role's writes cannot affect another's. */
async function createRoles() {
  const createRole = async (
    account: Parameters<typeof seedAccount>[0],
    connect: (uid: string) => ClientFirestore,
  ) => {
    const uid = await seedAccount(account);
    return { uid, client: connect(uid) };
  };
  const asOwner = (uid: string) => createClient(uid, OWNER_TOKEN);
  const asDisplay = (uid: string) => createClient(uid, DISPLAY_TOKEN);
  const otherUid = await seedAccount();
  return {
    owner: await createRole({}, asOwner),
    lapsedOwner: await createRole({ expiresAt: Date.now() - 1000 }, asOwner),
    display: await createRole({}, asDisplay),
    revokedDisplay: await createRole({ revoked: true }, asDisplay),
    lapsedDisplay: await createRole({ active: false }, asDisplay),
    deletedDisplay: await createRole({}, (uid) => createClient(uid, { deviceId: 'deleted' })),
    displayWithoutClaim: await createRole({}, (uid) =>
      createClient(uid, { firebase: { sign_in_provider: 'custom' } }),
    ),
    otherOwner: await createRole({}, () => asOwner(otherUid)),
    otherDisplay: await createRole({}, () => asDisplay(otherUid)),
    signedOut: await createRole({}, () => createClient(null)),
  };
}

type Roles = Awaited<ReturnType<typeof createRoles>>;
type Operation = keyof typeof OPERATIONS;

const OPERATIONS = {
  get: (client: ClientFirestore, path: string) => client.doc(path).get({ source: 'server' }),
  list: (client: ClientFirestore, path: string) =>
    client.collection(path).get({ source: 'server' }),
  set: (client: ClientFirestore, path: string, data: object) =>
    client.doc(path).set(data, { merge: true }),
  delete: (client: ClientFirestore, path: string) => client.doc(path).delete(),
};

const OWNERS: (keyof Roles)[] = ['owner', 'lapsedOwner'];
const READERS: (keyof Roles)[] = [...OWNERS, 'display'];

const ACCESS_TABLE: [Operation, string, (keyof Roles)[], object?][] = [
  ['get', 'users/{uid}', READERS],
  ['list', 'users', []],
  ['set', 'users/{uid}', OWNERS, { timeZone: 'Europe/London' }],
  ['delete', 'users/{uid}', []],

  ['list', 'users/{uid}/follows', READERS],
  ['set', 'users/{uid}/follows/team:nfl:8', ['owner'], FOLLOW],
  ['set', 'users/{uid}/follows/zip:02108', [], { ...FOLLOW, kind: 'zip', ref: '02108' }],
  ['set', 'users/{uid}/follows/symbol:AAPL', [], { ...FOLLOW, kind: 'symbol', ref: 'AAPL' }],
  ['delete', 'users/{uid}/follows/zip:02108', OWNERS],

  ['list', 'users/{uid}/messages', READERS],
  ['set', 'users/{uid}/messages/a', ['owner'], MESSAGE],
  ['delete', 'users/{uid}/messages/a', OWNERS],

  ['get', 'users/{uid}/settings/rotation', READERS],
  ['set', 'users/{uid}/settings/rotation', ['owner'], ROTATION],
  ['set', 'users/{uid}/settings/other', [], ROTATION],
  ['delete', 'users/{uid}/settings/rotation', []],

  ['get', 'users/{uid}/devices/tv', [...READERS, 'revokedDisplay', 'lapsedDisplay']],
  ['get', 'users/{uid}/devices/deleted', [...OWNERS, 'deletedDisplay']],
  ['list', 'users/{uid}/devices', OWNERS],
  ['set', 'users/{uid}/devices/tv', ['owner'], { name: 'Kitchen' }],
  ['set', 'users/{uid}/devices/new', [], { name: 'Kitchen' }],
  ['delete', 'users/{uid}/devices/tv', []],

  ['get', 'users/{uid}/remotes/tv', READERS],
  ['get', 'users/{uid}/remotes/other', OWNERS],
  ['set', 'users/{uid}/remotes/tv', ['owner'], { command: COMMAND }],
  ['set', 'users/{uid}/remotes/other', [], { command: COMMAND }],
  ['delete', 'users/{uid}/remotes/tv', []],

  ['get', 'users/{uid}/reports/tv', OWNERS],
  ['set', 'users/{uid}/reports/tv', [], { isPaused: true }],
  ['delete', 'users/{uid}/reports/tv', []],

  ['get', 'entitlements/{uid}', [...READERS, 'lapsedDisplay']],
  ['list', 'entitlements', []],
  ['set', 'entitlements/{uid}', [], { active: true, expiresAt: null }],
  ['delete', 'entitlements/{uid}', []],

  ...['pairingCodes', 'feeds', 'receipts', 'rateLimits', 'users/{uid}/other'].flatMap(
    (path): typeof ACCESS_TABLE => [
      ['get', `${path}/a`, []],
      ['list', path, []],
      ['set', `${path}/a`, [], { count: 0 }],
      ['delete', `${path}/a`, []],
    ],
  ),
];

let roles: Roles;
beforeAll(async () => {
  roles = await createRoles();
});

test.each(
  ACCESS_TABLE.map(
    ([operation, path, expected, data = {}]) => [operation, path, expected, data] as const,
  ),
)('%s %s is allowed for %j alone', async (operation, path, expectedRoles, data) => {
  const allowedRoles = await Promise.all(
    Object.entries(roles).map(async ([name, { uid, client }]) => {
      const request = OPERATIONS[operation](client, path.replace('{uid}', uid), data);
      return (await isAllowed(request)) ? [name] : [];
    }),
  );

  expect(new Set(allowedRoles.flat())).toEqual(new Set(expectedRoles));
});

test.each(['google.com', 'apple.com'] as const)('a %s session is an owner', async (provider) => {
  const uid = await seedAccount();
  const client = createClient(uid, { firebase: { sign_in_provider: provider } });

  expect(await isAllowed(client.doc(`users/${uid}/messages/a`).set(MESSAGE))).toBe(true);
});

test('an owner who never subscribed cannot add content', async () => {
  const uid = await seedAccount();
  await getFirestore().doc(`entitlements/${uid}`).delete();
  const client = createClient(uid, OWNER_TOKEN);

  expect(await isAllowed(client.doc(`users/${uid}/messages/a`).set(MESSAGE))).toBe(false);
});

test('an owner cannot undo a revocation', async () => {
  const uid = await seedAccount({ revoked: true });
  const device = createClient(uid, OWNER_TOKEN).doc(`users/${uid}/devices/${DEVICE_ID}`);

  expect(await isAllowed(device.update({ revoked: false }))).toBe(false);
});
