import { pairWithType, type TypedRecord } from '../../utils/records/recordTypes';
import { addRejectedChanges } from '../storage/rejectedChanges';
import { listRecords, readShards, STRUCTURE_SHARD } from '../storage/shards';
import type { Transaction } from '../storage/Transaction';
import type { PropertyContext } from './context';
import type { ChangeOutcome } from './push';

function getPoolId({ type, record }: TypedRecord): string | null {
  if (type === 'property') {
    return null;
  }
  return type === 'pool' ? record.id : record.poolId;
}

/** Adds the rejected ones of `outcomes` to the user's list. Call it before they are reverted. */
export async function recordRejections(
  transaction: Transaction,
  { propertyId, status }: PropertyContext,
  outcomes: ChangeOutcome[],
): Promise<void> {
  const rejections = outcomes.flatMap(({ change, rejectionReason: reason }) =>
    reason ? [{ change, reason }] : [],
  );
  if (rejections.length === 0) {
    return;
  }
  const structure = await readShards(transaction, propertyId, [STRUCTURE_SHARD]);
  const [property] = listRecords(structure, 'property');
  const pools = listRecords(structure, 'pool');
  await addRejectedChanges(
    transaction,
    rejections.map(({ change, reason }) => ({
      ...pairWithType(change.type, change.record),
      changeId: change.changeId,
      reason,
      rejectedAt: status.serverTime,
      propertyId,
      propertyName: property?.name ?? null,
      poolName: pools.find(({ id }) => id === getPoolId(change))?.name ?? null,
      units: property?.units ?? 'us',
    })),
  );
}
