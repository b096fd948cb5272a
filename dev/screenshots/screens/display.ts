import type { Page } from '@playwright/test';
import { getUserCollection } from '@rafters/functions/database';

import { CHIEFS_FOLLOW, CHIEFS_SLIDE_TEST_ID, publishChiefsGame } from '../../harness/liveGame';
import type { ScreenShot } from '../screenShot';

const GAME_CONTENT = {
  follows: [CHIEFS_FOLLOW],
  rotation: { holdSeconds: 120, scoreAlerts: true },
};

async function showChiefsGame(page: Page): Promise<void> {
  await publishChiefsGame();
  await page.reload();
  await page.getByTestId(CHIEFS_SLIDE_TEST_ID).waitFor();
}

export const displayShots: ScreenShot[] = [
  {
    name: 'display-empty',
    role: 'display',
    prepare: (page) => page.getByText('Choose content on your phone').waitFor(),
  },
  {
    name: 'display-waiting-for-connection',
    role: 'display',
    prepare: async (page, { uid }) => {
      await page.route(/\/(getFeeds|sendHeartbeat)$/, (route) => route.abort());
      await getUserCollection(uid, 'follows')
        .doc('league:nba')
        .set({ kind: 'league', ref: 'nba', label: 'NBA', sort: 0 });
      await page.getByText('Waiting for a connection').waitFor();
    },
  },
  {
    name: 'display-paused',
    role: 'display',
    content: GAME_CONTENT,
    prepare: async (page) => {
      await showChiefsGame(page);
      await page.getByLabel('Pause the rotation').click();
      await page.getByText('Paused').waitFor();
    },
  },
  {
    name: 'display-score-alert',
    role: 'display',
    content: GAME_CONTENT,
    prepare: async (page) => {
      await page.clock.install();
      await showChiefsGame(page);
      await publishChiefsGame({ score: 34 });
      await page.getByTestId('score-alert').waitFor();
      await page.clock.pauseAt(Date.now() + 2000);
    },
  },
  {
    name: 'display-quiet-hours',
    role: 'display',
    prepare: async (page, { uid }) => {
      const [device] = await getUserCollection(uid, 'devices').listDocuments();
      await device?.update({ quietHours: { startMinute: 0, endMinute: 0 } });
      await page.getByTestId('quiet-clock').waitFor();
    },
  },
];
