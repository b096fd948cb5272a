import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import type { FeedDataByKey } from '@rafters/domain/feeds/feedKey';

import type { Account, AccountOptions } from '../seed/accounts/createAccount';

const SCREENS_DIRECTORY = path.join(__dirname, 'screens');

/** One state of one screen. Each file in screens/ exports arrays of these, and nothing else. */
export interface ScreenShot {
  /** Kebab case, starting with the feature: `golf-picker-empty`. */
  name: string;
  /**
   * `owner` (the default) and `signed-out` are saved in light and dark on a phone and a tablet.
   * `display` is paired and `unpaired-display` is not; both are saved at every size.
   */
  role?: 'owner' | 'signed-out' | 'display' | 'unpaired-display';
  /** The account, which is created anew for each shot. */
  content?: AccountOptions;
  /** Served in place of the seeded feeds. */
  feeds?: FeedDataByKey;
  /** Opened after sign-in or pairing. Without it, the page stays where the app went. */
  path?: string;
  /** Runs before `path` opens, as `page.route` must for a loading or error state. */
  beforeOpen?: (page: Page, account: Account) => Promise<unknown>;
  /** Runs once: brings the screen into its state and waits until that state shows. */
  prepare?: (page: Page, account: Account) => Promise<unknown>;
}

export async function findScreenShots(): Promise<ScreenShot[]> {
  const modules = await Promise.all(
    readdirSync(SCREENS_DIRECTORY).map(
      (fileName) => import(path.join(SCREENS_DIRECTORY, fileName)) as Promise<object>,
    ),
  );
  return modules
    .flatMap((exports) => Object.values(exports) as unknown[])
    .filter(Array.isArray)
    .flat() as ScreenShot[];
}
