import type { Stage } from '@rafters/domain/worldCup/worldCup';
import { z } from 'zod';

import type { WorldCupProvider } from '../../../feeds/worldCup/worldCupProvider';
import type { HttpClient } from '../../httpClient';
import { lenient, parseRecords } from '../../parseRecords';
import { createEventSchemaWithExtras } from '../games/eventSchema';
import { fetchScoreboardEvents } from '../games/scoreboardRequest';

const STAGES_BY_SLUG = new Map<string, Stage>([
  ['group-stage', 'group'],
  ['round-of-32', 'roundOf32'],
  ['round-of-16', 'roundOf16'],
  ['quarterfinals', 'quarterfinal'],
  ['semifinals', 'semifinal'],
  ['3rd-place-match', 'thirdPlace'],
  ['3rd-place', 'thirdPlace'],
  ['final', 'final'],
]);

const EVENT_ID_BASE_2026 = 760_000;
/** Each 2026 knockout round from top to bottom. Neither ids nor kick-offs follow bracket order. */
const EVENT_NUMBERS_2026 = [
  [489, 492, 486, 488, 496, 497, 494, 493, 487, 490, 491, 495, 500, 499, 498, 501],
  [503, 502, 506, 507, 504, 505, 509, 508],
  [510, 511, 512, 513],
  [514, 515],
];
const SLOTS_BY_EVENT_ID = new Map(
  EVENT_NUMBERS_2026.flatMap((round) =>
    round.map((eventNumber, slot) => [`${EVENT_ID_BASE_2026 + eventNumber}`, slot]),
  ),
);

const eventSchema = createEventSchemaWithExtras(
  'world-cup',
  z.object({
    season: z.object({ slug: z.string() }),
    competitions: z.array(z.object({ altGameNote: lenient(z.string()) })),
  }),
);

export function createEspnWorldCupProvider(http: HttpClient): WorldCupProvider {
  return {
    getMatches: async (dayOrYear) => {
      const events = await fetchScoreboardEvents(http, 'world-cup', dayOrYear);
      return parseRecords(eventSchema, events, 'event').flatMap(({ game, extras }) => {
        const stage = STAGES_BY_SLUG.get(extras.season.slug);
        const groupName = extras.competitions[0]?.altGameNote?.match(/Group [A-Z]\b/)?.[0];
        return stage ? [{ game, stage, groupName, slot: SLOTS_BY_EVENT_ID.get(game.id) }] : [];
      });
    },
  };
}
