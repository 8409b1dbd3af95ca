import { useNavigation } from '@react-navigation/native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { usePoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getClosureWarnings } from '../../utils/compliance/closureWarnings';
import { getHoldEndMs, INCIDENT_LABELS } from '../../utils/compliance/contamination';
import type { Closure, Incident } from '../../utils/records/types';
import { formatDuration, formatInlineDateTime } from '../../utils/time/formatTime';
import { MINUTE_MS } from '../../utils/time/localTime';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { ClosureWarningNotice } from './ClosureWarningNotice';

interface PoolStatusNoticeProps {
  poolId: string;
  /** Names the pool where the screen shows several. */
  poolName?: string;
}

/** Shows why nobody should swim: water beyond a closure limit, a contamination, or a closure. */
export function PoolStatusNotice({ poolId, poolName }: PoolStatusNoticeProps): ReactElement | null {
  const context = usePoolContext(poolId);
  if (!context) {
    return null;
  }
  const { pool, summary, units, role } = context;
  const { activeClosure, activeIncident } = summary;
  const warnings = getClosureWarnings(pool, summary, units);
  // The hold needs chlorine above the usual maximum, so the advice to lower it would undo the treatment.
  const shownWarnings = activeIncident ? warnings.filter((warning) => warning.cause !== 'fcHigh') : warnings;
  return (
    <>
      {activeIncident && <IncidentNotice incident={activeIncident} poolName={poolName} />}
      {shownWarnings.length > 0 && (
        <ClosureWarningNotice warnings={shownWarnings} poolName={poolName}>
          {role !== 'viewer' && !activeClosure && <ClosePoolButton poolId={poolId} />}
        </ClosureWarningNotice>
      )}
      {activeClosure && !activeIncident && (
        <ClosedNotice
          closure={activeClosure}
          poolName={poolName}
          canReopen={role !== 'viewer'}
          hasReason={shownWarnings.length === 0}
        />
      )}
    </>
  );
}

export function ClosePoolButton({ poolId }: { poolId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Record a closure"
      variant="dangerOutline"
      size="small"
      onPress={() => navigation.navigate('ClosePool', { poolId })}
    />
  );
}

function describeHold(incident: Incident, nowMs: number): string {
  const endMs = getHoldEndMs(incident);
  if (endMs === null) {
    return `Bring chlorine to ${incident.holdPpm} ppm, then start the hold.`;
  }
  return endMs > nowMs
    ? `Hold ${incident.holdPpm} ppm for another ${formatDuration((endMs - nowMs) / MINUTE_MS)}.`
    : 'The hold is complete. Retest before you reopen.';
}

function IncidentNotice({ incident, poolName }: { incident: Incident; poolName?: string }): ReactElement {
  const navigation = useNavigation();
  const { now } = useTimeContext();
  return (
    <Notice
      tone="danger"
      icon={Biohazard}
      title={
        poolName === undefined
          ? 'Contamination: keep swimmers out'
          : `Contamination: keep swimmers out of ${poolName}`
      }
      message={`${INCIDENT_LABELS[incident.kind]}. ${describeHold(incident, now.at)}`}
    >
      <Button
        label="Open the response"
        variant="dangerOutline"
        size="small"
        onPress={() => navigation.navigate('Incident', { poolId: incident.poolId })}
      />
    </Notice>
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
          onPress={() => navigation.navigate('ReopenPool', { poolId: closure.poolId })}
        />
      )}
    </Notice>
  );
}
