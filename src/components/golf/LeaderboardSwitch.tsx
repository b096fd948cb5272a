import type { FollowTarget } from '@rafters/domain/account/follows';
import {
  formatEventDates,
  formatEventName,
  formatEventProgress,
} from '@rafters/domain/golf/events';
import type { GolferDirectory } from '@rafters/domain/golf/golfFeeds';
import { LEAGUES } from '@rafters/domain/leagues/leagues';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFollows } from '@/hooks/useFollows';

const LEADERBOARD_FOLLOW: FollowTarget = { kind: 'league', ref: 'pga', label: LEAGUES.pga.name };

function describeMainEvent(events: GolferDirectory['events']): string {
  if (!events) return 'The whole field, page by page';
  const [event] = events;
  if (!event) return 'No tournament this week';
  const progress =
    event.status === 'scheduled' ? formatEventDates(event) : formatEventProgress(event);
  return joinDetails(formatEventName(event), progress);
}

export function LeaderboardSwitch({ events }: Pick<GolferDirectory, 'events'>): ReactElement {
  const { isFollowed, setFollowed } = useFollows();
  return (
    <SwitchRow
      icon="podium-outline"
      title="PGA Tour leaderboard"
      detail={describeMainEvent(events)}
      isOn={isFollowed(LEADERBOARD_FOLLOW)}
      onChange={(isOn) => setFollowed(LEADERBOARD_FOLLOW, isOn)}
    />
  );
}
