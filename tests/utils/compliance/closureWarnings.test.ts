import { getClosureWarnings, getReadingClosureWarnings } from '../../../src/utils/compliance/closureWarnings';
import { buildPool, buildReading } from '../../support/builders';
import { buildSummaryOfReading } from '../../support/complianceBuilders';

function getCauses(values, pool = buildPool()) {
  return getClosureWarnings(pool, buildSummaryOfReading(values), 'us').map((warning) => warning.cause);
}

it.each([
  [{ fc: 0 }, 'fcLow'],
  [{ fc: 1.5, cya: 30 }, 'fcLow'],
  [{ fc: 1, bounds: { fc: 'below' } }, 'fcLow'],
  [{ fc: 10.5 }, 'fcHigh'],
  [{ fc: 10, bounds: { fc: 'above' } }, 'fcHigh'],
  [{ ph: 6.4 }, 'phLow'],
  [{ ph: 8.1 }, 'phHigh'],
  [{ tempF: 105 }, 'tempFHigh'],
  [{ fc: 2, cya: 91 }, 'cyaRatio'],
  [{ fc: 2, cya: 90, bounds: { cya: 'above' } }, 'cyaRatio'],
  [{ flowGpm: 0 }, 'noFlow'],
])('warns about %j', (values, cause) => {
  expect(getCauses(values)).toEqual([cause]);
});

it.each([{ fc: 1 }, { fc: 10 }, { ph: 6.5 }, { ph: 8 }, { tempF: 104 }, { fc: 2, cya: 90 }])(
  'does not warn about %j, which is on the limit',
  (values) => {
    expect(getCauses(values)).toEqual([]);
  },
);

it('requires 3 ppm in a spa', () => {
  expect(getCauses({ fc: 2.5 }, buildPool({ kind: 'spa' }))).toEqual(['fcLow']);
});

it('applies bromine limits, and no chlorine limits, to a bromine pool', () => {
  expect(getCauses({ fc: 0, bromine: 2 }, buildPool({ sanitizer: 'bromine' }))).toEqual(['bromineLow']);
});

it('does not check a limit that the owner cleared', () => {
  const pool = buildPool({ closureLimits: { ...buildPool().closureLimits, phMax: null } });

  expect(getCauses({ ph: 8.4 }, pool)).toEqual([]);
});

it('warns when the main drain is not visible', () => {
  const pool = buildPool({ fields: ['fc', 'ph', 'isDrainVisible'] });

  expect(getCauses({ fc: 3, isDrainVisible: false }, pool)).toEqual(['drainHidden']);
});

it('gives the reason in the units of the property', () => {
  const [warning] = getClosureWarnings(buildPool(), buildSummaryOfReading({ tempF: 105.8 }), 'metric');

  expect(warning.reason).toBe('Temperature is 41 °C, above the maximum of 40 °C.');
});

it('keeps the warning on a reading while the latest value is still beyond the limit', () => {
  const warnings = getReadingClosureWarnings(
    buildReading({ fc: 0 }),
    buildPool(),
    buildSummaryOfReading({ fc: 0.5 }),
    'us',
  );

  expect(warnings).toHaveLength(1);
});

it('clears the warning on a reading once a later value is within the limit', () => {
  const warnings = getReadingClosureWarnings(
    buildReading({ fc: 0 }),
    buildPool(),
    buildSummaryOfReading({ fc: 3 }),
    'us',
  );

  expect(warnings).toEqual([]);
});
