import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PoolGate } from '../../components/PoolGate';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { selectAreRemindersEnabled } from '../../store/preferences/selectors';
import { savePool } from '../../store/records/poolThunks';
import { SCHEDULE_PRESETS } from '../../utils/compliance/testSchedule';
import type { RootScreenProps } from '../navigation/routes';
import { TestTimeList } from './TestTimeList';

const TITLE = 'Test schedule';

export function TestScheduleScreen({ route }: RootScreenProps<'TestSchedule'>): ReactElement {
  return (
    <PoolGate requiredRole="owner" poolId={route.params.poolId} title={TITLE}>
      {(context) => <TestScheduleForm context={context} />}
    </PoolGate>
  );
}

function TestScheduleForm({ context: { pool } }: { context: PoolContext }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const areRemindersEnabled = useAppSelector(selectAreRemindersEnabled);
  const form = useRecordForm({
    initialValues: { testTimes: pool.testTimes },
    save: ({ testTimes }) => dispatch(savePool({ ...pool, testTimes })),
    onSaved: () => {
      showToast('Schedule saved');
      navigation.goBack();
    },
  });
  const { testTimes } = form.formik.values;
  const setTestTimes = (newTimes: string[]): void =>
    void form.formik.setFieldValue('testTimes', [...new Set(newTimes)].sort());
  return (
    <Screen
      title={TITLE}
      subtitle={pool.name}
      kind="form"
      footer={<SaveFooter label="Save schedule" form={form} />}
    >
      <Section
        title="Start from"
        footnote="The CDC model code asks for a test before opening, then every 2 or 4 hours. Check your local code."
      >
        <Row gap="sm" wrap>
          {SCHEDULE_PRESETS.map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={preset.testTimes.join() === testTimes.join()}
              onPress={() => setTestTimes(preset.testTimes)}
            />
          ))}
        </Row>
      </Section>
      <TestTimeList testTimes={testTimes} onChange={setTestTimes} />
      <ListGroup>
        <ListRow
          title="Test reminders"
          icon={Bell}
          value={areRemindersEnabled ? 'On' : 'Off'}
          onPress={() => navigation.navigate('Reminders')}
        />
      </ListGroup>
    </Screen>
  );
}
