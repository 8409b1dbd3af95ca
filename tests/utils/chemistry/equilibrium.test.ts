import { calculateAirPh, calculatePhDose, predictAddition } from '../../../src/utils/chemistry/equilibrium';

const WATER = { ph: 7.5, ta: 100, cya: 30, ch: 300, tds: 1000, tempF: 82 };
const ACID = { productId: 'muriaticAcid', volumeGallons: 10_000 };

it('gives pH 7.011 and TA 87.5 after 32 fl oz of acid', () => {
  const { ph, ta } = predictAddition({ ...ACID, water: WATER, amount: 32 });

  expect(ph).toBeCloseTo(7.011, 3);
  expect(ta).toBe(87.5);
});

it('takes 10.36 fl oz of acid from pH 7.8 to 7.5', () => {
  expect(calculatePhDose({ ...ACID, water: { ...WATER, ph: 7.8 }, targetPh: 7.5 }).amount).toBeCloseTo(
    10.36,
    2,
  );
});

it('takes twice the acid with 50 ppm of borate', () => {
  const water = { ...WATER, ph: 7.8, borate: 50 };

  expect(calculatePhDose({ ...ACID, water, targetPh: 7.5 }).amount).toBeCloseTo(21.7, 1);
});

it('takes more acid with stabilizer than without', () => {
  const [withCya, withoutCya] = [70, 0].map(
    (cya) =>
      calculatePhDose({ ...ACID, volumeGallons: 12_000, water: { ph: 7.8, ta: 70, cya }, targetPh: 7.5 })
        .amount,
  );

  expect(withCya).toBeGreaterThan(withoutCya * 1.5);
});

it('reaches pH 8.359 in equilibrium with air', () => {
  expect(calculateAirPh(WATER)).toBeCloseTo(8.359, 3);
});

it('uses the same defaults for null and for missing values', () => {
  const [missing, nulls, explicit] = [
    {},
    { cya: null, ch: null, tds: null, tempF: null, borate: null, salt: null },
    { cya: 0, ch: 250, tds: 1000, tempF: 82 },
  ].map((values) => calculatePhDose({ ...ACID, water: { ph: 7.9, ta: 100, ...values }, targetPh: 7.5 }));

  expect([missing, nulls]).toEqual([explicit, explicit]);
});

it.each([
  [{ ta: 100 }, 'missingPh'],
  [{ ph: 7.9, ta: null }, 'missingAlkalinity'],
  [{ ph: 7.9, ta: 20, cya: 90 }, 'contradictoryReadings'],
  [{ ph: 7.2, ta: 100 }, 'unreachable'],
])('gives no dose for %j', (water, failure) => {
  expect(calculatePhDose({ ...ACID, water, targetPh: 7.5 })).toEqual({ failure });
});

it('leaves pH unchanged for a hypochlorite, and unmeasured values unknown', () => {
  const water = predictAddition({
    water: { ph: 7.5, fc: 1, ch: null },
    volumeGallons: 10_000,
    productId: 'calHypo',
    amount: 4,
  });

  expect(water).toEqual({ ph: 7.5, fc: 3, ch: null });
});

it('has no pH after acid when alkalinity is unknown', () => {
  expect(predictAddition({ ...ACID, water: { ph: 7.9 }, amount: 10 }).ph).toBeNull();
});
