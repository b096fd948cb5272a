import { VIEWPORTS } from '../../../dev/screenshots/viewports';
import {
  getSeededWorldCupStandings,
  simulateWorldCup,
} from '../../../dev/seed/worldCup/seededWorldCupProvider';
import { buildSlideContext } from '../../../test/builders/slideContext';
import type { Size } from '../slides/layout';
import { buildWorldCup } from './buildWorldCup';
import { worldCupSlideSource } from './worldCupSlides';

const GROUP_STAGE = '2026-06-17T23:00Z';
const ROUND_OF_32 = '2026-06-30T20:00Z';
const BETWEEN_TOURNAMENTS = '2028-03-01T12:00Z';
const TOURNAMENT = 'league:world-cup';
const MEXICO = 'team:world-cup:203';

function buildContext(now: string, follows: string[], viewport?: Size) {
  const feeds = {
    'bracket/world-cup': buildWorldCup(2026, simulateWorldCup(Date.parse(now))),
    'standings/world-cup': getSeededWorldCupStandings(Date.parse(now)),
  };
  return buildSlideContext({ now, follows, feeds, viewport });
}

function buildContents(now: string, follows: string[], viewport?: Size) {
  return worldCupSlideSource
    .buildSlides(buildContext(now, follows, viewport))
    .map(({ content }) => content);
}

it('asks for no feed when neither the tournament nor a team is followed', () => {
  expect(worldCupSlideSource.getFeedKeys(buildSlideContext({ follows: ['team:epl:359'] }))).toEqual(
    [],
  );
});

it('shows only the team of an owner who does not follow the tournament', () => {
  expect(buildContents(GROUP_STAGE, [MEXICO])).toMatchObject([
    { view: 'team', campaign: { team: { name: 'Mexico' } } },
  ]);
});

it('skips a followed team that is not in the edition', () => {
  expect(buildContents(GROUP_STAGE, ['team:world-cup:162'])).toEqual([]);
});

it('shows matches and groups, and no bracket, during the group stage', () => {
  expect(new Set(buildContents(GROUP_STAGE, [TOURNAMENT]).map(({ view }) => view))).toEqual(
    new Set(['matches', 'groups']),
  );
});

it('leads with the champion and the year between tournaments', () => {
  const [slide] = worldCupSlideSource.buildSlides(buildContext(BETWEEN_TOURNAMENTS, [TOURNAMENT]));

  expect(slide).toMatchObject({ title: 'World Cup 2026', content: { view: 'champion' } });
});

it('leaves out the tables of another edition', () => {
  const context = buildContext(BETWEEN_TOURNAMENTS, [TOURNAMENT]);
  const feeds = {
    ...context.feeds,
    'standings/world-cup': getSeededWorldCupStandings(Date.parse('2030-01-01')),
  };

  expect(
    worldCupSlideSource.buildSlides({ ...context, feeds }).map(({ content }) => content.view),
  ).not.toContain('groups');
});

it.each(VIEWPORTS)('shows each round of 32 match in exactly one bracket at %o', (viewport) => {
  const ids = buildContents(ROUND_OF_32, [TOURNAMENT], viewport)
    .flatMap((content) => (content.view === 'bracket' ? (content.columns[0]?.matchups ?? []) : []))
    .map(({ game }) => game?.id);

  expect([ids.length, new Set(ids).size]).toEqual([16, 16]);
});

it('says how far each team came', () => {
  const { groups } = getSeededWorldCupStandings(Date.parse(BETWEEN_TOURNAMENTS));
  const follows = groups.flatMap(({ rows }) => rows.map(({ team }) => `team:world-cup:${team.id}`));
  const counts: Record<string, number> = {};

  for (const content of buildContents(BETWEEN_TOURNAMENTS, follows)) {
    if (content.view === 'team')
      counts[content.campaign.headline] = (counts[content.campaign.headline] ?? 0) + 1;
  }

  expect(counts).toEqual({
    'Out in the group stage': 16,
    'Out in the round of 32': 16,
    'Out in the round of 16': 8,
    'Out in the quarterfinals': 4,
    'Fourth place': 1,
    'Third place': 1,
    'Runners-up': 1,
    Champions: 1,
  });
});
