import { groupBy } from '../../utils/collections';
import { isArrayOf, isString } from '../../utils/guards';
import type { RecordTransition } from './poolIndex';
import { getPropertyPrefix } from './propertyState';
import type { Transaction } from './Transaction';
import type { Slot } from './ValueStore';

const isIdList = isArrayOf(isString);

/** The ids of a reading's additions. Each is in the shard of its own time, which can be any month. */
export function getAdditionIdsSlot(propertyId: string, readingId: string): Slot<string[]> {
  return { key: `${getPropertyPrefix(propertyId)}additionIds/${readingId}`, isValid: isIdList };
}

export async function indexNewAdditions(
  transaction: Transaction,
  propertyId: string,
  transitions: RecordTransition[],
): Promise<void> {
  const additions = transitions.flatMap(({ before, after }) =>
    !before && after?.type === 'addition' ? [after.record] : [],
  );
  const groups = [...groupBy(additions, ({ readingId }) => readingId)].map(([readingId, group]) => ({
    slot: getAdditionIdsSlot(propertyId, readingId),
    newIds: group.map(({ id }) => id),
  }));
  const storedIds = await transaction.readMany(groups.map(({ slot }) => slot));
  groups.forEach(({ slot, newIds }, index) => {
    transaction.write(slot, [...new Set([...(storedIds[index] ?? []), ...newIds])]);
  });
}
