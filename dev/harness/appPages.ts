import type { Page } from '@playwright/test';

import { callFunction, type Credentials, signInWithPassword } from './emulatorClient';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TV_VIEWPORT = { width: 1920, height: 1080 };
const PAGE_TIMEOUT_MS = 30_000;

/** Signs in through the form, and waits until the app has left it for Home or Subscribe. */
export async function signInOwner(page: Page, { email, password }: Credentials): Promise<void> {
  await page.goto('/sign-in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in', { timeout: PAGE_TIMEOUT_MS });
}

export async function readPairingCode(page: Page): Promise<string> {
  const text = await page
    .getByTestId('pairing-code')
    .filter({ hasText: /\w/ })
    .innerText({ timeout: PAGE_TIMEOUT_MS });
  return text.replace(/\s/g, '');
}

/** Approves the code on the page as the owner, waits for the rotation and returns the device id. */
export async function pairDisplay(
  page: Page,
  owner: Credentials,
  name = 'Living room',
): Promise<string> {
  await page.goto('/pair');
  const [code, idToken] = await Promise.all([readPairingCode(page), signInWithPassword(owner)]);
  const { deviceId } = await callFunction('approvePairingCode', { code, name }, idToken);
  await page.getByTestId('display-screen').waitFor({ timeout: PAGE_TIMEOUT_MS });
  return deviceId;
}
