import { getButton, getField, pressAndAnswer } from '../../dev/harness/accountPages';
import { getEmulatorAddress, PROJECT_ID } from '../../dev/harness/emulatorAdmin';
import { expect, test } from './fixtures';

async function readResetCode(email: string) {
  const url = `http://${getEmulatorAddress('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = (await (await fetch(url)).json()) as {
    oobCodes: { email: string; oobLink: string }[];
  };
  return oobCodes.find((code) => code.email === email);
}

test('a new account reaches Subscribe and is still signed in after a restart', async ({
  openPage,
}) => {
  const email = `new-${Date.now()}@example.com`;
  const page = await openPage();
  await page.goto('/');
  await page.getByRole('link', { name: 'Create account' }).click();
  await getField(page, 'Email').fill(` ${email.toUpperCase()} `);
  await getField(page, 'Password').fill('12345678');
  await getButton(page, 'Create account').click();
  await expect(page).toHaveURL('/subscribe');

  await page.goto('/');

  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
});

test('the emailed link sets a password that signs in', async ({ createAccount, openPage }) => {
  const { email } = await createAccount();
  const page = await openPage();
  await page.goto('/sign-in');
  await getField(page, 'Email').fill(email);
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await getButton(page, 'Send link').click();
  await getButton(page, 'Back to sign in').click();

  const resetUrl = new URL((await readResetCode(email))!.oobLink);
  resetUrl.searchParams.set('newPassword', 'a new password');
  await fetch(resetUrl);
  await getField(page, 'Password').fill('a new password');
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} signs in, and confirms the deletion of its account`, async ({ openPage }) => {
    const email = `${provider.toLowerCase()}-user@example.com`;
    const page = await openPage();
    await page.goto('/sign-in');

    await pressAndAnswer(page, `Continue with ${provider}`, email);
    await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();

    await getButton(page, 'Delete account').click();
    await pressAndAnswer(page, 'Delete my account', email);
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  });
}

test('a provider cannot take over an email that has a password', async ({
  createAccount,
  openPage,
}) => {
  const { email } = await createAccount({ email: 'unverified@example.com' });
  const page = await openPage();
  await page.goto('/sign-in');

  await pressAndAnswer(page, 'Continue with Google', email);

  await expect(page.getByText('That email already signs in another way')).toBeVisible();
});

test('an approval link opened while signed out continues after sign-in', async ({
  createAccount,
  openPage,
}) => {
  const { email, password } = await createAccount();
  const page = await openPage();
  await page.goto('/approve/K7QM4XPD');

  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();

  await expect(getField(page, 'Code')).toHaveValue('K7QM4XPD');
});
