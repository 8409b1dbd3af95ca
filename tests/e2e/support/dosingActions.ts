import { expect, type Page } from '@playwright/test';
import { fillInputs, getButton } from './controls';
import { openPool, openReading } from './navigation';

/** Goes from Properties to the plan of the newest reading. `onSafetyNotes` runs while the notes are open. */
export async function openCorrections(page: Page, onSafetyNotes?: () => Promise<void>) {
  await openPool(page, 'Harbor Hotel', '(Main|Rooftop)');
  await openReading(page);
  await getButton(page, 'Correct').click();
  await expect(getButton(page, 'Got it')).toBeVisible();
  await onSafetyNotes?.();
  await getButton(page, 'Got it').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function logStep(page: Page, stepNumber: number) {
  await getButton(page, `Log as added: step ${stepNumber}`).click();
  await fillInputs(page, { Initials: 'JM' });
  await getButton(page, 'Yes, I added it').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
