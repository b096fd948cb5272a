import { HEARTBEAT_INTERVAL_MS } from '@rafters/domain/account/devices';
import { MINUTE_MS } from '@rafters/domain/time/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DISPLAY_SESSION, OWNER_PASSWORD, OWNER_SESSION } from '@test/fakes/fakeAuth';
import { createFakeServices, PAIRING_CODE, pressButton, renderApp } from '@test/render/renderApp';
import { advanceTime } from '@test/render/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { Appearance } from 'react-native';

import { AuthError } from '@/services/auth';
import { BackendError } from '@/services/backend';
import { disconnectedBilling } from '@/services/billing';

import { LATE_APPROVAL_DELAY_MS } from '../../../dev/standIns/fakeBilling';
import { STALL_TIMEOUT_MS } from '../subscription/useCheckout';

const UNSUBSCRIBED = { session: OWNER_SESSION, records: { entitlement: null } };
const ENDED_ENTITLEMENT = { active: false, expiresAt: null, source: 'fake-store' };

async function submitCredentials(email: string, password: string, buttonName = 'Sign in') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton(buttonName);
}

afterEach(() => jest.restoreAllMocks());

describe('route guards', () => {
  test.each([
    ['signed out', {}, '/account', '/sign-in'],
    ['signed out', {}, '/display', '/sign-in'],
    ['a display', { session: DISPLAY_SESSION }, '/account', '/display'],
    ['a display', { session: DISPLAY_SESSION }, '/delete-account', '/display'],
    ['a display', { session: DISPLAY_SESSION }, '/no-such-page', '/display'],
    ['unsubscribed', UNSUBSCRIBED, '/display', '/subscribe'],
    ['an owner', { session: OWNER_SESSION }, '/sign-in', '/'],
    ['an owner', { session: OWNER_SESSION }, '/display', '/display'],
  ])('%s with %j: %s opens %s', async (_role, options, path, expectedPath) => {
    const app = await renderApp(createFakeServices(options), path);
    expect(app.getPathname()).toBe(expectedPath);
  });

  test('an entitlement that expires while the app is open leads to Subscribe', async () => {
    const entitlement = { active: true, expiresAt: Date.now() + 2 * MINUTE_MS, source: 'test' };
    await renderApp(createFakeServices({ session: OWNER_SESSION, records: { entitlement } }));

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText(/Your subscription has ended/)).toBeOnTheScreen();
  });

  test('an owner who restarts offline reaches Home on the cached entitlement', async () => {
    const services = createFakeServices({ session: OWNER_SESSION });
    (await renderApp(services)).unmount();
    services.database.records.setState({ isReachable: false });

    await renderApp(services);

    expect(screen.getByText('Add your first team')).toBeOnTheScreen();
  });

  test('an approval link waits for both sign-in and the subscription', async () => {
    jest
      .spyOn(
        jest.requireMock<{ useLinkingURL: typeof useLinkingURL }>('expo-linking'),
        'useLinkingURL',
      )
      .mockReturnValue(`rafters://approve/${PAIRING_CODE}`);
    const app = await renderApp(createFakeServices({ records: { entitlement: null } }));

    await submitCredentials('owner@example.com', OWNER_PASSWORD);
    await pressButton('Buy');

    expect(app.getPathname()).toBe(`/approve/${PAIRING_CODE}`);
  });
});

