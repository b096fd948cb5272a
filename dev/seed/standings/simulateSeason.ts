import { groupBy } from '@rafters/domain/collections/arrays';
import { LEAGUES, type Sport, type TeamLeagueId } from '@rafters/domain/leagues/leagues';
import type { TeamStanding, WinLossRecord } from '@rafters/domain/standings/standings';

import { createRandom } from '../random';
import { SEEDED_TEAMS, type SeededTeam } from '../teams/seededTeams';
import { SEASON_FORMATS, type SeededSeason } from './seededSeasons';

export interface SimulatedTeam extends SeededTeam {
  standing: TeamStanding;
}

interface Result {
  opponent: SeededTeam;
  /** Positive for a win and 0 for a draw. */
  margin: number;
  isOvertime: boolean;
}

interface Contender {
  seededTeam: SeededTeam;
  strength: number;
  results: Result[];
}

/** How far a difference in strength moves the chance of a win from even. */
const STRENGTH_WEIGHTS: Partial<Record<Sport, number>> = { baseball: 0.2, hockey: 0.25 };
const DRAW_CHANCES: Partial<Record<Sport, number>> = { soccer: 0.25 };
const OVERTIME_CHANCE = 0.22;

function playRound(sport: Sport, contenders: Contender[], random: () => number): void {
  const queue = contenders
    .map((contender) => ({ contender, order: random() }))
    .sort((first, second) => first.order - second.order)
    .map(({ contender }) => contender);

  for (
    let home = queue.pop(), away = queue.pop();
    home && away;
    home = queue.pop(), away = queue.pop()
  ) {
    const homeChance = 0.5 + (home.strength - away.strength) * (STRENGTH_WEIGHTS[sport] ?? 0.55);
    const isDraw = random() < (DRAW_CHANCES[sport] ?? 0);
    const margin = isDraw ? 0 : (random() < homeChance ? 1 : -1) * Math.ceil(3 * random() ** 2);
    const isOvertime = sport === 'hockey' && random() < OVERTIME_CHANCE;
    home.results.push({ opponent: away.seededTeam, margin, isOvertime });
    away.results.push({ opponent: home.seededTeam, margin: -margin, isOvertime });
  }
}

function getRecord(results: Result[]): Required<WinLossRecord> {
  return {
    wins: results.filter(({ margin }) => margin > 0).length,
    losses: results.filter(({ margin, isOvertime }) => margin < 0 && !isOvertime).length,
    ties: results.filter(({ margin }) => margin === 0).length,
  };
}

function getStreak(results: Result[]): number {
  const signs = results.map(({ margin }) => Math.sign(margin));
  const lastSign = signs.at(-1) ?? 0;
  return lastSign * (signs.length - 1 - signs.findLastIndex((sign) => sign !== lastSign));
}

function getStanding(sport: Sport, { seededTeam, results }: Contender): TeamStanding {
  const { team, conference, division } = seededTeam;
  const record = getRecord(results);
  if (sport === 'soccer') {
    const goalDifference = results.reduce((total, { margin }) => total + margin, 0);
    return { team, ...record, points: 3 * record.wins + record.ties, goalDifference };
  }
  if (sport === 'hockey') {
    const overtimeLosses = results.length - record.wins - record.losses;
    return { team, ...record, overtimeLosses, points: 2 * record.wins + overtimeLosses };
  }
  return {
    team,
    ...record,
    streak: getStreak(results),
    conferenceRecord: getRecord(
      results.filter(({ opponent }) => opponent.conference === conference),
    ),
    divisionRecord: getRecord(results.filter(({ opponent }) => opponent.division === division)),
  };
}

/** Plays the season's rounds so far. Earlier results stay the same as the season goes on. */
export function simulateSeason(league: TeamLeagueId, season: SeededSeason): SimulatedTeam[] {
  const { sport } = LEAGUES[league];
  const { gameCount, conferenceGameCount = 0 } = SEASON_FORMATS[league];
  const random = createRandom(`standings/${league}/${season.year}`);
  const contenders = SEEDED_TEAMS[league].map((seededTeam): Contender => ({
    seededTeam,
    strength: random(),
    results: [],
  }));
  const conferences = [...groupBy(contenders, ({ seededTeam }) => seededTeam.conference).values()];
  const divisions = [...groupBy(contenders, ({ seededTeam }) => seededTeam.division).values()];

  for (let round = 0; round < season.playedRoundCount; round += 1) {
    const isConferenceRound = round >= gameCount - conferenceGameCount;
    const isDivisionRound = league === 'nfl' && round % 4 === 0;
    const pools = isConferenceRound ? conferences : isDivisionRound ? divisions : [contenders];
    for (const pool of pools) playRound(sport, pool, random);
  }
  return contenders.map((contender) => ({
    ...contender.seededTeam,
    standing: getStanding(sport, contender),
  }));
}
