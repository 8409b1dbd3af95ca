import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { Device } from './device';
import { PHONE_OPTIONS, REGULAR_SCREEN, setScreen } from './screens';

export { expect } from '@playwright/test';
export { TEST_LOGINS } from '../../../dev/testLogins';
export { createAccount, createEmail } from './account';

const BROWSER_ONLY_ERRORS = [
  // react-native-modal subscribes to Android's back button on every platform.
  /^BackHandler is not supported on web/,
  // The browser logs each refused or failed request, which the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // The HTML viewer's sandbox blocks the scripts that Playwright and axe inject into every frame.
  /^Blocked script execution in 'about:srcdoc'/,
];

interface Fixtures {
  /** Opens the app on a new phone, and signs in and syncs as `account` if it is given. */
  openDevice(account?: { email: string }, options?: BrowserContextOptions): Promise<Device>;
}

/** A test fails if any of its devices logs an error or throws one. */
export const test = base.extend<Fixtures>({
  async openDevice({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (account, options) => {
      const context = await browser.newContext({ ...PHONE_OPTIONS, ...options });
      contexts.push(context);
      context.on('weberror', (event) => errors.push(String(event.error().stack)));
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      const device = new Device(await context.newPage());
      await setScreen(device.page, REGULAR_SCREEN);
      await device.page.goto(process.env.E2E_PREVIEW_URL!);
      if (account) {
        await device.signInAndSync(account);
      }
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    const appErrors = errors.filter((error) => !BROWSER_ONLY_ERRORS.some((pattern) => pattern.test(error)));
    expect(appErrors, 'console errors').toEqual([]);
  },
});
