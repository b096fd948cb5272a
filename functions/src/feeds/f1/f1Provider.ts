import type { Weekend } from '@rafters/domain/f1/weekend';

/** Weekends come in any order, canceled ones included, without `round`. */
export interface F1Provider {
  getSeason: (year: number) => Promise<Weekend[]>;
  /** Returns the weekend in progress: a small response, for use during a session. */
  getCurrentWeekends: () => Promise<Weekend[]>;
}
