import type { Team } from '../games/game';
import type { Standings } from '../standings/standings';
import { buildDrawnRounds } from './drawnRounds';
import {
  buildOpeningRound,
  buildQualifiers,
  fillSides,
  getAdvancingSide,
  getSeededSide,
  hasTeam,
} from './openingRound';
import type { PlayoffFormat, RoundFormat } from './playoffFormats';
import type { PlayoffMatchup, PlayoffSide, PostseasonGame } from './playoffs';
import { getSeedLists, type SeedList, UNSEEDED } from './seeding';
import { groupIntoSeries, scoreSeries, type Series } from './series';

/** A matchup with the matchups whose winners meet in it. */
interface BracketNode {
  matchup: PlayoffMatchup;
  feeders: BracketNode[];
  /** False while a reseeding or a draw can still change `feeders`. */
  areFeedersCertain: boolean;
}

interface Pairing {
  feeders: BracketNode[];
  series?: Series;
}

function findSide({ matchup, feeders }: BracketNode, team: Team): PlayoffSide | undefined {
  return (
    matchup.sides.find((side) => side.team?.id === team.id) ??
    feeders.map((feeder) => findSide(feeder, team)).find(Boolean)
  );
}

function getWinnerSeed({ matchup }: BracketNode): number {
  return getAdvancingSide(matchup)?.seed ?? UNSEEDED;
}

/** Pairs `nodes` as the real series do, and the rest by the format's rule. */
function pairNodes(format: PlayoffFormat, nodes: BracketNode[], seriesList: Series[]): Pairing[] {
  const pairings: Pairing[] = [];
  let unpairedNodes = nodes;
  const addPairing = (feeders: BracketNode[], series?: Series): void => {
    pairings.push({ feeders: nodes.filter((node) => feeders.includes(node)), series });
    unpairedNodes = unpairedNodes.filter((node) => !feeders.includes(node));
  };
  const getFeeders = (candidates: BracketNode[], { teams }: Series): BracketNode[] =>
    candidates.filter((node) => teams.some((team) => findSide(node, team)));

  for (const series of seriesList) {
    const feeders = getFeeders(unpairedNodes, series);
    if (feeders.length === 2) addPairing(feeders, series);
  }
  if (
    format.pairing === 'reseed' &&
    unpairedNodes.every((node) => getWinnerSeed(node) < UNSEEDED)
  ) {
    const seedOrder = [...unpairedNodes].sort(
      (first, second) => getWinnerSeed(first) - getWinnerSeed(second),
    );
    while (seedOrder.length > 1) addPairing([...seedOrder.splice(0, 1), ...seedOrder.splice(-1)]);
  }
  while (unpairedNodes.length > 0) addPairing(unpairedNodes.slice(0, 2));

  // What is left has an undecided opponent, or teams whose earlier games are missing.
  for (const series of seriesList) {
    if (pairings.some((pairing) => pairing.series === series)) continue;
    const openPairings = pairings.filter((pairing) => !pairing.series);
    const pairing =
      openPairings.find(({ feeders }) => getFeeders(feeders, series).length > 0) ?? openPairings[0];
    if (pairing) pairing.series = series;
  }
  const getPosition = ({ feeders }: Pairing): number =>
    nodes.findIndex((node) => feeders.includes(node));
  return pairings.sort((first, second) => getPosition(first) - getPosition(second));
}

/** A team in a later round has won its earlier ones, even if their games are missing. */
function advanceTeam(node: BracketNode, team: Team): void {
  const side = findSide(node, team);
  if (!side || node.matchup.winnerId !== undefined) return;
  const feederIndex = node.feeders.findIndex((feeder) => findSide(feeder, team));
  const isListed = node.matchup.sides.some((listedSide) => listedSide.team?.id === team.id);
  if (!isListed) node.matchup.sides[feederIndex] = { ...side, score: undefined };
  node.matchup.winnerId = team.id;
  for (const feeder of node.feeders) advanceTeam(feeder, team);
}

