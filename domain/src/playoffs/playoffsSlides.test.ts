import { buildConferenceStandings, buildSeries } from '../../../test/builders/playoffs';
import { buildSlideContext } from '../../../test/builders/slideContext';
import { buildPlayoffMatchups } from './buildPlayoffs';
import { PLAYOFF_FORMATS } from './playoffFormats';
import type { PostseasonGame } from './playoffs';
import { playoffsSlideSource } from './playoffsSlides';

function buildNbaSlides(games: PostseasonGame[], teamFollows: string[] = []) {
  const matchups = buildPlayoffMatchups(
    PLAYOFF_FORMATS.nba,
    games,
    buildConferenceStandings('Eastern', 'Western'),
  );
  return playoffsSlideSource.buildSlides(
    buildSlideContext({
      follows: ['league:nba', ...teamFollows],
      feeds: { 'playoffs/nba': { year: 2027, matchups } },
    }),
  );
}

it('asks only for followed leagues that have playoffs', () => {
  const context = buildSlideContext({ follows: ['league:epl', 'league:nhl', 'team:nba:2'] });

  expect(playoffsSlideSource.getFeedKeys(context)).toEqual(['playoffs/nhl']);
});

it.each(['nba', 'wnba', 'ucl'])('has no %s slide outside the postseason', (league) => {
  const context = buildSlideContext({
    follows: [`league:${league}`],
    feeds: { [`playoffs/${league}`]: { matchups: [] } },
  });

  expect(playoffsSlideSource.buildSlides(context)).toEqual([]);
});

it('shows the play-in until the first round starts', () => {
  expect(buildNbaSlides([]).map(({ subtitle }) => subtitle)).toContain('East · Play-In');
});

it('shows one bracket per conference once the first round has started', () => {
  expect(
    buildNbaSlides(buildSeries('first', 'E4', 'E5', 'W-')).map(({ subtitle }) => subtitle),
  ).toEqual(['East · First Round · Best of 7', 'West · First Round · Best of 7']);
});

it('gives a live series a slide with the live score and the series standing', () => {
  expect(buildNbaSlides(buildSeries('first', 'E4', 'E5', 'WWL*')).at(-1)).toMatchObject({
    isLive: true,
    content: {
      spotlight: {
        heading: 'Game 4',
        summary: 'TE4 leads 2–1',
        sides: [{ score: 87 }, { score: 92 }],
      },
    },
  });
});

it("gives a followed team's series a slide between games", () => {
  expect(
    buildNbaSlides(buildSeries('first', 'E4', 'E5', 'WL-'), ['team:nba:E5']).at(-1),
  ).toMatchObject({
    content: {
      spotlight: { summary: 'Series tied 1–1', sides: [{ isStarred: false }, { isStarred: true }] },
    },
  });
});

it('leads with the champion after the final', () => {
  expect(buildNbaSlides(buildSeries('final', 'E2', 'W1', 'WLWWW'))[0]?.content).toMatchObject({
    champion: {
      team: { id: 'E2' },
      title: '2027 NBA champions',
      wins: [{ roundLabel: 'NBA Finals', result: '4–1' }],
    },
  });
});
