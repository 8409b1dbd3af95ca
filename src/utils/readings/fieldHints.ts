import type { ParameterId, PoolSummary } from '../records/types';
import {
  formatTargetRange,
  getTargetStatus,
  type TargetRanges,
  type TargetStatus,
} from '../targets/targetStatus';
import { formatValue, getUnitLabel } from '../units/parameterUnits';
import { parseReadingField, type ReadingFormContext, type ReadingFormValues } from './readingForm';

interface FieldContext extends ReadingFormContext {
  ranges: TargetRanges;
  summary: PoolSummary;
}

export interface FieldDescription {
  status: TargetStatus;
  /** "ppm", "ppm · last 3.0" for an empty field, or "ppm · CC 0.2" for total chlorine. */
  unitText: string;
  targetText: string;
  error: string | null;
}

/** Returns what the reading form shows around the text of one field. */
export function describeField(
  parameterId: ParameterId,
  values: ReadingFormValues,
  context: FieldContext,
): FieldDescription {
  const { units, original, ranges, summary } = context;
  const { value, bound, error } = parseReadingField(parameterId, values, context);
  const range = ranges[parameterId];
  const isTotalChlorine = parameterId === 'cc' && values.isTotalChlorine;
  const isPreviousShown = !original && !isTotalChlorine && values[parameterId] === '';
  const previous = isPreviousShown ? summary.latestValues[parameterId] : undefined;
  const unitParts = [
    getUnitLabel(parameterId, units),
    previous && `last ${formatValue(parameterId, previous.value, units, previous.bound)}`,
    isTotalChlorine && value !== null && `CC ${formatValue(parameterId, value, units, bound)}`,
  ];
  return {
    status: value === null ? 'unknown' : getTargetStatus({ parameterId, value, bound, range, units }),
    unitText: unitParts.filter(Boolean).join(' · '),
    targetText: range ? `Target ${formatTargetRange(parameterId, range, units)}` : 'No target',
    error,
  };
}
