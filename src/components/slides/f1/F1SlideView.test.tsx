import { F1_WEEKEND_KEY } from '@rafters/domain/f1/weekend';
import { createRange } from '@rafters/domain/collections/arrays';
import { screen } from '@testing-library/react-native';
import { buildSlideContext } from '@test/builders/slideContext';
import { renderSlide } from '@test/render/renderSlide';

const positions = createRange(22).map((index) => ({
  pos: index + 1,
  driver: `Driver ${index + 1}`,
  shortName: `Driver ${index + 1}`,
}));
const race = {
  name: 'Race',
  type: 'race',
  startUtc: '2027-01-12T00:00Z',
  status: 'live',
  positions,
};
const feeds = {
  [F1_WEEKEND_KEY]: {
    lastResults: [],
    weekend: { id: '1', name: 'Monaco Grand Prix', sessions: [race] },
  },
};

test('lists the last driver of a full grid on a TV', () => {
  renderSlide(buildSlideContext({ follows: ['league:f1'], feeds }));

  expect(screen.getByText('Driver 22')).toBeOnTheScreen();
});

test('says how many drivers a small phone lists', () => {
  const viewport = { width: 640, height: 360 };

  renderSlide(buildSlideContext({ follows: ['league:f1'], feeds, viewport }));

  expect(screen.getByText('Race · Top 18')).toBeOnTheScreen();
});
