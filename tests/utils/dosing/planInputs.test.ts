import { calculateChlorineToLevel } from '../../../src/utils/dosing/chlorineToLevel';
import { createPlan } from '../../../src/utils/dosing/plan/createPlan';
import { describeStepTitle } from '../../../src/utils/dosing/plan/describeStep';
import { NO_EDITS, reducePlanEdits } from '../../../src/utils/dosing/plan/edits';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time/localTime';
import { NOW_MS } from '../../support/builders';
import {
  buildPlan,
  buildPlanContext,
  buildProductAddition,
  formatMinutesFromNow,
  listStepProducts,
} from '../../support/dosingBuilders';

const MINUTES_PER_DAY = 24 * 60;

describe('earlier additions', () => {
  it('makes chlorine wait for logged acid', () => {
    const { steps } = buildPlan(
      { ph: 7.9, fc: 1 },
      { additions: [buildProductAddition('muriaticAcid', 13)] },
    );

    expect(steps).toMatchObject([{ id: 'raiseFc', runningWait: { endsAtMs: NOW_MS + HOUR_MS } }]);
  });

  it('counts a wait from before the reading', () => {
    const [step] = buildPlan({ fc: 1 }, { additions: [buildProductAddition('muriaticAcid', 13, -45)] }).steps;

    expect(step.waitMs).toBe(HOUR_MS / 4);
  });

  it('tops up only what a partial chlorine dose left', () => {
    const [{ dose }] = buildPlan(
      { fc: 0 },
      { additions: [buildProductAddition('liquidChlorine', 10.7)] },
    ).steps;

    expect(dose.amount).toBeCloseTo(21.4);
  });

  it('counts an addition at its own strength', () => {
    const additions = [buildProductAddition('liquidChlorine', 21.4, 0, { strengthPercent: 6.25 })];

    expect(buildPlan({ fc: 0 }, { additions }).start.water.fc).toBeCloseTo(1);
  });

  it('counts an addition only in the values that were measured before it', () => {
    const earlierReading = { ta: 110, takenAt: formatMinutesFromNow(-2 * MINUTES_PER_DAY) };
    const additions = [buildProductAddition('muriaticAcid', 25.6, -MINUTES_PER_DAY)];

    expect(buildPlan({ ta: null }, { earlierReading, additions }).start.water).toMatchObject({
      ph: 7.5,
      ta: 100,
    });
  });

  it('asks for a retest in place of the second part of a split dose', () => {
    const plan = buildPlan({ ch: 100 }, { additions: [buildProductAddition('calciumChloride77', 160)] });

    expect(plan).toMatchObject({ steps: [], advice: [{ parameterId: 'ch', reason: 'awaitsRetest' }] });
  });

  it('does not repeat stabilizer that had not dissolved at the time of the test', () => {
    const plan = buildPlan(
      { cya: 20 },
      { additions: [buildProductAddition('cyanuricAcid', 26, -MINUTES_PER_DAY)] },
    );

    expect(plan).toMatchObject({
      steps: [],
      advice: [{ reason: 'awaitsRetest', wait: { endsAtMs: NOW_MS + DAY_MS } }],
    });
  });

  it('does not let the 12 hours between acid doses delay chlorine', () => {
    const plan = buildPlan({ ph: 8, fc: 1 }, { additions: [buildProductAddition('muriaticAcid', 32, -300)] });

    expect(plan.steps).toMatchObject([{ id: 'raiseFc', waitMs: 0 }]);
    expect(plan.advice[0].wait.endsAtMs).toBe(NOW_MS + 7 * HOUR_MS);
  });

  it.each([
    ['muriaticAcid', 20, 40],
    ['cyanuricAcid', 39, 10],
  ])('aerates, and gives no soda ash, when logged %s has lowered pH', (productId, amount, cya) => {
    const plan = buildPlan({ ta: 90, cya }, { additions: [buildProductAddition(productId, amount)] });

    expect(listStepProducts(plan)).toEqual(['aeration']);
  });

  it('sizes acid for pH alone while the bicarbonate awaits a retest', () => {
    const additions = [buildProductAddition('sodiumBicarbonate', 20, -60)];

    expect(buildPlan({ ph: 8, ta: 50 }, { additions }).waterAfter.ph).toBeCloseTo(7.5, 1);
  });

  it('gives no acid from a pH that was measured after a logged shock', () => {
    const earlierReading = { fc: 3, takenAt: formatMinutesFromNow(-180) };
    const additions = [buildProductAddition('liquidChlorine', 128, -120)];

    const plan = buildPlan({ fc: null, ph: 8.2 }, { earlierReading, additions });

    expect(plan.advice).toContainEqual({ parameterId: 'ph', reason: 'unreliablePh' });
  });

  it('asks for a retest of a pH that cannot be predicted after dichlor', () => {
    const plan = buildPlan({ fc: 1, ta: null }, { additions: [buildProductAddition('dichlor', 4.8)] });

    expect(plan.advice).toEqual([{ parameterId: 'ph', reason: 'changedByAddition' }]);
  });

  it('neither repeats nor neutralizes a logged breakpoint dose', () => {
    const plan = buildPlan({ fc: 2, cc: 0.8 }, { additions: [buildProductAddition('liquidChlorine', 64.2)] });

    expect(plan.steps).toEqual([]);
    expect(plan.advice.map(({ reason }) => reason)).toEqual(['holdBreakpoint', 'chlorineWasRaised']);
    expect(plan.retestAtMs).toBe(NOW_MS + 8 * HOUR_MS);
  });
});

