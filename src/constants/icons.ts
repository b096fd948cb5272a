import type { DevicePlatform } from '@rafters/domain/account/devices';
import type { Sport } from '@rafters/domain/leagues/leagues';
import type { SlideKind } from '@rafters/domain/slides/slideKinds';

export const SLIDE_KIND_ICONS = {
  games: 'material:scoreboard-outline',
  scoreboards: 'grid-outline',
  bracket: 'material:tournament',
  golf: 'golf-outline',
  standings: 'material:format-list-numbered',
  playoffs: 'trophy-outline',
  worldCup: 'earth-outline',
  f1: 'material:flag-checkered',
  weather: 'partly-sunny-outline',
  markets: 'material:chart-line',
  lottery: 'ticket-outline',
  messages: 'chatbox-ellipses-outline',
} as const satisfies Record<SlideKind, string>;

export const SPORT_ICONS = {
  basketball: 'basketball-outline',
  football: 'american-football-outline',
  baseball: 'baseball-outline',
  hockey: 'material:hockey-sticks',
  soccer: 'football-outline',
  golf: 'golf-outline',
  racing: 'material:flag-checkered',
} as const satisfies Record<Sport, string>;

export const PLATFORM_ICONS = {
  tv: 'tv-outline',
  tablet: 'tablet-landscape-outline',
  phone: 'phone-portrait-outline',
} as const satisfies Record<DevicePlatform, string>;
