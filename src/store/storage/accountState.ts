import type { Invite } from '../../utils/api/types';
import { hasShape, isArrayOf, isDictionaryOf, isNullOr, isNumber, isString } from '../../utils/guards';
import type { Role } from '../../utils/records/types';
import { StorageError } from './StorageError';
import type { Transaction } from './Transaction';
import type { Slot } from './ValueStore';

export interface PropertyAccess {
  role: Role;
  /** Null until the server has listed the property. */
  membershipId: string | null;
  ownerProUntil: string | null;
}

export interface Revocation {
  propertyId: string;
  propertyName: string;
}

export interface AccountState {
  /** Every property that this device holds. */
  accessByPropertyId: Record<string, PropertyAccess>;
  /** Revoked properties whose keys are not all removed yet. */
  erasablePropertyIds: string[];
  revocations: Revocation[];
  invites: Invite[];
  /** Server time minus device time. */
  serverOffsetMs: number;
  /** Server time of the last status, which verified each `ownerProUntil`. */
  statusCheckedAt: string | null;
  lastSyncedAt: string | null;
}

export const INITIAL_ACCOUNT_STATE: AccountState = {
  accessByPropertyId: {},
  erasablePropertyIds: [],
  revocations: [],
  invites: [],
  serverOffsetMs: 0,
  statusCheckedAt: null,
  lastSyncedAt: null,
};

export const ACCOUNT_SLOT: Slot<AccountState> = {
  key: 'account',
  isValid: hasShape<AccountState>({
    accessByPropertyId: isDictionaryOf(
      hasShape<PropertyAccess>({
        role: isString,
        membershipId: isNullOr(isString),
        ownerProUntil: isNullOr(isString),
      }),
    ),
    erasablePropertyIds: isArrayOf(isString),
    revocations: isArrayOf(hasShape<Revocation>({ propertyId: isString, propertyName: isString })),
    invites: isArrayOf(
      hasShape<Invite>({
        membershipId: isString,
        propertyId: isString,
        propertyName: isString,
        role: isString,
        invitedBy: isString,
      }),
    ),
    serverOffsetMs: isNumber,
    statusCheckedAt: isNullOr(isString),
    lastSyncedAt: isNullOr(isString),
  }),
};

export async function readAccountState(transaction: Transaction): Promise<AccountState> {
  const account = await transaction.read(ACCOUNT_SLOT);
  if (!account) {
    throw new StorageError(`"${ACCOUNT_SLOT.key}" is missing`);
  }
  return account;
}

export async function updateAccountState(
  transaction: Transaction,
  getChanges: (account: AccountState) => Partial<AccountState>,
): Promise<void> {
  const account = await readAccountState(transaction);
  transaction.update.account = { ...account, ...getChanges(account) };
  transaction.write(ACCOUNT_SLOT, transaction.update.account);
}
