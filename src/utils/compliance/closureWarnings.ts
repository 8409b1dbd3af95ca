import { getInlineLabel } from '../records/parameters';
import type { Bound, ParameterId, Pool, PoolSummary, ReadingContent, UnitSystem } from '../records/types';
import { isOutdoorPool } from '../targets/poolDefaults';
import { getTargetStatus } from '../targets/targetStatus';
import { capitalize } from '../text';
import { formatLimit, formatValueWithUnit, getUnitLabel } from '../units/parameterUnits';

/** The next action for each cause. */
const ACTIONS = {
  fcLow: 'Add chlorine, then retest.',
  fcHigh: 'Stop the chlorine feed and let it fall, then retest.',
  bromineLow: 'Add bromine, then retest.',
  bromineHigh: 'Stop the bromine feed and let it fall, then retest.',
  phLow: 'Raise the pH, then retest.',
  phHigh: 'Lower the pH, then retest.',
  tempFHigh: 'Turn the heater down, then retest.',
  cyaRatio: 'Raise chlorine or replace some water, then retest.',
  noFlow: 'Restart the pump, then log the flow.',
  drainHidden: 'Clear the water, then log the drain as visible.',
};

export type ClosureCause = keyof typeof ACTIONS;

export interface ClosureWarning {
  cause: ClosureCause;
  reason: string;
  action: string;
}

interface Measurement {
  value: number;
  bound: Bound | null;
}

interface MeasuredWater {
  values: Partial<Record<ParameterId, Measurement>>;
  isDrainVisible: boolean | null;
}

type LimitedParameterId = 'fc' | 'bromine' | 'ph' | 'tempF';

/** A result below the kit's range counts as stabilized only where stabilizer is normally used. */
export function isStabilized(pool: Pool, cya: Measurement | undefined): boolean {
  if (cya?.bound === 'below') {
    return isOutdoorPool(pool);
  }
  return cya !== undefined && cya.value > 0;
}

/** Returns the lowest free chlorine at which `pool` may stay open, or null if that limit is not enforced. */
export function getChlorineMinimum(pool: Pool, cya: Measurement | undefined): number | null {
  const { fcMin, fcMinWithCya } = pool.closureLimits;
  return isStabilized(pool, cya) ? (fcMinWithCya ?? fcMin) : fcMin;
}

function createWarning(cause: ClosureCause, reason: string): ClosureWarning {
  return { cause, reason, action: ACTIONS[cause] };
}

function checkLimits(
  parameterId: LimitedParameterId,
  limits: { min: number | null; max: number | null },
  water: MeasuredWater,
  units: UnitSystem,
): ClosureWarning | null {
  const measurement = water.values[parameterId];
  if (!measurement) {
    return null;
  }
  const range = { min: limits.min ?? -Infinity, max: limits.max ?? Infinity };
  const status = getTargetStatus({ parameterId, ...measurement, range, units });
  const valueText = formatValueWithUnit(parameterId, measurement.value, units, measurement.bound);
  const describeViolation = (relation: string, limit: number): string => {
    const limitText = `${formatLimit(parameterId, limit, units)} ${getUnitLabel(parameterId, units)}`.trim();
    const label = parameterId === 'ph' ? 'pH' : capitalize(getInlineLabel(parameterId));
    return `${label} is ${valueText}, ${relation} of ${limitText}.`;
  };
  if (status === 'low' && parameterId !== 'tempF') {
    return createWarning(`${parameterId}Low`, describeViolation('below the minimum', range.min));
  }
  return status === 'high'
    ? createWarning(`${parameterId}High`, describeViolation('above the maximum', range.max))
    : null;
}

function checkStabilizerRatio(
  ratioMax: number | null,
  { values: { fc, cya } }: MeasuredWater,
): ClosureWarning | null {
  // These two bounds leave the true ratio unknown.
  if (ratioMax === null || !fc || !cya || cya.bound === 'below' || fc.bound === 'above') {
    return null;
  }
  const cyaMax = Number((ratioMax * fc.value).toFixed(6));
  const isExceeded = cya.bound === 'above' ? cya.value >= cyaMax : cya.value > cyaMax;
  return isExceeded
    ? createWarning('cyaRatio', `Stabilizer is more than ${ratioMax} times the free chlorine.`)
    : null;
}

function checkSanitizer(pool: Pool, water: MeasuredWater, units: UnitSystem): ClosureWarning | null {
  const limits = pool.closureLimits;
  if (pool.sanitizer === 'bromine') {
    return checkLimits('bromine', { min: limits.bromineMin, max: limits.bromineMax }, water, units);
  }
  const chlorineLimits = { min: getChlorineMinimum(pool, water.values.cya), max: limits.fcMax };
  return (
    checkLimits('fc', chlorineLimits, water, units) ?? checkStabilizerRatio(limits.cyaToFcRatioMax, water)
  );
}

function checkWater(pool: Pool, water: MeasuredWater, units: UnitSystem): ClosureWarning[] {
  const limits = pool.closureLimits;
  // A field that the form hides cannot be retested, so its warning could never be cleared.
  const isShown = (fieldId: Pool['fields'][number]): boolean => pool.fields.includes(fieldId);
  const warnings = [
    checkSanitizer(pool, water, units),
    checkLimits('ph', { min: limits.phMin, max: limits.phMax }, water, units),
    isShown('tempF') && checkLimits('tempF', { min: null, max: limits.tempFMax }, water, units),
    isShown('flowGpm') &&
      water.values.flowGpm?.value === 0 &&
      createWarning('noFlow', 'The flow is 0, so the water is not being filtered.'),
    isShown('isDrainVisible') &&
      water.isDrainVisible === false &&
      createWarning('drainHidden', 'The main drain is not visible.'),
  ];
  return warnings.filter((warning) => !!warning);
}

/** Returns the warnings that follow from the latest value of each parameter. */
export function getClosureWarnings(pool: Pool, summary: PoolSummary, units: UnitSystem): ClosureWarning[] {
  return checkWater(
    pool,
    { values: summary.latestValues, isDrainVisible: summary.latestDrainCheck?.value ?? null },
    units,
  );
}

/** Returns the warnings that `reading` raised and that no later reading has cleared. */
export function getReadingClosureWarnings(
  reading: ReadingContent,
  pool: Pool,
  summary: PoolSummary,
  units: UnitSystem,
): ClosureWarning[] {
  const values: MeasuredWater['values'] = { cya: summary.latestValues.cya };
  for (const parameterId of ['fc', 'bromine', 'ph', 'tempF', 'cya', 'flowGpm'] as const) {
    const value = reading[parameterId];
    if (value !== null) {
      values[parameterId] = { value, bound: reading.bounds[parameterId] ?? null };
    }
  }
  const activeCauses = getClosureWarnings(pool, summary, units).map((warning) => warning.cause);
  const readingWarnings = checkWater(pool, { values, isDrainVisible: reading.isDrainVisible }, units);
  return readingWarnings.filter((warning) => activeCauses.includes(warning.cause));
}
