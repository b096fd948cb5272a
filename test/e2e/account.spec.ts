import type { Page } from '@playwright/test';
import { getFirestore } from 'firebase-admin/firestore';

import { getButton, getField } from '../../dev/harness/accountPages';
import { expect, test } from './fixtures';

async function findDocumentPaths(uid: string) {
  const firestore = getFirestore();
  const collections = [
    ...(await firestore.listCollections()),
    ...(await firestore.doc(`users/${uid}`).listCollections()),
  ];
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((document) => JSON.stringify([document.ref.path, document.data()]).includes(uid))
    .map((document) => document.ref.path);
}

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('deletion leaves nothing of the account on the server, the phone or the display', async ({
  createAccount,
  openOwner,
  openDisplay,
}) => {
  const account = await createAccount({ follows: ['league:nba'], messages: [{ text: 'Welcome' }] });
  const [phone, display] = await Promise.all([openOwner(account), openDisplay(account)]);

  await phone.getByRole('tab', { name: 'Account' }).click();
  await phone.getByRole('button', { name: 'Delete account' }).click();
  await getField(phone, 'Password').fill(account.password);
  await getButton(phone, 'Delete my account').click();

  await expect(phone).toHaveURL('/sign-in');
  await expect(display.getByText('This display’s account was deleted.')).toBeVisible({
    timeout: 60_000,
  });
  expect(await findDocumentPaths(account.uid)).toEqual([]);
  expect(await readDeviceStorage(phone)).not.toContain(account.uid);
  expect(await readDeviceStorage(display)).not.toContain(account.uid);
});
