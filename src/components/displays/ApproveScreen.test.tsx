import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '@test/render/renderScreen';

import { BackendError, type BackendFailure } from '@/services/backend';

import { ApproveScreen } from './ApproveScreen';

async function approveCode(code: string, name: string, failure?: BackendFailure) {
  const approvePairingCode = jest.fn(() =>
    failure ? Promise.reject(new BackendError(failure)) : Promise.resolve({ deviceId: 'tv' }),
  );
  await renderScreen(<ApproveScreen />, { handlers: { approvePairingCode } });
  fireEvent.changeText(screen.getByLabelText('Code'), code);
  fireEvent.changeText(screen.getByLabelText('Display name'), name);
  fireEvent.press(screen.getByLabelText('Approve'));
  await advanceTime(1);
  return approvePairingCode;
}

test.each(['k7qm4xpd', ' K7QM 4XPD ', 'k7qm–4xpd'])(
  '"%s" is sent in its canonical form',
  async (code) => {
    expect(await approveCode(code, 'Den')).toHaveBeenCalledWith({ code: 'K7QM4XPD', name: 'Den' });
  },
);

test.each([
  ['code-not-found', /No display is showing that code/],
  ['code-expired', /has expired/],
  ['code-used', /already been used/],
  ['unreachable', /couldn’t be reached/],
] as const)('%s has its own message', async (failure, expected) => {
  await approveCode('K7QM4XPD', 'Den', failure);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a name over 40 characters is refused before any request', async () => {
  expect(await approveCode('K7QM4XPD', 'a'.repeat(41))).not.toHaveBeenCalled();
  expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
});
