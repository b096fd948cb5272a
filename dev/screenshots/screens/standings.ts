import type { ScreenShot } from '../screenShot';

export const standingsShots: ScreenShot[] = [
  {
    name: 'standings-options',
    content: { follows: ['league:mlb=MLB'] },
    path: '/leagues/mlb',
    prepare: (page) => page.getByRole('switch', { name: 'Wild card race' }).waitFor(),
  },
  {
    name: 'standings-conferences',
    content: { follows: ['league:ncaaf=College Football', 'team:ncaaf:130=Michigan Wolverines'] },
    path: '/conferences/ncaaf',
    prepare: (page) => page.getByRole('checkbox', { name: 'Big Ten' }).waitFor(),
  },
  {
    name: 'standings-conferences-no-match',
    path: '/conferences/ncaab',
    prepare: (page) => page.getByLabel('Search conferences or schools').fill('Premier'),
  },
  {
    name: 'standings-conferences-empty',
    feeds: { 'standings/ncaab': { groups: [] } },
    path: '/conferences/ncaab',
    prepare: (page) => page.getByText('No conferences yet').waitFor(),
  },
];
