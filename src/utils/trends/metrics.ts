import { BALANCED_LSI_LIMIT, formatLsi, getLsiBand, type LsiBand } from '../chemistry/lsi';
import { PARAMETER_IDS, PARAMETERS } from '../records/parameters';
import type { Bound, ParameterId, Pool, PoolSummary, Reading, UnitSystem } from '../records/types';
import { getTargetStatus, type TargetRanges, type TargetStatus } from '../targets/targetStatus';
import { convertToDisplayValue, formatValue, getUnitLabel } from '../units/parameterUnits';

export type MetricId = ParameterId | 'lsi';

export interface Interval {
  min: number;
  max: number;
}

/** What a chart or a table column needs to know about a parameter or the LSI. Its functions take stored values. */
export interface Metric {
  id: MetricId;
  label: string;
  unitLabel: string;
  /** Decimal places of the axis labels. */
  precision: number;
  /** The target in display units. */
  band: Interval | null;
  /** The lowest value that the axis may show. */
  axisFloor: number;
  getBound(reading: Reading): Bound | null;
  convertValue(value: number): number;
  formatValue(value: number, bound: Bound | null): string;
  getStatus(value: number, bound: Bound | null): TargetStatus;
}

const LEADING_METRIC_IDS: MetricId[] = ['fc', 'bromine', 'ph', 'lsi', 'ta', 'ch', 'cya'];

/** In display order. */
const METRIC_IDS = [...new Set([...LEADING_METRIC_IDS, ...PARAMETER_IDS])];

const LSI_STATUSES: Record<LsiBand, TargetStatus> = {
  corrosive: 'low',
  balanced: 'onTarget',
  scaleForming: 'high',
};

export const LSI_METRIC: Metric = {
  id: 'lsi',
  label: 'Saturation index',
  unitLabel: '',
  precision: 1,
  band: { min: -BALANCED_LSI_LIMIT, max: BALANCED_LSI_LIMIT },
  axisFloor: -Infinity,
  getBound: () => null,
  convertValue: (value) => value,
  formatValue: formatLsi,
  getStatus: (value) => LSI_STATUSES[getLsiBand(value)],
};

export function getMetricShortLabel(metricId: MetricId): string {
  return metricId === 'lsi' ? 'LSI' : PARAMETERS[metricId].shortLabel;
}

export function createMetric(metricId: MetricId, ranges: TargetRanges, units: UnitSystem): Metric {
  if (metricId === 'lsi') {
    return LSI_METRIC;
  }
  const range = ranges[metricId];
  const convertValue = (value: number) => convertToDisplayValue(metricId, value, units);
  return {
    id: metricId,
    label: PARAMETERS[metricId].label,
    unitLabel: getUnitLabel(metricId, units),
    precision: metricId === 'ph' ? 1 : 0,
    band: range ? { min: convertValue(range.min), max: convertValue(range.max) } : null,
    axisFloor: 0,
    getBound: (reading) => reading.bounds[metricId] ?? null,
    convertValue,
    formatValue: (value, bound) => formatValue(metricId, value, units, bound),
    getStatus: (value, bound) => getTargetStatus({ parameterId: metricId, value, bound, range, units }),
  };
}

/** Returns the LSI, the pool's fields, and fields that were measured before the owner hid them. */
export function listPoolMetricIds({ fields }: Pool, { latestValues }: PoolSummary): MetricId[] {
  return METRIC_IDS.filter((id) => id === 'lsi' || fields.includes(id) || id in latestValues);
}

/** Keeps the user's choice across pools. Where none of it applies, returns the sanitizer and pH. */
export function getSelectedMetricIds(poolMetricIds: MetricId[], chosenIds: MetricId[] | null): MetricId[] {
  const selectedIds = poolMetricIds.filter((id) => chosenIds?.includes(id));
  return selectedIds.length > 0 || chosenIds?.length === 0
    ? selectedIds
    : poolMetricIds.slice(0, poolMetricIds.indexOf('ph') + 1);
}
