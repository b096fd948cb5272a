import { EASTERN_TIME_ZONE, getCalendarDate, getYear } from '@rafters/domain/time/zonedTime';

import type { AccountOptions } from './createAccount';

/** Follows something of every kind. `nowMs` is the feed clock, which decides the tournament year. */
export function getFurnishedAccount(nowMs: number): AccountOptions {
  const tournamentYear = getYear(getCalendarDate(nowMs, EASTERN_TIME_ZONE));
  return {
    email: 'furnished@example.com',
    follows: [
      'team:nfl:8=Detroit Lions',
      'team:nba:2=Boston Celtics',
      'team:epl:359=Arsenal',
      'team:world-cup:660=United States',
      'league:nba=NBA',
      'league:nfl=NFL',
      'league:pga=PGA Tour',
      'league:world-cup=World Cup',
      'league:f1=Formula 1',
      'golfer:9037=Matt Fitzpatrick',
      'golfer:4375972=Ludvig Åberg',
      'golfer:9478=Scottie Scheffler',
      `tourney_team:${tournamentYear}:150=Duke Blue Devils`,
      'zip:02108=Boston, MA',
      'symbol:AAPL=Apple Inc.',
      'symbol:BRK.B=Berkshire Hathaway Inc.',
      'lottery:powerball=Powerball',
    ],
    messages: [
      { text: 'Welcome to game night' },
      {
        text: 'Happy hour\n4–6 PM',
        theme: 'light',
        schedule: { weekdays: [1, 2, 3, 4, 5], startMinute: 16 * 60, endMinute: 18 * 60 },
      },
      { text: 'Kitchen closes in 15 minutes', theme: 'alert', active: false },
    ],
    rotation: { indexSummary: true },
  };
}

/** Has never subscribed, so it starts on Subscribe, where the fake store sells the plan. */
export const EMPTY_ACCOUNT: AccountOptions = { email: 'empty@example.com', isEntitled: false };
