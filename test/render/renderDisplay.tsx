import {
  DEFAULT_DISPLAY_PREFERENCES,
  type Device,
  type DisplayPreferences,
} from '@rafters/domain/account/devices';
import type { Game } from '@rafters/domain/games/game';
import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DisplayScreen } from '@/components/display/DisplayScreen';

import { buildGame, buildGameTeam } from '../builders/games';
import { renderScreen, type RenderScreenOptions } from './renderScreen';

export const TEST_DEVICE: Device = {
  ...DEFAULT_DISPLAY_PREFERENCES,
  id: 'tv',
  name: 'Den',
  platform: 'tv',
  lastSeenAt: null,
  revoked: false,
};
export const GAME_FOLLOW = 'team:nhl:1';
export const GAME_SLIDE_ID = 'game/nhl/100';

/** The feeds of one live game in which the followed team has `score`. */
export function buildLiveGameFeeds(score: number, fields: Partial<Game> = {}) {
  const startUtc = new Date(Math.floor(Date.now() / 3_600_000) * 3_600_000).toISOString();
  const game = buildGame({
    league: 'nhl',
    status: 'live',
    period: 2,
    clock: '9:09',
    startUtc,
    home: buildGameTeam('1', { score }),
    ...fields,
  });
  return { 'scoreboard/nhl': { games: [game] }, 'schedule/nhl/1': { games: [] } };
}

interface RenderDisplayOptions extends RenderScreenOptions {
  /** One message per character: "A" is the slide `message/A`. */
  texts?: string;
  preferences?: Partial<DisplayPreferences>;
  /** Called for every commit inside the display. */
  onRender?: () => void;
}

export function renderDisplay({
  texts = '',
  preferences,
  onRender = () => undefined,
  ...options
}: RenderDisplayOptions = {}) {
  const display = (
    <Profiler id="display" onRender={onRender}>
      <DisplayScreen />
    </Profiler>
  );
  return renderScreen(display, {
    deviceId: TEST_DEVICE.id,
    messages: [...texts].map((text) => ({ id: text, text })),
    records: { devices: [{ ...TEST_DEVICE, ...preferences }] },
    ...options,
    rotation: { holdSeconds: 10, ...options.rotation },
  });
}

export function getCurrentSlideId() {
  return (screen.queryByTestId(/^slide:/)?.props.testID as string | undefined)?.replace(
    'slide:',
    '',
  );
}

export function tapDisplay() {
  act(() => fireGestureHandler(getByGestureTestId('display-tap')));
}
