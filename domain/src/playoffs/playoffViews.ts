import type { BracketColumn, BracketMatchup, Champion } from '../brackets/bracket';
import { hasStarted } from '../games/gameStatus';
import { joinDetails } from '../text/formatText';
import { findLiveGame, formatRoundLength, getRoundFormat, toMatchupCard } from './matchupCards';
import type { PlayoffFormat, QualifyingFormat, RoundFormat } from './playoffFormats';
import type { PlayoffMatchup, Playoffs } from './playoffs';
import { createSpotlight, getChampion, type Spotlight } from './spotlight';

export type PlayoffContent =
  | { view: 'bracket'; columns: BracketColumn[] }
  | { view: 'ties'; matchups: BracketMatchup[] }
  | { view: 'spotlight'; spotlight: Spotlight }
  | { view: 'champion'; champion: Champion };

/** The part of a slide that differs within one league. `name` is unique in the league. */
export interface PlayoffView {
  name: string;
  subtitle: string;
  isLive: boolean;
  content: PlayoffContent;
}

interface ViewContext {
  format: PlayoffFormat;
  matchups: PlayoffMatchup[];
  followedTeamIds: readonly string[];
}

/** A drawn competition's bracket covers its last three rounds. */
const DRAWN_BRACKET_ROUND_COUNT = 3;

function isUndecided({ winnerId, isBye }: PlayoffMatchup): boolean {
  return winnerId === undefined && !isBye;
}

function hasLiveGame(matchups: PlayoffMatchup[]): boolean {
  return matchups.some(findLiveGame);
}

function getRoundMatchups({ matchups }: ViewContext, round: RoundFormat): PlayoffMatchup[] {
  return matchups.filter(({ roundId }) => roundId === round.id);
}

function createColumn(context: ViewContext, round: RoundFormat, isCurrent: boolean): BracketColumn {
  return {
    label: round.name,
    isCurrent,
    matchups: getRoundMatchups(context, round).map((matchup) =>
      toMatchupCard(context.format, matchup, context.followedTeamIds),
    ),
  };
}

/** The round with a live game, or else the first that is not decided. */
function findCurrentRound(context: ViewContext, rounds: RoundFormat[]): RoundFormat | undefined {
  return (
    rounds.find((round) => hasLiveGame(getRoundMatchups(context, round))) ??
    rounds.find((round) => getRoundMatchups(context, round).some(isUndecided))
  );
}

function createBracketView(
  context: ViewContext,
  rounds: RoundFormat[],
  conference?: string,
): PlayoffView {
  const currentRound = findCurrentRound(context, rounds);
  return {
    name: `bracket-${conference ?? 'league'}`,
    subtitle: joinDetails(
      conference,
      currentRound?.name ?? 'Bracket',
      currentRound && formatRoundLength(currentRound),
    ),
    isLive: hasLiveGame(rounds.flatMap((round) => getRoundMatchups(context, round))),
    content: {
      view: 'bracket',
      columns: rounds.map((round) => createColumn(context, round, round === currentRound)),
    },
  };
}

/** The games between seeds come first, and the game between their winner and loser after them. */
function createQualifyingBracket(
  context: ViewContext,
  { name, games }: QualifyingFormat,
): PlayoffContent {
  const cards = games.flatMap((round) =>
    createColumn(context, round, false).matchups.map((card) => ({ ...card, footnote: round.note })),
  );
  const deciders = cards.splice(-1);
  const isDeciderNext = cards.every(({ sides }) => sides.some((side) => side.isLoser));
  const openers = cards.map((card) => ({ ...card, nextMatchupId: deciders[0]?.id }));
  return {
    view: 'bracket',
    columns: [
      { label: name, isCurrent: !isDeciderNext, matchups: openers },
      { label: games.at(-1)?.name ?? name, isCurrent: isDeciderNext, matchups: deciders },
    ],
  };
}

function createQualifyingViews(context: ViewContext, conference: string): PlayoffView[] {
  const { format, followedTeamIds } = context;
  const { qualifying } = format;
  const qualifiers = (qualifying?.games ?? []).flatMap((round) => getRoundMatchups(context, round));
  const [firstQualifier] = qualifiers;
  if (!qualifying || !firstQualifier?.sides.every(({ team }) => team)) return [];
  return [
    {
      name: `qualifying-${conference}`,
      subtitle: joinDetails(conference, qualifying.name),
      isLive: hasLiveGame(qualifiers),
      content:
        qualifiers.length > 1
          ? createQualifyingBracket(context, qualifying)
          : {
              view: 'spotlight',
              spotlight: createSpotlight(format, firstQualifier, followedTeamIds),
            },
    },
  ];
}

