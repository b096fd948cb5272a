import { getTeamsKey } from '@rafters/domain/games/gameFeeds';
import { createSearch } from '@rafters/domain/text/search';
import {
  getPickedOptions,
  groupByRegion,
  type PickOption,
} from '@rafters/domain/tournament/pickOptions';
import { getPicks, getPickTarget } from '@rafters/domain/tournament/picks';
import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SCREEN_LIST_PROPS } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ROW_GAP, Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useFeed } from '@/hooks/useFeed';
import { useFollows } from '@/hooks/useFollows';

const BADGE_SIZE = 36;

interface PickListProps {
  year: number;
  options: PickOption[];
  isFieldAnnounced: boolean;
  introduction: string;
}

function getSearchText({ team }: PickOption): string {
  return `${team.name} ${team.shortName} ${team.abbreviation}`;
}

export function PickList({
  year,
  options,
  isFieldAnnounced,
  introduction,
}: PickListProps): ReactElement {
  const { follows, isFollowed, setFollowed } = useFollows();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<'all' | 'picked'>('all');
  const picks = getPicks(follows, year);
  const allTeams =
    useFeed(filter === 'picked' ? getTeamsKey('ncaab') : undefined).data?.teams ?? [];
  const searchOptions = useMemo(() => createSearch(options, getSearchText), [options]);
  const matches =
    filter === 'all'
      ? searchOptions(query)
      : createSearch(getPickedOptions(picks, options, allTeams), getSearchText)(query);

  return (
    <>
      <View style={styles.controls}>
        <SearchField label="Search teams" query={query} onChange={setQuery} />
        <SegmentedControl
          label="Teams to list"
          options={[
            { value: 'all', label: isFieldAnnounced ? 'The field' : 'All teams' },
            { value: 'picked', label: `My picks (${picks.length})` },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <SectionList
        {...SCREEN_LIST_PROPS}
        key={filter}
        sections={groupByRegion(matches).map(({ title, options: data }) => ({
          key: title ?? 'other',
          title,
          data,
        }))}
        keyExtractor={({ team }) => team.id}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <Text variant="detail" color="textSecondary">
            {introduction}
          </Text>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <Section title={section.title} />
          </View>
        )}
        renderItem={({ item: { team, detail } }) => (
          <CheckRow
            title={team.name}
            detail={detail}
            leading={<SeedAndBadge team={team} hasSeedColumn={isFieldAnnounced} />}
            isChecked={isFollowed(getPickTarget(year, team))}
            onChange={(isPicked) => setFollowed(getPickTarget(year, team), isPicked)}
            style={styles.row}
          />
        )}
        ListEmptyComponent={
          <NoMatches query={query} isFieldSearch={isFieldAnnounced && filter === 'all'} />
        }
      />
    </>
  );
}

function SeedAndBadge({
  team,
  hasSeedColumn,
}: Pick<PickOption, 'team'> & { hasSeedColumn: boolean }): ReactElement {
  return (
    <>
      {hasSeedColumn && (
        <Text variant="numeral" color="textSecondary" align="center" style={styles.seed}>
          {team.seed}
        </Text>
      )}
      <TeamBadge team={team} size={BADGE_SIZE} />
    </>
  );
}

function NoMatches({
  query,
  isFieldSearch,
}: {
  query: string;
  isFieldSearch: boolean;
}): ReactElement {
  if (query.trim() === '') {
    return (
      <EmptyState
        icon="star-outline"
        title="No picks yet"
        message="Tap the teams that you are rooting for, and your display follows them through the bracket."
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={`No match for “${query.trim()}”`}
      message={
        isFieldSearch
          ? 'Check the spelling. Only teams in this year’s field are listed.'
          : 'Check the spelling, or try the school’s name.'
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  heading: { marginTop: SPACING.md },
  row: { marginBottom: ROW_GAP },
  seed: { minWidth: 24 },
});
