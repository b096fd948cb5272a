import type { PlayoffLeagueId } from '@rafters/domain/playoffs/playoffFormats';

import { createFakeHttpClient } from '../../../../../test/fakes/fakeHttpClient';
import { buildEspnEvent, buildEspnTeam } from '../../../../../test/fixtures/games';
import { ESPN_POSTSEASON_SCOREBOARD } from '../../../../../test/fixtures/playoffs';
import { createEspnPlayoffsProvider } from './espnPlayoffsProvider';
import { parseRoundName } from './roundNames';

it.each<[PlayoffLeagueId, string, string, number | undefined]>([
  ['nba', 'NBA Play-In - East - 7th Place vs 8th Place', 'playInSeventhSeed', 0],
  ['nba', 'NBA Play-In - West - 9th Place vs 10th Place', 'playInElimination', 1],
  ['nba', 'NBA Play-In - West - 8th Seed Game', 'playInEighthSeed', 1],
  ['nba', 'West Semifinals - Game 1', 'quarterfinal', 1],
  ['nba', 'East Finals - Game 4', 'semifinal', 0],
  ['nba', 'NBA Finals - Game 1', 'final', undefined],
  ['wnba', 'WNBA FINALS - Game 3', 'final', undefined],
  ['nhl', 'West 2nd Round - Game 4', 'quarterfinal', 1],
  ['nhl', 'Stanley Cup Final - Game 6', 'final', undefined],
  ['mlb', 'ALWC - Game 1', 'first', 0],
  ['mlb', 'NLDS - Game 4 If Necessary', 'quarterfinal', 1],
  ['mlb', 'ALCS - Game 2 Rain - Makeup on Oct 18', 'semifinal', 0],
  ['nfl', 'NFC Wild Card Playoffs', 'first', 1],
  ['nfl', 'AFC Championship', 'semifinal', 0],
  ['nfl', 'Super Bowl LX', 'final', undefined],
  ['mls', 'western-conference-playoffs---wild-card', 'wildCard', 1],
  ['mls', 'eastern-conference-playoffs---final', 'semifinal', 0],
  ['ucl', 'knockout-round-playoffs', 'knockoutPlayoff', undefined],
])('reads %s "%s"', (league, roundName, roundId, conferenceIndex) => {
  expect(parseRoundName(league, roundName)).toEqual({ roundId, conferenceIndex });
});

it.each<[PlayoffLeagueId, string]>([
  ['nfl', 'Pro Bowl Games'],
  ['ucl', 'league-phase'],
  ['mls', 'regular-season'],
])('ignores %s "%s"', (league, roundName) => {
  expect(parseRoundName(league, roundName)).toBeUndefined();
});

it('returns play-in and playoff games', async () => {
  const provider = createEspnPlayoffsProvider(
    createFakeHttpClient(() => ESPN_POSTSEASON_SCOREBOARD),
  );

  expect(await provider.getPostseasonGames('nba', '2027-04')).toMatchObject([
    { roundId: 'playInSeventhSeed' },
    { roundId: 'first' },
  ]);
});

it('ignores a regular-season game whose headline names a round', async () => {
  const events = [
    buildEspnEvent({ competition: { notes: [{ headline: 'NBA Cup - Semifinals' }] } }),
  ];
  const provider = createEspnPlayoffsProvider(createFakeHttpClient(() => ({ events })));

  expect(await provider.getPostseasonGames('nba', '2026-12')).toEqual([]);
});

it('treats "TBD Home" as an undecided side', async () => {
  const team = buildEspnTeam('131556', { displayName: 'TBD Home' });
  const events = [buildEspnEvent({ home: { team }, event: { season: { slug: 'final' } } })];
  const provider = createEspnPlayoffsProvider(createFakeHttpClient(() => ({ events })));

  const [final] = await provider.getPostseasonGames('ucl', '2027-06');

  expect(final?.game.home.isPlaceholder).toBe(true);
});
