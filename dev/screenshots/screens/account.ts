import type { Page } from '@playwright/test';
import { writeEntitlement } from '@rafters/functions/entitlements/entitlementRecords';

import { getButton, getField, pressAndAnswer } from '../../harness/accountPages';
import { readPairingCode } from '../../harness/appPages';
import type { ScreenShot } from '../screenShot';

const ENDED_ENTITLEMENT = { active: false, expiresAt: null, source: 'fake-store' };

function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).first().waitFor({ timeout: 60_000 });
}

export const signInShots: ScreenShot[] = [
  { name: 'account-sign-in', role: 'signed-out', path: '/sign-in' },
  {
    name: 'account-sign-in-wrong-password',
    role: 'signed-out',
    path: '/sign-in',
    prepare: async (page, { email }) => {
      await getField(page, 'Email').fill(email);
      await getField(page, 'Password').fill('not the password');
      await getButton(page, 'Sign in').click();
      await waitForText(page, 'don’t match');
    },
  },
  {
    name: 'account-sign-up-invalid',
    role: 'signed-out',
    path: '/sign-up?email=name@example',
    prepare: async (page) => {
      await getField(page, 'Password').fill('short');
      await getButton(page, 'Create account').click();
    },
  },
  { name: 'account-reset-password', role: 'signed-out', path: '/reset-password' },
  {
    name: 'account-reset-password-sent',
    role: 'signed-out',
    path: '/reset-password?email=name@example.com',
    prepare: async (page) => {
      await getButton(page, 'Send link').click();
      await waitForText(page, 'Check your email');
    },
  },
  { name: 'account-not-found', role: 'signed-out', path: '/no-such-page' },
];

function createSubscribeShot(state: string, text: string, act?: ScreenShot['prepare']): ScreenShot {
  return {
    name: `account-subscribe-${state}`,
    content: { isEntitled: false },
    prepare: async (page, account) => {
      await act?.(page, account);
      await waitForText(page, text);
    },
  };
}

export const subscribeShots: ScreenShot[] = [
  createSubscribeShot('plan', 'Rafters Monthly'),
  createSubscribeShot('refused', 'declined', (page) => pressAndAnswer(page, 'Buy', 'Refuse')),
  createSubscribeShot('stalled', 'answered yet', (page) => pressAndAnswer(page, 'Buy', 'Stall')),
  createSubscribeShot('nothing-to-restore', 'Nothing to restore', (page) =>
    getButton(page, 'Restore').click(),
  ),
  createSubscribeShot('lapsed', 'has ended', (_page, { uid }) =>
    writeEntitlement(uid, ENDED_ENTITLEMENT),
  ),
  { ...createSubscribeShot('no-store', 'No store'), path: '/subscribe?store=none' },
  { ...createSubscribeShot('store-down', 'reach the store'), path: '/subscribe?store=down' },
];

export const accountShots: ScreenShot[] = [
  { name: 'account-tab', path: '/account', prepare: (page) => waitForText(page, 'Active') },
  {
    name: 'account-sign-out',
    path: '/account',
    prepare: (page) => page.getByRole('button', { name: 'Sign out' }).click(),
  },
  { name: 'account-credits', path: '/credits', prepare: (page) => waitForText(page, 'ESPN') },
  {
    name: 'account-delete',
    path: '/account',
    prepare: async (page) => {
      await page.getByRole('button', { name: 'Delete account' }).click();
      await getField(page, 'Password').waitFor();
    },
  },
  {
    name: 'account-loading-slow',
    role: 'signed-out',
    path: '/sign-in',
    beforeOpen: (page) => page.route('**/google.firestore.*/**', (route) => route.abort()),
    prepare: async (page) => {
      await pressAndAnswer(page, 'Continue with Apple', 'apple-user@example.com');
      await waitForText(page, 'taking a while');
    },
  },
];

export const codeSignInShots: ScreenShot[] = [
  { name: 'code-sign-in', role: 'unpaired-display', path: '/pair', prepare: readPairingCode },
  {
    name: 'code-sign-in-offline',
    role: 'unpaired-display',
    path: '/pair',
    beforeOpen: (page) => page.route('**/createPairingCode', (route) => route.abort()),
    prepare: (page) => waitForText(page, 'No connection'),
  },
  {
    name: 'code-sign-in-lapsed',
    role: 'display',
    prepare: async (page, { uid }) => {
      await waitForText(page, 'Choose content');
      await writeEntitlement(uid, ENDED_ENTITLEMENT);
      await waitForText(page, 'New code in');
    },
  },
];
