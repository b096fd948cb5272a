import { sumBy } from '@rafters/domain/collections/arrays';
import { formatGolferNames } from '@rafters/domain/golf/events';
import type { GolfEvent } from '@rafters/domain/golf/golf';
import {
  getScorecardKey,
  GOLF_LEADERBOARD_KEY,
  GOLFERS_KEY,
  type StrokePlayScorecard,
} from '@rafters/domain/golf/golfFeeds';
import { getCurrentHole, getScorecardState } from '@rafters/domain/golf/scorecardState';
import { countPlayedHoles, sumStrokes } from '@rafters/domain/golf/scoring';
import { createSearch } from '@rafters/domain/text/search';
import { createLocalFeedCache } from '@rafters/functions/feeds/localFeedCache';
import { createEspnGolfProvider } from '@rafters/functions/providers/espn/golf/espnGolfProvider';
import { parseLeaderboard } from '@rafters/functions/providers/espn/golf/parseLeaderboard';
import { parseScoreboard } from '@rafters/functions/providers/espn/golf/parseScoreboard';
import { createFakeHttpClient } from '@test/fakes/fakeHttpClient';

import { listSamples, readSample } from './samples';

const PENGE = '4585549';
const RSM = { leaderboard: '2026-rsm-final-playoff', scoreboard: '2026-rsm-final-playoff' };

interface SampleNames {
  leaderboard?: string;
  scoreboard?: string;
}

/** A request without a sample fails. */
function createCache({ leaderboard, scoreboard }: SampleNames) {
  const fileNames: Record<string, string | undefined> = {
    leaderboard: leaderboard && `leaderboard-${leaderboard}`,
    scoreboard: scoreboard && `scoreboard-${scoreboard}`,
    byathlete: 'players-2026-season-stats-reduced',
  };
  const http = createFakeHttpClient(({ path }) => {
    const fileName = fileNames[path.split('/').at(-1) ?? ''];
    if (!fileName) throw new Error(`No sample for ${path}`);
    return readSample(`espn/golf/${fileName}.json`);
  });
  return createLocalFeedCache({ golf: createEspnGolfProvider(http) }, () =>
    Date.parse('2026-11-24'),
  );
}

async function readEvents(leaderboard: string) {
  const { data } = await createCache({ leaderboard }).readFeed(GOLF_LEADERBOARD_KEY);
  return data.events as [GolfEvent, ...GolfEvent[]];
}

async function readScorecard(golferId: string, sampleNames: SampleNames) {
  const { data } = await createCache(sampleNames).readFeed(getScorecardKey(golferId));
  return data as StrokePlayScorecard;
}

function findEntry({ entries }: GolfEvent, name: string) {
  return entries.find(({ golfers }) => formatGolferNames(golfers) === name);
}

