import type { Team } from '../games/game';
import type { Entrant, PlayoffFormat, QualifierFormat, RoundFormat } from './playoffFormats';
import type { PlayoffMatchup, PlayoffSide } from './playoffs';
import type { SeedList } from './seeding';
import { scoreSeries, type Series } from './series';

type Sides = PlayoffMatchup['sides'];

/** What is known about one conference before its bracket starts. */
export interface ConferenceField {
  format: PlayoffFormat;
  conferenceIndex?: number;
  seedList: SeedList;
}

/** Returns the winner of `matchup` as a side of its next one, or undefined while it is undecided. */
export function getAdvancingSide({ sides, winnerId }: PlayoffMatchup): PlayoffSide | undefined {
  const side = sides.find(({ team }) => team !== undefined && team.id === winnerId);
  return side && { ...side, score: undefined };
}

export function hasTeam({ teams }: Series, team: Team | undefined): boolean {
  return teams.some(({ id }) => id === team?.id);
}

/** Puts the teams of `series` in place of the expected ones, each on the side where it was expected. */
export function fillSides(
  expectedSides: Sides,
  series: Series | undefined,
  getSide: (team: Team) => PlayoffSide,
): Sides {
  if (!series) return expectedSides;
  const unexpectedTeams = series.teams.filter(
    ({ id }) => !expectedSides.some(({ team }) => team?.id === id),
  );
  const fillSide = (side: PlayoffSide): PlayoffSide => {
    const scheduledTeam = series.teams.find(({ id }) => id === side.team?.id);
    if (scheduledTeam) return { ...side, team: scheduledTeam };
    const team = unexpectedTeams.shift();
    return team ? getSide(team) : side;
  };
  return [fillSide(expectedSides[0]), fillSide(expectedSides[1])];
}

export function getSeededSide(seedList: SeedList, team: Team): PlayoffSide {
  return { ...seedList.find((seeded) => seeded.team.id === team.id), team };
}

function resolveEntrant(
  entrant: Entrant,
  { format, seedList }: ConferenceField,
  qualifiers: PlayoffMatchup[],
): PlayoffSide {
  if (typeof entrant === 'number') return seedList[entrant - 1] ?? {};

  const roundId = 'winnerOf' in entrant ? entrant.winnerOf : entrant.loserOf;
  const qualifier = qualifiers.find((matchup) => matchup.roundId === roundId);
  const qualifierFormat = format.qualifying?.games.find(({ id }) => id === roundId);
  const winner = qualifier && getAdvancingSide(qualifier);
  if ('loserOf' in entrant) {
    const loser = winner && qualifier.sides.find(({ team }) => team?.id !== qualifier.winnerId);
    return loser
      ? { ...loser, score: undefined }
      : { placeholder: `${qualifierFormat?.shortName} loser` };
  }
  const side = winner ?? { placeholder: `${qualifierFormat?.shortName} winner` };
  return { ...side, seed: qualifierFormat?.awardedSeed ?? winner?.seed };
}

/**
 * A real qualifier's seeds follow from who hosts it. The standings cannot supply them, because the
 * provider rewrites them with the result.
 */
function getQualifierSides(
  { entrants }: QualifierFormat,
  expectedSides: Sides,
  series: Series | undefined,
  seedList: SeedList,
): Sides {
  const [host, visitor] = series?.teams ?? [];
  const [hostSeed, visitorSeed] = entrants;
  if (host && visitor && typeof hostSeed === 'number' && typeof visitorSeed === 'number') {
    return [
      { team: host, seed: hostSeed },
      { team: visitor, seed: visitorSeed },
    ];
  }
  return fillSides(expectedSides, series, (team) => getSeededSide(seedList, team));
}

/** Returns one conference's play-in or wild card games. `getSeries` supplies a round's real ones. */
export function buildQualifiers(
  field: ConferenceField,
  getSeries: (round: RoundFormat) => Series[],
): PlayoffMatchup[] {
  const { format, conferenceIndex, seedList } = field;
  const qualifiers: PlayoffMatchup[] = [];
  for (const round of format.qualifying?.games ?? []) {
    const [series] = getSeries(round);
    const resolve = (entrant: Entrant): PlayoffSide => resolveEntrant(entrant, field, qualifiers);
    const expectedSides: Sides = [resolve(round.entrants[0]), resolve(round.entrants[1])];
    const sides = getQualifierSides(round, expectedSides, series, seedList);
    qualifiers.push({
      id: `${round.id}-${conferenceIndex ?? 0}`,
      roundId: round.id,
      conferenceIndex,
      ...scoreSeries(round, sides, series?.games ?? []),
    });
  }
  return qualifiers;
}

/** Gives each real series the slot of its better seed, else of its other team, else a free one. */
function assignSlots(
  slots: { sides: Sides; isBye: boolean }[],
  seriesList: Series[],
): Map<number, Series> {
  const seriesBySlot = new Map<number, Series>();
  const criteria: ((sides: Sides, series: Series) => boolean)[] = [
    ([top], series) => hasTeam(series, top.team),
    ([, bottom], series) => hasTeam(series, bottom.team),
    () => true,
  ];
  for (const isMatch of criteria) {
    for (const series of seriesList) {
      if ([...seriesBySlot.values()].includes(series)) continue;
      const slotIndex = slots.findIndex(
        ({ sides, isBye }, index) => !isBye && !seriesBySlot.has(index) && isMatch(sides, series),
      );
      if (slotIndex >= 0) seriesBySlot.set(slotIndex, series);
    }
  }
  return seriesBySlot;
}

/** Returns one conference's first round: the real series, and seeds where none is scheduled. */
export function buildOpeningRound(
  field: ConferenceField,
  round: RoundFormat,
  qualifiers: PlayoffMatchup[],
  seriesList: Series[],
): PlayoffMatchup[] {
  const { format, conferenceIndex, seedList } = field;
  const slots = format.openingMatchups.map(([top, bottom]) => {
    const sides: Sides = [
      resolveEntrant(top, field, qualifiers),
      bottom === undefined ? { placeholder: 'Bye' } : resolveEntrant(bottom, field, qualifiers),
    ];
    return { sides, isBye: bottom === undefined };
  });
  const seriesBySlot = assignSlots(slots, seriesList);

  return slots.map(({ sides, isBye }, index) => {
    const series = seriesBySlot.get(index);
    // Standings that lag behind the schedule must not put a team in a second matchup.
    const dropIfElsewhere = (side: PlayoffSide): PlayoffSide =>
      seriesList.some((other) => other !== series && hasTeam(other, side.team)) ? {} : side;
    const filledSides = fillSides(
      [dropIfElsewhere(sides[0]), dropIfElsewhere(sides[1])],
      series,
      (team) => getSeededSide(seedList, team),
    );
    return {
      id: `${round.id}-${conferenceIndex ?? 0}-${index}`,
      roundId: round.id,
      conferenceIndex,
      ...scoreSeries(round, filledSides, series?.games ?? []),
      ...(isBye && { isBye, winnerId: filledSides[0].team?.id }),
    };
  });
}
