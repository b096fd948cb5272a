import type { GolfEvent } from '@rafters/domain/golf/golf';
import { getScorecardKey, GOLF_LEADERBOARD_KEY } from '@rafters/domain/golf/golfFeeds';
import { screen, within } from '@testing-library/react-native';
import {
  buildCardRound,
  buildEntry,
  buildFullRound,
  buildGolfEvent,
  buildStrokePlayScorecard,
  type ScorecardOptions,
} from '@test/builders/golf';
import { buildSlideContext } from '@test/builders/slideContext';
import { renderSlide } from '@test/render/renderSlide';

const PACIFIC = { timeZone: 'America/Los_Angeles' };
const TEE_TIME = { teeTimeUtc: '2027-01-12T15:45Z', startHole: 10 };

function renderScorecard(options: ScorecardOptions) {
  const feeds = { [getScorecardKey('1')]: buildStrokePlayScorecard(options) };
  renderSlide(buildSlideContext({ follows: ['golfer:1'], feeds, profile: PACIFIC }));
}

function renderLeaderboard(event: Partial<GolfEvent>, follows: string[] = []) {
  const feeds = { [GOLF_LEADERBOARD_KEY]: { events: [buildGolfEvent(event)] } };
  renderSlide(buildSlideContext({ follows: ['league:pga', ...follows], feeds, profile: PACIFIC }));
}

describe('scorecard', () => {
  test('marks the played holes and the current one after a back-nine start', () => {
    renderScorecard({ rounds: [buildCardRound([2, 6], { startHole: 10 })] });

    expect(screen.getByLabelText('Hole 10: 2, Eagle')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hole 11: 6, Double or more')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hole 12: now playing')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hole 1: not played')).toBeOnTheScreen();
  });

  test("shows the round's strokes", () => {
    renderScorecard({ rounds: [buildFullRound()] });

    expect(screen.getByTestId('round-strokes')).toHaveTextContent('72');
  });

  test("shows the first tee time in the owner's time zone, with the starting hole", () => {
    renderScorecard({ entry: { status: 'scheduled', ...TEE_TIME } });

    expect(screen.getByLabelText('Tee time · Tomorrow: 7:45 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Starting hole: 10')).toBeOnTheScreen();
  });

  test.each<[string, ScorecardOptions]>([
    [
      'Round 2 tee time · Tomorrow 7:45 AM · Hole 10',
      { rounds: [buildFullRound()], entry: { status: 'scheduled', round: 2, ...TEE_TIME } },
    ],
    ['Play suspended', { rounds: [buildCardRound([4])], event: { status: 'suspended' } }],
    [
      'Withdrew in round 1 after 2 holes',
      { rounds: [buildCardRound([4, 7])], entry: { status: 'withdrawn' } },
    ],
    [
      'Playoff · Made 3 on the 18th',
      { rounds: [buildFullRound(4)], entry: { playoffHoles: [{ hole: 18, par: 4, strokes: 3 }] } },
    ],
    ['Champion', { rounds: [buildFullRound(4)], event: { status: 'final' } }],
  ])('says "%s"', (expectedText, options) => {
    renderScorecard(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('leaderboard', () => {
  test.each(['1', '2'])(
    'a pair is one row with both names, highlighted for partner %s',
    (golferId) => {
      const golfers = [
        { id: '1', name: 'Matt Fitzpatrick' },
        { id: '2', name: 'Alex Fitzpatrick' },
      ];
      const entries = [buildEntry('team', { golfers, position: 'T4', toPar: -31 })];
      renderLeaderboard({ format: 'pairs', entries }, [`golfer:${golferId}`]);

      const row = within(screen.getByTestId('followed-row'));
      expect(row.getByText('Matt Fitzpatrick / Alex Fitzpatrick')).toBeOnTheScreen();
      expect(row.getByText('T4')).toBeOnTheScreen();
      expect(row.getByText('−31')).toBeOnTheScreen();
    },
  );

  test('shows the tee time of a golfer who has not started', () => {
    renderLeaderboard({
      entries: [buildEntry('1', { status: 'scheduled', thru: 0, ...TEE_TIME })],
    });

    expect(screen.getByText('Tue 7:45 AM*')).toBeOnTheScreen();
  });

  test('labels a projected cut', () => {
    renderLeaderboard({
      entries: [buildEntry('1'), buildEntry('2', { toPar: 3 })],
      cut: { toPar: 2, isProjected: true },
    });

    expect(screen.getByText('Projected cut: +2')).toBeOnTheScreen();
  });
});

test('a cup shows half points and the state of a live match', () => {
  renderLeaderboard({
    format: 'match',
    cup: {
      teams: [
        { abbreviation: 'USA', points: 6.5 },
        { abbreviation: 'EUR', points: 9.5 },
      ],
      matches: [
        {
          id: '1',
          session: 'Sunday Singles',
          status: 'live',
          sides: [[{ id: '1', name: 'Sam Burns' }], [{ id: '2', name: 'Justin Rose' }]],
          leader: 1,
          margin: '2 Up',
          thru: 11,
          holeWinners: [],
        },
      ],
    },
  });

  expect(screen.getByText('9½')).toBeOnTheScreen();
  expect(screen.getByText('2 Up')).toBeOnTheScreen();
  expect(screen.getByText('Thru 11')).toBeOnTheScreen();
});
