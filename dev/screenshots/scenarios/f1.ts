import { F1_WEEKEND_KEY, type F1Weekend } from '@rafters/domain/f1/weekend';

import { createContent } from '../../seed/createContent';
import { createSeededF1Provider } from '../../seed/f1/seededF1Provider';
import type { Scenario } from '../scenario';

function createScenario(name: string, now: string): Scenario {
  return {
    name: `f1-${name}`,
    kind: 'f1',
    content: createContent({ follows: ['league:f1'] }),
    now,
  };
}

/** The provider has published no season but that of `year`. */
function createSingleSeasonScenario(name: string, now: string, year: number): Scenario {
  const seeded = createSeededF1Provider(() => Date.parse(now));
  const getSeason: typeof seeded.getSeason = (requestedYear) =>
    requestedYear === year ? seeded.getSeason(year) : Promise.resolve([]);
  return { ...createScenario(name, now), providers: { f1: { ...seeded, getSeason } } };
}

const DISRUPTED_WEEKEND: F1Weekend = {
  lastResults: [],
  weekend: {
    id: '1',
    name: 'Made in Italy e dell’Emilia-Romagna Grand Prix',
    circuit: 'Autodromo Internazionale Enzo e Dino Ferrari',
    location: 'Imola, Italy',
    sessions: [
      {
        name: 'Practice 1',
        type: 'timed',
        startUtc: '2027-05-14T11:30Z',
        status: 'canceled',
        positions: [],
      },
      {
        name: 'Qualifying',
        type: 'timed',
        startUtc: '2027-05-15T14:00Z',
        status: 'scheduled',
        positions: [],
      },
      {
        name: 'Race',
        type: 'race',
        startUtc: '2027-05-16T04:00Z',
        isTimeTbd: true,
        status: 'scheduled',
        positions: [],
      },
    ],
  },
};

export const f1Scenarios: Scenario[] = [
  createScenario('last-race', '2027-06-09T15:00Z'),
  createScenario('sprint-weekend', '2027-06-12T12:10Z'),
  createScenario('race-live', '2027-06-13T13:45Z'),
  createScenario('winter-break', '2027-01-12T00:42Z'),
  createSingleSeasonScenario('no-next-season', '2026-12-15T18:00Z', 2026),
  createSingleSeasonScenario('first-weekend', '2027-03-02T18:00Z', 2027),
  {
    ...createScenario('canceled-practice', '2027-05-14T18:00Z'),
    feeds: { [F1_WEEKEND_KEY]: DISRUPTED_WEEKEND },
  },
];
