import { createRange } from '@rafters/domain/collections/arrays';
import type { Game, GameTeam, Team } from '@rafters/domain/games/game';
import { getOpposingSide, getWinningSide } from '@rafters/domain/games/gameStatus';
import { toTeam } from '@rafters/domain/games/gameTeams';
import type { StandingsGroup } from '@rafters/domain/standings/standings';
import { KNOCKOUT_STAGES, type Stage, type WorldCupMatch } from '@rafters/domain/worldCup/worldCup';

import { simulateGame } from '../games/simulateGame';
import { getKickOffMs } from './simulateGroups';

type Entrant = Team & Pick<GameTeam, 'isPlaceholder'>;

/** The round of 32 from top to bottom, as a rank and a group. "3" is the next third-placed team. */
const OPENING_ENTRANTS =
  '1E 3 1I 3 2A 2B 1F 2C 2K 2L 1H 2J 1D 3 1G 3 1C 2F 2E 2I 1A 3 1L 3 1J 2H 2D 2G 1B 3 1K 3'.split(
    ' ',
  );

/** The first day of each stage, counted from the opening match, and its matches per day. */
const SCHEDULE: Record<Exclude<Stage, 'group'>, [firstDayIndex: number, matchesPerDay: number]> = {
  roundOf32: [18, 3],
  roundOf16: [24, 2],
  quarterfinal: [29, 2],
  semifinal: [33, 1],
  thirdPlace: [37, 1],
  final: [38, 1],
};

function createPlaceholder(name: string): Entrant {
  return { id: name, name, shortName: name, abbreviation: 'TBD', isPlaceholder: true };
}

function getOpeningEntrants(groups: StandingsGroup[]): Entrant[] {
  const thirds = groups.flatMap(({ rows }) =>
    rows.filter(({ rank, advanced }) => rank === 3 && advanced),
  );
  return OPENING_ENTRANTS.map(([rank, letter]) => {
    if (!letter) return thirds.shift()?.team ?? createPlaceholder('Third Place Group A/B/C/D/F');
    const row = groups.find(({ name }) => name === `Group ${letter}`)?.rows[Number(rank) - 1];
    return row?.advanced
      ? row.team
      : createPlaceholder(`Group ${letter} ${rank === '1' ? 'Winner' : '2nd Place'}`);
  });
}

function getResult(game: Game): { winner: Entrant; loser: Entrant } {
  const side = getWinningSide(game);
  return side
    ? { winner: toTeam(game[side]), loser: toTeam(game[getOpposingSide(side)]) }
    : { winner: createPlaceholder('TBD'), loser: createPlaceholder('TBD') };
}

function simulateStage(
  year: number,
  stage: keyof typeof SCHEDULE,
  entrants: Entrant[],
  nowMs: number,
): WorldCupMatch[] {
  const [firstDayIndex, matchesPerDay] = SCHEDULE[stage];
  return createRange(entrants.length / 2).flatMap((slot) => {
    const [home, away] = entrants.slice(2 * slot);
    if (!home || !away) return [];
    const startMs = getKickOffMs(
      year,
      firstDayIndex + Math.floor(slot / matchesPerDay),
      1 + (slot % matchesPerDay),
    );
    const game = simulateGame({
      id: `world-cup-${year}-${stage}-${slot}`,
      league: 'world-cup',
      home,
      away,
      startMs,
      nowMs,
      isKnockout: true,
    });
    return [{ game: { ...game, channel: 'FOX' }, stage, slot }];
  });
}

export function simulateKnockoutMatches(
  year: number,
  groups: StandingsGroup[],
  nowMs: number,
): WorldCupMatch[] {
  const matches: WorldCupMatch[] = [];
  let entrants = getOpeningEntrants(groups);
  for (const stage of KNOCKOUT_STAGES) {
    const stageMatches = simulateStage(year, stage, entrants, nowMs);
    const results = stageMatches.map(({ game }) => getResult(game));
    matches.push(...stageMatches);
    if (stage === 'semifinal')
      matches.push(
        ...simulateStage(
          year,
          'thirdPlace',
          results.map(({ loser }) => loser),
          nowMs,
        ),
      );
    entrants = results.map(({ winner }) => winner);
  }
  return matches;
}
