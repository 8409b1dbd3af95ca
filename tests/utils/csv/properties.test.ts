import fc from 'fast-check';
import { formatReadingsCsv } from '../../../src/utils/csv/formatReadingsCsv';
import { parseReadingsCsv } from '../../../src/utils/csv/parseReadingsCsv';
import { createReadingContent, planImport } from '../../../src/utils/csv/planImport';
import { PARAMETER_IDS, PARAMETERS } from '../../../src/utils/records/parameters';
import type { ParameterId, ParameterValues, Reading, ReadingContent } from '../../../src/utils/records/types';
import { runTask } from '../../../src/utils/task';
import { buildReading, NOW_MS, POOL_ID } from '../../support/builders';
import { readCsvFixture } from './parseHelpers';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };

function createValueArbitrary(parameterId: ParameterId) {
  const { min, max } = PARAMETERS[parameterId];
  const scales = parameterId === 'batherCount' ? [1] : [1, 10, 1000, 1_000_000];
  return fc
    .constantFrom(...scales)
    .chain((scale) => fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale));
}

function joinTokens(tokens: string[], maxLength: number) {
  return fc.array(fc.constantFrom(...tokens), { maxLength, size: 'max' }).map((parts) => parts.join(''));
}

const valuesArbitrary = fc.record(
  Object.fromEntries(PARAMETER_IDS.map((id) => [id, fc.option(createValueArbitrary(id), { freq: 2 })])),
) as fc.Arbitrary<ParameterValues>;

const contentArbitrary: fc.Arbitrary<ReadingContent> = fc
  .record({
    values: valuesArbitrary.filter((values) => PARAMETER_IDS.some((id) => values[id] !== null)),
    bounds: fc.dictionary(fc.constantFrom(...PARAMETER_IDS), fc.constantFrom('below', 'above')),
    takenAt: fc
      .integer({ min: 1e9, max: NOW_MS / 1000 })
      .map((seconds) => new Date(seconds * 1000).toISOString()),
    utcOffsetMinutes: fc.integer({ min: -48, max: 56 }).map((quarterHours) => quarterHours * 15),
    initials: fc.constantFrom('J', 'NA', 'TRUE', 'ÅÉ', '李'),
    isDrainVisible: fc.option(fc.boolean()),
    isBackwashed: fc.option(fc.boolean()),
    note: joinTokens([...'=+-@\'",; \t\naé😀', ', "', 'Date'], 12).map((note) => note.trim()),
  })
  .map(({ values, bounds, ...content }) => ({
    ...values,
    ...content,
    bounds: Object.fromEntries(Object.entries(bounds).filter(([id]) => values[id as ParameterId] !== null)),
  }));

describe.each(['us', 'metric'] as const)('an export in %s units', (units) => {
  const contentsArbitrary = fc.array(contentArbitrary, { minLength: 1, maxLength: 4 });

  function reimport(exported: Reading[], existing: Reading[]) {
    const entries = exported.map((reading) => ({ poolName: 'Main, "deep"', reading, additions: [] }));
    const text = runTask(formatReadingsCsv(entries, units));
    const { rows, errors } = parseReadingsCsv(text, { units: units === 'us' ? 'metric' : 'us' });
    expect(errors).toEqual([]);
    const target = { poolId: POOL_ID, readings: existing, nowMs: NOW_MS, getUtcOffsetMinutes: () => 600 };
    return runTask(planImport(rows, target)).newReadings.map((planned) => createReadingContent(planned, 'X'));
  }

  it('gives back the same readings', () => {
    fc.assert(
      fc.property(contentsArbitrary, (contents) => {
        expect(reimport(contents.map(buildReading), [])).toEqual(contents);
      }),
      RUN_OPTIONS,
    );
  });

  it('adds nothing to its source pool', () => {
    fc.assert(
      fc.property(contentsArbitrary, (contents) => {
        const readings = contents.map(buildReading);
        expect(reimport(readings, readings)).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('arbitrary text', () => {
  // prettier-ignore
  const tokens = [...',,,;\t\n\n\r"/-.:< 0179e°\0\uFEFF', 'Date', 'pH', 'Temp', 'TC', '2025-07-07', '3/4/25', '7.5', '38', 'PM', '1e999', '__proto__'];
  const fixture = readCsvFixture('hotel-log.csv');
  const editedFixture = fc
    .tuple(fc.nat(fixture.length), fc.nat(5), joinTokens(tokens, 4))
    .map(([index, length, insertion]) => fixture.slice(0, index) + insertion + fixture.slice(index + length));
  const randomRows = joinTokens(tokens, 60).map((body) => `Date,pH,Temp\n2025-07-07,${body}`);

  it('gives valid rows or an error, and never throws', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      joinTokens(tokens, 60),
      editedFixture,
      randomRows,
    );
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { rows, errors } = parseReadingsCsv(text, { units: 'us' });

        expect(rows.length + errors.length).toBeGreaterThan(0);
        for (const row of rows) {
          expect(new Date(`${row.localTime}Z`).toISOString()).toContain(row.localTime);
          const isValid = (id: ParameterId) =>
            row[id] === null || (row[id] >= PARAMETERS[id].min && row[id] <= PARAMETERS[id].max);
          expect(PARAMETER_IDS.every(isValid)).toBe(true);
        }
      }),
      { ...RUN_OPTIONS, numRuns: 3000 },
    );
  });
});
