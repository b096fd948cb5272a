import type { Game } from '@rafters/domain/games/game';
import { buildGame, buildGameTeam } from '@test/builders/games';
import { buildSlideContext } from '@test/builders/slideContext';
import { renderSlide } from '@test/render/renderSlide';
import { screen } from '@testing-library/react-native';

import { SLIDE_COLORS } from '@/constants/colors';

const TV = { width: 1920, height: 1080 };
const PHONE = { width: 390, height: 844 };
const HOME = buildGameTeam('1', { abbreviation: 'ATL', score: 9, periodScores: [2, 7] });
const AWAY = buildGameTeam('2', { shortName: 'Lions', score: 17, periodScores: [14, 3] });

function renderGames(followKind: 'team' | 'league', games: Game[], viewport = TV) {
  const league = games[0]?.league;
  const follows = [followKind === 'team' ? `team:${league}:1` : `league:${league}`];
  renderSlide(
    buildSlideContext({ follows, feeds: { [`scoreboard/${league}`]: { games } }, viewport }),
  );
}

describe.each([TV, PHONE])('at $width × $height', (viewport) => {
  const renderGame = (fields: Partial<Game>) =>
    renderGames('team', [buildGame({ home: HOME, away: AWAY, ...fields })], viewport);

  test('a live football game shows the field, the last play and the line score', () => {
    const fieldPosition = { possessionTeamId: '2', yardLine: 14, down: 4, distance: 9 };
    renderGame({
      league: 'nfl',
      status: 'live',
      period: 4,
      lastPlay: 'Timeout',
      fieldPosition,
    });
    expect(screen.getByLabelText('Lions ball at ATL 14')).toBeOnTheScreen();
    expect(screen.getByText('Timeout')).toBeOnTheScreen();
    expect(screen.getByTestId('line-score')).toBeOnTheScreen();
  });

  test('a live baseball game shows the count and the runners', () => {
    renderGame({
      league: 'mlb',
      status: 'live',
      period: 8,
      baseball: { half: 'top', balls: 1, strikes: 2, outs: 2, bases: [true, false, true] },
    });
    expect(screen.getByText('1-2, 2 outs')).toBeOnTheScreen();
    expect(screen.getByLabelText('On base: first, third')).toBeOnTheScreen();
  });

  test('a scheduled game shows its start and odds, and no score', () => {
    renderGame({ odds: { spread: -4.5 } });
    expect(screen.getByText('7:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('ATL −4.5')).toBeOnTheScreen();
    expect(screen.queryByTestId('score-home')).toBeNull();
  });

  test('a postponed game shows no score or odds', () => {
    renderGame({ status: 'postponed', odds: { spread: -4.5 } });
    expect(screen.getByText('Postponed')).toBeOnTheScreen();
    expect(screen.queryByTestId(/score-|odds/)).toBeNull();
  });

  test("a game with an unknown status shows its last score and the provider's text", () => {
    renderGame({
      league: 'mlb',
      status: 'final',
      statusDetail: 'other',
      statusText: 'Abandoned',
    });
    expect(screen.getByText('Abandoned')).toBeOnTheScreen();
    expect(screen.getByTestId('score-away')).toHaveTextContent('17');
  });

  test('a final dims the loser', () => {
    renderGame({ status: 'final' });
    expect(screen.getByTestId('score-home')).toHaveStyle({ color: SLIDE_COLORS.textMuted });
    expect(screen.getByTestId('score-away')).toHaveStyle({ color: SLIDE_COLORS.text });
  });
});

test("a scoreboard marks a doubleheader's two cards", () => {
  renderGames('league', [
    buildGame({ league: 'mlb', id: 'a', status: 'final', doubleheaderNumber: 1 }),
    buildGame({ league: 'mlb', id: 'b', status: 'live', doubleheaderNumber: 2 }),
  ]);
  const [firstCard, secondCard] = screen.getAllByTestId('game-card');
  expect(firstCard).toHaveTextContent(/Game 2/);
  expect(secondCard).toHaveTextContent(/Game 1/);
});
