import { randomUUID } from 'node:crypto';
import { v5 as createNameBasedUuid } from 'uuid';
import { calculateLsi } from '../../../src/utils/chemistry/lsi';
import type { Pool, Property, Reading } from '../../../src/utils/records/types';
import { getDefaultTargets } from '../../../src/utils/targets/poolDefaults';
import { buildPool, buildProperty, buildReading } from '../../support/builders';
import { callApi, receiveCode, sendRequest } from './api';

const PUSH_LIMIT = 500;

function createStamps(at = new Date().toISOString()) {
  return { id: randomUUID(), createdAt: at, updatedAt: at, deletedAt: null };
}

/** An account that a test drives through the API, to set up what the test is not about. */
class Account {
  constructor(
    readonly email: string,
    readonly userId: string,
    private readonly accessToken: string,
  ) {}

  call(method: string, path: string, body?: unknown) {
    return callApi(method, path, body, this.accessToken);
  }

  /** Returns the raw response, for a test that expects a refusal. */
  send(method: string, path: string, body?: unknown) {
    return sendRequest(method, path, body, this.accessToken);
  }

  async grantPro(productId = 'app.clearwell.pro.seats5') {
    await callApi('POST', '/dev/pro', { email: this.email, productId });
  }

  /** Pushes new records of one type, and throws unless the server applies all of them. */
  async push(propertyId: string, type: string, records: object[]) {
    for (let start = 0; start < records.length; start += PUSH_LIMIT) {
      const changes = records
        .slice(start, start + PUSH_LIMIT)
        .map((record) => ({ changeId: randomUUID(), type, baseUpdatedAt: null, record }));
      const { results } = await this.call('POST', '/sync/push', { propertyId, changes });
      const failure = results.find(({ status }) => status !== 'applied');
      if (failure) {
        throw new Error(`The server did not apply a ${type}: ${JSON.stringify(failure)}`);
      }
    }
  }

  async seedProperty(overrides: Partial<Property> = {}) {
    const property = buildProperty({ ...createStamps(), ownerId: this.userId, ...overrides });
    await this.push(property.id, 'property', [property]);
    return property;
  }

  /** Seeds a pool with its default targets, in a new property unless `overrides.propertyId` is set. */
  async seedPool(overrides: Partial<Pool> = {}) {
    const propertyId = overrides.propertyId ?? (await this.seedProperty()).id;
    const pool = buildPool({ ...createStamps(), ...overrides, propertyId });
    const targets = Object.entries(getDefaultTargets(pool)).map(([parameter, range]) => ({
      ...createStamps(),
      id: createNameBasedUuid(parameter, pool.id),
      poolId: pool.id,
      parameter,
      ...range,
    }));
    await this.push(propertyId, 'pool', [pool]);
    await this.push(propertyId, 'target', targets);
    return pool;
  }

  /** Each reading is taken now unless it sets `takenAt`. */
  async seedReadings(pool: Pool, overridesList: Partial<Reading>[]) {
    const readings = overridesList.map((overrides) => {
      const reading = buildReading({ poolId: pool.id, takenAt: new Date().toISOString(), ...overrides });
      return { ...reading, lsi: calculateLsi(reading).value ?? null };
    });
    await this.push(pool.propertyId, 'reading', readings);
    return readings;
  }

  /** Invites `member`, who accepts. This account needs a free seat: see `grantPro`. */
  async addMember(propertyId: string, member: Account, role: 'editor' | 'viewer') {
    await this.call('POST', `/properties/${propertyId}/invites`, { email: member.email, role });
    const { invites } = await member.call('GET', '/sync/status');
    const { membershipId } = invites.find((invite) => invite.propertyId === propertyId);
    await member.call('POST', `/memberships/${membershipId}/accept`);
  }
}

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in through the API. Without `email`, the account is new and empty. */
export async function createAccount({ email = createEmail(), isPro = false } = {}) {
  let requestId = '';
  const code = await receiveCode(email, async () => {
    ({ requestId } = await callApi('POST', '/auth/code', { email }));
  });
  const session = await callApi('POST', '/auth/verify', { email, code, requestId });
  const account = new Account(email, session.user.id, session.accessToken);
  if (isPro) {
    await account.grantPro();
  }
  return account;
}

/** Returns a new account that owns one pool with `readings`. */
export async function createOwnerWithPool({ isPro = false, pool: poolOverrides = {}, readings = [] } = {}) {
  const owner = await createAccount({ isPro });
  const pool = await owner.seedPool(poolOverrides);
  await owner.seedReadings(pool, readings);
  return { owner, pool };
}
