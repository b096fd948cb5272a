import fc from 'fast-check';

import { createRange } from '../collections/arrays';
import { getPageFields } from '../slides/slideSource';
import {
  createRotationState,
  reduceRotation,
  type RotationSlide,
  type RotationState,
} from './rotationReducer';

const createSlides = (ids: string): RotationSlide[] => [...ids].map((id) => ({ id }));
const createPages = (count: number) =>
  createRange(count).map((index) => getPageFields('table', index, count));
const showSlide = (ids: string, slideId: string) =>
  reduceRotation(createRotationState(createSlides(ids)), { type: 'show', slideId });

function collectIds(
  initialState: RotationState<RotationSlide>,
  count: number,
  priorityIds: string[] = [],
) {
  let state = initialState;
  return createRange(count).map(() => {
    state = reduceRotation(state, { type: 'advance', priorityIds });
    return state.current?.id;
  });
}

test('advances in order and wraps', () => {
  expect(collectIds(createRotationState(createSlides('abc')), 4)).toEqual(['b', 'c', 'a', 'b']);
});

test('starts the first slide that arrives', () => {
  const state = reduceRotation(createRotationState([]), {
    type: 'setSlides',
    slides: createSlides('ab'),
  });

  expect(state.current?.id).toBe('a');
});

test('new data replaces the current slide without starting a turn', () => {
  const before = createRotationState([{ id: 'a', score: 1 }]);

  const after = reduceRotation(before, { type: 'setSlides', slides: [{ id: 'a', score: 2 }] });

  expect(after).toMatchObject({ current: { score: 2 }, turn: before.turn });
});

test('a new order applies after the current slide', () => {
  const state = reduceRotation(showSlide('abc', 'b'), {
    type: 'setSlides',
    slides: createSlides('cba'),
  });

  expect([state.current?.id, ...collectIds(state, 2)]).toEqual(['b', 'a', 'c']);
});

test('a removed slide gives way to its successor at once', () => {
  const state = reduceRotation(showSlide('abcd', 'b'), {
    type: 'setSlides',
    slides: createSlides('ad'),
  });

  expect(state.current?.id).toBe('d');
});

test('removing every slide leaves no current slide', () => {
  expect(
    reduceRotation(showSlide('ab', 'b'), { type: 'setSlides', slides: [] }).current,
  ).toBeUndefined();
});

test('previous wraps from the first slide to the last', () => {
  expect(reduceRotation(showSlide('abc', 'a'), { type: 'previous' }).current?.id).toBe('c');
});

test('showing an unknown slide changes nothing', () => {
  const state = showSlide('ab', 'b');

  expect(reduceRotation(state, { type: 'show', slideId: 'z' })).toBe(state);
});

test('alternates between priority slides', () => {
  expect(collectIds(createRotationState(createSlides('abcd')), 4, ['b', 'd'])).toEqual([
    'b',
    'd',
    'b',
    'd',
  ]);
});

test('long content shows its first page and the next two unseen pages per cycle', () => {
  const ids = collectIds(createRotationState(createPages(7)), 8);

  expect(ids).toEqual([1, 2, 0, 3, 4, 0, 5, 6].map((index) => `table/${index}`));
});

test('every page is reached within half as many cycles as there are pages', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 60 }), (pageCount) => {
      const ids = collectIds(
        createRotationState(createPages(pageCount)),
        Math.ceil(pageCount / 2) * 3,
      );
      expect(new Set(ids).size).toBe(pageCount);
    }),
    { seed: 1, numRuns: 40 },
  );
});
