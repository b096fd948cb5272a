import type { ReactElement } from 'react';

import { type BadgeTeam, TeamBadge } from '@/components/ui/TeamBadge';

import { useSlideLayout } from './slideEnvironment';

/** `size` is in canvas units. */
export function SlideTeamBadge({ team, size }: { team: BadgeTeam; size: number }): ReactElement {
  const { scale } = useSlideLayout();
  return <TeamBadge team={team} size={size * scale} />;
}
