import type { RecordByType } from '../../utils/records/recordTypes';
import type { Addition, Closure, Incident } from '../../utils/records/types';
import { initialsRemembered } from '../preferences/slice';
import type { AppThunk } from '../types';
import type { Stamps } from './ChangeSet';
import { savePoolChanges } from './saveChanges';

type LogType = 'addition' | 'closure' | 'incident';

/** With `id` it replaces that record; without, it creates one. */
export type LogInput<Item extends Stamps> = Omit<Item, keyof Stamps> & { id?: string };

/** `userInitials` are those of the user who saves, if the input shows them. */
function saveLogRecord<Type extends LogType>(
  type: Type,
  { id, poolId }: { id?: string; poolId: string },
  buildRecord: (stamps: Stamps) => RecordByType[Type],
  userInitials: string | null,
): AppThunk<Promise<RecordByType[Type]>> {
  return async (dispatch) => {
    const record = await dispatch(
      savePoolChanges(poolId, async (changeSet) => {
        const stored = id === undefined ? undefined : await changeSet.getLive(type, id);
        return changeSet.add(type, buildRecord(changeSet.createStamps(stored)), stored);
      }),
    );
    if (userInitials) {
      dispatch(initialsRemembered(userInitials));
    }
    return record;
  };
}

/** An edit may keep the initials of the colleague who made the record. */
function getCreatorInitials({ id, initials }: { id?: string; initials: string }): string | null {
  return id === undefined ? initials : null;
}

export function saveAddition(input: LogInput<Addition>): AppThunk<Promise<Addition>> {
  return saveLogRecord('addition', input, (stamps) => ({ ...input, ...stamps }), getCreatorInitials(input));
}

export function saveClosure(input: LogInput<Closure>): AppThunk<Promise<Closure>> {
  const userInitials = input.reopenedInitials ?? getCreatorInitials(input);
  return saveLogRecord('closure', input, (stamps) => ({ ...input, ...stamps }), userInitials);
}

export function saveIncident(input: LogInput<Incident>): AppThunk<Promise<Incident>> {
  return saveLogRecord('incident', input, (stamps) => ({ ...input, ...stamps }), getCreatorInitials(input));
}

export function deleteAddition({ poolId, id }: Addition): AppThunk<Promise<Addition>> {
  return savePoolChanges(poolId, async (changeSet) =>
    changeSet.addDeletion('addition', await changeSet.getLive('addition', id)),
  );
}
