import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePlatform } from '../../hooks/usePlatform';
import { selectAreRemindersEnabled } from '../../store/preferences/selectors';
import { remindersToggled } from '../../store/preferences/slice';

export function ReminderSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const { notifications } = usePlatform();
  const { permission, requestPermission } = useNotificationPermission();
  const areEnabled = useAppSelector(selectAreRemindersEnabled);

  function toggleReminders(shouldEnable: boolean): void {
    dispatch(remindersToggled(shouldEnable));
    if (shouldEnable) {
      void requestPermission();
    }
  }

  return (
    <>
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
    </>
  );
}
