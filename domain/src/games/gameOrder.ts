import type { Game } from './game';

/** Breaks ties by id, so that the order never depends on the provider's. */
export function compareByStart(a: Game, b: Game): number {
  return (
    Date.parse(a.startUtc) - Date.parse(b.startUtc) || Number(a.id > b.id) - Number(a.id < b.id)
  );
}
