import { buildPlayoffMatchups } from '@rafters/domain/playoffs/buildPlayoffs';
import { PLAYOFF_FORMATS } from '@rafters/domain/playoffs/playoffFormats';
import { screen } from '@testing-library/react-native';
import { buildSeries } from '@test/builders/playoffs';
import { buildSlideContext } from '@test/builders/slideContext';
import { renderSlide } from '@test/render/renderSlide';

const matchups = buildPlayoffMatchups(
  PLAYOFF_FORMATS.nba,
  buildSeries('first', 'E4', 'E5', 'WWL*---'),
  undefined,
);
const context = buildSlideContext({
  follows: ['league:nba'],
  feeds: { 'playoffs/nba': { matchups } },
});

test('shows the live score in the status line of a series in the bracket', () => {
  renderSlide(context);

  expect(screen.getByText(/TE4 87, TE5 92/)).toBeOnTheScreen();
});

test('marks games 6 and 7 as needed only if a 2-1 series goes on', () => {
  renderSlide(context, ({ id }) => id.includes('matchup'));

  expect(screen.getAllByText('If needed')).toHaveLength(2);
});
