import { buildWorldCup } from '@rafters/domain/worldCup/buildWorldCup';
import { screen } from '@testing-library/react-native';
import { buildGame, buildGameTeam } from '@test/builders/games';
import { buildSlideContext } from '@test/builders/slideContext';
import { renderSlide } from '@test/render/renderSlide';

test("shows a team's shootout with its own score first", () => {
  const game = buildGame({
    league: 'world-cup',
    status: 'final',
    home: buildGameTeam('1', { score: 1, shootoutScore: 4 }),
    away: buildGameTeam('2', { score: 1, shootoutScore: 3 }),
  });
  const feeds = { 'bracket/world-cup': buildWorldCup(2026, [{ game, stage: 'roundOf32' }]) };

  renderSlide(buildSlideContext({ follows: ['team:world-cup:2'], feeds }));

  expect(screen.getByText('Round of 32 · 3–4 on penalties')).toBeOnTheScreen();
});
