import { type ReactElement, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCorrectedClock } from '../../hooks/useCorrectedClock';
import type { SheetState } from '../../hooks/useSheetState';
import { useToast } from '../../hooks/useToast';
import { selectInitials } from '../../store/preferences/selectors';
import { saveAddition } from '../../store/records/eventThunks';
import { formatProductName } from '../../utils/chemistry/products';
import { getAdditionFields } from '../../utils/dosing/additionForm';
import { formatProductAmount } from '../../utils/dosing/describeDose';
import type { ProductAmount } from '../../utils/dosing/types';
import type { Wait } from '../../utils/dosing/waits';
import { formatNameAndVolume } from '../../utils/pools/poolLabels';
import { areInitialsValid } from '../../utils/readings/initials';
import type { Pool, UnitSystem } from '../../utils/records/types';
import { Button } from '../Button';
import { Card } from '../Card';
import { SaveFailedNotice } from '../SaveFailedNotice';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';
import { Text } from '../Text';
import { InitialsField } from '../InitialsField';
import { WaitNotice } from './WaitNotice';

/** The dose as it was shown when the sheet opened. A later recalculation does not change it. */
export interface LogRequest {
  dose: ProductAmount;
  wait: Wait | null;
  onLogged?: () => void;
}

interface LogAdditionSheetProps {
  sheet: SheetState<LogRequest>;
  pool: Pool;
  /** The reading that the addition is attached to. */
  readingId: string;
  units: UnitSystem;
}

/** Confirms a dose before it is stored, because only an owner can delete an addition. */
export function LogAdditionSheet(props: LogAdditionSheetProps): ReactElement {
  const { value, isVisible, openCount, close } = props.sheet;
  return (
    <Sheet title="Is this in the water?" isVisible={isVisible} onClose={close}>
      {value && <LogAdditionForm key={openCount} request={value} {...props} />}
    </Sheet>
  );
}

function LogAdditionForm({
  request,
  sheet,
  pool,
  readingId,
  units,
}: LogAdditionSheetProps & { request: LogRequest }): ReactElement {
  const { dose, wait, onLogged } = request;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getNow = useCorrectedClock();
  const [initials, setInitials] = useState(useAppSelector(selectInitials));
  const [isSubmitted, setIsSubmitted] = useState(false);
  // The button stays pressable while the sheet slides out.
  const isSaved = useRef(false);

  const logging = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (isSaved.current || !areInitialsValid(initials)) {
      return;
    }
    await dispatch(
      saveAddition({ ...getAdditionFields(dose, getNow(), initials), poolId: pool.id, readingId }),
    );
    isSaved.current = true;
    sheet.close();
    onLogged?.();
    showToast('Addition logged');
  });

  return (
    <>
      <Card>
        <Column gap="none">
          <Text variant="hero">{formatProductAmount(dose, units)}</Text>
          <Text variant="bodyStrong">{formatProductName(dose.productId, dose.strengthPercent)}</Text>
          <Text variant="secondary" color="textMuted">
            {formatNameAndVolume(pool, units)}
          </Text>
        </Column>
      </Card>
      <WaitNotice wait={wait} units={units} />
      <InitialsField
        value={initials}
        isValidated={isSubmitted}
        hint="It goes in the logbook with the current time, and later doses count it."
        onChange={setInitials}
      />
      {logging.error !== null && <SaveFailedNotice />}
      <Button label="Yes, I added it" isLoading={logging.isRunning} onPress={logging.run} />
      <Button label="Not yet" variant="text" size="small" onPress={sheet.close} />
    </>
  );
}
