import { getFollowedTeamIds } from '@rafters/domain/account/follows';
import { LEAGUES } from '@rafters/domain/leagues/leagues';
import {
  type CollegeLeagueId,
  type ConferenceSelection,
  selectConferences,
} from '@rafters/domain/standings/collegeConferences';
import { type Conference, getConferences } from '@rafters/domain/standings/rankTeams';
import { getStandingsKey, type Standings } from '@rafters/domain/standings/standings';
import { formatCount, joinDetails } from '@rafters/domain/text/formatText';
import { createSearch } from '@rafters/domain/text/search';
import { type ReactElement, useMemo, useState } from 'react';

import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeedPlaceholder } from '@/components/ui/FeedPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountContent } from '@/hooks/useAccountContent';
import { useAccountWriter } from '@/hooks/useAccountWriter';
import { useFeed } from '@/hooks/useFeed';
import { showToast } from '@/store/toastStore';

const SOURCE_DESCRIPTIONS: Record<ConferenceSelection['source'], string> = {
  owner: 'Your teams’ conferences, or the major ones',
  followedTeams: 'Showing the conferences of your teams',
  major: 'The major conferences, until you follow a team',
};

export function ConferencesScreen({ league }: { league: CollegeLeagueId }): ReactElement {
  const feed = useFeed(getStandingsKey(league));
  return (
    <Screen title="Conferences">
      {!feed.data && <FeedPlaceholder feed={feed} subject="the conferences" />}
      {feed.data?.groups.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="No conferences yet"
          message="Come back when the season’s standings are published. Until then, your choice is kept."
        />
      )}
      {feed.data && feed.data.groups.length > 0 && (
        <ConferenceChoices league={league} standings={feed.data} />
      )}
    </Screen>
  );
}

function getSearchText({ name, shortName, rows }: Conference): string {
  return [name, shortName, ...rows.map(({ team }) => team.shortName)].join(' ');
}

function describeConference({ rows }: Conference, followedTeamIds: string[]): string {
  const followedRows = rows.filter(({ team }) => followedTeamIds.includes(team.id));
  return joinDetails(
    formatCount(rows.length, 'team'),
    followedRows.map(({ team }) => team.shortName).join(', '),
  );
}

function ConferenceChoices({
  league,
  standings,
}: {
  league: CollegeLeagueId;
  standings: Standings;
}): ReactElement {
  const content = useAccountContent();
  const write = useAccountWriter();
  const [query, setQuery] = useState('');
  const search = useMemo(() => createSearch(getConferences(standings), getSearchText), [standings]);
  const matches = search(query);

  const { source, conferences } = selectConferences(league, standings, content);
  const shownIds = conferences.map(({ id }) => id);
  const followedTeamIds = getFollowedTeamIds(content.follows, league);

  const saveIds = (ids: string[]): void => {
    const conferenceIds = { ...content.rotation.conferenceIds, [league]: ids };
    void write((database) => database.saveRotation({ conferenceIds }));
  };
  const setShown = (id: string, isShown: boolean): void => {
    const ids = isShown ? [...shownIds, id] : shownIds.filter((shownId) => shownId !== id);
    // An empty list means the automatic choice, which would check the conference again.
    if (ids.length > 0) saveIds(ids);
    else showToast({ message: 'Choose another conference before removing the last one.' });
  };

  return (
    <>
      <SwitchRow
        title="Choose for me"
        detail={SOURCE_DESCRIPTIONS[source]}
        isOn={source !== 'owner'}
        onChange={(isOn) => saveIds(isOn ? [] : shownIds)}
      />
      <SearchField label="Search conferences or schools" query={query} onChange={setQuery} />
      {matches.length === 0 ? (
        <EmptyState
          icon="search"
          title="No conference found"
          message="Try a conference’s name or initials, or one of its schools."
        />
      ) : (
        <Section title={LEAGUES[league].name} hint={`${shownIds.length} shown`}>
          {matches.map((conference) => (
            <CheckRow
              key={conference.id}
              title={conference.name}
              detail={describeConference(conference, followedTeamIds)}
              isChecked={shownIds.includes(conference.id)}
              onChange={(isChecked) => setShown(conference.id, isChecked)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
