import { validateYupSchema, yupToFormErrors } from 'formik';
import {
  createTargetsSchema,
  getTargetChanges,
  getTargetsFormValues,
} from '../../../src/utils/pools/targetsForm';
import { getDefaultTargets } from '../../../src/utils/targets/poolDefaults';
import { buildPool } from '../../support/builders';

const CONTEXT = { units: 'metric' as const, ranges: getDefaultTargets(buildPool()) };
const VALUES = getTargetsFormValues(CONTEXT);

describe('getTargetChanges', () => {
  it('finds no change in untouched metric values', () => {
    expect(getTargetChanges(VALUES, CONTEXT)).toEqual({});
  });

  it('converts only the edited limit', () => {
    const values = { ...VALUES, tempF: { ...VALUES.tempF, max: '29' } };

    expect(getTargetChanges(values, CONTEXT)).toEqual({ tempF: { min: 78, ideal: 82, max: 84.2 } });
  });

  it('uses the midpoint for a blank ideal', () => {
    const values = { ...VALUES, fc: { min: '1', ideal: '', max: '4' } };

    expect(getTargetChanges(values, CONTEXT)).toEqual({ fc: { min: 1, ideal: 2.5, max: 4 } });
  });

  it('returns null for a cleared target', () => {
    const values = { ...VALUES, fc: { min: '', ideal: '', max: '' } };

    expect(getTargetChanges(values, CONTEXT)).toEqual({ fc: null });
  });
});

describe('createTargetsSchema', () => {
  it.each([
    [{ min: '7.8', ideal: '', max: '7.2' }, { max: 'The maximum can’t be below the minimum' }],
    [
      { min: '7.2', ideal: '8', max: '7.6' },
      { ideal: 'The ideal must be between the minimum and the maximum' },
    ],
    [{ min: '', ideal: '7.4', max: '7.6' }, { min: 'Enter a minimum and a maximum, or clear all three' }],
    [{ min: '7.2', ideal: '7.4', max: '76' }, { max: 'Enter 0 to 14' }],
  ])('rejects the pH range %j', async (ph, expected) => {
    const errors = await validateYupSchema({ ...VALUES, ph }, createTargetsSchema(CONTEXT)).catch(
      yupToFormErrors,
    );

    expect(errors).toEqual({ ph: expected });
  });
});
