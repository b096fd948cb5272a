/** The kinds that the owner orders and that each display can hide, in default order. */
export const SLIDE_KINDS = [
  'games',
  'scoreboards',
  'bracket',
  'golf',
  'standings',
  'playoffs',
  'worldCup',
  'f1',
  'weather',
  'markets',
  'lottery',
  'messages',
] as const;
export type SlideKind = (typeof SLIDE_KINDS)[number];

export const SLIDE_KIND_LABELS: Record<SlideKind, string> = {
  games: 'Your teams',
  scoreboards: 'Scoreboards',
  bracket: 'Bracket',
  golf: 'Golf',
  standings: 'Standings',
  playoffs: 'Playoffs',
  worldCup: 'World Cup',
  f1: 'Formula 1',
  weather: 'Weather',
  markets: 'Markets',
  lottery: 'Lottery',
  messages: 'Messages',
};

export function isSlideKind(value: string): value is SlideKind {
  return (SLIDE_KINDS as readonly string[]).includes(value);
}

/** Drops unknown and repeated kinds from a stored `order` and appends the kinds that it lacks. */
export function completeSlideOrder(order: readonly string[]): SlideKind[] {
  return [...new Set([...order.filter(isSlideKind), ...SLIDE_KINDS])];
}
