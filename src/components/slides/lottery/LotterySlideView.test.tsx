import type { LotteryResults } from '@rafters/domain/lottery/lottery';
import { screen } from '@testing-library/react-native';
import { buildLotteryResults } from '@test/builders/lottery';
import { buildSlideContext } from '@test/builders/slideContext';
import { renderSlide } from '@test/render/renderSlide';

function renderResults(fields: Partial<LotteryResults>, timeZone = 'America/New_York') {
  const results = buildLotteryResults(fields);
  renderSlide(
    buildSlideContext({
      follows: [`lottery:${results.game}`],
      feeds: { [`lottery/${results.game}`]: results },
      profile: { timeZone },
    }),
  );
}

test('draws six balls when the bonus equals a main number', () => {
  renderResults({ bonus: 19 });

  expect(screen.getAllByText(/^\d+$/).map((ball) => ball.children[0])).toEqual([
    '4',
    '12',
    '19',
    '33',
    '61',
    '19',
  ]);
});

test("keeps the draw's date in any time zone", () => {
  renderResults({}, 'Pacific/Honolulu');

  expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
});

test('shows the multiplier of a draw that has one', () => {
  renderResults({ multiplier: 3 });

  expect(screen.getByText('3×')).toBeOnTheScreen();
});

test('shows no multiplier for a draw without one', () => {
  renderResults({ game: 'megamillions', multiplier: undefined });

  expect(screen.queryByText(/×/)).toBeNull();
});
