import type { Page } from '@playwright/test';

export async function openTab(owner: Page, name: string) {
  await owner.getByRole('tab', { name }).click();
}

/** Opens the page of the display that `openDisplay` paired. */
export async function openDevice(owner: Page) {
  await openTab(owner, 'Displays');
  await owner.getByRole('button', { name: /^Living room, Online now/ }).click();
}

export function getMessageSlide(display: Page, index: number) {
  return display.getByTestId(`slide:message/message-${index}`);
}

export function createMessages(...texts: string[]) {
  return texts.map((text) => ({ text }));
}
