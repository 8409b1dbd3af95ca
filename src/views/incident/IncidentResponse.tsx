import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChlorineToLevelCard } from '../../components/dosing/ChlorineToLevelCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useHoldPhase } from '../../hooks/useHoldPhase';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { canStartHold, getHoldConditions, INCIDENT_LABELS } from '../../utils/compliance/contamination';
import { getHoldPreparation } from '../../utils/compliance/holdPreparation';
import type { Incident } from '../../utils/records/types';
import { HoldActions } from './HoldActions';
import { HoldConditions } from './HoldConditions';
import { HoldHero } from './HoldHero';
import { useHoldUpdates } from './useHoldUpdates';

export function IncidentResponse({
  context: { pool, summary, units, role },
  incident,
}: {
  context: PoolContext;
  incident: Incident;
}): ReactElement {
  const timeContext = useTimeContext(1000);
  const phase = useHoldPhase(incident, timeContext.now.at);
  const updates = useHoldUpdates(incident, phase);
  const conditions = getHoldConditions(incident, summary, units);
  const needsStart = phase === 'notStarted' || phase === 'interrupted';
  const canStart = needsStart && canStartHold(conditions);
  const preparation = needsStart && !canStart ? getHoldPreparation(conditions, summary) : null;
  const canEdit = role !== 'viewer';
  return (
    <Screen
      title="Contamination"
      subtitle={`${pool.name} · ${INCIDENT_LABELS[incident.kind]}`}
      footer={canEdit && <HoldActions poolId={pool.id} phase={phase} canStart={canStart} updates={updates} />}
    >
      <HoldHero incident={incident} phase={phase} timeContext={timeContext} />
      {phase === 'interrupted' && (
        <Notice
          tone="danger"
          title="Chlorine fell below the level"
          message="The time so far doesn’t count. Start the hold again once chlorine is back up."
        />
      )}
      {preparation && <Notice title={preparation.title} message={preparation.message} />}
      {preparation?.allowsChlorine && <ChlorineToLevelCard poolId={pool.id} levelPpm={incident.holdPpm} />}
      <HoldConditions conditions={conditions} />
      {canEdit && phase !== 'complete' && (
        <Button
          label="End without a complete hold"
          variant="text"
          size="small"
          onPress={() => void updates.endEarly()}
        />
      )}
    </Screen>
  );
}
