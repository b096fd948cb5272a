import { isTeamLeagueId } from '@rafters/domain/leagues/leagues';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LeagueScreen } from '@/components/teams/LeagueScreen';

export default function LeagueRoute(): ReactElement {
  const { league } = useLocalSearchParams<{ league: string }>();
  return isTeamLeagueId(league) ? <LeagueScreen league={league} /> : <Redirect href="/teams" />;
}
