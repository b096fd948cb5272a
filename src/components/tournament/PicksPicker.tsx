import { getTeamsKey } from '@rafters/domain/games/gameFeeds';
import { formatCalendarDate } from '@rafters/domain/time/zonedTime';
import {
  getAnnouncementDate,
  getPickYear,
  isTournamentCurrent,
} from '@rafters/domain/tournament/calendar';
import { getFieldOptions } from '@rafters/domain/tournament/pickOptions';
import { type Tournament, TOURNAMENT_KEY } from '@rafters/domain/tournament/tournament';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { FeedPlaceholder } from '@/components/ui/FeedPlaceholder';
import { SCREEN_LIST_PROPS } from '@/components/ui/Screen';
import { type FeedQuery, useFeed } from '@/hooks/useFeed';
import { useNowMs } from '@/hooks/useNowMs';

import { PickList } from './PickList';

/** Offers the field once it is announced, and every Division I team before that. */
export function PicksPicker(): ReactElement {
  const feed = useFeed(TOURNAMENT_KEY);
  const nowMs = useNowMs();
  if (!feed.data) return <Placeholder feed={feed} subject="the tournament" />;
  return isTournamentCurrent(feed.data, nowMs) ? (
    <FieldPicker tournament={feed.data} />
  ) : (
    <EarlyPicker year={getPickYear(feed.data, nowMs)} />
  );
}

function FieldPicker({ tournament }: { tournament: Tournament }): ReactElement {
  const options = useMemo(() => getFieldOptions(tournament), [tournament]);
  return (
    <PickList
      year={tournament.year}
      options={options}
      isFieldAnnounced
      introduction={`Your ${tournament.year} picks get a star in the bracket and their own slide.`}
    />
  );
}

function EarlyPicker({ year }: { year: number }): ReactElement {
  const feed = useFeed(getTeamsKey('ncaab'));
  const options = useMemo(() => feed.data?.teams.map((team) => ({ team })), [feed.data]);
  if (!options) return <Placeholder feed={feed} subject="the teams" />;
  const date = formatCalendarDate(getAnnouncementDate(year), 'MMMM D, YYYY');
  return (
    <PickList
      year={year}
      options={options}
      isFieldAnnounced={false}
      introduction={`Pick any Division I team now. Your picks show on your display once the field is announced on ${date}.`}
    />
  );
}

function Placeholder(props: { feed: FeedQuery<unknown>; subject: string }): ReactElement {
  return (
    <View style={SCREEN_LIST_PROPS.contentContainerStyle}>
      <FeedPlaceholder {...props} />
    </View>
  );
}