describe('values from earlier readings', () => {
  it('uses an earlier alkalinity for the acid dose, but does not correct it', () => {
    const earlierReading = { ta: 60, takenAt: formatMinutesFromNow(-3 * MINUTES_PER_DAY) };

    const plan = buildPlan({ ph: 8, ta: null }, { earlierReading });

    expect(listStepProducts(plan)).toEqual(['muriaticAcid']);
    expect(plan.advice).toEqual([{ parameterId: 'ta', reason: 'notMeasuredToday' }]);
  });

  it('doses no acid from the pH of another day', () => {
    const earlierReading = { ph: 7.8, takenAt: formatMinutesFromNow(-3 * MINUTES_PER_DAY) };

    expect(buildPlan({ ph: null, ta: 150 }, { earlierReading }).advice).toEqual([
      { parameterId: 'ta', reason: 'missingPh' },
    ]);
  });

  it('ignores a value that is over 90 days old', () => {
    const earlierReading = { ta: 100, takenAt: formatMinutesFromNow(-91 * MINUTES_PER_DAY) };

    expect(buildPlan({ ph: 8, ta: null }, { earlierReading }).advice[0].reason).toBe('missingAlkalinity');
  });
});

describe('test-kit bounds', () => {
  it('gives the dose from the bound as a minimum, with a retest', () => {
    const context = buildPlanContext({ cya: 30, bounds: { cya: 'below' } });

    const [step] = createPlan(context).steps;

    expect(step).toMatchObject({ dose: { amount: 13 }, requiresRetest: true });
    expect(describeStepTitle(step, context)).toBe('Raise stabilizer from <30');
  });

  it('gives no dose when the bound leaves the status open', () => {
    expect(buildPlan({ cya: 50, bounds: { cya: 'below' } })).toMatchObject({
      steps: [],
      advice: [{ reason: 'inexactValue' }],
    });
  });

  it('gives no acid when alkalinity is only known to be below a value', () => {
    expect(listStepProducts(buildPlan({ ph: 8, ta: 40, bounds: { ta: 'below' } }))).toEqual([
      'sodiumBicarbonate',
    ]);
  });

  it('sizes acid for no stabilizer when stabilizer is below the kit’s range', () => {
    const [bounded, zero] = [{ cya: 30, bounds: { cya: 'below' } }, { cya: 0 }].map(
      (values) => buildPlan({ ph: 8, ...values }).steps[0].dose.amount,
    );

    expect(bounded).toBe(zero);
  });
});

