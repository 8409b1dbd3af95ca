import { useNavigation } from '@react-navigation/native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import type { ReactElement } from 'react';
import { useHoldPhase } from '../../hooks/useHoldPhase';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getHoldEndMs, type HoldPhase, INCIDENT_LABELS } from '../../utils/compliance/contamination';
import type { Incident } from '../../utils/records/types';
import { formatDuration } from '../../utils/time/formatTime';
import { MINUTE_MS } from '../../utils/time/localTime';
import { Button } from '../Button';
import { Notice } from '../Notice';

function describeHold(incident: Incident, phase: HoldPhase, nowMs: number): string {
  switch (phase) {
    case 'notStarted':
      return `The hold at ${incident.holdPpm} ppm has not started.`;
    case 'interrupted':
      return `Chlorine fell below ${incident.holdPpm} ppm, so the hold must start again.`;
    case 'running': {
      const remainingMinutes = Math.max(1, ((getHoldEndMs(incident) ?? nowMs) - nowMs) / MINUTE_MS);
      return `Hold ${incident.holdPpm} ppm for another ${formatDuration(remainingMinutes)}.`;
    }
    case 'complete':
      return 'The hold is complete. Retest before you reopen.';
  }
}

export function IncidentNotice({
  incident,
  poolName,
}: {
  incident: Incident;
  poolName?: string;
}): ReactElement {
  const navigation = useNavigation();
  const nowMs = useTimeContext().now.at;
  const phase = useHoldPhase(incident, nowMs);
  return (
    <Notice
      tone="danger"
      icon={Biohazard}
      title={`Contamination: keep swimmers out${poolName === undefined ? '' : ` of ${poolName}`}`}
      message={`${INCIDENT_LABELS[incident.kind]}. ${describeHold(incident, phase, nowMs)}`}
    >
      <Button
        label="Open the response"
        variant="dangerOutline"
        size="small"
        onPress={() => navigation.navigate('Incident', { poolId: incident.poolId }, { pop: true })}
      />
    </Notice>
  );
}
