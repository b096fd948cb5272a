import { fillSides, getAdvancingSide, getSeededSide, hasTeam } from './openingRound';
import type { PlayoffFormat, RoundFormat } from './playoffFormats';
import type { PlayoffMatchup } from './playoffs';
import { type SeedList, UNSEEDED } from './seeding';
import { scoreSeries, type Series } from './series';

const FINAL_ID = 'final';

function buildTie(round: RoundFormat, series: Series, seedList: SeedList): PlayoffMatchup {
  const [host = {}, visitor = {}] = series.teams.map((team) => getSeededSide(seedList, team));
  const isVisitorSeeded = (visitor.seed ?? UNSEEDED) < (host.seed ?? UNSEEDED);
  const sides: PlayoffMatchup['sides'] = isVisitorSeeded ? [visitor, host] : [host, visitor];
  return {
    id: `${round.id}-${sides[0].team?.id}`,
    roundId: round.id,
    ...scoreSeries(round, sides, series.games),
  };
}

/** Links each tie to the one that its winner entered, and orders the ties as those are ordered. */
function linkTies(
  round: RoundFormat,
  seriesList: Series[],
  seedList: SeedList,
  nextTies: PlayoffMatchup[],
): PlayoffMatchup[] {
  const nextSides = nextTies.flatMap(({ id, sides }) => sides.map(({ team }) => ({ id, team })));
  const getNextIndex = (series: Series): number =>
    nextSides.findIndex(({ team }) => hasTeam(series, team));
  return [...seriesList]
    .sort((first, second) => getNextIndex(first) - getNextIndex(second))
    .map((series) => ({
      ...buildTie(round, series, seedList),
      nextMatchupId: nextSides[getNextIndex(series)]?.id,
    }));
}

/**
 * Builds a competition whose pairings are drawn. It has only the ties that are scheduled, and the
 * final, which needs no draw once the semifinals are known.
 */
export function buildDrawnRounds(
  { rounds }: PlayoffFormat,
  getSeries: (round: RoundFormat) => Series[],
  seedList: SeedList,
): PlayoffMatchup[] {
  const [finalRound, semifinalRound, ...earlierRounds] = [...rounds].reverse();
  if (!finalRound || !semifinalRound) return [];

  const semifinals = getSeries(semifinalRound).map((series) => ({
    ...buildTie(semifinalRound, series, seedList),
    nextMatchupId: FINAL_ID,
  }));
  const [finalSeries] = getSeries(finalRound);
  const [top = {}, bottom = {}] = semifinals.map(getAdvancingSide);
  const finalSides = fillSides([top, bottom], finalSeries, (team) => getSeededSide(seedList, team));
  const final = {
    id: FINAL_ID,
    roundId: finalRound.id,
    ...scoreSeries(finalRound, finalSides, finalSeries?.games ?? []),
  };

  const tiesByRound: PlayoffMatchup[][] = [
    semifinals,
    finalSeries || semifinals.length > 0 ? [final] : [],
  ];
  for (const round of earlierRounds) {
    tiesByRound.unshift(linkTies(round, getSeries(round), seedList, tiesByRound[0] ?? []));
  }
  return tiesByRound.flat();
}
