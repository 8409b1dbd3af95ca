import type { ReactElement } from 'react';
import { PoolEventFields } from '../../components/compliance/PoolEventFields';
import { FieldError } from '../../components/FieldError';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { OptionCard } from '../../components/OptionCard';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { PoolContext } from '../../hooks/usePoolContext';
import { usePoolEventStamp } from '../../hooks/usePoolEventStamp';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { reportIncident } from '../../store/compliance/thunks';
import { selectInitials } from '../../store/preferences/selectors';
import { getHold, INCIDENT_LABELS, mayContainStabilizer } from '../../utils/compliance/contamination';
import { incidentSchema, type PoolEventValues } from '../../utils/compliance/poolEventForm';
import type { IncidentKind } from '../../utils/records/types';
import { formatDuration } from '../../utils/time/formatTime';

interface IncidentValues extends PoolEventValues {
  /** Starts empty, because the holds differ by hours and must not be chosen by default. */
  kind: IncidentKind | null;
  hasStabilizer: boolean;
}

const INCIDENT_KINDS = Object.keys(INCIDENT_LABELS) as IncidentKind[];

export function IncidentForm({ context: { pool, summary } }: { context: PoolContext }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getEventStamp = usePoolEventStamp();
  const initials = useAppSelector(selectInitials);
  const form = useRecordForm<IncidentValues, void>({
    initialValues: {
      kind: null,
      hasStabilizer: mayContainStabilizer(pool, summary),
      atMs: null,
      initials,
      note: '',
    },
    validationSchema: incidentSchema,
    save: async ({ kind, hasStabilizer, ...values }) => {
      if (kind) {
        await dispatch(
          reportIncident({
            poolId: pool.id,
            ...getEventStamp(values),
            kind,
            hasStabilizer,
            note: values.note.trim(),
          }),
        );
      }
    },
    onSaved: () => showToast(`${pool.name} is closed`),
  });
  const { formik } = form;
  return (
    <Screen
      title="Report contamination"
      subtitle={pool.name}
      kind="form"
      footer={<SaveFooter label={`Close ${pool.kind} and respond`} form={form} />}
    >
      <Notice
        tone="danger"
        title="Get everyone out of the water"
        message="Remove what you can with a net. Don’t vacuum it into the filter."
      />
      <Section title="What happened?">
        {INCIDENT_KINDS.map((kind) => {
          const { holdPpm, holdMinutes } = getHold(kind, formik.values.hasStabilizer);
          return (
            <OptionCard
              key={kind}
              title={INCIDENT_LABELS[kind]}
              subtitle={`${holdPpm} ppm for ${formatDuration(holdMinutes)}`}
              isSelected={formik.values.kind === kind}
              onPress={() => void formik.setFieldValue('kind', kind)}
            />
          );
        })}
        {formik.submitCount > 0 && formik.errors.kind !== undefined && (
          <FieldError message={formik.errors.kind} />
        )}
      </Section>
      <ListGroup>
        <SwitchRow
          title="The water contains stabilizer"
          subtitle="It slows chlorine, so the hold is longer"
          value={formik.values.hasStabilizer}
          onChange={(hasStabilizer) => void formik.setFieldValue('hasStabilizer', hasStabilizer)}
        />
      </ListGroup>
      <PoolEventFields formik={formik} noteLabel="Note (optional)" timeLabel="Happened" />
    </Screen>
  );
}
