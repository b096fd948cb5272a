import { deduplicateBy } from '@rafters/domain/collections/arrays';
import { type GameLeagueId, LEAGUES } from '@rafters/domain/leagues/leagues';
import type {
  GroupLabel,
  Standings,
  StandingsGroup,
  TeamStanding,
} from '@rafters/domain/standings/standings';
import { z } from 'zod';

import type { StandingsProvider } from '../../../feeds/standings/standingsProvider';
import type { HttpClient } from '../../httpClient';
import { lenient, parseRecords } from '../../parseRecords';
import { LEAGUE_PATHS } from '../leaguePaths';
import { createEntrySchema } from './entrySchema';

const PRESEASON_TYPE = 1;
const WITH_DIVISIONS = { level: 3 };

const QUERIES: Partial<Record<GameLeagueId, Record<string, number>>> = {
  nba: WITH_DIVISIONS,
  nhl: WITH_DIVISIONS,
  mlb: WITH_DIVISIONS,
  // Without `seasontype`, August returns preseason records.
  nfl: { ...WITH_DIVISIONS, seasontype: 2 },
  ncaaf: { group: 80 },
  ncaab: { group: 50 },
};

const labelSchema = lenient(z.string().trim().min(1));

/** The league, a conference or a division. A node has a table or further nodes. */
const nodeSchema = z.object({
  id: labelSchema,
  name: labelSchema,
  shortName: labelSchema,
  abbreviation: labelSchema,
  season: lenient(z.object({ year: z.int() })),
  children: lenient(z.array(z.unknown())),
  standings: lenient(
    z.object({
      season: lenient(z.int()),
      seasonType: lenient(z.int()),
      seasonDisplayName: labelSchema,
      entries: lenient(z.array(z.unknown())),
    }),
  ),
});
type Node = z.infer<typeof nodeSchema>;

interface TableNode {
  node: Node;
  /** The node between this one and the league, if there is one. */
  conferenceNode?: Node;
}

function findTableNodes(node: Node, ancestors: Node[] = []): TableNode[] {
  const descendants = parseRecords(nodeSchema, node.children ?? [], 'standings group').flatMap(
    (child) => findTableNodes(child, [...ancestors, node]),
  );
  // A conference can repeat its divisions' teams in a table of its own.
  if (descendants.length > 0 || !node.standings?.entries?.length) return descendants;
  return [{ node, conferenceNode: ancestors[1] }];
}

function getGroupLabel({ id, name, shortName, abbreviation }: Node): GroupLabel | undefined {
  const fullName = name ?? shortName ?? abbreviation;
  if (!fullName) return undefined;
  return { id: id ?? fullName, name: fullName, shortName: shortName ?? fullName };
}

function parseStandings(league: GameLeagueId, body: unknown): Standings<TeamStanding> {
  const root = nodeSchema.parse(body);
  if (!root.children && !root.standings && !root.season) {
    throw new Error(`Standings of league "${league}" have no children, standings or season`);
  }
  const tableNodes = findTableNodes(root);
  const table = tableNodes[0]?.node.standings;
  // The root names the next season once this one has ended, while the tables are still this one's.
  const season = table?.season ?? root.season?.year;
  // Soccer numbers its regular season 1.
  const isPreseason = LEAGUES[league].sport !== 'soccer' && table?.seasonType === PRESEASON_TYPE;
  if (isPreseason) return { groups: [] };

  const entrySchema = createEntrySchema(league);
  const groups = tableNodes.map(({ node, conferenceNode }): StandingsGroup<TeamStanding> => {
    const label = getGroupLabel(node);
    if (!label) throw new Error(`A standings group of league "${league}" has no name`);
    const standings = parseRecords(entrySchema, node.standings?.entries ?? [], 'standings entry');
    return {
      ...label,
      conference: conferenceNode && getGroupLabel(conferenceNode),
      rows: deduplicateBy(standings, (standing) => standing.team.id),
    };
  });
  return {
    season,
    seasonLabel: table?.seasonDisplayName?.match(/^\d{4}(-\d{2})?\b/)?.[0],
    groups: groups.filter((group) => group.rows.length > 0),
  };
}

export function createEspnStandingsProvider(http: HttpClient): StandingsProvider {
  return {
    getStandings: async (league) => {
      // Under `/apis/site/v2`, where the other resources are, standings are only a link.
      const path = `/apis/v2/sports/${LEAGUE_PATHS[league]}/standings`;
      return parseStandings(league, await http.getJson(path, QUERIES[league]));
    },
  };
}
