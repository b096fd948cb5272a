import { DEFAULT_DISPLAY_PREFERENCES } from '@rafters/domain/account/devices';
import { PAIRING_CODE_LIFETIME_MS } from '@rafters/domain/account/pairingCode';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/hooks/useServices';
import type { SignInMethod } from '@/services/auth';
import type { Identity } from '@/services/identity';
import type { Services } from '@/services/services';
import type { Session } from '@/store/account';

import { type ContentOptions, createContent } from '../../dev/seed/createContent';
import { createFakeBilling, type StoreOutcome } from '../../dev/standIns/fakeBilling';
import { createFakePush } from '../../dev/standIns/fakePush';
import { createFakeAuth, DISPLAY_SESSION } from '../fakes/fakeAuth';
import { createFakeBackend } from '../fakes/fakeBackend';
import { createFakeDatabase, type FakeRecords } from '../fakes/fakeDatabase';
import { createFakeStorage } from '../fakes/fakeStorage';
import { advanceTime } from './renderScreen';

export const PAIRING_CODE = 'K7QM4XPD';

interface FakeServicesOptions extends ContentOptions {
  session?: Session | null;
  signInMethod?: SignInMethod;
  records?: Partial<FakeRecords>;
  storeOutcome?: StoreOutcome;
}

/** One device and its server. Render the result twice to restart the app. */
export function createFakeServices({
  session = null,
  signInMethod = 'password',
  records,
  storeOutcome = 'Approve',
  ...content
}: FakeServicesOptions = {}) {
  const device = {
    ...DEFAULT_DISPLAY_PREFERENCES,
    id: DISPLAY_SESSION.deviceId,
    name: 'Kitchen',
    platform: 'tv' as const,
    lastSeenAt: null,
    revoked: false,
  };
  const database = createFakeDatabase({ ...createContent(content), devices: [device], ...records });
  const backend = createFakeBackend(
    {},
    {
      createPairingCode: () => ({
        code: PAIRING_CODE,
        deviceId: device.id,
        pollSecret: 'secret',
        expiresAt: PAIRING_CODE_LIFETIME_MS,
        serverTime: 0,
      }),
      pollPairingCode: () => ({ status: 'pending' }),
      submitReceipt: () => {
        const entitlement = { active: true, expiresAt: null, source: 'fake-store' };
        database.records.setState({ entitlement });
        return { entitlement };
      },
      deleteAccount: () => ({}),
    },
  );
  const identity: jest.Mocked<Identity> = {
    providers: ['apple', 'google'],
    requestToken: jest.fn((provider) =>
      Promise.resolve({ provider, idToken: 'id-token', rawNonce: 'nonce' }),
    ),
  };
  return {
    auth: createFakeAuth(session, signInMethod),
    backend,
    database,
    openDatabase: () => database,
    identity,
    billing: createFakeBilling(() => Promise.resolve(storeOutcome)),
    push: createFakePush(),
    storage: createFakeStorage(),
    watchNetwork: () => () => undefined,
  };
}

/** Renders every route under the root layout, on fake timers. */
export async function renderApp(services: Services, initialUrl = '/') {
  const view = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // The first step mounts the navigator, and the second the content that its screens wait for.
  await advanceTime(1);
  await advanceTime(1);
  return view;
}

export async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1);
}
