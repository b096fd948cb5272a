import {
  buildCard,
  buildCardRound,
  buildEntry,
  buildEventCards,
  buildFullRound,
  buildGolfEvent,
  buildStrokePlayScorecard,
} from '@test/builders/golf';

import { buildScorecard } from './buildScorecard';

const CARDS = buildEventCards([buildCard('1', [buildCardRound([3, 4])])]);
const PAIR = buildEntry('team-7', {
  golfers: [
    { id: '1', name: 'Matt' },
    { id: '2', name: 'Alex' },
  ],
});

test("adds the course's pars to the unplayed holes", () => {
  const scorecard = buildScorecard('1', [buildGolfEvent({ entries: [buildEntry('1')] })], [CARDS]);

  expect(scorecard.rounds[0]?.pars).toEqual(Array(18).fill(4));
});

test('without the leaderboard, has the pars of the played holes and a derived standing', () => {
  const scorecard = buildScorecard('1', [], [CARDS]);

  expect(scorecard.rounds[0]?.pars).toEqual([4, 4, ...Array(16).fill(null)]);
  expect(scorecard).toMatchObject({ entry: { position: '1', toPar: -1, thru: 2 } });
});

test("takes nothing from another event's leaderboard", () => {
  const otherEvent = buildGolfEvent({ id: 'other', entries: [buildEntry('1', { toPar: 9 })] });

  expect(buildScorecard('1', [otherEvent], [CARDS])).toEqual(buildScorecard('1', [], [CARDS]));
});

test('without hole scores, has the round totals of the leaderboard', () => {
  const rounds = [{ round: 1, strokes: 68, toPar: -4, isComplete: true }];
  const event = buildGolfEvent({ entries: [buildEntry('1', { rounds })] });

  expect(buildScorecard('1', [event], []).rounds).toMatchObject([
    { strokes: 68, holes: Array(18).fill(null) },
  ]);
});

test("finds a golfer in the week's second event", () => {
  const events = [buildGolfEvent(), buildGolfEvent({ id: 'second', entries: [buildEntry('1')] })];

  expect(buildScorecard('1', events, [])).toMatchObject({ event: { id: 'second' } });
});

test.each(['1', '2'])("gives partner %s of a pair the team's card", (golferId) => {
  const event = buildGolfEvent({ format: 'pairs', entries: [PAIR] });
  const cards = buildEventCards([buildCard('team-7', [buildCardRound([3])])], { format: 'pairs' });

  expect(buildScorecard(golferId, [event], [cards]).rounds[0]?.holes[0]).toBe(3);
});

test('never takes a team id for a golfer id', () => {
  expect(buildScorecard('1', [], [{ ...CARDS, format: 'pairs' }]).type).toBe('notEntered');
});

test('a golfer outside the field has no rounds', () => {
  expect(buildScorecard('9', [buildGolfEvent()], [CARDS])).toEqual({
    type: 'notEntered',
    rounds: [],
  });
});

test('fewer Stableford points are a deficit', () => {
  const scorecard = buildStrokePlayScorecard({
    event: { format: 'stableford' },
    entry: { toPar: 10 },
    rivalToPar: 13,
  });

  expect(scorecard.deficit).toBe(3);
});

test('without the leaderboard, the winner of a playoff does not share the position', () => {
  const cards = ['1', '2', '3'].map((id) => buildCard(id, [buildFullRound()]));
  const eventCards = buildEventCards(cards, { status: 'final' });

  expect(cards.map(({ id }) => buildScorecard(id, [], [eventCards]))).toMatchObject([
    { entry: { position: '1' } },
    { entry: { position: 'T2' } },
    { entry: { position: 'T2' } },
  ]);
});
