import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useCorrectedClock } from '../../hooks/useCorrectedClock';
import { saveIncident } from '../../store/records/eventThunks';
import type { HoldPhase } from '../../utils/compliance/contamination';
import type { Incident } from '../../utils/records/types';

export interface HoldUpdates {
  start: () => void;
  finish: () => void;
  /** Asks first. */
  endEarly: () => Promise<void>;
  isSaving: boolean;
  hasFailed: boolean;
}

export function useHoldUpdates(incident: Incident, phase: HoldPhase): HoldUpdates {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const getNow = useCorrectedClock();
  const getTimestamp = (): string => new Date(getNow().at).toISOString();
  const update = useAsyncAction(async (changes: Partial<Incident>) => {
    await dispatch(saveIncident({ ...incident, ...changes }));
    if (changes.resolvedAt) {
      navigation.goBack();
    }
  });

  async function endEarly(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'End without a complete hold?',
      message:
        'Do this only if the report was a mistake or the water was drained. The logbook will show that the hold was not completed.',
      confirmLabel: 'End the response',
      isDestructive: true,
    });
    if (isConfirmed) {
      // The logbook judges a hold by its times, so an interrupted one must not keep its start.
      const holdStartedAt = phase === 'interrupted' ? null : incident.holdStartedAt;
      update.run({ holdStartedAt, resolvedAt: getTimestamp() });
    }
  }

  return {
    start: () => update.run({ holdStartedAt: getTimestamp() }),
    finish: () => update.run({ resolvedAt: getTimestamp() }),
    endEarly,
    isSaving: update.isRunning,
    hasFailed: update.error !== null,
  };
}
