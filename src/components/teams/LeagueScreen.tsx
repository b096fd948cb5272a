import { type FollowTarget, getTeamRef } from '@rafters/domain/account/follows';
import type { Team } from '@rafters/domain/games/game';
import { getTeamsKey } from '@rafters/domain/games/gameFeeds';
import { LEAGUES, type TeamLeagueId } from '@rafters/domain/leagues/leagues';
import { type ReactElement, useCallback } from 'react';

import { StandingsOptions } from '@/components/standings/StandingsOptions';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SLIDE_KIND_ICONS } from '@/constants/icons';
import { useFeed } from '@/hooks/useFeed';
import { useFollows } from '@/hooks/useFollows';

import { TeamGrid } from './TeamGrid';

export function LeagueScreen({ league }: { league: TeamLeagueId }): ReactElement {
  const { isFollowed, setFollowed } = useFollows();
  const feed = useFeed(getTeamsKey(league));
  const leagueTarget: FollowTarget = { kind: 'league', ref: league, label: LEAGUES[league].name };
  const getTeamTarget = useCallback(
    (team: Team): FollowTarget => ({
      kind: 'team',
      ref: getTeamRef(league, team.id),
      label: team.shortName,
    }),
    [league],
  );

  return (
    <Screen title={LEAGUES[league].name} isScrollable={false}>
      <TeamGrid feed={feed} teams={feed.data?.teams} getTarget={getTeamTarget}>
        <SwitchRow
          title="Follow the whole league"
          detail="Every game, standings and playoff picture"
          icon={SLIDE_KIND_ICONS.standings}
          isOn={isFollowed(leagueTarget)}
          onChange={(isOn) => setFollowed(leagueTarget, isOn)}
        />
        {isFollowed(leagueTarget) && <StandingsOptions league={league} />}
      </TeamGrid>
    </Screen>
  );
}
