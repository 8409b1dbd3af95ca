import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileDown from 'lucide-react-native/icons/file-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PoolGate } from '../../components/PoolGate';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { PoolContext } from '../../hooks/usePoolContext';
import { describePool, SANITIZER_LABELS } from '../../utils/pools/poolLabels';
import { RESTORE_PERIOD_DAYS } from '../../utils/readings/readingTime';
import { formatCount } from '../../utils/text';
import type { RootScreenProps } from '../navigation/routes';
import { DeletePoolRow } from './DeletePoolRow';

const TITLE = 'Pool settings';

export function PoolSettingsScreen({ route }: RootScreenProps<'PoolSettings'>): ReactElement {
  return (
    <PoolGate requiredRole="owner" poolId={route.params.poolId} title={TITLE}>
      {(context) => <PoolSettings {...context} />}
    </PoolGate>
  );
}

function PoolSettings({ pool, units }: PoolContext): ReactElement {
  const navigation = useNavigation();
  const params = { poolId: pool.id };
  const testCount = pool.testTimes.length;
  return (
    <Screen title={TITLE} subtitle={pool.name}>
      <ListGroup>
        <ListRow
          icon={Pencil}
          title="Details"
          subtitle={`${describePool(pool, units)} · ${SANITIZER_LABELS[pool.sanitizer]}`}
          onPress={() => navigation.navigate('PoolForm', { ...params, propertyId: pool.propertyId })}
        />
        <ListRow
          icon={Target}
          title="Targets"
          subtitle="The ranges you aim for"
          onPress={() => navigation.navigate('Targets', params)}
        />
        <ListRow
          icon={ListChecks}
          title="Reading form"
          subtitle={`Shows ${formatCount(pool.fields.length, 'field')}`}
          onPress={() => navigation.navigate('PoolFields', params)}
        />
      </ListGroup>
      <Section title="Inspections">
        <ListGroup>
          <ListRow
            icon={ShieldAlert}
            title="Closure limits"
            subtitle="When to keep swimmers out"
            onPress={() => navigation.navigate('ClosureLimits', params)}
          />
          <ListRow
            icon={CalendarClock}
            title="Test schedule"
            subtitle={testCount === 0 ? 'None' : `${formatCount(testCount, 'test')} a day`}
            onPress={() => navigation.navigate('TestSchedule', params)}
          />
        </ListGroup>
      </Section>
      <Section title="Records">
        <ListGroup>
          <ListRow
            icon={FileDown}
            title="Import readings"
            subtitle="From a CSV file"
            onPress={() => navigation.navigate('CsvImport', params)}
          />
          <ListRow
            icon={ArchiveRestore}
            title="Deleted readings"
            subtitle={`Kept for ${RESTORE_PERIOD_DAYS} days`}
            onPress={() => navigation.navigate('DeletedReadings', params)}
          />
        </ListGroup>
      </Section>
      <DeletePoolRow pool={pool} />
    </Screen>
  );
}
