import { type AnyObjectSchema, object, ValidationError } from 'yup';
import type { ClosureLimits, ParameterId, Sanitizer, UnitSystem } from '../records/types';
import { parseNumber } from '../units/numbers';
import { convertToDisplayValue, getUnitLabel } from '../units/parameterUnits';
import { type ParsedInput, parseParameterInput } from '../units/parseInput';

export type LimitId = keyof ClosureLimits;
export type LimitTexts = Record<LimitId, string>;

/** The parameter whose unit and physical limits apply. The ratio has none. */
const LIMIT_PARAMETERS: Record<LimitId, ParameterId | null> = {
  fcMin: 'fc',
  fcMinWithCya: 'fc',
  fcMax: 'fc',
  bromineMin: 'bromine',
  bromineMax: 'bromine',
  phMin: 'ph',
  phMax: 'ph',
  cyaToFcRatioMax: null,
  tempFMax: 'tempF',
};

const LIMIT_IDS = Object.keys(LIMIT_PARAMETERS) as LimitId[];
const MAX_RATIO = 1000;

const MINIMUM_MAXIMUM_PAIRS: [LimitId, LimitId][] = [
  ['fcMin', 'fcMax'],
  ['fcMinWithCya', 'fcMax'],
  ['bromineMin', 'bromineMax'],
  ['phMin', 'phMax'],
];

interface LimitSection {
  title: string;
  rows: { id: LimitId; label: string }[][];
}

const SANITIZER_SECTIONS: Record<Sanitizer, LimitSection> = {
  chlorine: {
    title: 'Free chlorine',
    rows: [
      [
        { id: 'fcMin', label: 'Minimum' },
        { id: 'fcMax', label: 'Maximum' },
      ],
      [
        { id: 'fcMinWithCya', label: 'Minimum with CYA' },
        { id: 'cyaToFcRatioMax', label: 'Maximum CYA' },
      ],
    ],
  },
  bromine: {
    title: 'Bromine',
    rows: [
      [
        { id: 'bromineMin', label: 'Minimum' },
        { id: 'bromineMax', label: 'Maximum' },
      ],
    ],
  },
};

export function getLimitSections(sanitizer: Sanitizer): LimitSection[] {
  return [
    SANITIZER_SECTIONS[sanitizer],
    {
      title: 'pH',
      rows: [
        [
          { id: 'phMin', label: 'Minimum' },
          { id: 'phMax', label: 'Maximum' },
        ],
      ],
    },
    { title: 'Temperature', rows: [[{ id: 'tempFMax', label: 'Maximum' }]] },
  ];
}

export function formatLimitTexts(limits: ClosureLimits, units: UnitSystem): LimitTexts {
  const entries = LIMIT_IDS.map((id) => {
    const value = limits[id];
    const parameterId = LIMIT_PARAMETERS[id];
    if (value === null) {
      return [id, ''];
    }
    return [id, String(parameterId ? convertToDisplayValue(parameterId, value, units) : value)];
  });
  return Object.fromEntries(entries) as LimitTexts;
}

function parseRatio(text: string): ParsedInput {
  const parsed = parseNumber(text, { hasThousands: false });
  if (parsed.kind === 'blank') {
    return { value: null, error: null };
  }
  const isValid = parsed.kind === 'number' && parsed.value >= 1 && parsed.value <= MAX_RATIO;
  return isValid ? { value: parsed.value, error: null } : { value: null, error: `Enter 1 to ${MAX_RATIO}` };
}

export function parseLimitTexts(
  texts: LimitTexts,
  units: UnitSystem,
): { limits: ClosureLimits; errors: Partial<LimitTexts> } {
  const limits = {} as ClosureLimits;
  const errors: Partial<LimitTexts> = {};
  for (const id of LIMIT_IDS) {
    const parameterId = LIMIT_PARAMETERS[id];
    const { value, error } = parameterId
      ? parseParameterInput(parameterId, texts[id], units)
      : parseRatio(texts[id]);
    limits[id] = value;
    if (error) {
      errors[id] = error;
    }
  }
  for (const [minId, maxId] of MINIMUM_MAXIMUM_PAIRS) {
    if ((limits[minId] ?? -Infinity) > (limits[maxId] ?? Infinity)) {
      errors[minId] = 'Must not be above the maximum';
    }
  }
  return { limits, errors };
}

export function getLimitUnit(id: LimitId, units: UnitSystem): string {
  const parameterId = LIMIT_PARAMETERS[id];
  return parameterId ? getUnitLabel(parameterId, units) : '× FC';
}

export function createLimitsSchema(units: UnitSystem): AnyObjectSchema {
  return object().test('limits', (values) => {
    // Formik replaces an empty string with undefined before it validates.
    const typedValues: Partial<LimitTexts> = values;
    const texts = Object.fromEntries(LIMIT_IDS.map((id) => [id, typedValues[id] ?? ''])) as LimitTexts;
    const errors = Object.entries(parseLimitTexts(texts, units).errors);
    return (
      errors.length === 0 ||
      new ValidationError(errors.map(([id, message]) => new ValidationError(message, undefined, id)))
    );
  });
}
