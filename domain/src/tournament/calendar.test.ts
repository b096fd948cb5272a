import { buildTournamentInRound } from '@test/builders/tournament';

import { buildTournament } from './buildTournament';
import { getAnnouncementDate, getPickYear } from './calendar';

test.each([
  [2018, '2018-03-11'],
  [2024, '2024-03-17'],
  [2027, '2027-03-14'],
])('announces the %i field on %s', (year, expectedDate) => {
  expect(getAnnouncementDate(year)).toBe(expectedDate);
});

test('picks are for the coming March before the field is announced', () => {
  expect(getPickYear(buildTournament(2027, []), Date.parse('2027-01-12'))).toBe(2027);
});

test('picks stay with a finished tournament while it is shown', () => {
  expect(getPickYear(buildTournamentInRound({ currentRound: 7 }), Date.parse('2027-03-29'))).toBe(
    2027,
  );
});

test('picks are for the next year once a tournament has left the rotation', () => {
  expect(getPickYear(buildTournamentInRound({ currentRound: 7 }), Date.parse('2027-04-20'))).toBe(
    2028,
  );
});
