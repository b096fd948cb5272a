import type { Page } from '@playwright/test';
import { buildGolferDirectory } from '@rafters/domain/golf/golferDirectory';
import { GOLFERS_KEY } from '@rafters/domain/golf/golfFeeds';

import { FIELD_GOLFERS } from '../../seed/golf/golfers';
import type { ScreenShot } from '../screenShot';

const FOLLOWS = [
  'league:pga',
  'golfer:4375972=Ludvig Åberg',
  'golfer:3470=Rory McIlroy',
  'golfer:5076011=Adrien Dumont de Chassart',
  'golfer:462=Tiger Woods',
];

async function searchGolfers(page: Page, query: string, expectedText: string): Promise<void> {
  await page.getByLabel('Search golfers').fill(query);
  await page.getByText(expectedText).waitFor();
}

export const golfShots: ScreenShot[] = [
  {
    name: 'golf-picker',
    path: '/golf',
    prepare: (page) => page.getByText('Scottie Scheffler').waitFor(),
  },
  {
    name: 'golf-picker-following',
    path: '/golf',
    content: { follows: FOLLOWS },
    prepare: (page) => page.getByText('Not playing this week').waitFor(),
  },
  {
    name: 'golf-picker-none-followed',
    path: '/golf',
    prepare: (page) => page.getByRole('radio', { name: /Following/ }).click(),
  },
  {
    name: 'golf-picker-search',
    path: '/golf',
    content: { follows: FOLLOWS },
    prepare: (page) => searchGolfers(page, 'berg', 'Daniel Berger'),
  },
  {
    name: 'golf-picker-no-results',
    path: '/golf',
    prepare: (page) => searchGolfers(page, 'zzz', 'No golfers found'),
  },
  {
    name: 'golf-picker-off-week',
    path: '/golf',
    feeds: { [GOLFERS_KEY]: buildGolferDirectory(FIELD_GOLFERS, [], 0) },
    prepare: (page) => page.getByText('No tournament this week').waitFor(),
  },
  {
    name: 'golf-picker-loading',
    path: '/golf',
    beforeOpen: (page) => page.route('**/getFeeds', () => undefined),
    prepare: (page) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'golf-picker-error',
    path: '/golf',
    beforeOpen: (page) => page.route('**/getFeeds', (route) => route.abort()),
    prepare: (page) => page.getByText('Couldn’t load the golfers').waitFor(),
  },
];
