import { writeEntitlement } from '@rafters/functions/entitlements/entitlementRecords';

import { getButton, pressAndAnswer } from '../../dev/harness/accountPages';
import { expect, test } from './fixtures';

const ENDED_ENTITLEMENT = { active: false, expiresAt: null, source: 'fake-store' };

test('Subscribe reports each unsuccessful outcome and stays usable', async ({
  createAccount,
  openOwner,
}) => {
  const page = await openOwner(await createAccount({ isEntitled: false }), {
    prepare: (page) => page.clock.install(),
  });

  await getButton(page, 'Restore').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();

  await pressAndAnswer(page, 'Buy', 'Refuse');
  await expect(page.getByText('The store declined the purchase')).toBeVisible();

  await pressAndAnswer(page, 'Buy', 'Stall');
  await page.clock.fastForward('00:20');
  await expect(page.getByText('The store hasn’t answered yet')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeEnabled();

  await page.goto('/subscribe?store=none');
  await expect(page.getByText('No store is connected')).toBeVisible();
});

test('an approved purchase opens Home, and Restore recovers it', async ({
  createAccount,
  openOwner,
}) => {
  const account = await createAccount({ isEntitled: false });
  const page = await openOwner(account);

  await pressAndAnswer(page, 'Buy', 'Approve');
  await expect(page.getByText('Add your first team').first()).toBeVisible();

  await writeEntitlement(account.uid, ENDED_ENTITLEMENT);
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Add your first team').first()).toBeVisible();
});

test('a lapse returns a display to Code sign-in within 60 s, also after a restart', async ({
  createAccount,
  openDisplay,
}) => {
  const account = await createAccount();
  const display = await openDisplay(account);
  await expect(display.getByText('Choose content on your phone')).toBeVisible();

  await writeEntitlement(account.uid, ENDED_ENTITLEMENT);
  await expect(display.getByTestId('pairing-screen')).toBeVisible({ timeout: 60_000 });

  await display.goto('/');
  await expect(display.getByTestId('pairing-screen')).toBeVisible();
});
