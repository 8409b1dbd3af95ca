import { PARAMETERS } from '../records/parameters';
import type { Reading, ReadingContent, UnitSystem } from '../records/types';
import { evaluateReading } from '../targets/targetStatus';
import { formatDateTime, type TimeContext } from '../time/formatTime';
import { getTakenInstant } from '../time/localTime';
import { formatValueWithUnit } from '../units/parameterUnits';

const NO_BREAK_SPACE = '\u00a0';

/** Returns "Today, 9:40 AM · JM". */
export function describeReadingStamp(reading: Reading, timeContext: TimeContext): string {
  return `${formatDateTime(getTakenInstant(reading), timeContext)} · ${reading.initials}`;
}

/** Returns "Chlorine 3.0 ppm, pH 7.5". A line breaks only between values. */
export function describeReadingValues(reading: ReadingContent, units: UnitSystem): string {
  return evaluateReading(reading, {}, units)
    .map(
      ({ parameterId, value, bound }) =>
        `${PARAMETERS[parameterId].shortLabel} ${formatValueWithUnit(parameterId, value, units, bound)}`,
    )
    .map((text) => text.replace(/ /g, NO_BREAK_SPACE))
    .join(', ');
}
