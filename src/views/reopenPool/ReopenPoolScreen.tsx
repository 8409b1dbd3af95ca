import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ClosureWarningNotice } from '../../components/compliance/ClosureWarningNotice';
import { CorrectionsButton } from '../../components/compliance/CorrectionsButton';
import { PoolEventFields } from '../../components/compliance/PoolEventFields';
import { PoolStatusNotice } from '../../components/compliance/PoolStatusNotice';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { PoolGate } from '../../components/PoolGate';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { PoolContext } from '../../hooks/usePoolContext';
import { usePoolEventStamp } from '../../hooks/usePoolEventStamp';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useToast } from '../../hooks/useToast';
import { reopenPool } from '../../store/compliance/thunks';
import { selectInitials } from '../../store/preferences/selectors';
import { getClosureWarnings } from '../../utils/compliance/closureWarnings';
import { poolEventSchema, type PoolEventValues } from '../../utils/compliance/poolEventForm';
import type { PoolSummary } from '../../utils/records/types';
import { formatInlineDateTime } from '../../utils/time/formatTime';
import { getTakenInstant } from '../../utils/time/localTime';
import type { RootScreenProps } from '../navigation/routes';

const TITLE = 'Reopen';

export function ReopenPoolScreen({ route }: RootScreenProps<'ReopenPool'>): ReactElement {
  return (
    <PoolGate requiredRole="editor" poolId={route.params.poolId} title={TITLE}>
      {(context) => <ReopenContent context={context} />}
    </PoolGate>
  );
}

function ReopenContent({ context }: { context: PoolContext }): ReactElement {
  const navigation = useNavigation();
  const { pool, summary, units } = context;
  const warnings = getClosureWarnings(pool, summary, units);
  if (!summary.activeIncident && warnings.length === 0) {
    return <ReopenForm context={context} />;
  }
  return (
    <Screen
      title={TITLE}
      subtitle={pool.name}
      kind="form"
      footer={
        <Button
          label="Log a retest"
          icon={Plus}
          onPress={() => navigation.navigate('ReadingEntry', { poolId: pool.id })}
        />
      }
    >
      {summary.activeIncident ? (
        <PoolStatusNotice poolId={pool.id} />
      ) : (
        <ClosureWarningNotice warnings={warnings}>
          <CorrectionsButton context={context} warnings={warnings} />
        </ClosureWarningNotice>
      )}
      <Footnote>
        {summary.activeIncident
          ? 'You can reopen once the response is finished.'
          : 'You can reopen once a reading is within the closure limits.'}
      </Footnote>
    </Screen>
  );
}

function RetestNotice({ summary: { latestReading, activeClosure } }: { summary: PoolSummary }): ReactElement {
  const timeContext = useTimeContext();
  if (!latestReading || (activeClosure && latestReading.takenAt < activeClosure.closedAt)) {
    return (
      <Notice
        tone="warning"
        title="No test since it closed"
        message="Most codes ask for a test before opening."
      />
    );
  }
  const testedText = formatInlineDateTime(getTakenInstant(latestReading), timeContext);
  return (
    <Notice
      tone="success"
      icon={CircleCheck}
      title="Within the closure limits"
      message={`Tested ${testedText} by ${latestReading.initials}.`}
    />
  );
}

function ReopenForm({ context: { pool, summary } }: { context: PoolContext }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getEventStamp = usePoolEventStamp();
  const initials = useAppSelector(selectInitials);
  const closedAtMs = summary.activeClosure ? Date.parse(summary.activeClosure.closedAt) : undefined;
  const form = useRecordForm<PoolEventValues, void>({
    initialValues: { atMs: null, initials, note: '' },
    validationSchema: poolEventSchema,
    save: (values) =>
      dispatch(
        reopenPool({ poolId: pool.id, ...getEventStamp(values, closedAtMs), note: values.note.trim() }),
      ),
    onSaved: () => {
      showToast(`${pool.name} is open`);
      navigation.goBack();
    },
  });
  return (
    <Screen
      title={TITLE}
      subtitle={pool.name}
      kind="form"
      footer={<SaveFooter label={`Reopen ${pool.kind}`} form={form} />}
    >
      <RetestNotice summary={summary} />
      <PoolEventFields
        formik={form.formik}
        noteLabel="Corrective action (optional)"
        timeLabel="Reopened"
        earliestMs={closedAtMs}
      />
    </Screen>
  );
}
