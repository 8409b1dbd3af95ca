import { useAppDispatch } from '../../hooks/useAppStore';
import { useCorrectedClock } from '../../hooks/useCorrectedClock';
import { usePlatform } from '../../hooks/usePlatform';
import type { PoolContext } from '../../hooks/usePoolContext';
import { productStrengthChanged } from '../../store/preferences/slice';
import { saveAddition } from '../../store/records/eventThunks';
import { getAdditionFields, type AdditionFormValues } from '../../utils/dosing/additionForm';
import type { ProductAmount } from '../../utils/dosing/types';
import type { Addition, Reading } from '../../utils/records/types';

export interface AdditionFormSubject {
  poolContext: PoolContext;
  reading: Reading;
  /** Absent for a new addition. */
  addition?: Addition;
}

/** Returns a function that stores the addition. A new one also sets the product's remembered strength. */
export function useSaveAddition({
  poolContext: { pool },
  reading,
  addition,
}: AdditionFormSubject): (dose: ProductAmount, values: AdditionFormValues) => Promise<void> {
  const dispatch = useAppDispatch();
  const getNow = useCorrectedClock();
  const { clock } = usePlatform();

  return async (dose, values) => {
    const at = values.addedAtMs ?? getNow().at;
    const isTimeKept = addition && at === Date.parse(addition.addedAt);
    const utcOffsetMinutes = isTimeKept ? addition.utcOffsetMinutes : clock.getUtcOffsetMinutes(at);
    const fields = getAdditionFields(dose, { at, utcOffsetMinutes }, values.initials);
    await dispatch(saveAddition({ ...fields, id: addition?.id, poolId: pool.id, readingId: reading.id }));
    if (!addition && dose.strengthPercent !== null) {
      dispatch(
        productStrengthChanged({
          poolId: pool.id,
          productId: dose.productId,
          strengthPercent: dose.strengthPercent,
        }),
      );
    }
  };
}
