import { MAX_DEVICE_NAME_LENGTH, MAX_STREAM_DELAY_SECONDS } from '@rafters/domain/account/devices';
import { MAX_FOLLOW_LABEL_LENGTH } from '@rafters/domain/account/follows';
import { MAX_MESSAGE_LENGTH, messageInputSchema } from '@rafters/domain/account/messages';
import {
  DEFAULT_ROTATION_SETTINGS,
  MAX_HOLD_SECONDS,
  MIN_HOLD_SECONDS,
} from '@rafters/domain/account/rotationSettings';
import { LEAGUE_IDS } from '@rafters/domain/leagues/leagues';
import { SLIDE_KINDS } from '@rafters/domain/slides/slideKinds';
import { serverTimestamp } from 'firebase/firestore';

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
const RANGE = { startMinute: 1380, endMinute: 420 };

let uid: string;
let owner: ClientFirestore;
beforeAll(async () => {
  uid = await seedAccount();
  owner = createClient(uid, OWNER_TOKEN);
});

function canMerge(path: string, data: object) {
  return isAllowed(owner.doc(`users/${uid}/${path}`).set(data, { merge: true }));
}

describe('profile', () => {
  test.each([
    [true, { timeZone: 'America/Argentina/Buenos_Aires', clock24h: true }],
    [true, { timeZone: 'Etc/GMT+5' }],
    [false, { timeZone: '' }],
    [false, { timeZone: 5 }],
    [false, { clock24h: 'yes' }],
    [false, { role: 'admin' }],
  ])('allowed is %s for %j', async (expected, changes) => {
    expect(await canMerge('', changes)).toBe(expected);
  });
});

describe('follows', () => {
  test.each<[boolean, string, string]>([
    ...LEAGUE_IDS.map((league): [boolean, string, string] => [true, 'league', league]),
    [true, 'team', 'world-cup:660'],
    [true, 'golfer', '9037'],
    [true, 'lottery', 'powerball'],
    [true, 'lottery', 'megamillions'],
    [true, 'tourney_team', '2027:150'],
    [false, 'league', 'xfl'],
    [false, 'team', 'xfl:8'],
    [false, 'team', 'nfl'],
    [false, 'lottery', 'keno'],
    [false, 'player', '1'],
  ])('allowed is %s for %s:%s', async (expected, kind, ref) => {
    expect(await canMerge(`follows/${kind}:${ref}`, { ...FOLLOW, kind, ref })).toBe(expected);
  });

  test.each([
    [true, { label: 'a'.repeat(MAX_FOLLOW_LABEL_LENGTH) }],
    [false, { label: 'a'.repeat(MAX_FOLLOW_LABEL_LENGTH + 1) }],
    [false, { ref: 'nfl:9' }],
    [false, { sort: '1' }],
    [false, { createdAt: new Date(0) }],
    [false, { extra: 1 }],
  ])('allowed is %s for %j', async (expected, changes) => {
    expect(await canMerge('follows/team:nfl:8', { ...FOLLOW, ...changes })).toBe(expected);
  });

  test('a second phone can set the same follow', async () => {
    await canMerge('follows/team:nfl:8', FOLLOW);

    expect(await canMerge('follows/team:nfl:8', { ...FOLLOW, sort: 2 })).toBe(true);
  });
});

describe('messages', () => {
  test.each([
    [true, { schedule: { ...RANGE, weekdays: [0, 6] } }],
    [true, { text: 'Two\nlines', theme: 'alert', active: false }],
    [false, { text: '' }],
    [false, { theme: 'blue' }],
    [false, { active: 1 }],
    [false, { schedule: { ...RANGE, weekdays: [] } }],
    [false, { schedule: { ...RANGE, weekdays: [7] } }],
    [false, { schedule: { ...RANGE, weekdays: [1], endMinute: 1440 } }],
    [false, { updatedAt: new Date(0) }],
    [false, { extra: 1 }],
  ])('allowed is %s for %j', async (expected, changes) => {
    expect(await canMerge('messages/a', { ...MESSAGE, ...changes })).toBe(expected);
  });

  describe.each(['a', 'é', '球', '🏈'])('a text of %s', (character) => {
    test.each([MAX_MESSAGE_LENGTH / 2, MAX_MESSAGE_LENGTH, MAX_MESSAGE_LENGTH + 1])(
      'repeated %i times is judged as the form judges it',
      async (count) => {
        const message = { ...MESSAGE, text: character.repeat(count) };

        expect(await canMerge('messages/a', message)).toBe(
          messageInputSchema.safeParse(message).success,
        );
      },
    );
  });
});

describe('rotation settings', () => {
  test.each([
    [true, DEFAULT_ROTATION_SETTINGS],
    [true, { holdSeconds: MIN_HOLD_SECONDS }],
    [true, { holdSeconds: MAX_HOLD_SECONDS }],
    [true, { standingsGroupings: { nba: 'both' }, wildCardViews: { nhl: true } }],
    [true, { conferenceIds: { ncaaf: ['5', '8'], ncaab: [] } }],
    [false, { holdSeconds: MIN_HOLD_SECONDS - 1 }],
    [false, { holdSeconds: MAX_HOLD_SECONDS + 1 }],
    [false, { holdSeconds: 7.5 }],
    [false, { order: ['ads'] }],
    [false, { hideOdds: 'yes' }],
    [false, { standingsGroupings: { nba: 'league' } }],
    [false, { wildCardViews: { xfl: true } }],
    [false, { conferenceIds: { ncaaf: '5' } }],
    [false, { extra: 1 }],
  ])('allowed is %s for %j', async (expected, changes) => {
    expect(await canMerge('settings/rotation', { ...ROTATION, ...changes })).toBe(expected);
  });
});

describe('devices', () => {
  test.each([
    [true, { name: 'a'.repeat(MAX_DEVICE_NAME_LENGTH) }],
    [true, { hiddenKinds: SLIDE_KINDS, streamDelaySeconds: MAX_STREAM_DELAY_SECONDS }],
    [true, { quietHours: RANGE }],
    [true, { quietHours: null }],
    [false, { name: '' }],
    [false, { name: 'a'.repeat(MAX_DEVICE_NAME_LENGTH + 1) }],
    [false, { hiddenKinds: ['ads'] }],
    [false, { streamDelaySeconds: MAX_STREAM_DELAY_SECONDS + 1 }],
    [false, { quietHours: { ...RANGE, startMinute: -1 } }],
    [false, { revoked: true }],
    [false, { lastSeenAt: new Date(0) }],
  ])('allowed is %s for %j', async (expected, changes) => {
    expect(await canMerge(`devices/${DEVICE_ID}`, changes)).toBe(expected);
  });
});

describe('remotes', () => {
  test.each([
    [true, { watchedAt: serverTimestamp() }],
    [true, { command: { ...COMMAND, type: 'show', slideId: 'messages:a' } }],
    [true, { watchedAt: null }],
    [false, { watchedAt: new Date(Date.UTC(2100, 0)) }],
    [false, { command: { ...COMMAND, type: 'reboot' } }],
    [false, { command: { ...COMMAND, issuedAt: new Date(Date.UTC(2100, 0)) } }],
    [false, { extra: 1 }],
  ])('allowed is %s for %j', async (expected, changes) => {
    expect(await canMerge(`remotes/${DEVICE_ID}`, changes)).toBe(expected);
  });
});
