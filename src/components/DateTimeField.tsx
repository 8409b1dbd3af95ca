import { type ReactElement, useState } from 'react';
import { usePlatform } from '../hooks/usePlatform';
import { useTimeContext } from '../hooks/useTimeContext';
import type { DateTimePickerProps } from '../utils/platform/ports';
import { formatClockTime, formatDateTime, formatDay } from '../utils/time/formatTime';
import { getLocalDay, getZonedInstant } from '../utils/time/localTime';
import { SelectTrigger } from './SelectTrigger';
import { Touchable } from './Touchable';

interface DateTimeFieldProps extends Pick<DateTimePickerProps, 'mode' | 'valueMs' | 'maximumMs'> {
  label: string;
  onChange: (valueMs: number) => void;
}

/** A `ListGroup` row that opens the platform's date and time picker. */
export function DateTimeField({
  label,
  mode,
  valueMs,
  maximumMs,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker, clock } = usePlatform();
  const timeContext = useTimeContext();
  const [isOpen, setIsOpen] = useState(false);
  const instant = getZonedInstant(valueMs, clock);
  const valueLabel = {
    date: formatDay(getLocalDay(instant), timeContext),
    time: formatClockTime(instant, timeContext.uses24HourClock),
    datetime: formatDateTime(instant, timeContext),
  }[mode];
  return (
    <>
      <Touchable aria-label={`${label}: ${valueLabel}`} onPress={() => setIsOpen(true)}>
        <SelectTrigger variant="row" label={label} valueLabel={valueLabel} />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          valueMs={valueMs}
          maximumMs={maximumMs}
          onCancel={() => setIsOpen(false)}
          onConfirm={(newValueMs) => {
            setIsOpen(false);
            onChange(newValueMs);
          }}
        />
      )}
    </>
  );
}
