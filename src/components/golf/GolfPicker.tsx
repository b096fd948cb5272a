import { getFollowsOfKind } from '@rafters/domain/account/follows';
import { type GolferListing, GOLFERS_KEY } from '@rafters/domain/golf/golfFeeds';
import { createSearch } from '@rafters/domain/text/search';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeedPlaceholder } from '@/components/ui/FeedPlaceholder';
import { Screen, SCREEN_LIST_PROPS } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ROW_GAP } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/spacing';
import { useFeed } from '@/hooks/useFeed';
import { useFollows } from '@/hooks/useFollows';

import { FollowedGolferRow, GolferRow } from './GolferRow';
import { LeaderboardSwitch } from './LeaderboardSwitch';

type Tab = 'all' | 'following';

export function GolfPicker(): ReactElement {
  const feed = useFeed(GOLFERS_KEY);
  const { follows, setFollowed, removeWithUndo } = useFollows();
  const golferFollows = getFollowsOfKind(follows, 'golfer');
  const [tab, setTab] = useState<Tab>(golferFollows.length > 0 ? 'following' : 'all');
  const [query, setQuery] = useState('');

  const golfers = feed.data?.golfers;
  const events = feed.data?.events ?? null;
  const search = useMemo(
    () => createSearch(golfers ?? [], ({ name, country = '' }) => `${name} ${country}`),
    [golfers],
  );
  const isSearching = query.trim() !== '';
  const isFollowingShown = tab === 'following' && !isSearching;
  const followedGolfers = golferFollows.map(
    ({ ref, label }) => golfers?.find(({ id }) => id === ref) ?? { id: ref, name: label },
  );

  const renderGolfer = (golfer: GolferListing): ReactElement => {
    const follow = golferFollows.find(({ ref }) => ref === golfer.id);
    if (isFollowingShown && follow) {
      return (
        <FollowedGolferRow
          golfer={golfer}
          events={events}
          onRemove={() => removeWithUndo(follow)}
        />
      );
    }
    const target = { kind: 'golfer', ref: golfer.id, label: golfer.name } as const;
    return (
      <GolferRow
        golfer={golfer}
        events={events}
        isFollowed={follow !== undefined}
        onChange={(shouldFollow) => setFollowed(target, shouldFollow)}
      />
    );
  };

  const header = isSearching ? null : (
    <View style={styles.header}>
      <LeaderboardSwitch events={events} />
      <SegmentedControl
        label="Golfers to list"
        options={[
          { value: 'all', label: 'All golfers' },
          { value: 'following', label: `Following (${golferFollows.length})` },
        ]}
        value={tab}
        onChange={setTab}
      />
    </View>
  );

  const renderEmptyList = (): ReactElement => {
    if (isFollowingShown) {
      return (
        <EmptyState
          icon="golf-outline"
          title="No golfers yet"
          message="Follow a golfer to see their scorecard, hole by hole, on your displays."
        >
          <Button label="Browse golfers" onPress={() => setTab('all')} />
        </EmptyState>
      );
    }
    if (!golfers) return <FeedPlaceholder feed={feed} subject="the golfers" />;
    return (
      <EmptyState
        icon="search"
        title="No golfers found"
        message={
          isSearching
            ? 'Check the spelling, or search by last name or country.'
            : 'The tour hasn’t listed its players yet. Check back closer to the next tournament.'
        }
      />
    );
  };

  return (
    <Screen title="Golf" isScrollable={false}>
      <View style={styles.search}>
        <SearchField label="Search golfers" query={query} onChange={setQuery} />
      </View>
      <FlatList
        {...SCREEN_LIST_PROPS}
        data={isFollowingShown ? followedGolfers : search(query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.item}>{renderGolfer(item)}</View>}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.lg, paddingBottom: SPACING.md },
  item: { paddingBottom: ROW_GAP },
});
