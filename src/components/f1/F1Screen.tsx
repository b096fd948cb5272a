import { buildF1Slide } from '@rafters/domain/f1/f1Slides';
import {
  formatRound,
  formatSessionStart,
  SESSION_STATUS_LABELS,
} from '@rafters/domain/f1/formatSession';
import { F1_WEEKEND_KEY, type F1Weekend, type Weekend } from '@rafters/domain/f1/weekend';
import { LEAGUES } from '@rafters/domain/leagues/leagues';
import { joinDetails } from '@rafters/domain/text/formatText';
import type { ReactElement } from 'react';

import { SlidePreview } from '@/components/display/SlidePreview';
import { F1SlideView } from '@/components/slides/f1/F1SlideView';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeedPlaceholder } from '@/components/ui/FeedPlaceholder';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useClock } from '@/hooks/useClock';
import { useFeed } from '@/hooks/useFeed';
import { useFollows } from '@/hooks/useFollows';

const F1_FOLLOW = { kind: 'league', ref: 'f1', label: LEAGUES.f1.name } as const;

export function F1Screen(): ReactElement {
  const { isFollowed, setFollowed } = useFollows();
  const feed = useFeed(F1_WEEKEND_KEY);
  return (
    <Screen title={LEAGUES.f1.name}>
      <SwitchRow
        icon="flag-outline"
        title="Show Formula 1"
        detail="Race results, live order and session times"
        isOn={isFollowed(F1_FOLLOW)}
        onChange={(isOn) => setFollowed(F1_FOLLOW, isOn)}
      />
      {feed.data ? (
        <WeekendPreview feed={feed.data} />
      ) : (
        <FeedPlaceholder feed={feed} subject="the race calendar" />
      )}
    </Screen>
  );
}

function WeekendPreview({ feed }: { feed: F1Weekend }): ReactElement {
  const slide = buildF1Slide(feed, useClock().nowMs);
  return (
    <>
      {slide && (
        <SlidePreview label="Preview of the Formula 1 slide">
          <F1SlideView slide={slide} />
        </SlidePreview>
      )}
      {feed.weekend ? (
        <WeekendSchedule weekend={feed.weekend} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="No races scheduled"
          message="The next season appears here and on your display as soon as its dates are published."
        />
      )}
    </>
  );
}

function WeekendSchedule({ weekend }: { weekend: Weekend }): ReactElement {
  const clock = useClock();
  return (
    <Section
      title={weekend.name}
      hint={formatRound(weekend)}
      footnote="Times follow the time zone in your Rotation settings."
    >
      {weekend.sessions.map((session) => {
        const { day, time } = formatSessionStart(session, clock);
        const { name, status } = session;
        const value =
          status === 'scheduled' ? joinDetails(day, time) : SESSION_STATUS_LABELS[status];
        return <ListRow key={name} title={name} value={value} />;
      })}
    </Section>
  );
}
