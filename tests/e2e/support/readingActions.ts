import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** `texts` maps the label of each input to its text. */
export async function fillInputs(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) {
    await getInput(page, name).fill(text);
  }
}

/** Goes from Properties to the screen of a pool. */
export async function openPool(page: Page, propertyName = 'Harbor Hotel', poolName = 'Main pool') {
  await getButton(page, new RegExp(`^${propertyName}`)).click();
  await getButton(page, new RegExp(`^${poolName}`)).click();
}

/** Opens the newest reading with `initials` from the screen of its pool. */
export async function openReading(page: Page, initials = 'JM') {
  await getButton(page, new RegExp(`M · ${initials}`))
    .first()
    .click();
}