describe('edits', () => {
  const buildEditedPlan = (values, ...actions) =>
    buildPlan(values, { edits: actions.reduce(reducePlanEdits, NO_EDITS) });
  const addChlorine = { type: 'stepAdded', chosenAmount: { productId: 'liquidChlorine', amount: 10.7 } };

  it('recalculates later steps for a chosen amount', () => {
    const chosenAmount = { productId: 'muriaticAcid', amount: 12.8 };

    const { steps } = buildEditedPlan(
      { ph: 7.8, ta: 70 },
      { type: 'amountChosen', stepId: 'lowerPh', chosenAmount },
    );

    expect(steps[1].waterBefore.ta).toBe(65);
  });

  it('limits a chosen amount to the safe pH', () => {
    const chosenAmount = { productId: 'muriaticAcid', amount: 500 };

    expect(
      buildEditedPlan({ ph: 7.9 }, { type: 'amountChosen', stepId: 'lowerPh', chosenAmount }).waterAfter.ph,
    ).toBeCloseTo(7.2, 2);
  });

  it('ignores an amount that was chosen for another product', () => {
    const chosenAmount = { productId: 'calHypo', amount: 4 };

    expect(
      buildEditedPlan({ fc: 1 }, { type: 'amountChosen', stepId: 'raiseFc', chosenAmount }).steps[0].dose
        .amount,
    ).toBe(21.4);
  });

  it('counts an added step in the suggested ones', () => {
    expect(buildEditedPlan({ fc: 0 }, addChlorine).steps.map(({ dose }) => dose.amount)).toEqual([
      10.7, 21.4,
    ]);
  });

  it('drops an added step once it is logged', () => {
    expect(buildEditedPlan({}, addChlorine, { type: 'stepLogged', stepId: 'custom-0' }).steps).toEqual([]);
  });

  it('says what a removed step leaves out of target', () => {
    const plan = buildEditedPlan({ ph: 8 }, { type: 'stepRemoved', stepId: 'lowerPh' });

    expect(plan).toMatchObject({ steps: [], advice: [{ parameterId: 'ph', reason: 'remainsHigh' }] });
  });
});

describe('calculateChlorineToLevel', () => {
  it('gives one unstabilized dose that reaches the level', () => {
    const context = buildPlanContext({ fc: 2 }, { productChoices: { raiseFc: 'dichlor' } });

    const { dose, ceilingMultiple } = calculateChlorineToLevel(context, 20);

    expect([dose.productId, dose.amount / 128, ceilingMultiple]).toEqual(['liquidChlorine', 1.51, 1.8]);
  });

  it('reports the wait after acid', () => {
    const context = buildPlanContext({ fc: 0 }, { additions: [buildProductAddition('muriaticAcid', 13)] });

    expect(calculateChlorineToLevel(context, 2).wait.endsAtMs).toBe(NOW_MS + HOUR_MS);
  });

  it.each([
    { fc: null },
    { fc: 0.5, bounds: { fc: 'below' } },
    { fc: 3, takenAt: formatMinutesFromNow(-2 * MINUTES_PER_DAY) },
  ])('starts from 0 for %j', (values) => {
    expect(calculateChlorineToLevel(buildPlanContext(values), 2)).toMatchObject({
      currentPpm: 0,
      isStartAssumed: true,
    });
  });

  it.each([0, null])('gives no second dose after one was logged, with a measured %s', (fc) => {
    const context = buildPlanContext({ fc }, { additions: [buildProductAddition('liquidChlorine', 21.4)] });

    expect(calculateChlorineToLevel(context, 2).dose).toBeNull();
  });
});
