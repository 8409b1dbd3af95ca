import { randomUUID } from 'node:crypto';
import type { Change } from '../../src/store/storage/outbox';
import { getResponseData } from '../../src/utils/api/client';
import type { Session } from '../../src/utils/api/types';
import { type AnyRecord, pairWithType, type RecordType } from '../../src/utils/records/recordTypes';
import { buildPool, buildProperty, buildReading } from '../support/builders';
import { createClient, createSession } from '../support/RealServer';
import type { ContractServer } from './servers';

/** Returns an instant that is in the past for both servers. */
export function getStamp(minute: number): string {
  return new Date(Date.UTC(2024, 0, 1, 12, minute)).toISOString();
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function buildChange(type: RecordType, record: AnyRecord, base?: AnyRecord): Change {
  return { ...pairWithType(type, record), changeId: randomUUID(), baseUpdatedAt: base?.updatedAt ?? null };
}

/** Returns the calls of one user on one property. */
export function createCaller(server: ContractServer, session: Session, propertyId: string) {
  const api = createClient(server, session);
  return {
    session,
    getStatus: () => getResponseData(api.GET('/sync/status')),
    pull: (since = 0, isFullPull = false) =>
      getResponseData(api.GET('/sync/pull', { params: { query: { propertyId, since, isFullPull } } })),
    push: async (...changes: Change[]) =>
      (await getResponseData(api.POST('/sync/push', { body: { propertyId, changes } }))).results,
  };
}

/** Creates a new owner with a property, a pool and a reading, all on the server. */
export async function createProperty(server: ContractServer) {
  const stamps = { createdAt: getStamp(0), updatedAt: getStamp(0) };
  const property = buildProperty({ id: randomUUID(), ...stamps });
  const pool = buildPool({ id: randomUUID(), propertyId: property.id, ...stamps });
  const reading = buildReading({ poolId: pool.id, takenAt: getStamp(0), ph: 7.5 });
  const owner = createCaller(server, await createSession(server, createEmail()), property.id);
  await owner.push(
    buildChange('property', property),
    buildChange('pool', pool),
    buildChange('reading', reading),
  );

  const addMember = async (role: 'editor' | 'viewer') => {
    const member = await createSession(server, createEmail());
    const membershipId = await server.addMember({
      propertyId: property.id,
      owner: owner.session,
      member,
      role,
    });
    return { ...createCaller(server, member, property.id), membershipId };
  };
  return { owner, property, pool, reading, addMember };
}
