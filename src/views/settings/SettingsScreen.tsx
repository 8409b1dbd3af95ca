import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Avatar } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useHasPro } from '../../hooks/useHasPro';
import { useTimeContext } from '../../hooks/useTimeContext';
import { selectAreRemindersEnabled } from '../../store/preferences/selectors';
import { selectEntitlement, selectUser } from '../../store/session/selectors';
import { describeEntitlement } from '../../utils/billing/planLabels';
import type { TabScreenProps } from '../navigation/routes';
import { SignOutRow } from './SignOutRow';
import { SyncStatusCard } from './SyncStatusCard';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const user = useAppSelector(selectUser);
  const entitlement = useAppSelector(selectEntitlement);
  const areRemindersEnabled = useAppSelector(selectAreRemindersEnabled);
  const hasPro = useHasPro(null);
  const timeContext = useTimeContext();
  return (
    <Screen title="Settings" kind="tab">
      {user && (
        <ListGroup>
          <ListRow
            title={user.displayName || 'Your account'}
            subtitle={user.email}
            leading={<Avatar name={user.displayName || user.email} />}
            badge={hasPro && <Badge label="Pro" tone="primary" />}
            onPress={() => navigation.navigate('Account')}
          />
        </ListGroup>
      )}
      <SyncStatusCard />
      <UnitsSection />
      <ListGroup>
        <ListRow
          title="Subscription"
          icon={BadgeCheck}
          value={describeEntitlement(entitlement, timeContext)}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          title="Test reminders"
          icon={Bell}
          value={areRemindersEnabled ? 'On' : 'Off'}
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          title="Import and export"
          icon={ArrowDownUp}
          onPress={() => navigation.navigate('Transfer')}
        />
        <ListRow title="Safety notes" icon={ShieldAlert} onPress={() => navigation.navigate('SafetyNotes')} />
      </ListGroup>
      <SignOutRow />
    </Screen>
  );
}
