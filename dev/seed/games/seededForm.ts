import type { Team } from '@rafters/domain/games/game';
import { LEAGUES, type TeamLeagueId } from '@rafters/domain/leagues/leagues';
import { getWinPercentage } from '@rafters/domain/standings/records';

import { getSeededSeason } from '../standings/seededSeasons';
import { simulateSeason } from '../standings/simulateSeason';

export interface TeamForm {
  team: Team;
  /** As the provider writes it: "9-4", with overtime losses last in hockey and draws second in soccer. */
  record: string;
  winPercentage: number;
}

/** Returns each team's form by id, from the seeded standings, so that all slides agree. */
export function getSeededForms(league: TeamLeagueId, nowMs: number): Map<string, TeamForm> {
  const { sport } = LEAGUES[league];
  const forms = simulateSeason(league, getSeededSeason(league, nowMs)).map(({ team, standing }) => {
    const { wins, losses, ties = 0, overtimeLosses } = standing;
    const counts =
      sport === 'soccer'
        ? [wins, ties, losses]
        : [wins, losses, overtimeLosses ?? (ties || undefined)];
    const record = counts.filter((count) => count !== undefined).join('-');
    return { team, record, winPercentage: getWinPercentage(standing) };
  });
  return new Map(forms.map((form) => [form.team.id, form]));
}
