import { formatProductAmount } from '../../../src/utils/dosing/describeDose';
import { requiresConfirmation } from '../../../src/utils/dosing/plan/describeStep';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time/localTime';
import { NOW_MS } from '../../support/builders';
import { buildPlan, listStepProducts } from '../../support/dosingBuilders';
import publishedCases from '../../fixtures/chemistry/published-cases.json';

it('has no step for a value inside its range but off the ideal', () => {
  expect(buildPlan({ fc: 2, ph: 7.8, ta: 80, ch: 399 })).toMatchObject({
    steps: [],
    advice: [],
    retestAtMs: null,
  });
});

it('orders alkalinity, pH, calcium, stabilizer, salt and chlorine', () => {
  const plan = buildPlan(
    { fc: 1, ph: 6.9, ta: 50, ch: 150, cya: 25, salt: 2500 },
    { pool: { fields: ['salt'] } },
  );

  expect(plan.steps.map(({ id }) => id)).toEqual([
    'raiseTa',
    'raisePh',
    'raiseCh',
    'raiseCya',
    'raiseSalt',
    'raiseFc',
  ]);
});

describe('pH and alkalinity', () => {
  it('ends in both ranges when pH must fall and alkalinity must rise', () => {
    const ranges = { ph: { min: 7.3, ideal: 7.4, max: 7.5 }, ta: { min: 85, ideal: 90, max: 95 } };

    const plan = buildPlan({ ph: 7.8, ta: 70 }, { ranges });

    expect(listStepProducts(plan)).toEqual(['muriaticAcid', 'sodiumBicarbonate']);
    expect(plan.waterAfter.ph).toBeCloseTo(7.4, 1);
    expect(plan.waterAfter.ta).toBeCloseTo(90, 0);
  });

  it('adds bicarbonate before acid while pH has room for it', () => {
    const plan = buildPlan({ ph: 7.7, ta: 70 }, { ranges: { ph: { min: 7.2, ideal: 7.4, max: 7.6 } } });

    expect(listStepProducts(plan)).toEqual(['sodiumBicarbonate', 'muriaticAcid']);
    expect(plan.waterAfter.ph).toBeCloseTo(7.4, 1);
    expect(plan.waterAfter.ta).toBeCloseTo(100, 0);
  });

  it('counts the acid once when both are high', () => {
    const options = { pool: { volumeGallons: 15_000 }, ranges: { ta: { min: 90, ideal: 100, max: 110 } } };

    const [step, ...otherSteps] = buildPlan({ ph: 8, ta: 120 }, options).steps;

    expect(step.dose).toMatchObject({ productId: 'muriaticAcid', amount: 48, limit: 'ceiling' });
    expect(step.dose.totalAmount).toBeCloseTo(76.8);
    expect(otherSteps.filter(({ kind }) => kind === 'dose')).toEqual([]);
  });

  it('subtracts the alkalinity of the soda ash from the bicarbonate', () => {
    const plan = buildPlan({ ph: 7.2, ta: 70 }, { ranges: { ph: { min: 7.4, ideal: 7.5, max: 7.6 } } });

    expect(listStepProducts(plan)).toEqual(['sodiumBicarbonate', 'sodaAsh']);
    expect(plan.waterAfter.ta).toBeCloseTo(100, 0);
  });

  it('takes alkalinity from 180 to 100 in 8 cycles of acid and aeration', () => {
    const plan = buildPlan({ ph: 7.8, ta: 180, cya: 30 });

    expect(listStepProducts(plan)).toEqual(['muriaticAcid', 'aeration']);
    expect(plan.steps[0].cycleCount).toBe(8);
  });

  it('starts with aeration when high alkalinity has no room for acid', () => {
    expect(listStepProducts(buildPlan({ ph: 7.2, ta: 180 }))).toEqual(['aeration']);
  });

  it('adds bicarbonate first when the acid would take alkalinity below its range', () => {
    expect(listStepProducts(buildPlan({ ph: 8, ta: 81 }))).toEqual(['sodiumBicarbonate', 'muriaticAcid']);
  });

  it.each([
    [90, [], 'sodaAsh'],
    [100, [], 'aeration'],
    [100, ['raisePh'], 'sodaAsh'],
  ])('raises pH at TA %s, with the requests %j, by %s', (ta, requestedPurposes, expected) => {
    expect(listStepProducts(buildPlan({ ph: 7, ta }, { edits: { requestedPurposes } }))).toEqual([expected]);
  });

  it('finishes by aeration when alkalinity has no room for all of the soda ash', () => {
    const plan = buildPlan({ ph: 7, ta: 116 }, { edits: { requestedPurposes: ['raisePh'] } });

    expect(listStepProducts(plan)).toEqual(['sodaAsh', 'aeration']);
    expect(plan.waterAfter.ta).toBeLessThanOrEqual(120);
  });

  it('replaces soda ash with bicarbonate where it would raise pH too far', () => {
    const [step] = buildPlan({ ta: 60 }, { productChoices: { raiseTa: 'sodaAsh' } }).steps;

    expect(step.dose.productId).toBe('sodiumBicarbonate');
    expect(step.substitution).toEqual({ productId: 'sodaAsh', reason: 'phOutOfRange' });
  });

  it('halves the dose beyond the tested pH range', () => {
    const [{ dose }] = buildPlan({ ph: 8.6 }).steps;

    expect(dose.limit).toBe('untestedPh');
    expect(dose.amount / dose.totalAmount).toBeCloseTo(0.5, 2);
  });

  it.each([
    [{ ph: 8, ta: null }, 'missingAlkalinity'],
    [{ ph: 8, fc: 12 }, 'unreliablePh'],
  ])('gives no acid for %j', (values, reason) => {
    const plan = buildPlan(values);

    expect(plan.steps).toEqual([]);
    expect(plan.advice).toContainEqual({ parameterId: 'ph', reason });
  });

  it('gives only bicarbonate and a retest for readings that contradict each other', () => {
    const plan = buildPlan({ ph: 7, ta: 0 });

    expect(listStepProducts(plan)).toEqual(['sodiumBicarbonate']);
    expect(plan.steps[0].requiresRetest).toBe(true);
  });
});

