import { mkdir, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';

/** A new code cancels the previous one, so parallel workers sign in to one test login one at a time. */
export async function withSignInLock(email: string, signIn: () => Promise<void>) {
  const lockDirectory = path.join(process.env.E2E_RUN_DIRECTORY!, `${email}.lock`);
  await expect(() => mkdir(lockDirectory)).toPass({ intervals: [200] });
  try {
    await signIn();
  } finally {
    await rmdir(lockDirectory);
  }
}
