import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';
import type { ReactElement } from 'react';

export function StandingsOptions(_props: { league: TeamLeagueId }): ReactElement | null {
  return null;
}
