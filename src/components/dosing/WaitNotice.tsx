import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTimeContext } from '../../hooks/useTimeContext';
import { describeWaitCause } from '../../utils/dosing/describeDose';
import type { Wait } from '../../utils/dosing/waits';
import type { UnitSystem } from '../../utils/records/types';
import { formatEpochTime } from '../../utils/time/formatTime';
import { Notice } from '../Notice';

/** Warns that an earlier addition is still mixing. */
export function WaitNotice({ wait, units }: { wait: Wait | null; units: UnitSystem }): ReactElement | null {
  const timeContext = useTimeContext();
  return (
    wait && (
      <Notice
        tone="warning"
        icon={Hourglass}
        title={`Wait until ${formatEpochTime(wait.endsAtMs, timeContext)}`}
        message={`${describeWaitCause(wait, units, timeContext)} Let it circulate first.`}
      />
    )
  );
}
