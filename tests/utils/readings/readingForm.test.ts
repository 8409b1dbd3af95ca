import { validateYupSchema, yupToFormErrors } from 'formik';
import {
  buildReadingContent,
  getFormFields,
  getInitialReadingValues,
  toggleTotalChlorine,
} from '../../../src/utils/readings/readingForm';
import type { ReadingFormContext, ReadingFormValues } from '../../../src/utils/readings/readingForm';
import { toggleBound } from '../../../src/utils/readings/readingInput';
import { createReadingSchema } from '../../../src/utils/readings/readingSchema';
import { MINUTE_MS } from '../../../src/utils/time/localTime';
import { buildPool, buildReading, NOW, NOW_MS } from '../../support/builders';

const US: ReadingFormContext = { units: 'us', original: null };
const METRIC: ReadingFormContext = { units: 'metric', original: null };

function buildValues(overrides: Partial<ReadingFormValues>, context = US) {
  return { ...getInitialReadingValues(context, 'JM'), ...overrides };
}

function buildContent(overrides: Partial<ReadingFormValues>, context = US) {
  return buildReadingContent(buildValues(overrides, context), context, {
    at: NOW_MS,
    utcOffsetMinutes: -300,
  });
}

function getErrors(overrides: Partial<ReadingFormValues>, context = US) {
  const schema = createReadingSchema(context, () => NOW_MS);
  return validateYupSchema(buildValues(overrides, context), schema).then(() => ({}), yupToFormErrors);
}

function buildTime(aheadMs: number) {
  return { takenAt: new Date(NOW_MS + aheadMs).toISOString(), utcOffsetMinutes: 0 };
}

describe('buildReadingContent', () => {
  it.each([
    [{ fc: '0' }, { fc: 0, ph: null }],
    [{ ph: '7,4' }, { ph: 7.4 }],
    [{ tds: '1,000' }, { tds: 1000 }],
    [{ cya: '<30' }, { cya: 30, bounds: { cya: 'below' } }],
    [{ fc: '> 10' }, { fc: 10, bounds: { fc: 'above' } }],
    [{ initials: 'j.m.' }, { initials: 'JM' }],
    [{ note: ' Cloudy ' }, { note: 'Cloudy' }],
  ])('stores %j as %j', (values, expected) => {
    expect(buildContent(values)).toMatchObject(expected);
  });

  it('uses the current time and offset when no time was chosen', () => {
    expect(buildContent({ ph: '7.5' })).toMatchObject({ takenAt: NOW, utcOffsetMinutes: -300 });
  });

  it.each([
    ['3.1', '3.3', { cc: 0.2, bounds: {} }],
    ['3', '3', { cc: 0, bounds: {} }],
    ['3', '>5', { cc: 2, bounds: { cc: 'above' } }],
    ['<0.5', '1', { cc: 0.5, bounds: { fc: 'below', cc: 'above' } }],
  ])('derives combined chlorine from free %s and total %s', (fc, cc, expected) => {
    const content = buildContent({ fc, cc, isTotalChlorine: true });

    expect({ cc: content.cc, bounds: content.bounds }).toEqual(expected);
  });

  it('keeps untouched values exactly in a metric edit', () => {
    const original = buildReading({ ph: 7.7, tempF: 83, flowGpm: 61, filterPsi: 13, fc: 1.125 });

    const content = buildContent({ ph: '7.5' }, { units: 'metric', original });

    expect(content).toMatchObject({ ph: 7.5, tempF: 83, flowGpm: 61, filterPsi: 13, fc: 1.125 });
  });

  it('keeps the initials and time of the tester in an edit', () => {
    const original = buildReading({ ph: 7.7, initials: 'RK', ...buildTime(-90_500) });

    const content = buildContent({ ph: '7.5' }, { units: 'us', original });

    expect(content).toMatchObject({ initials: 'RK', takenAt: original.takenAt, utcOffsetMinutes: 0 });
  });
});

describe('createReadingSchema', () => {
  it.each([
    [{ isDrainVisible: true, note: 'Clear' }, { measurements: 'Enter at least one test result' }],
    [{ ph: '75' }, { ph: 'Enter 0 to 14' }],
    [{ ph: '7..5' }, { ph: 'Enter a number' }],
    [{ cya: '<' }, { cya: 'Enter your kit’s limit' }],
    [{ fc: '<0' }, { fc: 'Nothing is below that' }],
    [{ fc: '3', cc: '2', isTotalChlorine: true }, { cc: 'Total can’t be below free chlorine' }],
    [{ cc: '2', isTotalChlorine: true }, { cc: 'Enter free chlorine too' }],
    [{ fc: '>5', cc: '>5', isTotalChlorine: true }, { cc: 'Beyond the kit’s range, so leave total blank' }],
    [{ ph: '7', initials: '' }, { initials: 'Enter initials, 1 to 4 letters' }],
    [{ ph: '7', initials: 'J2' }, { initials: 'Enter initials, 1 to 4 letters' }],
    [{ ph: '7', initials: 'ABCDE' }, { initials: 'Enter initials, 1 to 4 letters' }],
    [{ ph: '7', note: 'x'.repeat(501) }, { note: 'Keep the note to 500 characters' }],
  ])('rejects case %#', async (values, expected) => {
    expect(await getErrors(values)).toEqual(expected);
  });

  it.each(['É', 'ØÑ', '李明'])('accepts the initials %s', async (initials) => {
    expect(await getErrors({ fc: '0', initials })).toEqual({});
  });

  it('accepts a time exactly 5 minutes ahead', async () => {
    expect(await getErrors({ ph: '7', time: buildTime(5 * MINUTE_MS) })).toEqual({});
  });

  it('rejects a time more than 5 minutes ahead', async () => {
    expect(await getErrors({ ph: '7', time: buildTime(5 * MINUTE_MS + 1) })).toHaveProperty('time');
  });

  it('accepts an edit that keeps a future time', async () => {
    const original = buildReading({ ph: 7, ...buildTime(60 * MINUTE_MS) });

    expect(await getErrors({ ph: '7.2' }, { units: 'us', original })).toEqual({});
  });

  it('states the temperature limits in the display unit', async () => {
    expect(await getErrors({ tempF: '82' }, METRIC)).toEqual({ tempF: 'Enter 0 to 50 °C' });
  });
});

describe('toggleTotalChlorine', () => {
  it('converts combined chlorine to total chlorine and back', () => {
    const total = toggleTotalChlorine(buildValues({ fc: '3', cc: '0.2' }), US);

    expect([total.cc, toggleTotalChlorine(total, US).cc]).toEqual(['3.2', '0.2']);
  });
});

describe('toggleBound', () => {
  it.each([
    ['30', 'below', '<30'],
    ['<30', 'below', '30'],
    ['<30', 'above', '>30'],
    ['', 'above', '>'],
  ] as const)('turns "%s" with %s into "%s"', (text, bound, expected) => {
    expect(toggleBound(text, bound)).toBe(expected);
  });
});

describe('getFormFields', () => {
  it('adds a hidden field that the edited reading has a value for', () => {
    const fields = getFormFields(buildPool({ fields: ['ph', 'fc'] }), buildReading({ salt: 3200 }));

    expect(fields).toEqual(['fc', 'ph', 'salt']);
  });
});
