import type { BracketColumn } from '../brackets/bracket';
import type { SlideLayout } from '../slides/layout';
import { buildColumn, buildMirroredColumns, getContenders, type MatchupContext } from './matchups';
import { buildPathSteps, formatResult, formatSeedAndRegion } from './pickSummary';
import { getRoundLabel, ROUNDS } from './rounds';
import {
  type ChampionSlide,
  COMMON_SLIDE_FIELDS,
  createBracketSlide,
  formatSubtitle,
  type RegionalBerth,
  type TournamentSlide,
} from './slideTypes';

function buildBerth(region: string, { index, pickedTeamIds }: MatchupContext): RegionalBerth {
  const [regionalFinal] = index.getSlots(ROUNDS.eliteEight, region);
  return {
    region,
    winner: index.getTeam(regionalFinal?.winnerId),
    isStarred: pickedTeamIds.has(regionalFinal?.winnerId ?? ''),
    contenders: getContenders(regionalFinal, index),
    game: regionalFinal?.game,
  };
}

function buildFinalFourColumns(context: MatchupContext, { shape }: SlideLayout): BracketColumn[] {
  const { index } = context;
  const semifinals = index.getSlots(ROUNDS.finalFour);
  const championship = index.getSlots(ROUNDS.championship);
  const currentRound = semifinals.every(({ winnerId }) => winnerId !== undefined)
    ? ROUNDS.championship
    : ROUNDS.finalFour;
  return shape === 'tall'
    ? buildMirroredColumns(semifinals, championship, currentRound, context)
    : [semifinals, championship].map((slots) => buildColumn(slots, currentRound, context));
}

/** Joins the rotation with the first regional winner. Regions are paired only as the data says. */
export function buildFinalFourSlides(
  context: MatchupContext,
  layout: SlideLayout,
): TournamentSlide[] {
  const { index } = context;
  const { regions } = index.tournament;
  const heading = { id: 'bracket/final-four', title: getRoundLabel(ROUNDS.finalFour) };
  const hasFullMatchup = index.tournament.games.some(
    ({ round, teamIds }) => round >= ROUNDS.finalFour && !teamIds.includes(null),
  );
  if (hasFullMatchup) {
    const columns = buildFinalFourColumns(context, layout);
    return [createBracketSlide({ ...heading, subtitle: formatSubtitle() }, columns)];
  }

  const berths = regions.map((region) => buildBerth(region, context));
  if (!berths.some(({ winner }) => winner)) return [];
  const subtitle = formatSubtitle('Matchups to come');
  return [{ ...COMMON_SLIDE_FIELDS, ...heading, subtitle, view: 'berths', berths }];
}

export function buildChampionSlides({ index }: MatchupContext): ChampionSlide[] {
  const team = index.getTeam(index.getSlots(ROUNDS.championship)[0]?.winnerId);
  if (!team) return [];
  const wins = buildPathSteps(team.id, index).flatMap(({ opponent, ...step }) =>
    opponent
      ? {
          roundLabel: getRoundLabel(step.round),
          opponent,
          opponentSeed: opponent.seed,
          result: formatResult(step) ?? '',
        }
      : [],
  );
  return [
    {
      ...COMMON_SLIDE_FIELDS,
      id: 'bracket/champion',
      title: 'Champions',
      subtitle: formatSubtitle(),
      view: 'champion',
      champion: {
        team,
        title: `${index.tournament.year} National Champions`,
        detail: formatSeedAndRegion(team),
        wins,
      },
    },
  ];
}
