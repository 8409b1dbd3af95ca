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
