import type { ScreenShot } from '../screenShot';

export const f1Shots: ScreenShot[] = [
  {
    name: 'f1-picker',
    content: { follows: ['league:f1=Formula 1'] },
    path: '/f1',
    prepare: (page) => page.getByTestId('slide-frame').waitFor(),
  },
  {
    name: 'f1-picker-empty',
    feeds: { 'weekend/f1': { lastResults: [] } },
    path: '/f1',
    prepare: (page) => page.getByText('No races scheduled').waitFor(),
  },
];
