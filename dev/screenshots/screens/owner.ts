import type { Page } from '@playwright/test';
import { DAY_MS } from '@rafters/domain/time/durations';

import { pairDisplay, TV_VIEWPORT } from '../../harness/appPages';
import type { Account } from '../../seed/accounts/createAccount';
import { getFurnishedAccount } from '../../seed/accounts/testLogins';
import type { ScreenShot } from '../screenShot';

const FURNISHED = { ...getFurnishedAccount(Date.now()), email: undefined };
const KITCHEN = { name: 'Kitchen', platform: 'tablet', lastSeenAt: Date.now() - DAY_MS } as const;
const WITH_DEVICES = { ...FURNISHED, devices: [KITCHEN] };

function waitForText(text: string | RegExp): (page: Page) => Promise<void> {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

function waitForPreview(page: Page): Promise<void> {
  return page
    .getByTestId(/^slide:(?!message)/)
    .filter({ visible: true })
    .waitFor();
}

/** The display is a second browser context, which closes with the phone's page. */
async function connectDisplay(page: Page, account: Account): Promise<void> {
  const display = await page
    .context()
    .browser()
    ?.newPage({ baseURL: new URL(page.url()).origin, viewport: TV_VIEWPORT });
  if (!display) throw new Error('page has no browser');
  page.once('close', () => void display.close());
  await pairDisplay(display, account, 'Living Room');
}

export const homeShots: ScreenShot[] = [
  { name: 'home', content: FURNISHED, beforeOpen: connectDisplay, prepare: waitForPreview },
  { name: 'home-empty', prepare: waitForText('Add your first team') },
  {
    name: 'home-offline',
    content: FURNISHED,
    prepare: async (page) => {
      await waitForPreview(page);
      await page.context().setOffline(true);
      await waitForText(/You’re offline/)(page);
    },
  },
];

export const teamShots: ScreenShot[] = [
  { name: 'teams', path: '/teams', content: FURNISHED, prepare: waitForText('DET') },
  {
    name: 'teams-leagues',
    path: '/leagues',
    content: FURNISHED,
    prepare: waitForText('Premier League'),
  },
  {
    name: 'teams-grid',
    path: '/leagues/nba',
    content: { follows: ['team:nba:2', 'team:nba:7'] },
    prepare: waitForText('Boston Celtics'),
  },
  {
    name: 'teams-grid-no-match',
    path: '/leagues/ncaaf',
    prepare: async (page) => {
      await page.getByLabel('Search teams').fill('Hogwarts');
      await waitForText('No teams found')(page);
    },
  },
  {
    name: 'teams-grid-loading',
    path: '/leagues/nhl',
    beforeOpen: (page) => page.route(/\/getFeeds$/, () => undefined),
    prepare: waitForText('Follow the whole league'),
  },
  {
    name: 'teams-grid-unreachable',
    path: '/leagues/nhl',
    beforeOpen: (page) => page.route(/\/getFeeds$/, (route) => route.abort()),
    prepare: waitForText('Try again'),
  },
];

export const rotationShots: ScreenShot[] = [
  {
    name: 'rotation-settings',
    path: '/rotation',
    content: FURNISHED,
    prepare: async (page) => {
      await waitForText('3 slides')(page);
      await page.getByRole('button', { name: /^Golf/ }).click();
    },
  },
  {
    name: 'rotation-time',
    path: '/rotation',
    content: FURNISHED,
    prepare: (page) => page.getByText('Game day').scrollIntoViewIfNeeded(),
  },
  { name: 'rotation-time-zone', path: '/time-zone', prepare: waitForText('Pacific Time') },
  {
    name: 'rotation-game-day',
    path: '/game-day',
    content: { rotation: { scoreAlerts: true } },
    prepare: waitForText('Hide odds'),
  },
];

export const messageShots: ScreenShot[] = [
  {
    name: 'messages-list',
    path: '/messages',
    content: FURNISHED,
    prepare: waitForText('In the rotation'),
  },
  { name: 'messages-empty', path: '/messages', prepare: waitForText('No messages yet') },
  {
    name: 'messages-editor',
    path: '/message/message-2',
    content: FURNISHED,
    prepare: waitForText('Edit message'),
  },
  {
    name: 'messages-editor-schedule',
    path: '/message/message-1',
    content: FURNISHED,
    prepare: (page) => page.getByLabel('Until: more').scrollIntoViewIfNeeded(),
  },
  {
    name: 'messages-editor-discard',
    path: '/message/new',
    prepare: async (page) => {
      await page.getByLabel('Message', { exact: true }).fill('Go Lions');
      await page.getByLabel('Back').click();
      await waitForText('Discard your changes?')(page);
    },
  },
];

export const displaysShots: ScreenShot[] = [
  {
    name: 'displays-list',
    path: '/displays',
    content: WITH_DEVICES,
    beforeOpen: connectDisplay,
    prepare: waitForPreview,
  },
  { name: 'displays-empty', path: '/displays', prepare: waitForText('No displays yet') },
  {
    name: 'displays-remote',
    path: '/displays',
    content: FURNISHED,
    beforeOpen: connectDisplay,
    prepare: async (page) => {
      await page.getByRole('button', { name: /^Living Room/ }).click();
      await waitForText('Show this now')(page);
      await waitForPreview(page);
    },
  },
  {
    name: 'displays-not-online',
    path: '/devices/device-0',
    content: WITH_DEVICES,
    prepare: waitForText(/Last seen/),
  },
  {
    name: 'displays-settings',
    path: '/devices/device-0/settings',
    content: {
      devices: [
        {
          ...KITCHEN,
          streamDelaySeconds: 30,
          hiddenKinds: ['markets'],
          quietHours: { startMinute: 1380, endMinute: 420 },
        },
      ],
    },
    prepare: waitForText('Quiet hours'),
  },
  {
    name: 'displays-sign-out',
    path: '/devices/device-0',
    content: WITH_DEVICES,
    prepare: async (page) => {
      await page.getByText('Sign out this display').click();
      await waitForText('Sign out Kitchen?')(page);
    },
  },
  {
    name: 'displays-approve-wrong-code',
    path: '/approve/K7QM4XPD',
    prepare: async (page) => {
      await page.getByRole('button', { name: 'Kitchen' }).click();
      await page.getByRole('button', { name: 'Approve' }).click();
      await waitForText(/No display is showing/)(page);
    },
  },
];
