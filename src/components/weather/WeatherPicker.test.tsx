import { fireEvent, screen } from '@testing-library/react-native';
import { buildWeather } from '@test/builders/weather';
import { advanceTime, renderScreen, type RenderScreenOptions } from '@test/render/renderScreen';

import { BackendError } from '@/services/backend';

import { WeatherPicker } from './WeatherPicker';

const BOSTON = { zip: '02108', place: 'Boston, MA' };

async function renderPicker({ handlers, ...options }: RenderScreenOptions = {}) {
  const lookUpZip = jest.fn(() => BOSTON);
  const addZip = jest.fn(() => BOSTON);
  await renderScreen(<WeatherPicker />, {
    handlers: { lookUpZip, addZip, ...handlers },
    ...options,
  });
  return { lookUpZip, addZip };
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1);
}

async function findZip(text: string) {
  fireEvent.changeText(screen.getByLabelText('ZIP code'), text);
  await pressButton('Find');
}

test('shows the place before it is added', async () => {
  const { addZip } = await renderPicker();

  await findZip('02108');

  expect(screen.getByText('Boston, MA')).toBeOnTheScreen();
  expect(addZip).not.toHaveBeenCalled();
});

test('adds the five digits of a ZIP+4 on confirmation', async () => {
  const { lookUpZip, addZip } = await renderPicker();

  await findZip(' 02108-1234 ');
  await pressButton('Add Boston, MA');

  expect(lookUpZip).toHaveBeenCalledWith({ zip: '02108' });
  expect(addZip).toHaveBeenCalledWith({ zip: '02108' });
});

test.each([
  ['not-found', /couldn’t find a US forecast for ZIP 02108/],
  ['provider-unavailable', /weather service isn’t answering/],
  ['unreachable', /Check your connection/],
] as const)('explains a lookup that fails as %s, and keeps the text', async (reason, message) => {
  await renderPicker({ handlers: { lookUpZip: () => Promise.reject(new BackendError(reason)) } });

  await findZip('02108');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('02108')).toBeOnTheScreen();
});

test('explains a duplicate', async () => {
  await renderPicker({ follows: ['zip:02108'] });

  await findZip('02108');

  expect(screen.getByText('02108 is already on your list.')).toBeOnTheScreen();
});

test('explains a limit that another phone reached after the lookup', async () => {
  await renderPicker({
    handlers: { addZip: () => Promise.reject(new BackendError('limit-reached')) },
  });

  await findZip('02108');
  await pressButton('Add Boston, MA');

  expect(screen.getByText(/limit of 10 ZIP codes/)).toBeOnTheScreen();
});

test('shows the temperature of a followed place', async () => {
  await renderPicker({ follows: ['zip:02108'], feeds: { 'weather/02108': buildWeather() } });

  expect(screen.getByText('38°')).toBeOnTheScreen();
});

test('undoes a removal through the server', async () => {
  const { addZip } = await renderPicker({ follows: ['zip:02108=Boston, MA'] });

  await pressButton('Remove Boston, MA 02108');
  await pressButton('Undo');

  expect(addZip).toHaveBeenCalledWith({ zip: '02108' });
});
