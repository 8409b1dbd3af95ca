import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChlorineToLevelCard } from '../../components/dosing/ChlorineToLevelCard';
import { Notice } from '../../components/Notice';
import { SaveFailedNotice } from '../../components/readings/SaveFailedNotice';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useCorrectedClock, useTimeContext } from '../../hooks/useTimeContext';
import { saveIncident } from '../../store/records/eventThunks';
import {
  canStartHold,
  getHoldConditions,
  INCIDENT_LABELS,
  isHoldComplete,
  isHoldInterrupted,
} from '../../utils/compliance/contamination';
import type { Incident } from '../../utils/records/types';
import { HoldConditions } from './HoldConditions';
import { HoldHero } from './HoldHero';

export function IncidentResponse({
  context,
  incident,
}: {
  context: PoolContext;
  incident: Incident;
}): ReactElement {
  const { pool, summary, units, role } = context;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const getNow = useCorrectedClock();
  const timeContext = useTimeContext(1000);
  const conditions = getHoldConditions(incident, summary, units);
  const isInterrupted = isHoldInterrupted(incident, summary);
  const isComplete = isHoldComplete(incident, timeContext.now.at) && !isInterrupted;
  const needsStart = incident.holdStartedAt === null || isInterrupted;
  const canEdit = role !== 'viewer';

  const update = useAsyncAction(async (changes: Partial<Incident>) => {
    await dispatch(saveIncident({ ...incident, ...changes }));
    if (changes.resolvedAt) {
      navigation.goBack();
    }
  });
  const getTimestamp = (): string => new Date(getNow().at).toISOString();

  async function endEarly(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'End without a complete hold?',
      message:
        'Do this only if the report was a mistake or the water was drained. The logbook will show that the hold was not completed.',
      confirmLabel: 'End the response',
      isDestructive: true,
    });
    if (isConfirmed) {
      update.run({ resolvedAt: getTimestamp() });
    }
  }

  function renderMainAction(): ReactElement {
    if (isComplete) {
      return (
        <Button
          label="Finish the response"
          isLoading={update.isRunning}
          onPress={() => update.run({ resolvedAt: getTimestamp() })}
        />
      );
    }
    if (isInterrupted) {
      return (
        <Button
          label="Reset the hold"
          isLoading={update.isRunning}
          onPress={() => update.run({ holdStartedAt: null })}
        />
      );
    }
    if (needsStart && canStartHold(conditions)) {
      return (
        <Button
          label="Start the hold"
          icon={Timer}
          isLoading={update.isRunning}
          onPress={() => update.run({ holdStartedAt: getTimestamp() })}
        />
      );
    }
    return (
      <Button
        label="Log a reading"
        icon={Plus}
        onPress={() => navigation.navigate('ReadingEntry', { poolId: pool.id })}
      />
    );
  }

  return (
    <Screen
      title="Contamination"
      subtitle={`${pool.name} · ${INCIDENT_LABELS[incident.kind]}`}
      footer={
        canEdit && (
          <>
            {update.error !== null && <SaveFailedNotice />}
            {renderMainAction()}
          </>
        )
      }
    >
      <HoldHero
        incident={isInterrupted ? { ...incident, holdStartedAt: null } : incident}
        timeContext={timeContext}
      />
      {isInterrupted && (
        <Notice
          tone="danger"
          title="Chlorine fell below the level"
          message="The hold starts again once it is back up."
        />
      )}
      {needsStart && !isInterrupted && !canStartHold(conditions) && (
        <Notice message="The timer can start once a reading shows that the level is reached." />
      )}
      {needsStart && !canStartHold(conditions) && (
        <ChlorineToLevelCard poolId={pool.id} levelPpm={incident.holdPpm} />
      )}
      <HoldConditions conditions={conditions} />
      {canEdit && !isComplete && (
        <Button
          label="End without a complete hold"
          variant="text"
          size="small"
          onPress={() => void endEarly()}
        />
      )}
    </Screen>
  );
}
