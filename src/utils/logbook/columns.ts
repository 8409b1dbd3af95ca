import { BALANCED_LSI_LIMIT } from '../chemistry/lsi';
import { formatCheck } from '../readings/readingChanges';
import { CHECK_IDS, CHECK_LABELS, PARAMETER_IDS, PARAMETERS } from '../records/parameters';
import type { Bound, CheckId, ParameterId, Reading, UnitSystem } from '../records/types';
import { isOutOfTarget, type TargetRange, type TargetRanges } from '../targets/targetStatus';
import { createMetric, LSI_METRIC, type Metric } from '../trends/metrics';
import { formatLimit, getUnitLabel } from '../units/parameterUnits';
import type { LogbookCell, LogbookColumn } from './types';

export interface ColumnFormatter {
  column: LogbookColumn;
  formatCell(reading: Reading): LogbookCell;
}

const BLANK_CELL: LogbookCell = { text: '', flag: null };
const ARROWS = { low: '↓', high: '↑' };

/** Printed headings spell out the abbreviations that differ between state forms. */
const PRINT_HEADINGS: Partial<Record<ParameterId, string>> = {
  fc: 'Free Cl',
  bromine: 'Bromine',
  cc: 'Comb. Cl',
  orp: 'ORP mV',
  ta: 'Alk.',
  ch: 'Calcium',
};

const CHECK_HEADINGS: Record<CheckId, string> = { isDrainVisible: 'Drain', isBackwashed: 'Backwash' };

function createCell(metric: Metric, value: number, bound: Bound | null): LogbookCell {
  const text = metric.formatValue(value, bound);
  const status = metric.getStatus(value, bound);
  return isOutOfTarget(status) ? { text: `${ARROWS[status]} ${text}`, flag: status } : { text, flag: null };
}

function createCellFormatter(metric: Metric): ColumnFormatter['formatCell'] {
  // A month repeats a few dozen values thousands of times, so each is formatted once.
  const cellCache = new Map<number | string, LogbookCell>();
  return (reading) => {
    const value = reading[metric.id];
    if (value === null) {
      return BLANK_CELL;
    }
    const bound = metric.getBound(reading);
    const cacheKey = bound ? bound + value : value;
    let cell = cellCache.get(cacheKey);
    if (!cell) {
      cell = createCell(metric, value, bound);
      cellCache.set(cacheKey, cell);
    }
    return cell;
  };
}

function formatTarget(parameterId: ParameterId, range: TargetRange, units: UnitSystem): string {
  const max = formatLimit(parameterId, range.max, units);
  return range.min === 0 ? `≤ ${max}` : `${formatLimit(parameterId, range.min, units)}–${max}`;
}

function createParameterFormatter(id: ParameterId, ranges: TargetRanges, units: UnitSystem): ColumnFormatter {
  const { label, abbreviation } = PARAMETERS[id];
  const range = ranges[id];
  const screenHeading = abbreviation ?? getUnitLabel(id, units);
  const printHeading = PRINT_HEADINGS[id] ?? screenHeading;
  return {
    column: { id, label, printHeading, screenHeading, target: range ? formatTarget(id, range, units) : '' },
    formatCell: createCellFormatter(createMetric(id, ranges, units)),
  };
}

function createLsiFormatter(): ColumnFormatter {
  const { id, label } = LSI_METRIC;
  return {
    column: { id, label, printHeading: 'LSI', screenHeading: 'LSI', target: `±${BALANCED_LSI_LIMIT}` },
    formatCell: createCellFormatter(LSI_METRIC),
  };
}

function createCheckFormatter(checkId: CheckId): ColumnFormatter {
  const heading = CHECK_HEADINGS[checkId];
  const yesCell: LogbookCell = { text: formatCheck(true), flag: null };
  // A drain that is not visible is a safety failure. A filter that was not backwashed is routine.
  const noCell: LogbookCell = {
    text: formatCheck(false),
    flag: checkId === 'isDrainVisible' ? 'failed' : null,
  };
  return {
    column: {
      id: checkId,
      label: CHECK_LABELS[checkId],
      printHeading: heading,
      screenHeading: heading,
      target: '',
    },
    formatCell: (reading) => {
      if (reading[checkId] === null) {
        return BLANK_CELL;
      }
      return reading[checkId] ? yesCell : noCell;
    },
  };
}

/** Returns a formatter for each column in which at least one of `readings` has a value. */
export function createColumnFormatters(
  readings: Reading[],
  ranges: TargetRanges,
  units: UnitSystem,
): ColumnFormatter[] {
  return [
    ...PARAMETER_IDS.map((parameterId) => createParameterFormatter(parameterId, ranges, units)),
    createLsiFormatter(),
    ...CHECK_IDS.map(createCheckFormatter),
  ].filter(({ column }) => readings.some((reading) => reading[column.id] !== null));
}
