import { createGroupsView } from '../standings/leagueViews';
import type { Standings } from '../standings/standings';
import type { TableView } from '../standings/table';
import { getTeamsById } from './matches';
import type { WorldCup } from './worldCup';

/** An edition's teams never change, so a live score leaves the view and its pages as they are. */
const viewCache = new WeakMap<Standings, TableView>();

/** Returns the group tables with the teams of `worldCup`, because their own have no colours. */
export function getGroupsView(standings: Standings, worldCup: WorldCup): TableView {
  const cachedView = viewCache.get(standings);
  if (cachedView) return cachedView;

  const teamsById = getTeamsById(worldCup);
  const groups = standings.groups.map((group) => ({
    ...group,
    rows: group.rows.map((row) => ({ ...row, team: teamsById.get(row.team.id) ?? row.team })),
  }));
  const view = createGroupsView('world-cup', groups, 'Groups');
  viewCache.set(standings, view);
  return view;
}
