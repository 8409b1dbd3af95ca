import { mkdir, writeFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Device } from '../../e2e/support/device';
import { REGULAR_SCREEN, setScreen, SMALL_SCREEN } from '../../e2e/support/screens';
import { setTextScale } from './textScale';

const OUTPUT_DIRECTORY = 'output/screenshots';
const MAX_FRAME_COUNT = 8;
const MAX_FULL_HEIGHT = 3000;

/** These rules concern a keyboard's focus and HTML documents, which the phone app does not have. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'document-title'];

/** Waits for two equal frames, so that transitions have ended. An endless animation gets its last frame. */
async function saveScreenshot(page: Page, fileName: string) {
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/${fileName}.png`, frame);
}

async function checkAccessibility(page: Page, stateName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes
      // `SelectField` draws its own text, under a transparent <select> that only takes the tap.
      .filter(({ html }) => !(id === 'color-contrast' && html.startsWith('<select')))
      .map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );
  expect.soft(findings, `accessibility of ${stateName}`).toEqual([]);
}

function measureScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

/**
 * Saves what the device shows as `<name>.<variant>.png`: light, dark, small (320 points wide) and largeText
 * (200%). `isFullLength` adds a variant, full, that is tall enough not to scroll. Light and dark must pass axe.
 */
export async function captureState(device: Device, name: string, { isFullLength = false } = {}) {
  const { page } = device;
  // A phone has no pointer that hovers over the last tap.
  await page.mouse.move(0, 0);

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
    await checkAccessibility(page, `${name}.${colorScheme}`);
  }
  await page.emulateMedia({ colorScheme: 'light' });

  if (isFullLength) {
    const height = Math.min(REGULAR_SCREEN.height + (await measureScrollOverflow(page)), MAX_FULL_HEIGHT);
    await setScreen(page, { ...REGULAR_SCREEN, height });
    await saveScreenshot(page, `${name}.full`);
  }

  await setScreen(page, SMALL_SCREEN);
  await saveScreenshot(page, `${name}.small`);
  await setScreen(page, REGULAR_SCREEN);

  await setTextScale(device, 2);
  await saveScreenshot(page, `${name}.largeText`);
  await setTextScale(device, 1);
}
