import type { Page } from '@playwright/test';
import { createAccount } from './account';
import { getButton } from './readingActions';

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function openProperty(page: Page, name = 'Harbor Hotel') {
  return getButton(page, new RegExp(`^${name}`)).click();
}

/** Returns a Pro owner with a pool, and a member of its property. */
export async function createTeam(role: 'editor' | 'viewer') {
  const owner = await createAccount({ isPro: true });
  const member = await createAccount();
  const pool = await owner.seedPool();
  await owner.addMember(pool.propertyId, member, role);
  return { owner, member, pool };
}

export async function removeMember(owner, propertyId: string, email: string) {
  const { members } = await owner.call('GET', `/properties/${propertyId}/members`);
  await owner.call('DELETE', `/memberships/${members.find((member) => member.email === email).id}`);
}
