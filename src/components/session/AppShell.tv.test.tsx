import { PAIRING_POLL_INTERVAL_MS } from '@rafters/domain/account/pairingCode';
import { DISPLAY_SESSION, OWNER_SESSION } from '@test/fakes/fakeAuth';
import { createFakeServices, PAIRING_CODE, pressButton, renderApp } from '@test/render/renderApp';
import { advanceTime } from '@test/render/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createOAuthIdentity } from '@/services/oauth/oauthIdentity';

// These have no native module on tvOS. The router's test renderer imports every route.
function mockMissingModule(name: string): never {
  throw new Error(`${name} throws on import on tvOS`);
}
jest.mock('expo-auth-session', () => mockMissingModule('expo-auth-session'));
jest.mock('expo-web-browser', () => mockMissingModule('expo-web-browser'));

const PAIRED = { session: DISPLAY_SESSION, messages: [{ text: 'Game night' }] };

beforeAll(() => jest.spyOn(Platform, 'isTV', 'get').mockReturnValue(true));

function expectFocusRing(name: string) {
  const getControl = () => screen.getByRole('button', { name });
  expect(getControl()).not.toHaveStyle({ outlineWidth: 3 });
  fireEvent(getControl(), 'focus');
  expect(getControl()).toHaveStyle({ outlineWidth: 3 });
}

async function pressSelect() {
  const [focused] = screen.getAllByRole('button').filter(({ props }) => props.hasTVPreferredFocus);
  fireEvent.press(focused!);
  await advanceTime(1);
}

test.each(['/', '/sign-in', '/subscribe', '/account'])('%s opens Code sign-in', async (path) => {
  const app = await renderApp(createFakeServices(), path);
  expect(app.getPathname()).toBe('/pair');
});

test("not even an owner's session reaches an owner's screen", async () => {
  const app = await renderApp(createFakeServices({ session: OWNER_SESSION }), '/account');
  expect(app.getPathname()).not.toBe('/account');
});

test('no identity provider is offered', () => {
  const identity = createOAuthIdentity({ google: { clientId: 'id', applicationId: 'app' } });
  expect(identity.providers).toEqual([]);
});

test('the QR code is the approval link', async () => {
  await renderApp(createFakeServices());
  expect(screen.UNSAFE_getByType(QRCode).props.value).toMatch(`://approve/${PAIRING_CODE}`);
});

test('an approval starts the rotation', async () => {
  const services = createFakeServices({ messages: PAIRED.messages });
  await renderApp(services);

  services.backend.handlers.pollPairingCode = () => ({ status: 'approved', token: 'token' });
  await advanceTime(PAIRING_POLL_INTERVAL_MS);

  expect(screen.getByTestId(/^slide:message/)).toBeOnTheScreen();
});

test('offline, select retries Code sign-in', async () => {
  const services = createFakeServices();
  services.backend.isReachable = false;
  await renderApp(services);
  expectFocusRing('Try again');

  services.backend.isReachable = true;
  await pressSelect();

  expect(screen.getByTestId('pairing-code')).toHaveTextContent(PAIRING_CODE);
});

test('select pauses the rotation, and select again resumes it', async () => {
  await renderApp(createFakeServices(PAIRED));
  await pressSelect();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await pressSelect();
  expect(screen.queryByText('Paused')).toBeNull();
});

test('every control of the paused rotation has a focus ring', async () => {
  await renderApp(createFakeServices(PAIRED));
  await pressSelect();
  for (const control of screen.getAllByRole('button'))
    expectFocusRing(control.props.accessibilityLabel);
});

test('the remote can sign the display out', async () => {
  const app = await renderApp(createFakeServices(PAIRED));
  await pressSelect();
  await pressButton('Exit');
  expectFocusRing('Sign out');
  await pressButton('Sign out');
  expect(app.getPathname()).toBe('/pair');
});
