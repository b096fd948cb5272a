import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the fields of a screen that another one covers. */
export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Presses `buttonName`, then answers the prompt of the fake store or identity provider. */
export async function pressAndAnswer(
  page: Page,
  buttonName: string,
  choice: string,
): Promise<void> {
  await getButton(page, buttonName).click();
  await page
    .getByTestId('stand-in-prompt')
    .getByRole('button', { name: choice, exact: true })
    .click();
}
