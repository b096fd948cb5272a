import type { AccountContent } from '@rafters/domain/account/accountContent';
import {
  type FollowKind,
  getFollowedLeagues,
  getFollowedTeams,
  getFollowsOfKind,
} from '@rafters/domain/account/follows';
import { isTeamLeagueId, type LeagueId, LEAGUES } from '@rafters/domain/leagues/leagues';
import type { SlideKind } from '@rafters/domain/slides/slideKinds';
import type { Href } from 'expo-router';

export interface ContentSummary {
  title: string;
  /** Gives the row its icon. */
  kind: SlideKind;
  href: Href;
  /** The names of the chosen items. */
  labels: string[];
  /** Shown in place of `labels` while there are none. */
  invitation: string;
}

/** Returns one Home row per picker. `pickYear` is the year of the current or coming tournament. */
export function getContentSummaries(
  { follows, messages, rotation }: AccountContent,
  pickYear: number,
): ContentSummary[] {
  const leagues = getFollowedLeagues(follows);
  const teams = getFollowedTeams(follows);
  const getLabels = (kind: FollowKind, refPrefix = ''): string[] =>
    getFollowsOfKind(follows, kind)
      .filter(({ ref }) => ref.startsWith(refPrefix))
      .map(({ label }) => label);
  const getLeagueLabel = (league: LeagueId, label: string): string[] =>
    leagues.includes(league) ? [label] : [];

  return [
    {
      title: 'Teams',
      kind: 'games',
      href: '/teams',
      invitation: 'Live scores for your teams',
      labels: teams.filter(({ league }) => league !== 'world-cup').map(({ label }) => label),
    },
    {
      title: 'Leagues and standings',
      kind: 'standings',
      href: '/leagues',
      invitation: 'Every game, table and playoff picture',
      labels: leagues.filter(isTeamLeagueId).map((league) => LEAGUES[league].name),
    },
    {
      title: 'Golf',
      kind: 'golf',
      href: '/golf',
      invitation: 'Scorecards and the PGA Tour leaderboard',
      labels: [...getLeagueLabel('pga', 'Leaderboard'), ...getLabels('golfer')],
    },
    {
      title: 'Tournament picks',
      kind: 'bracket',
      href: '/picks',
      invitation: 'Your college basketball bracket teams',
      labels: getLabels('tourney_team', `${pickYear}:`),
    },
    {
      title: 'Weather',
      kind: 'weather',
      href: '/weather',
      invitation: 'The forecast for any US ZIP code',
      labels: getLabels('zip'),
    },
    {
      title: 'Markets',
      kind: 'markets',
      href: '/markets',
      invitation: 'Stock quotes and indexes',
      labels: [
        ...(rotation.indexSummary ? ['Indexes'] : []),
        ...getFollowsOfKind(follows, 'symbol').map(({ ref }) => ref),
      ],
    },
    {
      title: 'Lottery',
      kind: 'lottery',
      href: '/lottery',
      invitation: 'Powerball and Mega Millions numbers',
      labels: getLabels('lottery'),
    },
    {
      title: 'World Cup',
      kind: 'worldCup',
      href: '/world-cup',
      invitation: 'Groups, the bracket and your countries',
      labels: [
        ...getLeagueLabel('world-cup', 'Groups and bracket'),
        ...getLabels('team', 'world-cup:'),
      ],
    },
    {
      title: 'Formula 1',
      kind: 'f1',
      href: '/f1',
      invitation: 'The next session and the last race',
      labels: getLeagueLabel('f1', 'Race weekends'),
    },
    {
      title: 'Messages',
      kind: 'messages',
      href: '/messages',
      invitation: 'Your own words, full screen',
      labels: messages.filter(({ active }) => active).map(({ text }) => text.replace(/\s+/g, ' ')),
    },
  ];
}
