import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import {
  DEFAULT_SETTINGS,
  getSettingKey,
  type DeviceSettings,
  type SettingName,
} from '../../../dev/preview/deviceSettings';
import { receiveCode } from './api';
import { withSignInLock } from './signInLock';

/** One phone: a browser context with its own storage, showing the preview. */
export class Device {
  constructor(readonly page: Page) {}

  /** Signs in with an emailed code, from the sign-in screen. */
  async signIn({ email }: { email: string }) {
    const { page } = this;
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await withSignInLock(email, async () => {
      const code = await receiveCode(email, () =>
        page.getByRole('button', { name: 'Email me a code' }).click(),
      );
      await page.getByRole('textbox', { name: /code/i }).fill(code);
      await expect(page.getByRole('heading', { name: 'Properties' })).toBeVisible();
    });
  }

  /** Signs in, and waits until the account's records are on the device. */
  async signInAndSync(account: { email: string }) {
    const { page } = this;
    await Promise.all([page.waitForResponse('**/sync/status', { timeout: 60_000 }), this.signIn(account)]);
    await expect(page.getByText('Downloading your logbooks')).toBeHidden({ timeout: 60_000 });
  }

  async setSetting<Name extends SettingName>(name: Name, value: DeviceSettings[Name]) {
    await this.page.evaluate(
      ([key, json]) => {
        localStorage.setItem(key, json);
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      [getSettingKey(name), JSON.stringify(value)],
    );
  }

  async getSetting<Name extends SettingName>(name: Name): Promise<DeviceSettings[Name]> {
    const json = await this.page.evaluate((key) => localStorage.getItem(key), getSettingKey(name));
    return json === null ? DEFAULT_SETTINGS[name] : JSON.parse(json);
  }

  goOffline() {
    return this.setSetting('isAirplaneMode', true);
  }

  goOnline() {
    return this.setSetting('isAirplaneMode', false);
  }

  /** Kills and reopens the app. Storage and airplane mode stay as they are. */
  async restart() {
    await this.page.reload();
  }

  /** Fills in the open date and time picker. `date` is `YYYY-MM-DD` and `time` is `HH:mm`. */
  async pickDateTime({ date, time }: { date?: string; time?: string }) {
    const sheet = this.page.locator('.picker-sheet');
    if (date) {
      await sheet.getByLabel('Date').fill(date);
    }
    if (time) {
      await sheet.getByLabel('Time').fill(time);
    }
    await sheet.getByRole('button', { name: 'Done' }).click();
  }

  /** Runs `openPicker`, and chooses a file with `content` in the file picker that it opens. */
  async pickFile(openPicker: () => Promise<unknown>, name: string, content: string | Buffer) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  /** Runs `share`, and returns the file that reaches the share sheet. */
  async receiveSharedFile(share: () => Promise<unknown>) {
    const [download] = await Promise.all([this.page.waitForEvent('download', { timeout: 60_000 }), share()]);
    const path = await download.path();
    return { fileName: download.suggestedFilename(), path, bytes: await readFile(path) };
  }

  /** Delivers the scheduled notification `id` now, and taps it. */
  async tapNotification(id: string) {
    const scheduled = await this.getSetting('scheduledNotifications');
    await this.setSetting(
      'scheduledNotifications',
      scheduled.map((notification) =>
        notification.id === id ? { ...notification, fireAtMs: 0 } : notification,
      ),
    );
    await this.page.getByRole('button', { name: /^Notification: / }).click();
  }
}
