import { createSession } from '../support/RealServer';
import { buildChange, createCaller, createEmail, createProperty, getStamp } from './fixtures';
import type { ContractServer } from './servers';

const FORBIDDEN = { status: 403, code: 'forbidden' };

export function describeRoleContract(getServer: () => ContractServer): void {
  it('lets a viewer pull but not push', async () => {
    const { addMember, reading } = await createProperty(getServer());
    const viewer = await addMember('viewer');

    expect((await viewer.pull()).records.readings).toHaveLength(1);
    await expect(viewer.push(buildChange('reading', reading))).rejects.toMatchObject(FORBIDDEN);
  });

  it('lets an editor edit a reading, but neither delete it nor change a pool', async () => {
    const { addMember, pool, reading } = await createProperty(getServer());
    const editor = await addMember('editor');
    const edited = { ...reading, ph: 7.6, updatedAt: getStamp(1) };

    const results = await editor.push(
      buildChange('reading', edited, reading),
      buildChange('reading', { ...edited, updatedAt: getStamp(2), deletedAt: getStamp(2) }, edited),
      buildChange('pool', { ...pool, name: 'Renamed', updatedAt: getStamp(1) }, pool),
    );

    expect(results.map(({ reason }) => reason)).toEqual([null, 'owner_only', 'owner_only']);
  });

  it('refuses a non-member', async () => {
    const { property } = await createProperty(getServer());
    const nonMember = createCaller(getServer(), await createSession(getServer(), createEmail()), property.id);

    await expect(nonMember.pull()).rejects.toMatchObject(FORBIDDEN);
    await expect(nonMember.push(buildChange('property', property))).rejects.toMatchObject(FORBIDDEN);
  });

  it('rejects the id of another property’s record without its contents', async () => {
    const { reading } = await createProperty(getServer());
    const { owner, pool } = await createProperty(getServer());

    const results = await owner.push(buildChange('reading', { ...reading, poolId: pool.id }));

    expect(results).toMatchObject([{ reason: 'id_conflict', record: null }]);
  });

  it('reports a removal in the member’s status', async () => {
    const { addMember, owner, property } = await createProperty(getServer());
    const editor = await addMember('editor');

    await getServer().removeMember(owner.session, editor.membershipId);

    expect(await editor.getStatus()).toMatchObject({ properties: [], revokedPropertyIds: [property.id] });
  });
}
