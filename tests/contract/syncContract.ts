import { randomUUID } from 'node:crypto';
import { RECORD_GUARDS } from '../../src/utils/records/recordGuards';
import { getTargetId } from '../../src/utils/records/targetRecords';
import { buildAddition, buildClosure, buildIncident } from '../support/builders';
import { buildChange, createProperty, getStamp } from './fixtures';
import type { ContractServer } from './servers';

export function describeSyncContract(getServer: () => ContractServer): void {
  it('makes the creator of a property its owner, and sets the server’s fields', async () => {
    const { owner, property } = await createProperty(getServer());
    const userId = owner.session.user.id;

    const { records, nextSince } = await owner.pull();

    expect((await owner.getStatus()).properties).toMatchObject([
      { id: property.id, role: 'owner', changeSequence: nextSince },
    ]);
    expect(records).toMatchObject({
      properties: [{ ownerId: userId }],
      readings: [{ createdBy: userId, history: [] }],
    });
    expect(records.readings.every(RECORD_GUARDS.reading)).toBe(true);
  });

  it('returns each type of record as it was pushed, and only after the cursor', async () => {
    const { owner, pool, reading } = await createProperty(getServer());
    const { nextSince } = await owner.pull();
    const fields = { poolId: pool.id, createdAt: getStamp(1), updatedAt: getStamp(1), deletedAt: null };
    const target = {
      ...fields,
      id: getTargetId(pool.id, 'ph'),
      parameter: 'ph' as const,
      min: 7.2,
      ideal: 7.5,
      max: 7.8,
    };
    const addition = buildAddition({ ...fields, readingId: reading.id });
    const closure = buildClosure(fields);
    const incident = buildIncident(fields);

    await owner.push(
      buildChange('target', target),
      buildChange('addition', addition),
      buildChange('closure', closure),
      buildChange('incident', incident),
    );

    expect((await owner.pull(nextSince)).records).toEqual({
      ...{ properties: [], pools: [], readings: [] },
      ...{ targets: [target], additions: [addition], closures: [closure], incidents: [incident] },
    });
  });

  it('ignores a repeated change, and a known version under a new changeId', async () => {
    const { owner, reading } = await createProperty(getServer());
    const edit = buildChange('reading', { ...reading, ph: 7.6, updatedAt: getStamp(1) }, reading);
    await owner.push(edit);
    const { nextSince } = await owner.pull();

    const results = await owner.push(edit, buildChange('reading', reading));

    expect(results).toMatchObject([
      { status: 'applied' },
      { status: 'stale', record: { ph: 7.6, history: [{ ph: 7.5 }] } },
    ]);
    expect((await owner.pull()).nextSince).toBe(nextSince);
  });

  it('puts the earlier of two concurrent edits in the history', async () => {
    const { owner, reading } = await createProperty(getServer());
    await owner.push(buildChange('reading', { ...reading, ph: 7.9, updatedAt: getStamp(2) }, reading));

    const results = await owner.push(
      buildChange('reading', { ...reading, ph: 7.1, updatedAt: getStamp(1) }, reading),
    );

    const history = [
      { ph: 7.5, hasLostConflict: false },
      { ph: 7.1, hasLostConflict: true },
    ];
    expect(results).toMatchObject([{ status: 'stale', record: { ph: 7.9, history } }]);
  });

  it('caps a future stamp, and still applies its direct successor', async () => {
    const { owner, reading } = await createProperty(getServer());
    const first = { ...reading, ph: 7.6, updatedAt: '2900-01-01T00:00:00.000Z' };
    const second = { ...reading, ph: 7.7, updatedAt: '2900-01-02T00:00:00.000Z' };

    const [, result] = await owner.push(
      buildChange('reading', first, reading),
      buildChange('reading', second, first),
    );

    expect(result).toMatchObject({ status: 'applied', record: { ph: 7.7 } });
    expect(Date.parse(result?.record?.updatedAt ?? '')).toBeLessThan(Date.parse(first.updatedAt));
  });

  it('rejects an invalid change and an orphan, and applies the rest of the batch', async () => {
    const { owner, reading } = await createProperty(getServer());

    const results = await owner.push(
      buildChange('reading', { ...reading, ph: 15, updatedAt: getStamp(1) }, reading),
      buildChange('reading', { ...reading, id: randomUUID(), poolId: randomUUID() }),
      buildChange('reading', { ...reading, id: randomUUID() }),
    );

    expect(results).toMatchObject([
      { status: 'rejected', reason: 'invalid_record', record: { ph: 7.5 } },
      { status: 'rejected', reason: 'parent_missing', record: null },
      { status: 'applied' },
    ]);
  });

  it('rejects an edit of a deleted reading, and accepts its restore', async () => {
    const { owner, reading } = await createProperty(getServer());
    const deleted = { ...reading, updatedAt: getStamp(1), deletedAt: getStamp(1) };

    const results = await owner.push(
      buildChange('reading', deleted, reading),
      buildChange('reading', { ...reading, ph: 7.9, updatedAt: getStamp(2) }, reading),
      buildChange('reading', { ...reading, updatedAt: getStamp(3) }, deleted),
    );

    expect(results.map(({ reason }) => reason)).toEqual([null, 'record_deleted', null]);
  });

  it('rejects a new reading in a deleted pool', async () => {
    const { owner, pool, reading } = await createProperty(getServer());
    await owner.push(buildChange('pool', { ...pool, updatedAt: getStamp(1), deletedAt: getStamp(1) }, pool));

    const results = await owner.push(buildChange('reading', { ...reading, id: randomUUID() }));

    expect(results).toMatchObject([{ reason: 'parent_deleted' }]);
  });

  it('expires an old cursor after a purge, and does not take the record back', async () => {
    const { owner, reading } = await createProperty(getServer());
    const { nextSince } = await owner.pull();
    await owner.push(
      buildChange('reading', { ...reading, updatedAt: getStamp(1), deletedAt: getStamp(1) }, reading),
    );

    await getServer().purgeDeletedRecords();

    await expect(owner.pull(nextSince)).rejects.toMatchObject({ status: 410, code: 'cursor_expired' });
    expect((await owner.pull(nextSince, true)).records.readings).toEqual([]);
    expect(await owner.push(buildChange('reading', reading))).toMatchObject([
      { reason: 'record_purged', record: null },
    ]);
  });

  it('expires a current cursor when a purge takes an addition that was not deleted', async () => {
    const { owner, pool, reading } = await createProperty(getServer());
    await owner.push(
      buildChange('addition', buildAddition({ poolId: pool.id, readingId: reading.id })),
      buildChange('reading', { ...reading, updatedAt: getStamp(1), deletedAt: getStamp(1) }, reading),
    );
    const { nextSince } = await owner.pull();

    await getServer().purgeDeletedRecords();

    await expect(owner.pull(nextSince)).rejects.toMatchObject({ code: 'cursor_expired' });
  });
}
