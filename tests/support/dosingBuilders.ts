import { PRODUCTS } from '../../src/utils/chemistry/products';
import { createPlan } from '../../src/utils/dosing/plan/createPlan';
import { NO_EDITS } from '../../src/utils/dosing/plan/edits';
import { collectMeasurements } from '../../src/utils/dosing/waterEstimate';
import { getDefaultTargets } from '../../src/utils/targets/poolDefaults';
import { MINUTE_MS } from '../../src/utils/time/localTime';
import { buildAddition, buildPool, buildReading, NOW, NOW_MS } from './builders';

export const BALANCED_WATER = { fc: 3, cc: 0, ph: 7.5, ta: 100, ch: 300, cya: 40, tds: 1000, tempF: 82 };

export function formatMinutesFromNow(minutes) {
  return new Date(NOW_MS + minutes * MINUTE_MS).toISOString();
}

/** A context for a reading taken at `NOW`, whose values are balanced unless `values` sets them. */
export function buildPlanContext(values, { pool, ranges, edits, earlierReading, ...overrides } = {}) {
  const builtPool = buildPool({ volumeGallons: 10_000, ...pool });
  const latestValues = earlierReading ? collectMeasurements({}, buildReading(earlierReading), NOW_MS) : {};
  return {
    pool: builtPool,
    ranges: { ...getDefaultTargets(builtPool), ...ranges },
    units: 'us',
    measurements: collectMeasurements(latestValues, buildReading({ ...BALANCED_WATER, ...values }), NOW_MS),
    additions: [],
    productChoices: {},
    strengths: {},
    nowMs: NOW_MS,
    takenAt: NOW,
    hasActiveIncident: false,
    edits: { ...NO_EDITS, ...edits },
    fillWater: { ch: null, tds: null },
    ...overrides,
  };
}

export function buildPlan(values, options = {}) {
  return createPlan(buildPlanContext(values, options));
}

/** An addition of `amountBase`, made `minutes` after `NOW`. */
export function buildProductAddition(productId, amountBase, minutes = 0, overrides = {}) {
  return buildAddition({
    productId,
    amountBase,
    unit: PRODUCTS[productId].unit,
    addedAt: formatMinutesFromNow(minutes),
    ...overrides,
  });
}

/** Returns the product of each step of `plan`, or the kind of a step without one. */
export function listStepProducts(plan) {
  return plan.steps.map((step) => step.dose?.productId ?? step.kind);
}
