import type { Team } from '@rafters/domain/games/game';
import { z } from 'zod';

import { lenient } from '../../parseRecords';

export const textSchema = z.string().trim().min(1);

const colorSchema = z
  .string()
  .regex(/^[0-9a-f]{6}$/i)
  .transform((hex) => `#${hex.toLowerCase()}`);

const logoUrlSchema = z.url({ protocol: /^https$/ });

/** Parses a team from any route: a scoreboard has `logo`, a list `logos`, a poll no `displayName`. */
export const teamSchema: z.ZodType<Team> = z
  .object({
    id: textSchema,
    displayName: lenient(textSchema),
    shortDisplayName: lenient(textSchema),
    location: lenient(textSchema),
    name: lenient(textSchema),
    nickname: lenient(textSchema),
    abbreviation: lenient(textSchema),
    color: lenient(colorSchema),
    alternateColor: lenient(colorSchema),
    logo: lenient(logoUrlSchema),
    logos: lenient(z.array(z.object({ href: lenient(logoUrlSchema) }))),
  })
  .transform((team) => {
    const name =
      team.displayName ??
      ([team.location, team.name].filter(Boolean).join(' ') || (team.abbreviation ?? ''));
    const shortName = team.shortDisplayName ?? team.nickname ?? team.location ?? name;
    return {
      id: team.id,
      name,
      shortName,
      abbreviation: team.abbreviation ?? shortName.slice(0, 3).toUpperCase(),
      color: team.color,
      alternateColor: team.alternateColor,
      logoUrl: team.logo ?? team.logos?.[0]?.href,
    };
  })
  .refine((team) => team.name !== '', 'team has no name');
