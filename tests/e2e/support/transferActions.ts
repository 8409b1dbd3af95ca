import type { Device } from './device';
import { openTab } from './navigation';

/** Opens Import and export from a tab, and presses `buttonName` there if it is given. */
export async function openTransfer({ page }: Device, buttonName?: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Import and export' }).click();
  if (buttonName) {
    await page.getByRole('button', { name: buttonName }).click();
  }
}

export function chooseCsvFile(device: Device, content: string | Buffer, fileName = 'pool-log.csv') {
  const button = device.page.getByRole('button', {
    name: /^(Choose a file|Choose another file|Change file)$/,
  });
  return device.pickFile(() => button.click(), fileName, content);
}
