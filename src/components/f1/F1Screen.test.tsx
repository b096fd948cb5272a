import type { F1Weekend, Session } from '@rafters/domain/f1/weekend';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildSlideContext } from '@test/builders/slideContext';
import { advanceTime, renderScreen } from '@test/render/renderScreen';
import { renderSlide } from '@test/render/renderSlide';

import { F1Screen } from './F1Screen';

const positions = [{ pos: 1, driver: 'Max Verstappen', shortName: 'M. Verstappen' }];
const lastRace: Session = {
  name: 'Race',
  type: 'race',
  startUtc: '2026-12-06T13:00Z',
  status: 'final',
  positions,
};
const practice: Session = {
  name: 'Practice 1',
  type: 'timed',
  startUtc: '2099-03-06T01:30Z',
  status: 'scheduled',
  positions: [],
};
const feed: F1Weekend = {
  lastResults: positions,
  lastWeekend: { id: '1', name: 'Abu Dhabi Grand Prix', sessions: [lastRace] },
  weekend: { id: '2', name: 'Australian Grand Prix', sessions: [practice] },
};
const options = {
  feeds: { 'weekend/f1': feed },
  profile: { timeZone: 'Europe/Paris', clock24h: true },
};

test('the switch follows Formula 1', async () => {
  await renderScreen(<F1Screen />, options);

  fireEvent.press(screen.getByRole('switch', { name: 'Show Formula 1' }));
  await advanceTime(1);

  expect(screen.getByRole('switch', { name: 'Show Formula 1' })).toBeChecked();
});

test("the picker lists the next weekend in the owner's time zone", async () => {
  await renderScreen(<F1Screen />, options);

  expect(screen.getByText('Fri, Mar 6 · 02:30')).toBeOnTheScreen();
});

test('the picker says when no race is scheduled', async () => {
  await renderScreen(<F1Screen />, { feeds: { 'weekend/f1': { lastResults: [] } } });

  expect(screen.getByText('No races scheduled')).toBeOnTheScreen();
});

test('the slide shows the last winner beside the next session', () => {
  renderSlide(buildSlideContext({ ...options, follows: ['league:f1'] }));

  expect(screen.getByText('Verstappen')).toBeOnTheScreen();
  expect(screen.getByText('02:30')).toBeOnTheScreen();
});
