import type { ReactElement } from 'react';
import { usePlatform } from '../hooks/usePlatform';
import { useTimeContext } from '../hooks/useTimeContext';
import type { DaySpan } from '../utils/time/daySpan';
import { getLocalDay, getZonedInstant, MINUTE_MS } from '../utils/time/localTime';
import { DateTimeField } from './DateTimeField';
import { ListGroup } from './ListGroup';

interface DaySpanFieldsProps {
  span: DaySpan;
  onChange: (span: DaySpan) => void;
}

/** The first and the last day of a span. A day that passes the other end moves that end with it. */
export function DaySpanFields({ span: { fromDay, toDay }, onChange }: DaySpanFieldsProps): ReactElement {
  const { clock } = usePlatform();
  const { now } = useTimeContext();

  function renderField(label: string, day: string, getSpan: (newDay: string) => DaySpan): ReactElement {
    // Noon stays within the day whichever offset applies.
    const noonMs = Date.parse(`${day}T12:00:00Z`) - now.utcOffsetMinutes * MINUTE_MS;
    return (
      <DateTimeField
        label={label}
        mode="date"
        valueMs={Math.min(noonMs, now.at)}
        maximumMs={now.at}
        onChange={(at) => onChange(getSpan(getLocalDay(getZonedInstant(at, clock))))}
      />
    );
  }

  return (
    <ListGroup>
      {renderField('From', fromDay, (day) => ({ fromDay: day, toDay: day > toDay ? day : toDay }))}
      {renderField('To', toDay, (day) => ({ fromDay: day < fromDay ? day : fromDay, toDay: day }))}
    </ListGroup>
  );
}
