import type { WorldCupMatch } from '@rafters/domain/worldCup/worldCup';

export interface WorldCupProvider {
  /** Returns the matches of a US Eastern day (`YYYY-MM-DD`) or of a year (`YYYY`). */
  getMatches: (dayOrYear: string) => Promise<WorldCupMatch[]>;
}
