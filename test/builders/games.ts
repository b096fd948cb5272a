import type { Game, GameTeam, Team } from '@rafters/domain/games/game';

export function buildTeam(id: string, overrides: Partial<Team> = {}): Team {
  return { id, name: `Team ${id}`, shortName: `T${id}`, abbreviation: `T${id}`, ...overrides };
}

export function buildGameTeam(id: string, overrides: Partial<GameTeam> = {}): GameTeam {
  return { ...buildTeam(id), score: 0, ...overrides };
}

export function buildGame(overrides: Partial<Game> = {}): Game {
  return {
    id: '100',
    league: 'nba',
    startUtc: '2027-01-12T00:00:00.000Z',
    status: 'scheduled',
    home: buildGameTeam('1'),
    away: buildGameTeam('2'),
    ...overrides,
  };
}
