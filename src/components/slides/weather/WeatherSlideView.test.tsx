import type { Weather } from '@rafters/domain/weather/weather';
import { screen } from '@testing-library/react-native';
import { buildSlideContext } from '@test/builders/slideContext';
import { buildWeather } from '@test/builders/weather';
import { renderSlide } from '@test/render/renderSlide';

function renderWeather(fields?: Partial<Weather>, viewport = { width: 1920, height: 1080 }) {
  renderSlide(
    buildSlideContext({
      follows: ['zip:02108'],
      feeds: { 'weather/02108': buildWeather(fields) },
      viewport,
    }),
  );
}

test.each([
  { width: 1920, height: 1080 },
  { width: 390, height: 844 },
])('shows the current conditions and the forecast at %j', (viewport) => {
  renderWeather({}, viewport);

  for (const text of ['38°', 'Partly cloudy', 'Low tonight 27°', 'Tue', '44°', '80%']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows an active warning with its end', () => {
  renderWeather({
    alerts: [{ event: 'Blizzard Warning', isSevere: true, endsAt: '2027-01-12T02:00Z' }],
  });

  expect(screen.getByText('Blizzard Warning')).toBeOnTheScreen();
  expect(screen.getByText('Until 9:00 PM')).toBeOnTheScreen();
});

test("shows the local time of a place outside the owner's time zone", () => {
  renderWeather({ timeZone: 'America/Chicago' });

  expect(screen.getByText(/Local time 6:42 PM/)).toBeOnTheScreen();
});
