import fc from 'fast-check';
import { calculateAirPh, predictAddition } from '../../../src/utils/chemistry/equilibrium';
import { PRODUCTS } from '../../../src/utils/chemistry/products';
import { calculateCeilingAmount } from '../../../src/utils/dosing/amountInput';
import { createPlan } from '../../../src/utils/dosing/plan/createPlan';
import { requiresConfirmation } from '../../../src/utils/dosing/plan/describeStep';
import { addsStabilizer, PURPOSES } from '../../../src/utils/dosing/purposes';
import { PARAMETERS } from '../../../src/utils/records/parameters';
import { MINUTE_MS } from '../../../src/utils/time/localTime';
import { roundTo } from '../../../src/utils/units/numbers';
import { BALANCED_WATER, buildPlanContext, buildProductAddition } from '../../support/dosingBuilders';

const RUN_OPTIONS = { seed: 20_270_314, numRuns: 500 };
const TOLERANCE = 1e-6;
const MAX_PLAN_COUNT = 60;

function createTenths(min, max) {
  return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

const valuesArbitrary = fc.record({
  fc: createTenths(0, 12),
  cc: fc.constantFrom(0, 0, 0.2, 0.4, 0.6, 1.2, 2.5),
  ph: createTenths(6.5, 8.6),
  ta: fc.integer({ min: 30, max: 240 }),
  ch: fc.integer({ min: 50, max: 700 }),
  cya: fc.oneof(fc.integer({ min: 0, max: 50 }), fc.integer({ min: 0, max: 110 })),
  tds: fc.integer({ min: 600, max: 2800 }),
  tempF: fc.integer({ min: 65, max: 104 }),
  borate: fc.constantFrom(null, null, 50),
});

/** Leaves out water whose stabilizer and borate alone exceed its alkalinity. */
const waterArbitrary = valuesArbitrary.filter((water) => calculateAirPh(water) !== null);

const optionsArbitrary = fc.record({
  units: fc.constantFrom('us', 'metric'),
  pool: fc.oneof(
    fc.record({ volumeGallons: fc.integer({ min: 2000, max: 600_000 }), isIndoor: fc.boolean() }),
    fc.record({ volumeGallons: fc.integer({ min: 150, max: 2000 }), kind: fc.constant('spa') }),
  ),
  ranges: fc.constantFrom(
    {},
    { ph: { min: 7.4, ideal: 7.5, max: 7.6 } },
    { ta: { min: 60, ideal: 70, max: 90 } },
  ),
  productChoices: fc.record(
    Object.fromEntries(
      Object.entries(PURPOSES).map(([purpose, { productIds }]) => [purpose, fc.constantFrom(...productIds)]),
    ),
  ),
  strengths: fc.constantFrom({}, { liquidChlorine: 6, muriaticAcid: 14.5, calHypo: 73 }),
});

function assertForAllPlans(check) {
  fc.assert(
    fc.property(waterArbitrary, optionsArbitrary, (water, options) => {
      const context = buildPlanContext(water, options);
      const plan = createPlan(context);
      check({ plan, context, doseSteps: plan.steps.filter(({ kind }) => kind === 'dose') });
    }),
    RUN_OPTIONS,
  );
}

/** Returns what a test kit shows for `water`. */
function measureWater(water) {
  const entries = Object.entries(water).map(([id, value]) => [
    id,
    value === null ? null : roundTo(value, PARAMETERS[id].precision),
  ]);
  return Object.fromEntries(entries);
}

/** Carries out the firm steps. High chlorine decays, and a breakpoint dose clears combined chlorine. */
function followPlan(plan) {
  const firmSteps = plan.steps.filter(({ isProvisional }) => !isProvisional);
  const water = firmSteps.at(-1)?.waterAfter ?? plan.start.water;
  const isShocked = firmSteps.some(({ id }) => id === 'breakpoint');
  return measureWater({ ...water, ...(isShocked && { cc: 0 }), fc: Math.min(water.fc, 4) });
}

it('gives only positive, finite amounts', () => {
  assertForAllPlans(({ doseSteps }) => {
    expect(doseSteps.filter(({ dose }) => !(dose.amount > 0 && Number.isFinite(dose.amount)))).toEqual([]);
  });
});

it('never exceeds a ceiling without a confirmation', () => {
  assertForAllPlans(({ doseSteps, context }) => {
    for (const step of doseSteps.filter(
      (doseStep) => doseStep.id !== 'breakpoint' || !requiresConfirmation(doseStep),
    )) {
      const ceiling = calculateCeilingAmount({ ...step.dose, volumeGallons: context.pool.volumeGallons });
      expect(step.dose.amount).toBeLessThanOrEqual(ceiling + TOLERANCE);
    }
  });
});

it('never takes pH out of 7.2 to 7.8, or further from it', () => {
  assertForAllPlans(({ doseSteps, context }) => {
    for (const { dose, waterBefore } of doseSteps.filter((step) => step.waterAfter.ph != null)) {
      const { ph } = predictAddition({
        ...dose,
        water: waterBefore,
        volumeGallons: context.pool.volumeGallons,
      });
      expect(ph).toBeGreaterThanOrEqual(Math.min(7.2, waterBefore.ph) - TOLERANCE);
      expect(ph).toBeLessThanOrEqual(Math.max(7.8, waterBefore.ph) + TOLERANCE);
    }
  });
});

it('puts at least 30 minutes between any two products', () => {
  assertForAllPlans(({ doseSteps }) => {
    expect(doseSteps.slice(1).filter(({ waitMs }) => waitMs < 30 * MINUTE_MS)).toEqual([]);
  });
});

it('has one acid step at most, and no carbonate after it', () => {
  assertForAllPlans(({ doseSteps }) => {
    expect(doseSteps.map(({ dose }) => PRODUCTS[dose.productId].family).join()).not.toMatch(
      /\bacid\b.*\b(acid|carbonate)\b/,
    );
  });
});

it('never suggests a stabilized product for a spa or an indoor pool', () => {
  assertForAllPlans(({ doseSteps, context: { pool } }) => {
    const hasStabilizer = doseSteps.some(({ dose }) => addsStabilizer(dose.productId));
    expect(hasStabilizer && (pool.kind === 'spa' || pool.isIndoor)).toBe(false);
  });
});

it('does not ask for a step again once it is logged', () => {
  assertForAllPlans(({ plan, context }) => {
    const [step] = plan.steps;
    fc.pre(step?.kind === 'dose');
    const { productId, amount, strengthPercent } = step.dose;
    const additions = [buildProductAddition(productId, amount, 0, { strengthPercent })];

    const { steps } = createPlan({ ...context, additions });

    expect(
      steps.filter(({ dose }) => dose?.productId === productId && !dose.limit && dose.amount === amount),
    ).toEqual([]);
  });
});

it('reaches the targets plan after plan, or says why it cannot', () => {
  assertForAllPlans(({ plan: firstPlan, context }) => {
    let plan = firstPlan;
    for (let planCount = 0; plan.steps.length > 0 && planCount < MAX_PLAN_COUNT; planCount++) {
      plan = createPlan({ ...context, measurements: buildPlanContext(followPlan(plan)).measurements });
    }

    expect(plan.steps).toEqual([]);
    for (const parameterId of Object.keys(BALANCED_WATER)) {
      const { min, max } = context.ranges[parameterId];
      const value = plan.waterAfter[parameterId];
      const advice = plan.advice.find((item) => item.parameterId === parameterId);
      const hasReason =
        advice !== undefined && (parameterId === 'tempF' || !advice.reason.startsWith('remains'));
      expect({ parameterId, isSettled: (value >= min && value <= max) || hasReason }).toEqual({
        parameterId,
        isSettled: true,
      });
    }
  });
});
