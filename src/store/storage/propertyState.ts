import { hasShape, isArrayOf, isNullOr, isNumber, isString } from '../../utils/guards';
import type { Transaction } from './Transaction';
import type { Slot } from './ValueStore';

/**
 * What happens to the records that a full pull did not confirm.
 * - `remove`: the server purged them.
 * - `resend`: the server lost them in a restore.
 * - `awaitChanges`: as `resend`, but the server refused some, so the next try waits for new records.
 */
export type Reconciliation = 'remove' | 'resend' | 'awaitChanges';

export interface PropertyState {
  /** The server database that `cursor` refers to. Null before the first sync. */
  databaseEpoch: string | null;
  cursor: number;
  /** Server time at which the unfinished full pull began, or null if there is none. */
  fullPullStartedAt: string | null;
  /** Increments with each full pull. An entry with a lower one has not been confirmed since. */
  generation: number;
  reconciliation: Reconciliation | null;
  /** User actions in the outbox. */
  pendingCount: number;
  /** Pools that have log records here. A pull can deliver those before the pool itself. */
  indexedPoolIds: string[];
}

export const INITIAL_PROPERTY_STATE: PropertyState = {
  databaseEpoch: null,
  cursor: 0,
  fullPullStartedAt: null,
  generation: 0,
  reconciliation: null,
  pendingCount: 0,
  indexedPoolIds: [],
};

const isPropertyState = hasShape<PropertyState>({
  databaseEpoch: isNullOr(isString),
  cursor: isNumber,
  fullPullStartedAt: isNullOr(isString),
  generation: isNumber,
  reconciliation: isNullOr(isString),
  pendingCount: isNumber,
  indexedPoolIds: isArrayOf(isString),
});

/** Every key of a property starts with this. */
export function getPropertyPrefix(propertyId: string): string {
  return `${propertyId}/`;
}

export function getPropertyStateSlot(propertyId: string): Slot<PropertyState> {
  return { key: `${getPropertyPrefix(propertyId)}state`, isValid: isPropertyState };
}

export async function readPropertyState(
  transaction: Transaction,
  propertyId: string,
): Promise<PropertyState> {
  return (await transaction.read(getPropertyStateSlot(propertyId))) ?? INITIAL_PROPERTY_STATE;
}

export async function updatePropertyState(
  transaction: Transaction,
  propertyId: string,
  getChanges: (state: PropertyState) => Partial<PropertyState>,
): Promise<void> {
  const state = await readPropertyState(transaction, propertyId);
  const nextState = { ...state, ...getChanges(state) };
  transaction.write(getPropertyStateSlot(propertyId), nextState);
  transaction.update.propertyStates[propertyId] = nextState;
}
