import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderScreen } from '@test/render/renderScreen';

import { RotationScreen } from './RotationScreen';
import { TimeZoneScreen } from './TimeZoneScreen';

test('a kind moves without dragging', async () => {
  const { database } = await renderScreen(<RotationScreen />);

  fireEvent.press(screen.getByText('Scoreboards'));
  fireEvent.press(screen.getByLabelText('Move Scoreboards up'));
  await advanceTime(1);

  expect(database.records.getState().rotation.order.slice(0, 2)).toEqual(['scoreboards', 'games']);
});

test('the hold time cannot go under 5 s', async () => {
  await renderScreen(<RotationScreen />, { rotation: { holdSeconds: 6 } });

  fireEvent.press(screen.getByLabelText('Each slide shows for: less'));
  await advanceTime(1);

  expect(screen.getByText('5 s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Each slide shows for: less')).toBeDisabled();
});

test('a time zone is found by a city typed without its accent', async () => {
  const { database } = await renderScreen(<TimeZoneScreen />);

  fireEvent.changeText(screen.getByLabelText(/^Search by city/), 'sao paulo');
  fireEvent.press(screen.getByRole('radio'));
  await advanceTime(1);

  expect(database.records.getState().profile.timeZone).toBe('America/Sao_Paulo');
});