describe('calcium, stabilizer and salt', () => {
  it('splits at the ceiling, and makes later steps provisional', () => {
    const { steps } = buildPlan({ ch: 100, fc: 1 });

    expect(steps[0].dose).toMatchObject({ amount: 160, totalAmount: 400, limit: 'ceiling' });
    expect(steps.map(({ isProvisional }) => isProvisional)).toEqual([false, true]);
  });

  it('postpones calcium that would form scale', () => {
    expect(buildPlan({ ch: 190, ph: 7.8, ta: 120, tempF: 86 }).advice).toEqual([
      { parameterId: 'ch', reason: 'wouldScale' },
    ]);
  });

  it('subtracts the stabilizer that the planned dichlor adds', () => {
    const plan = buildPlan({ fc: 1, ph: 7.8, cya: 25 }, { productChoices: { raiseFc: 'dichlor' } });

    expect(plan.waterAfter.cya).toBeCloseTo(40, 1);
  });

  it('counts the salt dose in TDS', () => {
    const plan = buildPlan({ salt: 2500, tds: 3500 }, { pool: { fields: ['salt'] } });

    expect(plan.steps[0].dose.amount / 16).toBeCloseTo(58.6);
    expect(plan.waterAfter.tds).toBeCloseTo(4200, -1);
  });
});

