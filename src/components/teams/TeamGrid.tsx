import type { FollowTarget } from '@rafters/domain/account/follows';
import type { Team } from '@rafters/domain/games/game';
import { createSearch } from '@rafters/domain/text/search';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { FeedPlaceholder } from '@/components/ui/FeedPlaceholder';
import { SCREEN_LIST_PROPS } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/spacing';
import type { FeedQuery } from '@/hooks/useFeed';
import { useFollows } from '@/hooks/useFollows';

import { TEAM_CARD_HEIGHT, TeamCard } from './TeamCard';

interface TeamGridProps {
  /** The source of `teams`, for the loading and error states. */
  feed: FeedQuery<unknown>;
  teams: readonly Team[] | undefined;
  /** Must keep its identity between renders. */
  getTarget: (team: Team) => FollowTarget;
  /** Settings above the search field. */
  children?: ReactNode;
}

/** A searchable grid in which each card toggles a follow. It is the screen's scrolling list. */
export function TeamGrid({ feed, teams, getTarget, children }: TeamGridProps): ReactElement {
  const { isFollowed, setFollowed } = useFollows();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const search = useMemo(
    () =>
      createSearch(teams ?? [], (team) => `${team.name} ${team.shortName} ${team.abbreviation}`),
    [teams],
  );
  const matches = useMemo(() => search(deferredQuery), [search, deferredQuery]);
  const handleChange = useCallback(
    (team: Team, isChosen: boolean) => setFollowed(getTarget(team), isChosen),
    [getTarget, setFollowed],
  );

  const emptyMessage = deferredQuery.trim()
    ? `No team matches “${deferredQuery.trim()}”. Check the spelling, or try part of its name.`
    : 'Teams appear here once they are announced.';
  return (
    <FlatList
      {...SCREEN_LIST_PROPS}
      data={matches}
      numColumns={3}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyExtractor={(team) => team.id}
      columnWrapperStyle={styles.row}
      renderItem={({ item }) => (
        <TeamCard team={item} isChosen={isFollowed(getTarget(item))} onChange={handleChange} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SearchField label="Search teams" query={query} onChange={setQuery} />
        </View>
      }
      ListEmptyComponent={
        teams ? (
          <EmptyState icon="search" title="No teams found" message={emptyMessage} />
        ) : (
          <FeedPlaceholder
            feed={feed}
            subject="the teams"
            skeleton={<Skeleton count={12} width="32%" height={TEAM_CARD_HEIGHT} />}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  row: { marginHorizontal: -SPACING.xs },
});
