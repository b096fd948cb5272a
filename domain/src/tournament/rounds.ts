export const ROUNDS = {
  opening: 0,
  first: 1,
  second: 2,
  sweet16: 3,
  eliteEight: 4,
  finalFour: 5,
  championship: 6,
} as const;

const ROUND_NAMES = [
  { label: 'Opening Round', abbreviation: 'OR' },
  { label: 'First Round', abbreviation: 'R64' },
  { label: 'Second Round', abbreviation: 'R32' },
  { label: 'Sweet 16', abbreviation: 'S16' },
  { label: 'Elite Eight', abbreviation: 'E8' },
  { label: 'Final Four', abbreviation: 'FF' },
  { label: 'Championship', abbreviation: 'NC' },
];

/** The seeds of a region from top to bottom. A seed's index here is its line. */
export const SEED_ORDER = [1, 16, 8, 9, 5, 12, 4, 13, 6, 11, 3, 14, 7, 10, 2, 15];

/** The NCAA counts a win as an upset from this difference in seeds. */
const MIN_UPSET_SEED_DIFFERENCE = 5;

export function getRoundLabel(round: number): string {
  return ROUND_NAMES[round]?.label ?? '';
}

export function getRoundAbbreviation(round: number): string {
  return ROUND_NAMES[round]?.abbreviation ?? '';
}

export function getRegionalSlotCount(round: number): number {
  return SEED_ORDER.length >> round;
}

/** Returns the slot in which `seed` plays in a regional `round`. */
export function getSlotIndex(seed: number, round: number): number {
  return SEED_ORDER.indexOf(seed) >> round;
}

/** Returns the only round in which two seeds of one region can meet. */
export function getMeetingRound(firstSeed: number, secondSeed: number): number {
  let round: number = ROUNDS.opening;
  while (getSlotIndex(firstSeed, round) !== getSlotIndex(secondSeed, round)) round += 1;
  return round;
}

export function isUpset(winnerSeed: number | undefined, loserSeed: number | undefined): boolean {
  if (winnerSeed === undefined || loserSeed === undefined) return false;
  return winnerSeed - loserSeed >= MIN_UPSET_SEED_DIFFERENCE;
}
