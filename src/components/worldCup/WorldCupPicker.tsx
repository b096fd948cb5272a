import { type FollowTarget, getFollowsOfKind, getTeamRef } from '@rafters/domain/account/follows';
import { LEAGUES } from '@rafters/domain/leagues/leagues';
import { getWorldCupTeams } from '@rafters/domain/worldCup/matches';
import { WORLD_CUP_KEY } from '@rafters/domain/worldCup/worldCup';
import type { ReactElement } from 'react';

import { FeedPlaceholder } from '@/components/ui/FeedPlaceholder';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { useFeed } from '@/hooks/useFeed';
import { useFollows } from '@/hooks/useFollows';

import { NATION_CARD_SIZE } from './NationCard';
import { NationGrid } from './NationGrid';

const TOURNAMENT_TARGET: FollowTarget = {
  kind: 'league',
  ref: 'world-cup',
  label: LEAGUES['world-cup'].name,
};

export function WorldCupPicker(): ReactElement {
  const { follows, isFollowed, setFollowed, removeWithUndo } = useFollows();
  const feed = useFeed(WORLD_CUP_KEY);
  const teams = feed.data ? getWorldCupTeams(feed.data) : [];
  const teamFollows = getFollowsOfKind(follows, 'team').filter(({ ref }) =>
    ref.startsWith(getTeamRef('world-cup', '')),
  );

  return (
    <>
      <Section footnote="Between tournaments, your displays show the latest one.">
        <SwitchRow
          icon="trophy-outline"
          title={feed.data ? `World Cup ${feed.data.year}` : 'World Cup'}
          detail="Matches, group tables and the bracket"
          isOn={isFollowed(TOURNAMENT_TARGET)}
          onChange={(isOn) => setFollowed(TOURNAMENT_TARGET, isOn)}
        />
      </Section>
      {feed.data ? (
        <NationGrid teams={teams} />
      ) : (
        <FeedPlaceholder
          feed={feed}
          subject="the teams"
          skeleton={<Skeleton count={12} {...NATION_CARD_SIZE} />}
        />
      )}
      {teamFollows.length > 0 && (
        <Section title="Your teams">
          {teamFollows.map((follow) => {
            const team = teams.find(({ id }) => getTeamRef('world-cup', id) === follow.ref);
            return (
              <ListRow
                key={follow.id}
                title={follow.label}
                detail={
                  team || !feed.data ? team?.groupName : `Not in the ${feed.data.year} tournament`
                }
                icon="flag-outline"
                leading={team && <TeamBadge team={team} size={32} />}
                action={
                  <IconButton
                    icon="trash-outline"
                    label={`Remove ${follow.label}`}
                    color="textSecondary"
                    onPress={() => removeWithUndo(follow)}
                  />
                }
              />
            );
          })}
        </Section>
      )}
    </>
  );
}
