import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { PoolEventFields } from '../../components/compliance/PoolEventFields';
import { Footnote } from '../../components/Footnote';
import { PoolGate } from '../../components/PoolGate';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { PoolContext } from '../../hooks/usePoolContext';
import { usePoolEventStamp } from '../../hooks/usePoolEventStamp';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { closePool } from '../../store/compliance/thunks';
import { selectInitials } from '../../store/preferences/selectors';
import { getClosureWarnings } from '../../utils/compliance/closureWarnings';
import { closureSchema, type PoolEventValues } from '../../utils/compliance/poolEventForm';
import type { RootScreenProps } from '../navigation/routes';

const COMMON_REASONS = ['Maintenance', 'Cloudy water', 'Filtration off', 'Weather', 'Closed for the season'];

export function ClosePoolScreen({ route }: RootScreenProps<'ClosePool'>): ReactElement {
  return (
    <PoolGate requiredRole="editor" poolId={route.params.poolId} title="Record a closure">
      {(context) => <ClosureForm context={context} />}
    </PoolGate>
  );
}

function ClosureForm({ context: { pool, summary, units } }: { context: PoolContext }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getEventStamp = usePoolEventStamp();
  const initials = useAppSelector(selectInitials);
  const warningReasons = getClosureWarnings(pool, summary, units).map((warning) => warning.reason);
  const form = useRecordForm<PoolEventValues, void>({
    initialValues: { atMs: null, initials, note: warningReasons.join(' ') },
    validationSchema: closureSchema,
    save: (values) =>
      dispatch(closePool({ poolId: pool.id, ...getEventStamp(values), reason: values.note.trim() })),
    onSaved: () => {
      showToast(`${pool.name} is closed`);
      navigation.goBack();
    },
  });
  const { formik } = form;
  return (
    <Screen
      title="Record a closure"
      subtitle={pool.name}
      kind="form"
      footer={<SaveFooter label={`Close ${pool.kind}`} form={form} />}
    >
      <Row gap="sm" wrap>
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={formik.values.note === reason}
            onPress={() => void formik.setFieldValue('note', reason)}
          />
        ))}
      </Row>
      <PoolEventFields formik={formik} noteLabel="Reason" timeLabel="Closed" />
      <Footnote>
        The closure appears in the logbook and its PDF. A closed day doesn’t count as a missed test.
      </Footnote>
    </Screen>
  );
}