function buildNextRound(
  format: PlayoffFormat,
  round: RoundFormat,
  nodes: BracketNode[],
  seriesList: Series[],
  seedList: SeedList,
): BracketNode[] {
  for (const team of seriesList.flatMap(({ teams }) => teams)) {
    for (const node of nodes) advanceTeam(node, team);
  }
  const isRoundDecided = nodes.every(({ matchup }) => matchup.winnerId !== undefined);
  return pairNodes(format, nodes, seriesList).map(({ feeders, series }, index) => {
    const areFeedersCertain =
      format.pairing === 'fixed' ||
      nodes.length === 2 ||
      isRoundDecided ||
      series?.teams.length === 2;
    const getExpectedSide = (feeder: BracketNode | undefined): PlayoffSide => {
      const side = feeder && getAdvancingSide(feeder.matchup);
      const isCertain = areFeedersCertain || feeder?.matchup.isBye;
      const isElsewhere = seriesList.some(
        (other) => other !== series && hasTeam(other, side?.team),
      );
      return side && isCertain && !isElsewhere ? side : {};
    };
    const isTopSeedWaiting = !areFeedersCertain && feeders[0]?.matchup.isBye;
    const sides = fillSides(
      [
        getExpectedSide(feeders[0]),
        isTopSeedWaiting ? { placeholder: 'Lowest seed left' } : getExpectedSide(feeders[1]),
      ],
      series,
      (team) => getSeededSide(seedList, team),
    );
    const conferenceIndex = round.id === 'final' ? undefined : feeders[0]?.matchup.conferenceIndex;
    const matchup = {
      id: `${round.id}-${conferenceIndex ?? 0}-${index}`,
      roundId: round.id,
      conferenceIndex,
      ...scoreSeries(round, sides, series?.games ?? []),
    };
    return { matchup, feeders, areFeedersCertain };
  });
}

/** Lists the matchups round by round, so that each pair of feeders lies next to each other. */
function flattenNodes(nodes: BracketNode[]): PlayoffMatchup[] {
  if (nodes.length === 0) return [];
  const feeders = nodes.flatMap(({ matchup, feeders: nodeFeeders, areFeedersCertain }) =>
    nodeFeeders.map((feeder) => ({
      ...feeder,
      matchup: { ...feeder.matchup, nextMatchupId: areFeedersCertain ? matchup.id : undefined },
    })),
  );
  return [...flattenNodes(feeders), ...nodes.map(({ matchup }) => matchup)];
}

/** Builds a postseason from its real games. `standings` seeds the matchups that have none yet. */
export function buildPlayoffMatchups(
  format: PlayoffFormat,
  games: readonly PostseasonGame[],
  standings: Standings | undefined,
): PlayoffMatchup[] {
  const getSeries = (round: RoundFormat): Series[] =>
    groupIntoSeries(games.filter(({ roundId }) => roundId === round.id));
  const [openingRound, ...laterRounds] = format.rounds;
  const finalRound = laterRounds.pop();
  if (!openingRound || !finalRound) return [];

  const seedLists = getSeedLists(format, standings, getSeries(openingRound));
  if (format.pairing === 'draw') return buildDrawnRounds(format, getSeries, seedLists.flat());

  const hasConferences = format.conferences.length > 0;
  const conferences = seedLists.map((seedList, index) => {
    const field = { format, seedList, conferenceIndex: hasConferences ? index : undefined };
    const getOwnSeries = (round: RoundFormat): Series[] =>
      getSeries(round).filter((series) =>
        series.conferenceIndex === undefined
          ? !hasConferences || seedList.some(({ team }) => hasTeam(series, team))
          : series.conferenceIndex === index,
      );
    const qualifiers = buildQualifiers(field, getOwnSeries);
    let nodes = buildOpeningRound(field, openingRound, qualifiers, getOwnSeries(openingRound)).map(
      (matchup): BracketNode => ({ matchup, feeders: [], areFeedersCertain: true }),
    );
    for (const round of laterRounds)
      nodes = buildNextRound(format, round, nodes, getOwnSeries(round), seedList);
    return { qualifiers, nodes };
  });

  const finalists = conferences.flatMap(({ nodes }) => nodes);
  const finalNodes = buildNextRound(
    format,
    finalRound,
    finalists,
    getSeries(finalRound),
    seedLists.flat(),
  );
  return [...conferences.flatMap(({ qualifiers }) => qualifiers), ...flattenNodes(finalNodes)];
}