function listSamplesOf(resource: string) {
  return listSamples('espn/golf').filter((samplePath) => samplePath.includes(`/${resource}-`));
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe.each(listSamplesOf('leaderboard'))('%s', (samplePath) => {
  test('parses without dropping a record', () => {
    expect(parseLeaderboard(readSample(samplePath))).not.toHaveLength(0);
    expect(console.warn).not.toHaveBeenCalled();
  });

  test('gives totals that are the sum of their rounds', () => {
    const entries = parseLeaderboard(readSample(samplePath)).flatMap((event) => event.entries);

    expect(entries.map(({ toPar }) => toPar ?? 0)).toEqual(
      entries.map(({ rounds }) => sumBy(rounds, ({ toPar }) => toPar ?? 0)),
    );
  });
});

describe.each(listSamplesOf('scoreboard'))('%s', (samplePath) => {
  const getRoundsWithHoles = () =>
    parseScoreboard(readSample(samplePath))
      .flatMap(({ cards }) => cards)
      .flatMap(({ rounds }) => rounds)
      .filter(({ holes }) => countPlayedHoles(holes) > 0);

  test("gives holes that add up to each round's strokes", () => {
    const rounds = getRoundsWithHoles();

    expect(rounds.map(({ holes }) => sumStrokes(holes))).toEqual(
      rounds.map(({ strokes }) => strokes),
    );
    expect(console.warn).not.toHaveBeenCalled();
  });

  test("gives pars that explain each round's score", () => {
    const rounds = getRoundsWithHoles();

    expect(rounds.map(({ strokes, pars }) => (strokes ?? 0) - (sumStrokes(pars) ?? 0))).toEqual(
      rounds.map(({ toPar }) => toPar),
    );
  });
});

describe('The RSM Classic', () => {
  test('Marco Penge wins at −16 without his playoff hole', async () => {
    const [{ entries }] = await readEvents(RSM.leaderboard);

    expect(entries[0]).toMatchObject({ id: PENGE, position: '1', toPar: -16 });
    expect(entries[0]?.rounds.map(({ strokes }) => strokes)).toEqual([68, 65, 68, 65]);
  });

  test('66 finish, 79 miss the cut at −2 and 2 withdraw', async () => {
    const [{ entries, cut }] = await readEvents(RSM.leaderboard);
    const countStatus = (status: string) =>
      entries.filter((entry) => entry.status === status).length;

    expect(['finished', 'cut', 'withdrawn'].map(countStatus)).toEqual([66, 79, 2]);
    expect(cut).toEqual({ toPar: -2, isProjected: false });
  });

  test('a round from hole 10 is indexed by hole number', async () => {
    const { rounds } = await readScorecard(PENGE, RSM);

    expect(rounds[0]?.startHole).toBe(10);
    expect(rounds[0]?.holes.slice(0, 9)).toEqual([4, 3, 3, 4, 4, 4, 2, 4, 4]);
  });

  test('each round is matched to its course', async () => {
    const { rounds } = await readScorecard(PENGE, RSM);

    expect(rounds.map(({ courseName }) => /\((\w+)/.exec(courseName ?? '')?.[1])).toEqual([
      'Plantation',
      'Seaside',
      'Seaside',
      'Seaside',
    ]);
  });

  test('the scoreboard alone gives the same positions and totals as the leaderboard', async () => {
    const [{ entries }] = await readEvents(RSM.leaderboard);
    const cache = createCache({ scoreboard: RSM.scoreboard });

    for (const { id, position, toPar } of entries.filter(({ status }) => status === 'finished')) {
      const { data } = await cache.readFeed(getScorecardKey(id));
      expect(data).toMatchObject({ entry: { position, toPar } });
    }
  });

  test('round 3 is suspended before the leader starts it', async () => {
    const scorecard = await readScorecard(PENGE, { scoreboard: '2026-rsm-round3-suspended' });

    expect(getScorecardState(scorecard)).toBe('suspended');
    expect(scorecard.entry.toPar).toBe(-9);
  });
});

test('Ben James leads at −11 after nine holes from hole 10, beside another leaderboard', async () => {
  const scorecard = await readScorecard('5077389', { ...RSM, scoreboard: '2026-wwt-round2-live' });

  expect(scorecard.event.name).toBe('World Wide Technology Championship');
  expect(scorecard.entry).toMatchObject({ toPar: -11, thru: 9 });
  expect(scorecard.rounds[1]).toMatchObject({ startHole: 10, strokes: 32 });
  expect(getCurrentHole(scorecard)).toBe(1);
});

test("Mito Pereira's total includes the round in progress", async () => {
  const [event] = await readEvents('2022-pga-championship-round2-live');

  expect(findEntry(event, 'Mito Pereira')).toMatchObject({
    position: 'T1',
    toPar: -8,
    thru: 17,
    startHole: 10,
  });
  expect(event.cut).toEqual({ toPar: 4, isProjected: true });
});

test('the Barracuda Championship is a second event, led on points', async () => {
  const [open, barracuda] = await readEvents('2022-open-and-barracuda-round2-live');

  expect(open.name).toBe('The Open');
  expect(barracuda?.format).toBe('stableford');
  expect(barracuda?.entries.slice(0, 2)).toMatchObject([
    { golfers: [{ name: 'Mark Hubbard' }], position: 'T1', toPar: 13 },
    { golfers: [{ name: 'Charley Hoffman' }], position: 'T1', toPar: 13 },
  ]);
});

test('Tiger Woods withdraws and Jordan Spieth is disqualified', async () => {
  const [event] = await readEvents('2024-genesis-final-wd-dq');

  expect(findEntry(event, 'Tiger Woods')).toMatchObject({ position: 'WD', status: 'withdrawn' });
  expect(findEntry(event, 'Jordan Spieth')).toMatchObject({
    position: 'DQ',
    status: 'disqualified',
  });
});

test.each([
  ['2022-schwab-round1-complete', 'roundComplete', 120],
  ['2022-sony-playoff-complete', 'roundComplete', 144],
  ['2026-memorial-scheduled', 'scheduled', 72],
  ['2026-hero-no-field', 'scheduled', 0],
  ['2026-hero-round1-live-reduced', 'live', 20],
])('%s is %s with %i entries', async (sampleName, status, entryCount) => {
  const [event] = await readEvents(sampleName);

  expect(event.status).toBe(status);
  expect(event.entries).toHaveLength(entryCount);
});

describe('Zurich Classic', () => {
  test('the Fitzpatricks win at −31 among 74 teams', async () => {
    const [{ entries }] = await readEvents('2026-zurich-final');

    expect(entries).toHaveLength(74);
    expect(entries[0]).toMatchObject({ golfers: [{ id: '9037' }, { id: '4364865' }], toPar: -31 });
  });

  test.each(['9037', '4364865'])("partner %s has the team's holes", async (golferId) => {
    const { rounds } = await readScorecard(golferId, {
      leaderboard: '2026-zurich-final',
      scoreboard: '2026-zurich-round4-live',
    });

    expect(rounds.map(({ holes }) => sumStrokes(holes))).toEqual([64, 65, 57, 28]);
  });
});

describe('Presidents Cup', () => {
  const CUP = { leaderboard: '2026-presidents-cup-final', scoreboard: '2026-presidents-cup-final' };

  test('USA wins 17–13 over 30 matches, of which 2 are halved', async () => {
    const [{ cup }] = await readEvents(CUP.leaderboard);
    const countWins = (side: number | null) =>
      cup?.matches.filter(({ leader }) => leader === side).length;

    expect(cup?.teams).toEqual([
      { abbreviation: 'USA', points: 17 },
      { abbreviation: 'INTL', points: 13 },
    ]);
    expect([0, 1, null].map(countWins)).toEqual([16, 12, 2]);
  });

  test('holes won are never strokes', async () => {
    expect(await readScorecard('10140', CUP)).toMatchObject({ type: 'matchPlay', rounds: [] });
  });
});

test('"aberg" finds Ludvig Åberg among the tour and the field', async () => {
  const { data } = await createCache(RSM).readFeed(GOLFERS_KEY);

  expect(createSearch(data.golfers, ({ name }) => name)('aberg')).toMatchObject([
    { id: '4375972', country: 'Sweden' },
  ]);
  expect(data.golfers.find(({ id }) => id === PENGE)?.appearance?.position).toBe('1');
});
