import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { usePoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { type ClosureCause, getClosureWarnings } from '../../utils/compliance/closureWarnings';
import type { Closure } from '../../utils/records/types';
import { formatInlineDateTime } from '../../utils/time/formatTime';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ClosePoolButton } from './ClosePoolButton';
import { ClosureWarningNotice } from './ClosureWarningNotice';
import { CorrectionsButton } from './CorrectionsButton';
import { IncidentNotice } from './IncidentNotice';

interface PoolStatusNoticeProps {
  poolId: string;
  /** Names the pool where the screen shows several. */
  poolName?: string;
  /** False on a screen that is, or already leads to, the corrections. */
  hasCorrectionsLink?: boolean;
}

/** A hold needs sanitizer above the usual maximum, so the advice to lower it would undo the treatment. */
const CAUSES_EXPECTED_IN_INCIDENT: ClosureCause[] = ['fcHigh', 'bromineHigh'];

/** Shows why nobody should swim: water beyond a closure limit, a contamination, or a closure. */
export function PoolStatusNotice({
  poolId,
  poolName,
  hasCorrectionsLink = true,
}: PoolStatusNoticeProps): ReactElement | null {
  const context = usePoolContext(poolId);
  if (!context) {
    return null;
  }
  const { pool, summary, units, role } = context;
  const { activeClosure, activeIncident } = summary;
  const warnings = getClosureWarnings(pool, summary, units).filter(
    ({ cause }) => !activeIncident || !CAUSES_EXPECTED_IN_INCIDENT.includes(cause),
  );
  return (
    <>
      {activeIncident && <IncidentNotice incident={activeIncident} poolName={poolName} />}
      {warnings.length > 0 && (
        <ClosureWarningNotice warnings={warnings} poolName={poolName}>
          {hasCorrectionsLink && !activeIncident && (
            <CorrectionsButton context={context} warnings={warnings} />
          )}
          {role !== 'viewer' && !activeClosure && <ClosePoolButton poolId={poolId} />}
        </ClosureWarningNotice>
      )}
      {activeClosure && !activeIncident && (
        <ClosedNotice
          closure={activeClosure}
          poolName={poolName}
          canReopen={role !== 'viewer'}
          hasReason={warnings.length === 0}
        />
      )}
    </>
  );
}

interface ClosedNoticeProps {
  closure: Closure;
  poolName?: string;
  canReopen: boolean;
  /** False below a warning, which usually says the same. */
  hasReason: boolean;
}

function ClosedNotice({ closure, poolName, canReopen, hasReason }: ClosedNoticeProps): ReactElement {
  const navigation = useNavigation();
  const timeContext = useTimeContext();
  const closedText = formatInlineDateTime(
    { at: closure.closedAt, utcOffsetMinutes: closure.utcOffsetMinutes },
    timeContext,
  );
  return (
    <Notice
      tone="warning"
      icon={DoorClosed}
      title={`${poolName === undefined ? 'Closed' : `${poolName} closed`} since ${closedText} · ${closure.initials}`}
      message={hasReason ? closure.reason : undefined}
    >
      {canReopen && (
        <Button
          label="Reopen"
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('ReopenPool', { poolId: closure.poolId }, { pop: true })}
        />
      )}
    </Notice>
  );
}
