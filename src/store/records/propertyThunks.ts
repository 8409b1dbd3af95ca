import type { Property } from '../../utils/records/types';
import { selectEntitlement, selectUser } from '../session/selectors';
import { type PropertyAccess, updateAccountState } from '../storage/accountState';
import type { AppThunk } from '../types';
import { saveChanges } from './saveChanges';

export type PropertyInput = Pick<Property, 'name' | 'units'> &
  Partial<Pick<Property, 'id' | 'isArchiveEnabled'>>;

const CREATOR_ACCESS: PropertyAccess = { role: 'owner', membershipId: null, ownerProUntil: null };

function createProperty({
  name,
  units,
  isArchiveEnabled = false,
}: PropertyInput): AppThunk<Promise<Property>> {
  return (dispatch, getState, { platform }) => {
    const id = platform.ids.createId();
    const ownerId = selectUser(getState())?.id ?? '';
    const seatLimit = selectEntitlement(getState())?.seatLimit ?? 0;
    return dispatch(
      saveChanges(id, async (changeSet) => {
        await updateAccountState(changeSet.transaction, ({ accessByPropertyId }) => ({
          accessByPropertyId: { ...accessByPropertyId, [id]: CREATOR_ACCESS },
        }));
        const stamps = changeSet.createStamps(undefined, id);
        return changeSet.add('property', { ...stamps, name, units, isArchiveEnabled, ownerId, seatLimit });
      }),
    );
  };
}

/** Creates a property, or changes the one with `input.id`. */
export function saveProperty(input: PropertyInput): AppThunk<Promise<Property>> {
  const { id, name, units } = input;
  if (id === undefined) {
    return createProperty(input);
  }
  return saveChanges(id, async (changeSet) => {
    const stored = await changeSet.getLive('property', id);
    const { isArchiveEnabled = stored.isArchiveEnabled } = input;
    const stamps = changeSet.createStamps(stored);
    return changeSet.add('property', { ...stored, ...stamps, name, units, isArchiveEnabled }, stored);
  });
}

export function deleteProperty(propertyId: string): AppThunk<Promise<Property>> {
  return saveChanges(propertyId, async (changeSet) =>
    changeSet.addDeletion('property', await changeSet.getLive('property', propertyId)),
  );
}
