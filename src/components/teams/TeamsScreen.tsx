import { type Follow, getFollowedTeams, getFollowsOfKind } from '@rafters/domain/account/follows';
import { getTeamsKey } from '@rafters/domain/games/gameFeeds';
import {
  isTeamLeagueId,
  LEAGUES,
  TEAM_LEAGUE_IDS,
  type TeamLeagueId,
} from '@rafters/domain/leagues/leagues';
import { formatCount } from '@rafters/domain/text/formatText';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { SPORT_ICONS } from '@/constants/icons';
import { useFeed } from '@/hooks/useFeed';
import { useFollows } from '@/hooks/useFollows';

export function TeamsScreen(): ReactElement {
  const { follows } = useFollows();
  const teams = getFollowsOfKind(follows, 'team').flatMap((follow) =>
    getFollowedTeams([follow]).flatMap(({ league, teamId }) =>
      isTeamLeagueId(league) ? [{ follow, league, teamId }] : [],
    ),
  );
  return (
    <Screen title="Teams">
      {teams.length > 0 && (
        <Section title="Following" hint={formatCount(teams.length, 'team')}>
          {teams.map((team) => (
            <FollowedTeamRow key={team.follow.id} {...team} />
          ))}
        </Section>
      )}
      <Section title={teams.length > 0 ? 'Add a team' : 'Choose a league'}>
        {TEAM_LEAGUE_IDS.map((league) => (
          <ListRow
            key={league}
            title={LEAGUES[league].name}
            icon={SPORT_ICONS[LEAGUES[league].sport]}
            onPress={() => router.push(`/leagues/${league}`)}
          />
        ))}
      </Section>
    </Screen>
  );
}

function FollowedTeamRow({
  follow,
  league,
  teamId,
}: {
  follow: Follow;
  league: TeamLeagueId;
  teamId: string;
}): ReactElement {
  const { removeWithUndo } = useFollows();
  const team = useFeed(getTeamsKey(league)).data?.teams.find(({ id }) => id === teamId);
  const name = team?.name ?? follow.label;
  return (
    <ListRow
      title={name}
      detail={LEAGUES[league].name}
      leading={
        <TeamBadge
          team={team ?? { abbreviation: follow.label.slice(0, 3).toUpperCase() }}
          size={38}
        />
      }
      action={
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          size={20}
          color="textSecondary"
          onPress={() => removeWithUndo(follow)}
        />
      }
    />
  );
}
