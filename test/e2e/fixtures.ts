import { type BrowserContextOptions, type Page, test as base } from '@playwright/test';
import { MIN_HOLD_SECONDS } from '@rafters/domain/account/rotationSettings';

import { pairDisplay, PHONE_VIEWPORT, signInOwner, TV_VIEWPORT } from '../../dev/harness/appPages';
import { connectAdminToEmulators } from '../../dev/harness/emulatorAdmin';
import { publishFeed, resetServerState } from '../../dev/harness/publishFeed';
import {
  type Account,
  type AccountOptions,
  createAccount,
} from '../../dev/seed/accounts/createAccount';

export { expect } from '@playwright/test';

interface PageOptions extends BrowserContextOptions {
  /** Runs before the first navigation, as `page.clock.install` and `page.route` must. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** Entitled, with a hold of 5 s, unless the options differ. */
  createAccount: (options?: AccountOptions) => Promise<Account>;
  /** A blank, signed-out phone in its own browser context. */
  openPage: (options?: PageOptions) => Promise<Page>;
  /** A phone, signed in through the form. */
  openOwner: (account: Account, options?: PageOptions) => Promise<Page>;
  /** A TV, paired by the code on its screen under `name` ("Living room" by default). */
  openDisplay: (account: Account, options?: PageOptions & { name?: string }) => Promise<Page>;
  /** Lasts until the test ends. */
  publishFeed: typeof publishFeed;
  resetServer: void;
}

connectAdminToEmulators();

export const test = base.extend<Fixtures>({
  resetServer: [
    async ({}, provide) => {
      await provide();
      await resetServerState();
    },
    { auto: true },
  ],

  createAccount: ({}, provide) =>
    provide((options) =>
      createAccount({
        ...options,
        rotation: { holdSeconds: MIN_HOLD_SECONDS, ...options?.rotation },
      }),
    ),

  openPage: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async ({ prepare, ...options } = {}) => {
      const context = await browser.newContext({ viewport: PHONE_VIEWPORT, ...options });
      const page = await context.newPage();
      pages.push(page);
      await prepare?.(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },

  openOwner: ({ openPage }, provide) =>
    provide(async (account, options) => {
      const page = await openPage(options);
      await signInOwner(page, account);
      return page;
    }),

  openDisplay: ({ openPage }, provide) =>
    provide(async (account, { name, ...options } = {}) => {
      const page = await openPage({ viewport: TV_VIEWPORT, ...options });
      await pairDisplay(page, account, name);
      return page;
    }),

  publishFeed: ({}, provide) => provide(publishFeed),
});
