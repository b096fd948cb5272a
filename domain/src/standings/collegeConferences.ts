import type { AccountContent } from '../account/accountContent';
import { getFollowedTeamIds } from '../account/follows';
import { type Conference, getConferences } from './rankTeams';
import type { Standings } from './standings';

/** The provider's ids: ACC, Big 12, Big Ten and SEC, and the Big East in basketball. */
const MAJOR_CONFERENCE_IDS = {
  ncaaf: ['1', '4', '5', '8'],
  ncaab: ['2', '8', '4', '7', '23'],
};

export type CollegeLeagueId = keyof typeof MAJOR_CONFERENCE_IDS;

export function isCollegeLeagueId(league: string): league is CollegeLeagueId {
  return Object.keys(MAJOR_CONFERENCE_IDS).includes(league);
}

export interface ConferenceSelection {
  source: 'owner' | 'followedTeams' | 'major';
  conferences: Conference[];
}

/** Returns the owner's conferences, or else those of followed teams, or else the major ones. */
export function selectConferences(
  league: CollegeLeagueId,
  standings: Standings,
  { rotation, follows }: Pick<AccountContent, 'rotation' | 'follows'>,
): ConferenceSelection {
  const conferences = getConferences(standings);

  const chosen = conferences.filter(({ id }) => rotation.conferenceIds[league]?.includes(id));
  if (chosen.length > 0) return { source: 'owner', conferences: chosen };

  const teamIds = new Set(getFollowedTeamIds(follows, league));
  const followed = conferences.filter(({ rows }) => rows.some(({ team }) => teamIds.has(team.id)));
  if (followed.length > 0) return { source: 'followedTeams', conferences: followed };

  const major = conferences.filter(({ id }) => MAJOR_CONFERENCE_IDS[league].includes(id));
  return { source: 'major', conferences: major };
}
