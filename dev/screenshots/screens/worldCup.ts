import type { ScreenShot } from '../screenShot';

export const worldCupShots: ScreenShot[] = [
  {
    name: 'world-cup-picker',
    path: '/world-cup',
    content: {
      follows: [
        'league:world-cup',
        'team:world-cup:202=Argentina',
        'team:world-cup:452=Bosnia-Herzegovina',
        'team:world-cup:162=Italy',
      ],
    },
    prepare: (page) => page.getByRole('checkbox', { name: 'Argentina' }).waitFor(),
  },
  {
    name: 'world-cup-picker-no-match',
    path: '/world-cup',
    prepare: async (page) => {
      await page.getByLabel('Search teams').fill('Atlantis');
      await page.getByText('No teams found').waitFor();
    },
  },
  {
    name: 'world-cup-picker-unreachable',
    path: '/world-cup',
    beforeOpen: (page) => page.route(/\/getFeeds$/, (route) => route.abort()),
    prepare: (page) => page.getByRole('button', { name: /try again|retry/i }).waitFor(),
  },
];
