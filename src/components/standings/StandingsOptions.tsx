import type { StandingsGrouping } from '@rafters/domain/account/rotationSettings';
import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';
import {
  type CollegeLeagueId,
  isCollegeLeagueId,
  selectConferences,
} from '@rafters/domain/standings/collegeConferences';
import { getStandingsKey } from '@rafters/domain/standings/standings';
import {
  getGrouping,
  isWildCardShown,
  STANDINGS_FORMATS,
} from '@rafters/domain/standings/standingsFormats';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountContent } from '@/hooks/useAccountContent';
import { useAccountWriter } from '@/hooks/useAccountWriter';
import { useFeed } from '@/hooks/useFeed';

/** The standings settings of a followed league; nothing for a league that has none. */
export function StandingsOptions({ league }: { league: TeamLeagueId }): ReactElement | null {
  return isCollegeLeagueId(league) ? (
    <ConferenceOption league={league} />
  ) : (
    <GroupingOptions league={league} />
  );
}

function GroupingOptions({ league }: { league: TeamLeagueId }): ReactElement | null {
  const { rotation } = useAccountContent();
  const write = useAccountWriter();
  const { conferenceTerm = 'Conference', wildCard } = STANDINGS_FORMATS[league];
  const grouping = getGrouping(league, rotation);
  if (!grouping) return null;

  const saveGrouping = (value: StandingsGrouping): void => {
    const standingsGroupings = { ...rotation.standingsGroupings, [league]: value };
    void write((database) => database.saveRotation({ standingsGroupings }));
  };
  const saveWildCard = (isOn: boolean): void => {
    const wildCardViews = { ...rotation.wildCardViews, [league]: isOn };
    void write((database) => database.saveRotation({ wildCardViews }));
  };

  return (
    <Section title="Standings">
      <SegmentedControl
        label="Group standings by"
        options={[
          { value: 'conference', label: conferenceTerm },
          { value: 'division', label: 'Division' },
          { value: 'both', label: 'Both' },
        ]}
        value={grouping}
        onChange={saveGrouping}
      />
      {wildCard && (
        <SwitchRow
          title="Wild card race"
          detail="Who’s in, and who’s chasing"
          isOn={isWildCardShown(league, rotation)}
          onChange={saveWildCard}
        />
      )}
    </Section>
  );
}

function ConferenceOption({ league }: { league: CollegeLeagueId }): ReactElement {
  const content = useAccountContent();
  const standings = useFeed(getStandingsKey(league)).data;
  const conferences = standings ? selectConferences(league, standings, content).conferences : [];
  return (
    <Section title="Standings">
      <ListRow
        title="Conferences"
        detail={
          conferences.map(({ shortName }) => shortName).join(', ') || 'Choose which tables show'
        }
        onPress={() => router.push(`/conferences/${league}`)}
      />
    </Section>
  );
}
