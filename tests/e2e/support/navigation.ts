import type { Page } from '@playwright/test';
import { getButton } from './controls';

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function openProperty(page: Page, name = 'Harbor Hotel') {
  return getButton(page, new RegExp(`^${name}`)).click();
}

/** Goes from Properties to the screen of a pool. */
export async function openPool(page: Page, propertyName = 'Harbor Hotel', poolName = 'Main pool') {
  await openProperty(page, propertyName);
  await getButton(page, new RegExp(`^${poolName}`)).click();
}

/** Opens the newest reading with `initials` from the screen of its pool. */
export async function openReading(page: Page, initials = 'JM') {
  await getButton(page, new RegExp(`M · ${initials}`))
    .first()
    .click();
}
