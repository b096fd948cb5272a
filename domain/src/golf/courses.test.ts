import { buildCardRound, buildCourse, buildFullRound } from '@test/builders/golf';

import { addCourseDetails, getOpeningRound } from './courses';

const HOST = buildCourse({ name: 'Host' }, { 2: 3, 18: 5 });
const SECOND = buildCourse({ name: 'Second', isHost: false });
const COURSES = [HOST, SECOND];

test('the par of a played hole identifies the course', () => {
  const [round] = addCourseDetails([buildCardRound([4, 4])], COURSES);

  expect(round?.courseName).toBe('Second');
  expect(round?.pars[17]).toBe(4);
});

test('a par on which the possible courses differ stays unknown', () => {
  const [round] = addCourseDetails([buildCardRound([4])], COURSES);

  expect(round?.courseName).toBeUndefined();
  expect(round?.pars.slice(0, 3)).toEqual([4, null, 4]);
});

test('round 2 is on the course that round 1 was not', () => {
  const rounds = addCourseDetails([buildFullRound(), buildCardRound([4], { round: 2 })], COURSES);

  expect(rounds.map(({ courseName }) => courseName)).toEqual(['Second', 'Host']);
});

test('rounds after the rotation are on the host course', () => {
  const [round] = addCourseDetails([buildCardRound([4], { round: 3 })], COURSES);

  expect(round?.courseName).toBe('Host');
});

test('a played hole keeps its own par when the course lists another', () => {
  const [round] = addCourseDetails([buildCardRound([4, 4])], [HOST]);

  expect(round?.pars[1]).toBe(4);
});

test('before the first round, only the pars that all courses share are known', () => {
  expect(getOpeningRound(COURSES).pars.slice(0, 3)).toEqual([4, null, 4]);
});
