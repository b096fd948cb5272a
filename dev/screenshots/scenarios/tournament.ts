import type { Slide } from '@rafters/domain/slides/buildSlides';

import { createContent } from '../../seed/createContent';
import { getSeededTeam } from '../../seed/teams/seededTeams';
import { createSeededTournamentProvider } from '../../seed/tournament/seededTournamentProvider';
import type { Scenario } from '../scenario';

const OPENING_DATE = '2027-03-16';
/** Notre Dame is not in the seeded field. */
const FIVE_PICKS = 'DUKE MSU UNC ARIZ ND';
const SIXTEEN_PICKS = `${FIVE_PICKS} MSST FLA KU UK MICH HOU PUR YALE SC BGSU TTU`;

const TIMES = {
  announcement: '2027-03-14T19:30-04:00',
  openingRound: '2027-03-16T18:55-04:00',
  firstRound: '2027-03-18T14:20-04:00',
  secondRound: '2027-03-20T13:50-04:00',
  sweet16: '2027-03-26T20:40-04:00',
  firstRegionalWinner: '2027-03-27T21:40-04:00',
  eliteEight: '2027-03-28T19:30-04:00',
  finalFour: '2027-04-03T21:55-04:00',
  championship: '2027-04-05T22:30-04:00',
  champion: '2027-04-06T09:00-04:00',
};

/** `slideIdPrefixes` select the slides to show; `picks` are abbreviations. */
function createScenario(
  name: string,
  now: string,
  slideIdPrefixes: string[],
  picks = FIVE_PICKS,
): Scenario {
  const follows = picks.split(' ').map((abbreviation) => {
    const { id, shortName } = getSeededTeam('ncaab', abbreviation);
    return `tourney_team:2027:${id}=${shortName}`;
  });
  const isSelected = ({ id }: Slide): boolean =>
    slideIdPrefixes.some((prefix) => id.startsWith(`bracket/${prefix}`));
  return {
    name: `tournament-${name}`,
    kind: 'bracket',
    now,
    content: createContent({ follows }),
    providers: { tournament: createSeededTournamentProvider(() => Date.parse(now), OPENING_DATE) },
    selectSlides: (slides) => slides.filter(isSelected),
  };
}

export const tournamentScenarios: Scenario[] = [
  createScenario('announcement', TIMES.announcement, ['region/South', 'opening-round/1']),
  createScenario('opening-round', TIMES.openingRound, ['opening-round/0']),
  createScenario('first-round', TIMES.firstRound, ['region/East']),
  createScenario('second-round', TIMES.secondRound, ['region/East']),
  createScenario('sweet-16', TIMES.sweet16, ['region/Midwest']),
  createScenario('elite-eight', TIMES.eliteEight, ['region/South', 'region/East', 'final-four']),
  createScenario('unpaired-final-four', TIMES.firstRegionalWinner, ['final-four']),
  createScenario('final-four', TIMES.finalFour, ['final-four']),
  createScenario('championship', TIMES.championship, ['final-four']),
  createScenario('champion', TIMES.champion, ['champion', 'final-four']),
  createScenario('one-pick', TIMES.secondRound, ['picks'], 'KU'),
  createScenario('one-pick-not-in-field', TIMES.announcement, ['picks'], 'ND'),
  createScenario('two-picks', TIMES.champion, ['picks'], 'UK MSST'),
  createScenario('four-picks', TIMES.announcement, ['picks'], 'DUKE SC UNC BGSU'),
  createScenario('five-picks', TIMES.secondRound, ['picks']),
  createScenario('sixteen-picks', TIMES.sweet16, ['picks'], SIXTEEN_PICKS),
];
