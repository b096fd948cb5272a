import { type FollowTarget, getTeamRef } from '@rafters/domain/account/follows';
import { groupBy } from '@rafters/domain/collections/arrays';
import { createSearch } from '@rafters/domain/text/search';
import type { WorldCupTeam } from '@rafters/domain/worldCup/matches';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { ROW_GAP } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useFollows } from '@/hooks/useFollows';

import { NationCard } from './NationCard';

function getTarget({ id, name }: WorldCupTeam): FollowTarget {
  return { kind: 'team', ref: getTeamRef('world-cup', id), label: name };
}

/** The edition's teams by group, with a search field. */
export function NationGrid({ teams }: { teams: WorldCupTeam[] }): ReactElement {
  const [query, setQuery] = useState('');
  const { isFollowed, setFollowed } = useFollows();
  const matchingTeams = createSearch(
    teams,
    ({ name, abbreviation }) => `${name} ${abbreviation}`,
  )(query);
  const groups = [...groupBy(matchingTeams, ({ groupName }) => groupName ?? 'Teams')].sort(
    ([first], [second]) => first.localeCompare(second),
  );

  return (
    <View style={styles.container}>
      <SearchField label="Search teams" query={query} onChange={setQuery} />
      {groups.length === 0 && (
        <EmptyState
          icon="search"
          title="No team found"
          message="Check the spelling. Only teams in this tournament are listed."
        />
      )}
      {groups.map(([groupName, groupTeams]) => (
        <View key={groupName} style={styles.group}>
          <Text variant="label" color="textSecondary" role="heading">
            {groupName}
          </Text>
          <View style={styles.cards}>
            {groupTeams.map((team) => (
              <NationCard
                key={team.id}
                team={team}
                isChecked={isFollowed(getTarget(team))}
                onChange={(isChecked) => setFollowed(getTarget(team), isChecked)}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg },
  group: { gap: ROW_GAP },
  cards: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '2%', rowGap: ROW_GAP },
});
