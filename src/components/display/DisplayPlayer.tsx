import type { DisplayPreferences } from '@rafters/domain/account/devices';
import {
  getFollowedGames,
  getPrioritySlideIds,
  isGameLive,
} from '@rafters/domain/gameDay/followedGames';
import { shiftLayout } from '@rafters/domain/gameDay/quietHours';
import type { RemoteAction } from '@rafters/domain/remote/remote';
import type { SlideLayout } from '@rafters/domain/slides/layout';
import { type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';

import { useQuietHours } from '@/hooks/display/useQuietHours';
import { useRemoteControl } from '@/hooks/display/useRemoteControl';
import { useRotation } from '@/hooks/display/useRotation';
import { useScoreAlerts } from '@/hooks/display/useScoreAlerts';
import { type SlideSet, useSlides } from '@/hooks/display/useSlides';
import type { DisplayConnection } from '@/store/displayConnection';

import { DisplayNotice, type NoticeKind } from './DisplayNotice';
import { ControlsClearance, PausedControls } from './PausedControls';
import { QuietClock } from './QuietClock';
import { RotationView } from './RotationView';
import { ScoreAlertView } from './ScoreAlertView';
import { SlideEnvironment } from './SlideEnvironment';
import { TapSurface } from './TapSurface';

interface DisplayPlayerProps {
  layout: SlideLayout;
  preferences: DisplayPreferences;
  /** Absent when the owner plays the rotation on their own phone. */
  connection?: DisplayConnection;
}

function getNoticeKind({ isLoading, context: { content } }: SlideSet): NoticeKind {
  if (isLoading) return 'loading';
  return content.follows.length > 0 || content.rotation.indexSummary ? 'noData' : 'noContent';
}

/** The rotation with everything that can interrupt it: a pause, an alert or quiet hours. */
export function DisplayPlayer({
  layout,
  preferences,
  connection,
}: DisplayPlayerProps): ReactElement {
  const slideSet = useSlides(layout, preferences);
  const { slides, feeds, context } = slideSet;
  const { content, nowMs } = context;
  const rotation = useRotation(slides);
  const { isPaused } = rotation;

  const alertInput = useMemo(
    () => ({
      slides,
      followedGames: getFollowedGames(slides, content.follows),
      arrivals: feeds.arrivals,
    }),
    [slides, content.follows, feeds.arrivals],
  );
  const { followedGames } = alertInput;
  const { isQuiet, wakeDisplay } = useQuietHours(
    preferences.quietHours,
    followedGames.some((followed) => isGameLive(followed, nowMs)),
  );
  // The only game alert that can fall in quiet hours is the win that ends their postponement.
  const alert = useScoreAlerts(
    alertInput,
    ({ type }) => content.rotation.scoreAlerts && !isPaused && !(isQuiet && type === 'eagle'),
  );

  function applyCommand({ type, slideId }: RemoteAction): void {
    wakeDisplay();
    rotation.dispatch(type === 'show' ? { type, slideId } : { type });
  }
  useRemoteControl(connection, rotation, applyCommand);

  const hasBurnInShift = preferences.quietHours !== null;
  const frameLayout = useMemo(
    () => (hasBurnInShift ? shiftLayout(layout, nowMs) : layout),
    [hasBurnInShift, layout, nowMs],
  );
  const priorityIds = content.rotation.stayOnLiveGame
    ? getPrioritySlideIds(followedGames, nowMs)
    : [];
  const hasControls = isPaused && !isQuiet;
  const tapLabel = isPaused ? 'Resume the rotation' : 'Pause the rotation';

  return (
    <SlideEnvironment layout={frameLayout}>
      {isQuiet ? (
        <QuietClock />
      ) : (
        <ControlsClearance hasControls={hasControls}>
          <RotationView
            rotation={rotation}
            priorityIds={priorityIds}
            isSuspended={alert !== undefined}
          />
        </ControlsClearance>
      )}
      {!isQuiet && !rotation.current && <DisplayNotice kind={getNoticeKind(slideSet)} />}
      {alert && <ScoreAlertView alert={alert} />}
      {/* A remote's focus cannot move from a full-screen control to the ones that overlap it. */}
      {!(Platform.isTV && hasControls) && (
        <TapSurface
          label={isQuiet ? 'Wake the display' : tapLabel}
          onTap={
            isQuiet
              ? wakeDisplay
              : () => applyCommand({ type: isPaused ? 'resume' : 'pause', slideId: null })
          }
        />
      )}
      {hasControls && <PausedControls onCommand={applyCommand} />}
    </SlideEnvironment>
  );
}
