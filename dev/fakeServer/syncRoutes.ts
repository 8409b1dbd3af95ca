import type { Change } from '../../src/store/storage/outbox';
import type { ChangeResult, ServerStatus } from '../../src/utils/api/types';
import { isLive, RECORD_TYPES } from '../../src/utils/records/recordTypes';
import { applyChange, type Batch, findRow, listParentKeys } from './pushRules';
import { HttpError, type Route, type RouteRequest } from './routing';
import {
  type FakeMembership,
  type FakeState,
  type FakeUser,
  findRole,
  getRowKey,
  getServerTime,
  putMembership,
} from './state';

const PAGE_SIZE = 1000;
const MAX_CHANGES_PER_PUSH = 500;

function describeProperty(
  { database }: FakeState,
  propertyId: string,
): { name: string; owner: FakeUser | undefined } {
  const row = database.rows.get(getRowKey('property', propertyId));
  const property = row?.type === 'property' ? row.record : undefined;
  const owner = [...database.usersByEmail.values()].find(({ id }) => id === property?.ownerId);
  return { name: property?.name ?? '', owner };
}

function buildStatus(state: FakeState, { entitlement, ...user }: FakeUser): ServerStatus {
  const { database } = state;
  const listMemberships = (status: FakeMembership['status']): FakeMembership[] =>
    database.memberships.filter(
      (membership) => membership.email === user.email && membership.status === status,
    );
  return {
    serverTime: getServerTime(state),
    databaseEpoch: database.epoch,
    user,
    entitlement,
    invites: listMemberships('pending').map(({ id: membershipId, propertyId, role }) => {
      const { name: propertyName, owner } = describeProperty(state, propertyId);
      return {
        membershipId,
        propertyId,
        propertyName,
        role,
        invitedBy: owner?.displayName || (owner?.email ?? ''),
      };
    }),
    revokedPropertyIds: listMemberships('revoked').map(({ propertyId }) => propertyId),
    revokedMembershipIds: listMemberships('revoked').map(({ id }) => id),
    properties: listMemberships('active').map(({ id: membershipId, propertyId, role }) => ({
      id: propertyId,
      membershipId,
      role,
      changeSequence: database.sequencesByPropertyId.get(propertyId)?.changeSequence ?? 0,
      ownerProUntil: describeProperty(state, propertyId).owner?.entitlement.proUntil ?? null,
    })),
  };
}

function buildPullPage(state: FakeState, { query, getUser }: RouteRequest<unknown>): object {
  const user = getUser();
  const propertyId = query.get('propertyId') ?? '';
  const since = Number(query.get('since'));
  const sequences = state.database.sequencesByPropertyId.get(propertyId);
  if (!sequences) {
    throw new HttpError(404, 'not_found');
  }
  if (!findRole(state, propertyId, user)) {
    throw new HttpError(403, 'forbidden');
  }
  const isFullPull = since === 0 || query.get('isFullPull') === 'true';
  if (since > sequences.changeSequence || (since < sequences.purgedSequence && !isFullPull)) {
    throw new HttpError(410, 'cursor_expired');
  }
  const nextSince = Math.min(since + Number(query.get('limit') ?? PAGE_SIZE), sequences.changeSequence);
  const rows = [...state.database.rows.values()].filter(
    (row) => row.propertyId === propertyId && row.sequence > since && row.sequence <= nextSince,
  );
  const records = RECORD_TYPES.map((type) => [
    type === 'property' ? 'properties' : `${type}s`,
    rows.filter((row) => row.type === type).map(({ record }) => record),
  ]);
  const hasMore = nextSince < sequences.changeSequence;
  return {
    records: Object.fromEntries(records) as object,
    nextSince,
    hasMore,
    serverTime: getServerTime(state),
  };
}

function applyPush(
  state: FakeState,
  { body: { propertyId, changes }, getUser }: RouteRequest<{ propertyId: string; changes: Change[] }>,
): { results: ChangeResult[]; serverTime: string } {
  const author = getUser();
  const { sequencesByPropertyId, outcomesByChangeId } = state.database;
  if (changes.length > MAX_CHANGES_PER_PUSH) {
    throw new HttpError(400, 'invalid_request');
  }
  const isCreation =
    !sequencesByPropertyId.has(propertyId) &&
    changes.some(({ type, record }) => type === 'property' && record.id === propertyId);
  const role = isCreation ? 'owner' : findRole(state, propertyId, author);
  if (role !== 'owner' && role !== 'editor') {
    throw new HttpError(403, 'forbidden');
  }
  const batch: Batch = {
    state,
    propertyId,
    author,
    isOwner: role === 'owner',
    retainedReadingIds: new Set(),
  };
  const outcomes = changes.map((change) => {
    const outcome = outcomesByChangeId.get(change.changeId) ?? applyChange(batch, change);
    outcomesByChangeId.set(change.changeId, outcome);
    return { change, outcome };
  });
  if (isCreation && sequencesByPropertyId.has(propertyId)) {
    putMembership(state, { propertyId, email: author.email, role: 'owner', status: 'active' });
  }
  const results = outcomes.map(({ change: { changeId, type, record }, outcome }) => ({
    changeId,
    ...outcome,
    record: findRow(batch, getRowKey(type, record.id))?.record ?? null,
  }));
  return { results, serverTime: getServerTime(state) };
}

/** Purges deleted records and their children at once, without the real server's wait of 90 days. */
export function purgeDeletedRecords({ database }: FakeState): void {
  const deletedKeys = new Set(
    [...database.rows].filter(([, row]) => !isLive(row.record)).map(([key]) => key),
  );
  const purgedRows = [...database.rows].filter(
    ([, row]) =>
      row.type !== 'property' &&
      (!isLive(row.record) || listParentKeys(row).some((key) => deletedKeys.has(key))),
  );
  for (const [key, row] of purgedRows) {
    const sequences = database.sequencesByPropertyId.get(row.propertyId);
    database.rows.delete(key);
    database.purgedKeys.add(key);
    if (sequences) {
      // No deletion told the devices about a live addition, so every cursor must expire.
      const isUnannounced =
        row.type === 'addition' &&
        isLive(row.record) &&
        deletedKeys.has(getRowKey('reading', row.record.readingId));
      sequences.changeSequence += Number(isUnannounced);
      const expiredSequence = isUnannounced ? sequences.changeSequence : row.sequence;
      sequences.purgedSequence = Math.max(sequences.purgedSequence, expiredSequence);
    }
  }
}

export function createSyncRoutes(state: FakeState): Route[] {
  return [
    { method: 'GET', path: '/sync/status', handle: ({ getUser }) => buildStatus(state, getUser()) },
    { method: 'GET', path: '/sync/pull', handle: (request) => buildPullPage(state, request) },
    { method: 'POST', path: '/sync/push', handle: (request) => applyPush(state, request) },
  ];
}
