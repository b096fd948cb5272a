import { screen, within } from '@testing-library/react-native';
import { buildTeam } from '@test/builders/games';
import { buildSlideContext } from '@test/builders/slideContext';
import { buildGroup, buildStanding, buildStandings } from '@test/builders/standings';
import { renderSlide } from '@test/render/renderSlide';

const clinch = { mark: 'z', description: 'Clinched Division' };
const feeds = {
  'standings/nfl': buildStandings('nfl', [
    buildGroup(
      'NFC North',
      [buildStanding('3', 11, 6, { clinch }), buildStanding('9', 9, 7, { ties: 1 })],
      'NFC',
    ),
  ]),
  'standings/ncaaf': buildStandings('ncaaf', [
    buildGroup('Big Ten', [
      buildStanding('130', 9, 3, { conferenceRecord: { wins: 7, losses: 2 } }),
    ]),
  ]),
  'rankings/ncaaf': { ranks: [{ rank: 18, team: buildTeam('130') }] },
};

function getFollowedRow() {
  return within(screen.getByTestId('followed-row'));
}

test("highlights a followed team's row, with a tie counted as half a win", () => {
  renderSlide(
    buildSlideContext({ follows: ['league:nfl', 'team:nfl:9'], feeds }),
    (slide) => slide.kind === 'standings',
  );

  expect(getFollowedRow().getByText('.559')).toBeOnTheScreen();
});

test('explains a clinch mark in the legend', () => {
  renderSlide(
    buildSlideContext({ follows: ['league:nfl'], feeds }),
    (slide) => slide.kind === 'standings',
  );

  expect(screen.getByText('Clinched Division')).toBeOnTheScreen();
});

test.each([
  ['AP rank', '18'],
  ['conference record', '7-2'],
])("shows a college team's %s", (_, expectedText) => {
  renderSlide(buildSlideContext({ follows: ['league:ncaaf', 'team:ncaaf:130'], feeds }), (slide) =>
    slide.id.includes('conference'),
  );

  expect(getFollowedRow().getByText(expectedText)).toBeOnTheScreen();
});

test("shows a short table's team as a card with its AP rank in portrait", () => {
  const follows = ['league:ncaaf', 'team:ncaaf:130'];
  const viewport = { width: 390, height: 844 };

  renderSlide(buildSlideContext({ follows, feeds, viewport }), (slide) =>
    slide.id.includes('conference'),
  );

  expect(getFollowedRow().getByText('1st · AP No. 18')).toBeOnTheScreen();
});
