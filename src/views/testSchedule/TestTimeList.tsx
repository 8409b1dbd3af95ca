import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { SPACING } from '../../components/theme/tokens';
import { usePlatform } from '../../hooks/usePlatform';
import { useTimeContext } from '../../hooks/useTimeContext';
import { MAX_TEST_TIMES } from '../../utils/compliance/testSchedule';
import { formatTimeOfDay } from '../../utils/time/formatTime';
import { getEpochMs, getLocalDay, getLocalTime, getZonedInstant } from '../../utils/time/localTime';

const DEFAULT_TIME = '12:00';

interface TestTimeListProps {
  testTimes: string[];
  onChange: (testTimes: string[]) => void;
}

export function TestTimeList({ testTimes, onChange }: TestTimeListProps): ReactElement {
  const { DateTimePicker, clock } = usePlatform();
  const { now, uses24HourClock } = useTimeContext();
  // `replacedTime` is null while a time is being added.
  const [picker, setPicker] = useState<{ replacedTime: string | null } | null>(null);
  const getOtherTimes = (timeOfDay: string | null): string[] =>
    testTimes.filter((other) => other !== timeOfDay);

  return (
    <Section
      title="Every day at"
      footnote={testTimes.length === 0 ? 'With no times, this pool is never shown as due.' : undefined}
    >
      {testTimes.length > 0 && (
        <ListGroup>
          {testTimes.map((timeOfDay) => {
            const label = formatTimeOfDay(timeOfDay, uses24HourClock);
            return (
              <Row key={timeOfDay} gap="none" style={styles.row}>
                <Column fill>
                  <ListRow
                    title={label}
                    icon={Clock}
                    trailing={null}
                    onPress={() => setPicker({ replacedTime: timeOfDay })}
                  />
                </Column>
                <IconButton
                  icon={X}
                  label={`Remove ${label}`}
                  color="textMuted"
                  onPress={() => onChange(getOtherTimes(timeOfDay))}
                />
              </Row>
            );
          })}
        </ListGroup>
      )}
      {testTimes.length < MAX_TEST_TIMES && (
        <Button
          label="Add a time"
          icon={Plus}
          variant="outline"
          size="small"
          onPress={() => setPicker({ replacedTime: null })}
        />
      )}
      {picker && (
        <DateTimePicker
          title="Test time"
          mode="time"
          valueMs={getEpochMs(getLocalDay(now), picker.replacedTime ?? DEFAULT_TIME, clock)}
          onCancel={() => setPicker(null)}
          onConfirm={(at) => {
            setPicker(null);
            const timeOfDay = getLocalTime(getZonedInstant(at, clock)).slice(11);
            onChange([...getOtherTimes(picker.replacedTime), timeOfDay]);
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SPACING.xs } });
