import { TOURNAMENT_KEY } from '@rafters/domain/tournament/tournament';
import { screen, within } from '@testing-library/react-native';
import { buildSlideContext } from '@test/builders/slideContext';
import { buildTournamentInRound, type ProgressOptions } from '@test/builders/tournament';
import { renderSlide } from '@test/render/renderSlide';

function renderTournamentSlide(title: string, options: ProgressOptions) {
  const context = buildSlideContext({
    follows: ['tourney_team:2027:East-8'],
    feeds: { [TOURNAMENT_KEY]: buildTournamentInRound(options) },
    profile: { timeZone: 'America/Los_Angeles' },
    now: '2027-03-18T20:00Z',
  });
  renderSlide(context, (slide) => slide.title === title);
}

test('shows the score, half and clock of a live first-round game', () => {
  renderTournamentSlide('East Region', { currentRound: 1, statuses: { 'East-1-0': 'live' } });

  expect(screen.getByTestId('matchup-East-1-0')).toHaveTextContent(/70.*60.*2nd Half · 4:07/);
});

test("shows a tip-off in the owner's time zone", () => {
  renderTournamentSlide('East Region', { currentRound: 1 });

  expect(screen.getByTestId('matchup-East-1-0')).toHaveTextContent(/4:00 PM/);
});

test('shows the day of a slot whose game is not identified', () => {
  renderTournamentSlide('East Region', { currentRound: 1 });

  expect(screen.getByTestId('matchup-East-3-0')).toHaveTextContent(/Sat · Time TBD/);
});

test('stars a pick', () => {
  renderTournamentSlide('East Region', { currentRound: 1 });

  expect(
    within(screen.getByTestId('matchup-East-1-1')).getByLabelText('Your team'),
  ).toBeOnTheScreen();
});

test('says in which round and to whom a pick lost', () => {
  renderTournamentSlide('My Teams', { currentRound: 3 });

  expect(screen.getByTestId('pick-East-8')).toHaveTextContent(
    /Out · Second RoundLost to \(1\) East-160–70/,
  );
});

test('names the champion', () => {
  renderTournamentSlide('Champions', { currentRound: 7 });

  expect(screen.getByText('2027 National Champions')).toBeOnTheScreen();
  expect(screen.getByText('East-1')).toBeOnTheScreen();
});
