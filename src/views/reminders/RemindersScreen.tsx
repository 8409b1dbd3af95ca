import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePlatform } from '../../hooks/usePlatform';
import { usePoolStates } from '../../hooks/usePoolStates';
import { selectAreRemindersEnabled } from '../../store/preferences/selectors';
import { remindersToggled } from '../../store/preferences/slice';
import { selectUser } from '../../store/session/selectors';
import type { RootScreenProps } from '../navigation/routes';

export function RemindersScreen({ navigation }: RootScreenProps<'Reminders'>): ReactElement {
  const dispatch = useAppDispatch();
  const { notifications } = usePlatform();
  const { permission, requestPermission } = useNotificationPermission();
  const areEnabled = useAppSelector(selectAreRemindersEnabled);
  const userId = useAppSelector(selectUser)?.id;
  const poolStates = usePoolStates().filter((state) => state.canLog);

  function toggleReminders(shouldEnable: boolean): void {
    dispatch(remindersToggled(shouldEnable));
    if (shouldEnable) {
      void requestPermission();
    }
  }

  return (
    <Screen title="Test reminders">
      <Section footnote="You get a notification when a scheduled test is due, even without a signal. It is cancelled once anyone’s reading reaches this phone.">
        <ListGroup>
          <SwitchRow
            title="Remind me on this phone"
            icon={Bell}
            value={areEnabled}
            onChange={toggleReminders}
          />
        </ListGroup>
      </Section>
      {areEnabled && permission === 'denied' && (
        <Notice
          tone="warning"
          icon={BellOff}
          title="Notifications are off for Clearwell"
          message="Reminders can’t appear until you allow them in your phone’s settings."
        >
          <Button
            label="Open settings"
            variant="outline"
            size="small"
            onPress={() => void notifications.openSettings()}
          />
        </Notice>
      )}
      {poolStates.length > 0 && (
        <Section title="Schedules" footnote="The owner of a property sets its test times.">
          <ListGroup>
            {poolStates.map(({ pool, property }) => (
              <ListRow
                key={pool.id}
                title={pool.name}
                subtitle={property.name}
                value={pool.testTimes.length === 0 ? 'No schedule' : `${pool.testTimes.length} a day`}
                onPress={
                  property.ownerId === userId
                    ? () => navigation.navigate('TestSchedule', { poolId: pool.id })
                    : undefined
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
