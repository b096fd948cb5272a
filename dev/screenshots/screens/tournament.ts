import type { Page } from '@playwright/test';
import { EASTERN_TIME_ZONE, getCalendarDate, getYear } from '@rafters/domain/time/zonedTime';
import { buildTournament } from '@rafters/domain/tournament/buildTournament';
import { TOURNAMENT_KEY } from '@rafters/domain/tournament/tournament';

import type { ScreenShot } from '../screenShot';

const YEAR = getYear(getCalendarDate(Date.now(), EASTERN_TIME_ZONE));
const PICKS = ['150=Duke', '127=Michigan St', '153=North Carolina', '87=Notre Dame'];

const PICKER: Omit<ScreenShot, 'name'> = {
  path: '/picks',
  content: { follows: PICKS.map((pick) => `tourney_team:${YEAR}:${pick}`) },
  prepare: (page) => page.getByRole('checkbox').first().waitFor(),
};

async function showPicks(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /My picks/ }).click();
}

export const tournamentScreens: ScreenShot[] = [
  { ...PICKER, name: 'picks-picker-field' },
  { ...PICKER, name: 'picks-picker-chosen', prepare: showPicks },
  { ...PICKER, name: 'picks-picker-empty', content: {}, prepare: showPicks },
  {
    ...PICKER,
    name: 'picks-picker-no-match',
    prepare: (page) => page.getByLabel('Search teams').fill('Hogwarts'),
  },
  {
    ...PICKER,
    name: 'picks-picker-before-announcement',
    feeds: { [TOURNAMENT_KEY]: buildTournament(YEAR, []) },
  },
  {
    ...PICKER,
    name: 'picks-picker-error',
    beforeOpen: (page) => page.route('**/getFeeds', (route) => route.abort()),
    prepare: (page) => page.getByRole('button', { name: 'Try again' }).waitFor(),
  },
];
