import type { TeamLeagueId } from '@rafters/domain/leagues/leagues';
import { DAY_MS } from '@rafters/domain/time/durations';

interface SeasonFormat {
  /** `MM-DD`. */
  startDay: string;
  dayCount: number;
  gameCount: number;
  /** The last games of a college season are played within the conference. */
  conferenceGameCount?: number;
  /** How the provider numbers a season that spans two years. */
  numberedBy?: 'startYear' | 'endYear';
}

export const SEASON_FORMATS: Record<TeamLeagueId, SeasonFormat> = {
  nfl: { startDay: '09-09', dayCount: 122, gameCount: 17 },
  nba: { startDay: '10-20', dayCount: 174, gameCount: 82, numberedBy: 'endYear' },
  mlb: { startDay: '03-26', dayCount: 185, gameCount: 162 },
  nhl: { startDay: '10-06', dayCount: 190, gameCount: 82, numberedBy: 'endYear' },
  wnba: { startDay: '05-08', dayCount: 125, gameCount: 44 },
  ncaaf: { startDay: '08-28', dayCount: 92, gameCount: 12, conferenceGameCount: 9 },
  ncaab: {
    startDay: '11-02',
    dayCount: 125,
    gameCount: 31,
    conferenceGameCount: 18,
    numberedBy: 'endYear',
  },
  epl: { startDay: '08-21', dayCount: 275, gameCount: 38, numberedBy: 'startYear' },
  ucl: { startDay: '09-08', dayCount: 142, gameCount: 8, numberedBy: 'startYear' },
  mls: { startDay: '02-21', dayCount: 240, gameCount: 34 },
};

export interface SeededSeason {
  year: number;
  label: string;
  playedRoundCount: number;
  isComplete: boolean;
}

/** Returns the season in progress or, between seasons, the last one. */
export function getSeededSeason(league: TeamLeagueId, nowMs: number): SeededSeason {
  const { startDay, dayCount, gameCount, numberedBy } = SEASON_FORMATS[league];
  const currentYear = new Date(nowMs).getUTCFullYear();
  const startYear =
    Date.parse(`${currentYear}-${startDay}`) <= nowMs ? currentYear : currentYear - 1;
  const progress = (nowMs - Date.parse(`${startYear}-${startDay}`)) / (dayCount * DAY_MS);
  return {
    year: numberedBy === 'endYear' ? startYear + 1 : startYear,
    label: numberedBy ? `${startYear}-${String(startYear + 1).slice(2)}` : String(startYear),
    playedRoundCount: Math.min(gameCount, Math.ceil(progress * gameCount)),
    isComplete: progress >= 1,
  };
}