describe('chlorine', () => {
  it.each([
    ['dichlor', { cya: 50 }, {}, 'cyaAboveMax'],
    ['calHypo', { ch: 400 }, {}, 'chAboveMax'],
    ['trichlor', { ta: 80 }, {}, 'taBelowMin'],
    ['trichlor', { ph: 7.2 }, {}, 'phOutOfRange'],
    ['dichlor', { cya: 0 }, { isIndoor: true }, 'noStabilizer'],
  ])('replaces %s with liquid chlorine for %j', (productId, values, pool, reason) => {
    const [step] = buildPlan({ fc: 1, ...values }, { pool, productChoices: { raiseFc: productId } }).steps;

    expect(step).toMatchObject({
      dose: { productId: 'liquidChlorine' },
      substitution: { productId, reason },
    });
  });

  it('uses the strength of the user’s container', () => {
    const [{ dose }] = buildPlan({ fc: 1 }, { strengths: { liquidChlorine: 6.25 } }).steps;

    expect(dose).toMatchObject({ amount: 42.8, strengthPercent: 6.25 });
  });

  it('rounds an amount down to what is displayed', () => {
    const [{ dose }] = buildPlan({ fc: 1 }, { units: 'metric' }).steps;

    expect(formatProductAmount(dose, 'metric')).toBe('632 mL');
  });

  it('gives no chlorine while pH stays below 6.5', () => {
    const plan = buildPlan({ fc: 0, ph: 5, ta: null });

    expect(plan.steps).toEqual([]);
    expect(plan.advice).toContainEqual({ parameterId: 'fc', reason: 'tooAcidicForChlorine' });
  });

  it('limits a chosen amount to the ceiling when the breakpoint dose needs no confirmation', () => {
    const amounts = { breakpoint: { productId: 'liquidChlorine', amount: 200 } };

    expect(buildPlan({ cc: 0.6 }, { edits: { amounts } }).steps[0].dose.amount).toBe(107);
  });

  it('confirms a breakpoint dose above the ceiling, and does not split it', () => {
    const [step] = buildPlan({ fc: 2, cc: 1.5 }).steps;

    expect(step.waterAfter.fc).toBeCloseTo(15, 0);
    expect(requiresConfirmation(step)).toBe(true);
  });

  it('recommends dilution for the published breakpoint example of 30 ppm', () => {
    const { fc, totalChlorine } = publishedCases.find(({ kind }) => kind === 'breakpointTarget');

    expect(buildPlan({ fc, cc: totalChlorine - fc }).advice).toEqual([
      { parameterId: 'cc', reason: 'breakpointTooHigh' },
    ]);
  });

  it('offers waiting before a dechlorinator', () => {
    expect(buildPlan({ fc: 7 })).toMatchObject({ steps: [], advice: [{ reason: 'chlorineWillFall' }] });
  });

  it('gives half of the calculated thiosulfate on request', () => {
    const [{ dose }] = buildPlan({ fc: 7 }, { edits: { requestedPurposes: ['lowerFc'] } }).steps;

    expect(dose).toMatchObject({ productId: 'sodiumThiosulfate', amount: 5.2 });
  });

  it('does not lower chlorine during a contamination incident', () => {
    expect(
      buildPlan({ fc: 20 }, { hasActiveIncident: true, edits: { requestedPurposes: ['lowerFc'] } }).steps,
    ).toEqual([]);
  });

  it('adds no stabilizer during a contamination incident', () => {
    const plan = buildPlan(
      { fc: 1, cya: 15 },
      { hasActiveIncident: true, productChoices: { raiseFc: 'dichlor' } },
    );

    expect(listStepProducts(plan)).toEqual(['liquidChlorine']);
  });

  it('has no chlorine or stabilizer step in a bromine pool', () => {
    const plan = buildPlan({ fc: 0, cc: 1, cya: 0, bromine: 1 }, { pool: { sanitizer: 'bromine' } });

    expect(plan.steps).toEqual([]);
    expect(plan.advice).toContainEqual({ parameterId: 'bromine', reason: 'remainsLow' });
  });
});

describe('drain and refill', () => {
  it('uses the largest fraction, at most a third at a time, before any product', () => {
    const { steps } = buildPlan({ cya: 100, ch: 450, ph: 8 });

    expect(steps[0].dilution).toMatchObject({ parameterId: 'cya', fraction: 1 / 3, cycleCount: 3 });
    expect(steps[1].isProvisional).toBe(true);
  });

  it('says so when the fill water is above the range', () => {
    const plan = buildPlan({ ch: 500 }, { fillWater: { ch: 450, tds: null } });

    expect(plan).toMatchObject({ steps: [], advice: [{ parameterId: 'ch', reason: 'fillWaterTooHigh' }] });
  });
});

describe('waits', () => {
  it.each([
    ['pool', HOUR_MS],
    ['spa', 30 * MINUTE_MS],
  ])('separates acid and chlorine in a %s', (kind, waitMs) => {
    expect(
      buildPlan({ ph: 7.9, fc: 1, cya: 30, ch: 200 }, { pool: { kind } }).steps.map((step) => step.waitMs),
    ).toEqual([0, waitMs]);
  });

  it('keeps calcium 12 hours from bicarbonate', () => {
    expect(buildPlan({ ta: 70, ch: 150 }).steps[1].waitMs).toBe(12 * HOUR_MS);
  });

  it('asks for the retest when the slowest step of the day has mixed', () => {
    expect(buildPlan({ ph: 7.9, fc: 1, cya: 28 }).retestAtMs).toBe(NOW_MS + 4 * HOUR_MS);
  });
});
