import type { BrowserContextOptions, CDPSession, Page } from '@playwright/test';

export const PHONE_OPTIONS: BrowserContextOptions = {
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  reducedMotion: 'reduce',
};

export const REGULAR_SCREEN = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_SCREEN = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

/** An override lasts as long as its session, so each page keeps one. */
const sessions = new WeakMap<Page, CDPSession>();

/** Sets the page's size, and the safe area that the status bar and the home bar leave. */
export async function setScreen(page: Page, { width, height, insets }: typeof REGULAR_SCREEN) {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}
