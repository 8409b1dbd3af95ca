import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { useCorrectedClock } from '../../hooks/useCorrectedClock';
import { usePlatform } from '../../hooks/usePlatform';
import { useTimeContext } from '../../hooks/useTimeContext';
import { FUTURE_TOLERANCE_MS, isEnteredLate, type ReadingTime } from '../../utils/readings/readingTime';
import { formatClockTime, formatDay, formatInlineDateTime } from '../../utils/time/formatTime';
import { getLocalDay, getTakenInstant, MINUTE_MS } from '../../utils/time/localTime';

interface TimeButtonProps {
  time: ReadingTime | null;
  isEditable: boolean;
  onChange: (field: 'time', time: ReadingTime | null) => unknown;
}

export const TimeButton = memo(function TimeButton({
  time,
  isEditable,
  onChange,
}: TimeButtonProps): ReactElement {
  const { DateTimePicker, clock } = usePlatform();
  const timeContext = useTimeContext();
  const getNow = useCorrectedClock();
  const [openedAtMs, setOpenedAtMs] = useState<number | null>(null);
  const instant = time ? getTakenInstant(time) : timeContext.now;
  const isToday = getLocalDay(instant) === getLocalDay(timeContext.now);
  const timeLabel = isToday
    ? formatClockTime(instant, timeContext.uses24HourClock)
    : formatDay(getLocalDay(instant), timeContext);
  // The picker works in the device's zone. The shift keeps a reading from another zone in that zone.
  const shiftMinutes = time ? time.utcOffsetMinutes - clock.getUtcOffsetMinutes(Date.parse(time.takenAt)) : 0;
  const shiftMs = shiftMinutes * MINUTE_MS;

  function confirmTime(pickedMs: number): void {
    const takenAtMs = pickedMs - shiftMs;
    setOpenedAtMs(null);
    onChange('time', {
      takenAt: new Date(takenAtMs).toISOString(),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(takenAtMs) + shiftMinutes,
    });
  }

  return (
    <>
      <Button
        label={time ? timeLabel : 'Now'}
        accessibilityLabel={`Time of test: ${time ? formatInlineDateTime(instant, timeContext) : 'Now'}`}
        icon={Clock}
        variant="outline"
        size="pill"
        isDisabled={!isEditable}
        onPress={() => setOpenedAtMs(getNow().at)}
      />
      {openedAtMs !== null && (
        <DateTimePicker
          title="Time of test"
          mode="datetime"
          valueMs={(time ? Date.parse(time.takenAt) : openedAtMs) + shiftMs}
          maximumMs={openedAtMs + FUTURE_TOLERANCE_MS + shiftMs}
          onConfirm={confirmTime}
          onCancel={() => setOpenedAtMs(null)}
        />
      )}
    </>
  );
});

/** Spells out the chosen time of a new reading, and says before the save if it will be marked as late. */
export function ChosenTimeNotice({
  time,
  onReset,
}: {
  time: ReadingTime;
  onReset: () => void;
}): ReactElement {
  const timeContext = useTimeContext();
  const createdAt = new Date(timeContext.now.at).toISOString();
  const isLate = isEnteredLate({ source: 'manual', createdAt, takenAt: time.takenAt });
  return (
    <Notice
      tone={isLate ? 'warning' : 'primary'}
      icon={Clock}
      title={`Tested ${formatInlineDateTime(getTakenInstant(time), timeContext)}`}
      message={isLate ? 'That is over an hour ago, so the logbook will mark it as entered late.' : undefined}
    >
      <Row>
        <Button label="Use the current time" variant="outline" size="small" onPress={onReset} />
      </Row>
    </Notice>
  );
}
