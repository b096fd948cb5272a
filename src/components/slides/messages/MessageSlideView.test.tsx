import { screen } from '@testing-library/react-native';
import { buildSlideContext } from '@test/builders/slideContext';
import { renderSlide } from '@test/render/renderSlide';

test('shows the message text', () => {
  renderSlide(buildSlideContext({ messages: [{ text: 'Welcome' }] }));

  expect(screen.getByText('Welcome')).toBeOnTheScreen();
});

test("shows the time in the owner's time zone and clock format", () => {
  const profile = { timeZone: 'America/Los_Angeles', clock24h: true };
  renderSlide(
    buildSlideContext({ messages: [{ text: 'Welcome' }], profile, now: '2027-01-12T00:42Z' }),
  );

  expect(screen.getByText('16:42')).toBeOnTheScreen();
});
