import type { FeedKey } from '../feeds/feedKey';

export interface DriverPosition {
  pos: number;
  /** "Max Verstappen". */
  driver: string;
  /** "M. Verstappen". */
  shortName: string;
  flagUrl?: string;
}

export interface Session {
  /** "Practice 1", "Sprint", "Qualifying", "Race". */
  name: string;
  /** Only the Grand Prix is a `race`. */
  type: 'race' | 'sprint' | 'timed';
  /** ISO 8601. With `isTimeTbd`, only its US Eastern date is meaningful. */
  startUtc: string;
  isTimeTbd?: boolean;
  status: 'scheduled' | 'live' | 'final' | 'canceled';
  /** Of a race or sprint: the current lap, or the laps completed. */
  lap?: number;
  /** By position. Empty until the session starts. */
  positions: DriverPosition[];
}

export interface Weekend {
  id: string;
  /** "Singapore Grand Prix". */
  name: string;
  round?: number;
  circuit?: string;
  /** "Lusail, Qatar". */
  location?: string;
  /** By start time. */
  sessions: Session[];
}

export interface F1Weekend {
  /** Of `weekend`, or else of `lastWeekend`. */
  round?: number;
  lastResults: DriverPosition[];
  nextSessionUtc?: string;
  /** The latest weekend whose race has finished. */
  lastWeekend?: Weekend;
  /** The weekend in progress or the next one; absent until a new season's dates are published. */
  weekend?: Weekend;
}

export const F1_WEEKEND_KEY: FeedKey<F1Weekend> = 'weekend/f1';

export function getRace({ sessions }: Weekend): Session | undefined {
  return sessions.find((session) => session.type === 'race');
}

export function getStartMs({ startUtc }: Session): number {
  return Date.parse(startUtc);
}

export function getNextSession({ sessions }: Weekend, nowMs: number): Session | undefined {
  return sessions.find((session) => session.status === 'scheduled' && getStartMs(session) > nowMs);
}

/** The clock decides as well as the status, so the card switches on time even with old data. */
export function hasWeekendStarted({ sessions }: Weekend, nowMs: number): boolean {
  return sessions.some((session) =>
    session.status === 'scheduled'
      ? !session.isTimeTbd && getStartMs(session) <= nowMs
      : session.status !== 'canceled',
  );
}

/** Returns the next session, unless its time is undecided or another session is running. */
export function getCountdownSession(weekend: Weekend, nowMs: number): Session | undefined {
  const session = getNextSession(weekend, nowMs);
  const hasLiveSession = weekend.sessions.some(({ status }) => status === 'live');
  return session?.isTimeTbd || hasLiveSession ? undefined : session;
}
