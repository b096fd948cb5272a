import { type FollowTarget, getFollowsOfKind, getTeamRef } from '@rafters/domain/account/follows';
import type { Team } from '@rafters/domain/games/game';
import { LEAGUES } from '@rafters/domain/leagues/leagues';
import { getWorldCupTeams } from '@rafters/domain/worldCup/matches';
import { WORLD_CUP_KEY, type WorldCup } from '@rafters/domain/worldCup/worldCup';
import type { ReactElement } from 'react';

import { TeamGrid } from '@/components/teams/TeamGrid';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SLIDE_KIND_ICONS } from '@/constants/icons';
import { useFeed } from '@/hooks/useFeed';
import { useFollows } from '@/hooks/useFollows';

const TOURNAMENT_TARGET: FollowTarget = {
  kind: 'league',
  ref: 'world-cup',
  label: LEAGUES['world-cup'].name,
};

function getTeamTarget({ id, name }: Team): FollowTarget {
  return { kind: 'team', ref: getTeamRef('world-cup', id), label: name };
}

export function WorldCupPicker(): ReactElement {
  const { isFollowed, setFollowed } = useFollows();
  const feed = useFeed(WORLD_CUP_KEY);
  const worldCup = feed.data;

  return (
    <TeamGrid feed={feed} teams={worldCup && getWorldCupTeams(worldCup)} getTarget={getTeamTarget}>
      <Section footnote="Between tournaments, your displays show the latest one. Each team you choose gets a slide of its own.">
        <SwitchRow
          icon={SLIDE_KIND_ICONS.worldCup}
          title={`Follow the ${worldCup?.year ?? 'whole'} tournament`}
          detail="Matches, group tables and the bracket"
          isOn={isFollowed(TOURNAMENT_TARGET)}
          onChange={(isOn) => setFollowed(TOURNAMENT_TARGET, isOn)}
        />
      </Section>
      {worldCup && <AbsentTeams worldCup={worldCup} />}
    </TeamGrid>
  );
}

/** A team that was chosen for an earlier edition has no card, so it is removed here. */
function AbsentTeams({ worldCup }: { worldCup: WorldCup }): ReactElement[] {
  const { follows, removeWithUndo } = useFollows();
  const listedRefs = getWorldCupTeams(worldCup).map((team) => getTeamTarget(team).ref);
  return getFollowsOfKind(follows, 'team')
    .filter(({ ref }) => ref.startsWith(getTeamRef('world-cup', '')) && !listedRefs.includes(ref))
    .map((follow) => (
      <ListRow
        key={follow.id}
        icon="flag-outline"
        title={follow.label}
        detail={`Not in the ${worldCup.year} tournament`}
        action={
          <IconButton
            icon="trash-outline"
            label={`Remove ${follow.label}`}
            color="textSecondary"
            onPress={() => removeWithUndo(follow)}
          />
        }
      />
    ));
}
