import type { Page } from '@playwright/test';

import type { ScreenShot } from '../screenShot';

const FOLLOWS = [
  'zip:02108=Boston, MA',
  'zip:00901=San Juan, PR',
  'zip:96859=Tripler Army Medical Center, HI',
  'zip:99501=Anchorage, AK',
  'zip:10001=New York, NY',
  'zip:60601=Chicago, IL',
  'zip:94122=San Francisco, CA',
  'zip:85288=Tempe, AZ',
  'zip:96910=Hagatna, GU',
  'zip:80202=Denver, CO',
];

async function findZip(page: Page, zip: string, expectedText: RegExp): Promise<void> {
  await page.getByLabel('ZIP code').fill(zip);
  await page.getByRole('button', { name: 'Find' }).click();
  await page.getByText(expectedText).waitFor();
}

export const weatherShots: ScreenShot[] = [
  {
    name: 'weather-picker-empty',
    path: '/weather',
    prepare: (page) => findZip(page, '1234', /Enter a 5-digit ZIP/),
  },
  {
    name: 'weather-picker-found',
    path: '/weather',
    content: { follows: FOLLOWS.slice(0, 3) },
    prepare: (page) => findZip(page, '48226', /48226 · /),
  },
  {
    name: 'weather-picker-limit',
    path: '/weather',
    content: { follows: FOLLOWS },
    prepare: async (page) => {
      await page.getByText(/80202 · /).waitFor();
      await findZip(page, '48226', /limit of 10/);
    },
  },
  {
    name: 'weather-picker-unreachable',
    path: '/weather',
    content: { follows: FOLLOWS.slice(0, 2) },
    beforeOpen: (page) => page.route(/\/(getFeeds|lookUpZip)$/, (route) => route.abort()),
    prepare: (page) => findZip(page, '48226', /Couldn’t reach/),
  },
];
