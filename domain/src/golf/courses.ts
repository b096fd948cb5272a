import type { GolfCardRound, GolfCourse, HoleValues } from './golf';
import type { OpeningRound, ScorecardRound } from './golfFeeds';
import { createHoleValues } from './scoring';

function countParMismatches(course: GolfCourse, round: GolfCardRound): number {
  const holeMismatchCount = round.pars.filter(
    (par, index) => par !== null && par !== course.pars[index],
  ).length;
  const { isComplete, strokes, toPar } = round;
  const hasOtherPar =
    isComplete && strokes !== null && toPar !== null && strokes - toPar !== course.par;
  return holeMismatchCount + (hasOtherPar ? 1 : 0);
}

/**
 * No response names the course of a round, so this returns every course that it can be. The pars
 * of the played holes decide first. Then the rotation does: the field plays each course once, and
 * the remaining rounds on the host course.
 */
function findPossibleCourses(
  courses: GolfCourse[],
  round: GolfCardRound,
  playedCourses: GolfCourse[],
): GolfCourse[] {
  const mismatchCounts = courses.map((course) => countParMismatches(course, round));
  const closestCourses = courses.filter(
    (_, index) => mismatchCounts[index] === Math.min(...mismatchCounts),
  );
  const scheduledCourses = closestCourses.filter((course) =>
    round.round > courses.length ? course.isHost : !playedCourses.includes(course),
  );
  return scheduledCourses.length > 0 ? scheduledCourses : closestCourses;
}

/** Returns each hole's value where all of `candidates` agree on it. */
function getSharedValues(candidates: HoleValues[]): HoleValues {
  return createHoleValues((hole) => {
    const [value, ...otherValues] = candidates.map((values) => values[hole - 1]);
    return otherValues.every((otherValue) => otherValue === value) ? value : null;
  });
}

/** Adds the course name and the pars of unplayed holes to `rounds`, where they are certain. */
export function addCourseDetails(rounds: GolfCardRound[], courses: GolfCourse[]): ScorecardRound[] {
  const playedCourses: GolfCourse[] = [];
  return rounds.map((round) => {
    const possibleCourses = findPossibleCourses(courses, round, playedCourses);
    const course = possibleCourses.length === 1 ? possibleCourses[0] : undefined;
    if (course) playedCourses.push(course);
    const coursePars = getSharedValues(possibleCourses.map(({ pars }) => pars));
    return {
      ...round,
      pars: createHoleValues((hole) => round.pars[hole - 1] ?? coursePars[hole - 1]),
      courseName: course?.name,
    };
  });
}

export function getOpeningRound(courses: GolfCourse[]): OpeningRound {
  return {
    courseName: courses.length === 1 ? courses[0]?.name : undefined,
    pars: getSharedValues(courses.map(({ pars }) => pars)),
    yards: getSharedValues(courses.map(({ yards }) => yards)),
  };
}