function createConferenceViews(
  context: ViewContext,
  conference: string,
  conferenceIndex: number,
): PlayoffView[] {
  const { format } = context;
  const matchups = context.matchups.filter(
    (matchup) => matchup.conferenceIndex === conferenceIndex,
  );
  const ownContext = { ...context, matchups };
  const rounds = format.rounds.slice(0, -1);
  const hasBracketStarted = context.matchups.some(
    ({ roundId, games }) =>
      format.rounds.some(({ id }) => id === roundId) && games.some(hasStarted),
  );
  return [
    ...(hasBracketStarted ? [] : createQualifyingViews(ownContext, conference)),
    createBracketView(ownContext, rounds, conference),
  ];
}

/** Shows the round in play as a grid, and a bracket only once the draw has settled every link. */
function createDrawnView(context: ViewContext): PlayoffView[] {
  const { format, followedTeamIds } = context;
  const listedRounds = format.rounds.filter((round) => getRoundMatchups(context, round).length > 0);
  const bracketRounds = format.rounds.slice(-DRAWN_BRACKET_ROUND_COUNT);
  const isBracketComplete = bracketRounds.every(
    (round, index) =>
      getRoundMatchups(context, round).length === 2 ** (DRAWN_BRACKET_ROUND_COUNT - 1 - index),
  );
  if (isBracketComplete) return [createBracketView(context, bracketRounds)];

  const round = findCurrentRound(context, listedRounds) ?? listedRounds.at(-1);
  if (!round || round.id === 'final') return [];
  const matchups = getRoundMatchups(context, round);
  return [
    {
      name: 'ties',
      subtitle: joinDetails(round.name, formatRoundLength(round)),
      isLive: hasLiveGame(matchups),
      content: {
        view: 'ties',
        matchups: matchups.map((matchup) => toMatchupCard(format, matchup, followedTeamIds)),
      },
    },
  ];
}

/** The final gets a slide of its own, as does a series or tie that is live or the owner's team's. */
function createSpotlightViews({ format, matchups, followedTeamIds }: ViewContext): PlayoffView[] {
  return matchups.filter(isUndecided).flatMap((matchup): PlayoffView[] => {
    const round = getRoundFormat(format, matchup);
    const teamIds = matchup.sides.flatMap(({ team }) => (team ? [team.id] : []));
    const isLive = hasLiveGame([matchup]);
    const isOfInterest = isLive || teamIds.some((id) => followedTeamIds.includes(id));
    const isShown =
      round.id === 'final' || (round.gameCount > 1 && isOfInterest && matchup.games.length > 0);
    if (teamIds.length < 2 || !isShown) return [];
    return [
      {
        name: `matchup-${matchup.id}`,
        subtitle: joinDetails(format.conferences[matchup.conferenceIndex ?? -1], round.name),
        isLive,
        content: {
          view: 'spotlight',
          spotlight: createSpotlight(format, matchup, followedTeamIds),
        },
      },
    ];
  });
}

function createOverviews(context: ViewContext): PlayoffView[] {
  const { format } = context;
  if (format.pairing === 'draw') return createDrawnView(context);
  if (format.conferences.length === 0) return [createBracketView(context, format.rounds)];
  return format.conferences.flatMap((conference, index) =>
    createConferenceViews(context, conference, index),
  );
}

function hasKnownTeam({ content }: PlayoffView): boolean {
  if (content.view !== 'bracket') return true;
  return content.columns.some(({ matchups }) =>
    matchups.some(({ sides }) => sides.some(({ team }) => team)),
  );
}

export function createPlayoffViews(
  format: PlayoffFormat,
  playoffs: Playoffs,
  followedTeamIds: readonly string[],
): PlayoffView[] {
  const context = { format, matchups: playoffs.matchups, followedTeamIds };
  const champion = getChampion(format, playoffs);
  const championViews: PlayoffView[] = champion
    ? [
        {
          name: 'champion',
          subtitle: 'Champions',
          isLive: false,
          content: { view: 'champion', champion },
        },
      ]
    : [];
  return [
    ...championViews,
    ...createOverviews(context).filter(hasKnownTeam),
    ...createSpotlightViews(context),
  ];
}