describe('Sign-in', () => {
  test('a wrong password is reported and the email is kept', async () => {
    await renderApp(createFakeServices());
    await submitCredentials('owner@example.com', 'wrong');
    expect(screen.getByText(/don’t match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('owner@example.com');
  });

  test('sign-up refuses a password of 7 characters', async () => {
    const services = createFakeServices();
    await renderApp(services, '/sign-up');
    await submitCredentials('new@example.com', '1234567', 'Create account');
    expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
    expect(services.auth.signUpWithPassword).not.toHaveBeenCalled();
  });

  test('cancelling a provider shows no error', async () => {
    const services = createFakeServices();
    services.identity.requestToken.mockResolvedValue(null);
    await renderApp(services);
    await pressButton('Continue with Apple');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
  });

  test("a provider's failure names the provider", async () => {
    const services = createFakeServices();
    services.identity.requestToken.mockRejectedValue(new Error('state_mismatch'));
    await renderApp(services);
    await pressButton('Continue with Google');
    expect(screen.getByText(/Signing in with Google didn’t work/)).toBeOnTheScreen();
  });
});

describe('Subscribe', () => {
  test('a stalled store is reported and Buy works again', async () => {
    await renderApp(createFakeServices({ ...UNSUBSCRIBED, storeOutcome: 'Stall' }));
    await pressButton('Buy');
    await advanceTime(STALL_TIMEOUT_MS);
    expect(screen.getByText('The store hasn’t answered yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  });

  test('a purchase that the store approves later opens Home', async () => {
    const services = createFakeServices({ ...UNSUBSCRIBED, storeOutcome: 'Approve later' });
    const app = await renderApp(services);
    await pressButton('Buy');
    await advanceTime(LATE_APPROVAL_DELAY_MS);
    expect(app.getPathname()).toBe('/');
  });

  test('a purchase that the server missed is recovered by Restore', async () => {
    const services = createFakeServices(UNSUBSCRIBED);
    const app = await renderApp(services);
    services.backend.isReachable = false;
    await pressButton('Buy');
    expect(screen.getByText('Couldn’t confirm your purchase')).toBeOnTheScreen();

    services.backend.isReachable = true;
    await pressButton('Restore');

    expect(app.getPathname()).toBe('/');
  });

  test("another account's purchase is refused", async () => {
    const services = createFakeServices(UNSUBSCRIBED);
    services.backend.handlers.submitReceipt = () =>
      Promise.reject(new BackendError('receipt-in-use'));
    await renderApp(services);
    await pressButton('Buy');
    expect(screen.getByText('That purchase belongs to another account')).toBeOnTheScreen();
  });

  test('without a store nothing is for sale', async () => {
    await renderApp({ ...createFakeServices(UNSUBSCRIBED), billing: disconnectedBilling });
    expect(screen.getByText('No store is connected')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
  });
});

describe('Account', () => {
  test('a push message is shown to the owner', async () => {
    const services = createFakeServices({ session: OWNER_SESSION });
    await renderApp(services);
    act(() => services.push.send('Kitchen is offline'));
    expect(screen.getByText('Kitchen is offline')).toBeOnTheScreen();
  });

  test('the chosen appearance reaches the system', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp(createFakeServices({ session: OWNER_SESSION }), '/account');
    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('sign-out empties the device cache', async () => {
    const services = createFakeServices({ session: OWNER_SESSION, messages: [{ text: 'Hi' }] });
    await renderApp(services);
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('/cache/'));

    await act(services.auth.signOut);
    await advanceTime(MINUTE_MS);

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining('/cache/'));
  });
});

describe('account deletion', () => {
  async function confirmWithPassword(password: string) {
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressButton('Delete my account');
  }

  test('a wrong password deletes nothing', async () => {
    const services = createFakeServices({ session: OWNER_SESSION });
    await renderApp(services, '/delete-account');
    await confirmWithPassword('wrong');
    expect(screen.getByText('That isn’t your password')).toBeOnTheScreen();
    expect(services.backend.calls).not.toContainEqual({ name: 'deleteAccount', request: {} });
  });

  test('a different Google account deletes nothing', async () => {
    const services = createFakeServices({ session: OWNER_SESSION, signInMethod: 'google' });
    services.auth.reauthenticateWithIdentity.mockRejectedValue(new AuthError('different-account'));
    await renderApp(services, '/delete-account');
    await pressButton('Delete my account');
    expect(screen.getByText(/That’s a different account/)).toBeOnTheScreen();
    expect(services.backend.calls).not.toContainEqual({ name: 'deleteAccount', request: {} });
  });

  test('a deletion that fails halfway can be retried', async () => {
    const services = createFakeServices({ session: OWNER_SESSION });
    services.backend.handlers.deleteAccount = jest
      .fn(() => Promise.resolve({}))
      .mockImplementationOnce(() => {
        services.database.records.setState({ entitlement: null });
        return Promise.reject(new BackendError('unreachable'));
      });
    const app = await renderApp(services, '/delete-account');
    await confirmWithPassword(OWNER_PASSWORD);
    expect(screen.getByText(/Deleting didn’t finish/)).toBeOnTheScreen();

    await pressButton('Delete my account');

    expect(app.getPathname()).toBe('/sign-in');
  });
});

describe('a former display', () => {
  async function endPairing(entitlement?: typeof ENDED_ENTITLEMENT | null) {
    const services = createFakeServices({ session: DISPLAY_SESSION });
    const app = await renderApp(services);
    if (entitlement !== undefined) act(() => services.database.records.setState({ entitlement }));
    act(() => services.database.records.setState({ devices: [] }));
    await advanceTime(1);
    return { services, app };
  }

  test.each([
    [undefined, 'This display was signed out.'],
    [ENDED_ENTITLEMENT, 'The subscription has ended. Renew it on your phone.'],
    [null, 'This display’s account was deleted.'],
  ])('with the entitlement %j says "%s"', async (entitlement, expectedText) => {
    await endPairing(entitlement);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says that the subscription ended when the heartbeat precedes the entitlement', async () => {
    const services = createFakeServices({ session: DISPLAY_SESSION });
    await renderApp(services);

    services.backend.handlers.sendHeartbeat = () => ({ status: 'lapsed', serverTime: Date.now() });
    await advanceTime(HEARTBEAT_INTERVAL_MS);

    expect(screen.getByText(/The subscription has ended/)).toBeOnTheScreen();
  });

  test('starts at Code sign-in after a restart', async () => {
    const { services, app } = await endPairing();
    app.unmount();
    expect((await renderApp(services)).getPathname()).toBe('/pair');
  });

  test('has a way back to Sign-in', async () => {
    const { app } = await endPairing();
    await pressButton('Sign in instead');
    expect(app.getPathname()).toBe('/sign-in');
  });
});
