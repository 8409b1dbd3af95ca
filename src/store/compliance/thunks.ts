import { getHold, INCIDENT_LABELS } from '../../utils/compliance/contamination';
import type { Incident } from '../../utils/records/types';
import { saveClosure, saveIncident } from '../records/eventThunks';
import { selectPoolSummary } from '../records/selectors';
import type { AppThunk } from '../types';

interface EventStamp {
  poolId: string;
  at: string;
  utcOffsetMinutes: number;
  initials: string;
}

/** Does nothing if the pool is closed already, for example by a colleague while the form was open. */
export function closePool({ at, ...closure }: EventStamp & { reason: string }): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectPoolSummary(getState(), closure.poolId).activeClosure) {
      return;
    }
    const notReopened = {
      reopenedAt: null,
      reopenedUtcOffsetMinutes: null,
      reopenedInitials: null,
      reopenedNote: '',
    };
    await dispatch(saveClosure({ ...closure, closedAt: at, ...notReopened }));
  };
}

/** Ends every open closure: two phones can each record one while offline. */
export function reopenPool({
  poolId,
  at,
  utcOffsetMinutes,
  initials,
  note,
}: EventStamp & { note: string }): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let closure = selectPoolSummary(getState(), poolId).activeClosure;
    while (closure) {
      const reopenedAt = at > closure.closedAt ? at : closure.closedAt;
      await dispatch(
        saveClosure({
          ...closure,
          reopenedAt,
          reopenedUtcOffsetMinutes: utcOffsetMinutes,
          reopenedInitials: initials,
          reopenedNote: note,
        }),
      );
      closure = selectPoolSummary(getState(), poolId).activeClosure;
    }
  };
}

/** Closes the pool first, so that no incident is ever on record for an open pool. */
export function reportIncident(
  report: EventStamp & Pick<Incident, 'kind' | 'hasStabilizer' | 'note'>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { kind, hasStabilizer, note, at, ...stamp } = report;
    await dispatch(
      closePool({ ...stamp, at, reason: `Contamination: ${INCIDENT_LABELS[kind].toLowerCase()}` }),
    );
    await dispatch(
      saveIncident({
        ...stamp,
        kind,
        hasStabilizer,
        note,
        occurredAt: at,
        ...getHold(kind, hasStabilizer),
        holdStartedAt: null,
        resolvedAt: null,
      }),
    );
  };
}
