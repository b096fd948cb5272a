import { isCollegeLeagueId } from '@rafters/domain/standings/collegeConferences';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConferencesScreen } from '@/components/standings/ConferencesScreen';

export default function ConferencesRoute(): ReactElement {
  const { league } = useLocalSearchParams<{ league: string }>();
  return isCollegeLeagueId(league) ? <ConferencesScreen league={league} /> : <Redirect href="/" />;
}
