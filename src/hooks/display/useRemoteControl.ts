import { createDisplayReport } from '@rafters/domain/remote/displayReport';
import type { RemoteAction } from '@rafters/domain/remote/remote';
import { useEffect, useEffectEvent } from 'react';

import type { DisplayConnection } from '@/store/displayConnection';

import type { Rotation } from './useRotation';

/** Applies the owner's commands and offers the rotation's state to them. No-op without a `connection`. */
export function useRemoteControl(
  connection: DisplayConnection | undefined,
  { slides, current, isPaused }: Rotation,
  onCommand: (action: RemoteAction) => void,
): void {
  const handleCommand = useEffectEvent(onCommand);
  useEffect(() => connection?.subscribeToCommands((action) => handleCommand(action)), [connection]);
  useEffect(
    () => connection?.setReport(createDisplayReport(slides, current, isPaused)),
    [connection, slides, current, isPaused],
  );
}
