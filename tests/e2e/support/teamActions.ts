import { createAccount, createOwnerWithPool } from './account';

/** Returns a Pro owner with a pool, and a member of its property. */
export async function createTeam(role: 'editor' | 'viewer') {
  const { owner, pool } = await createOwnerWithPool({ isPro: true });
  const member = await createAccount();
  await owner.addMember(pool.propertyId, member, role);
  return { owner, member, pool };
}

export async function removeMember(owner, propertyId: string, email: string) {
  const { members } = await owner.call('GET', `/properties/${propertyId}/members`);
  await owner.call('DELETE', `/memberships/${members.find((member) => member.email === email).id}`);
}
