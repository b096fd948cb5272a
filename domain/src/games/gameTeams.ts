import type { Game, GameTeam, Team } from './game';

export function getKnownTeams({ home, away }: Game): GameTeam[] {
  return [home, away].filter((team) => !team.isPlaceholder);
}

export function findGameTeam(game: Game, teamId: string | undefined): GameTeam | undefined {
  return getKnownTeams(game).find((team) => team.id === teamId);
}

/** Drops the fields that describe one game. */
export function toTeam({
  id,
  name,
  shortName,
  abbreviation,
  color,
  alternateColor,
  logoUrl,
}: Team): Team {
  return { id, name, shortName, abbreviation, color, alternateColor, logoUrl };
}
