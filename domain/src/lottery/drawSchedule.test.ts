import { getLatestDrawDate, getNextDrawDate } from './drawSchedule';

test.each([
  ['powerball', '2027-01-11T22:58-05:00', '2027-01-09', '2027-01-11'],
  ['powerball', '2027-01-11T22:59-05:00', '2027-01-11', '2027-01-13'],
  ['powerball', '2027-07-14T23:00-04:00', '2027-07-14', '2027-07-17'],
  ['megamillions', '2027-01-12T22:59-05:00', '2027-01-08', '2027-01-12'],
  ['megamillions', '2027-12-31T23:00-05:00', '2027-12-31', '2028-01-04'],
] as const)('%s at %s lies between the draws of %s and %s', (gameId, now, latest, next) => {
  const nowMs = Date.parse(now);

  expect([getLatestDrawDate(gameId, nowMs), getNextDrawDate(gameId, nowMs)]).toEqual([
    latest,
    next,
  ]);
});
