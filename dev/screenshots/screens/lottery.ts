import type { ScreenShot } from '../screenShot';

export const lotteryShots: ScreenShot[] = [
  {
    name: 'lottery-picker',
    path: '/lottery',
    content: { follows: ['lottery:powerball=Powerball'] },
    prepare: (page) => page.getByLabel(/Mega Ball \d/).waitFor(),
  },
  {
    name: 'lottery-picker-unreachable',
    path: '/lottery',
    beforeOpen: (page) => page.route(/\/getFeeds$/, (route) => route.abort()),
    prepare: (page) => page.getByText('Try again').first().waitFor(),
  },
];
