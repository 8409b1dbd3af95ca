import type { Entitlement, ServerConfig, User } from '../../src/utils/api/types';
import type { TypedRecord } from '../../src/utils/records/recordTypes';
import type { Role } from '../../src/utils/records/types';
import type { Outcome } from './pushRules';

export interface FakeUser extends User {
  entitlement: Entitlement;
}

export interface FakeMembership {
  id: string;
  propertyId: string;
  email: string;
  role: Role;
  status: 'pending' | 'active' | 'revoked';
}

export type Row = TypedRecord & {
  propertyId: string;
  sequence: number;
  /** The `updatedAt` that the device sent, before the server capped it. */
  submittedUpdatedAt: string;
};

/** What a backup holds. */
export interface FakeDatabase {
  epoch: string;
  usersByEmail: Map<string, FakeUser>;
  memberships: FakeMembership[];
  /** By `getRowKey`. */
  rows: Map<string, Row>;
  purgedKeys: Set<string>;
  outcomesByChangeId: Map<string, Outcome>;
  sequencesByPropertyId: Map<string, { changeSequence: number; purgedSequence: number }>;
}

export interface FakeState {
  now: () => number;
  database: FakeDatabase;
  config: ServerConfig;
  codesByEmail: Map<string, { requestId: string; code: string }>;
  /** Access and refresh tokens. */
  sessionsByToken: Map<string, { sessionId: string; email: string }>;
}

const FREE_ENTITLEMENT: Entitlement = {
  proUntil: null,
  seatLimit: 0,
  productId: null,
  store: null,
  willRenew: false,
};

export function createState(now: () => number): FakeState {
  return {
    now,
    database: {
      epoch: crypto.randomUUID(),
      usersByEmail: new Map(),
      memberships: [],
      rows: new Map(),
      purgedKeys: new Set(),
      outcomesByChangeId: new Map(),
      sequencesByPropertyId: new Map(),
    },
    config: {
      isSingleSignOnEnabled: false,
      liveUrl: null,
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    codesByEmail: new Map(),
    sessionsByToken: new Map(),
  };
}

export function getServerTime(state: FakeState): string {
  return new Date(state.now()).toISOString();
}

export function getRowKey(type: TypedRecord['type'], id: string): string {
  return `${type}/${id}`;
}

export function getOrCreateUser({ database }: FakeState, address: string): FakeUser {
  const email = address.trim().toLowerCase();
  const user = database.usersByEmail.get(email) ?? {
    id: crypto.randomUUID(),
    email,
    displayName: '',
    defaultUnits: null,
    entitlement: FREE_ENTITLEMENT,
  };
  database.usersByEmail.set(email, user);
  return user;
}

export function findRole({ database }: FakeState, propertyId: string, user: FakeUser): Role | undefined {
  return database.memberships.find(
    (membership) =>
      membership.propertyId === propertyId &&
      membership.email === user.email &&
      membership.status === 'active',
  )?.role;
}

/** Replaces the membership of `email` on the property, or creates it. */
export function putMembership({ database }: FakeState, fields: Omit<FakeMembership, 'id'>): FakeMembership {
  const existing = database.memberships.find(
    ({ propertyId, email }) => propertyId === fields.propertyId && email === fields.email,
  );
  if (existing) {
    const isRejoining = existing.status === 'revoked' && fields.status !== 'revoked';
    return Object.assign(existing, fields, isRejoining ? { id: crypto.randomUUID() } : {});
  }
  const membership = { id: crypto.randomUUID(), ...fields };
  database.memberships.push(membership);
  return membership;
}

/** Stores `row` under the property's next sequence number. */
export function putRow(
  { database }: FakeState,
  row: TypedRecord & Omit<Row, 'sequence' | keyof TypedRecord>,
): void {
  const sequences = database.sequencesByPropertyId.get(row.propertyId) ?? {
    changeSequence: 0,
    purgedSequence: 0,
  };
  const sequence = sequences.changeSequence + 1;
  database.sequencesByPropertyId.set(row.propertyId, { ...sequences, changeSequence: sequence });
  database.rows.set(getRowKey(row.type, row.record.id), { ...row, sequence });
}
