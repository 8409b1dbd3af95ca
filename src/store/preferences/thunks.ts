import { getResponseData } from '../../utils/api/client';
import { saveProfile } from '../session/accountThunks';
import type { AppThunk } from '../types';
import { selectPendingUnitSystem } from './selectors';
import { unitSystemPushed } from './slice';

/** Sends the unit system that the user chose on this phone, if the server does not have it yet. */
export function pushUnitSystem(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const defaultUnits = selectPendingUnitSystem(getState());
    if (defaultUnits) {
      const user = await getResponseData(api.PATCH('/account/units', { body: { defaultUnits } }));
      await dispatch(saveProfile({ user }));
      dispatch(unitSystemPushed(defaultUnits));
    }
  };
}
