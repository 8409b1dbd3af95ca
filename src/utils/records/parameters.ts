import type { CheckId, FieldId, ParameterId, ParameterValues } from './types';

export type Quantity = 'concentration' | 'temperature' | 'flow' | 'pressure' | 'potential' | 'unitless';
export type ParameterGroup = 'everyTest' | 'balance' | 'equipment';

export interface Parameter {
  id: ParameterId;
  label: string;
  /** For chips and summary columns. */
  shortLabel: string;
  /** For narrow table columns. Null when the unit serves as the heading. */
  abbreviation: string | null;
  quantity: Quantity;
  /** Decimal places that are always displayed. */
  precision: number;
  /** Physical limits in the stored unit. */
  min: number;
  max: number;
  group: ParameterGroup;
}

const PPM = { quantity: 'concentration', min: 0, max: 100_000 } as const;

// prettier-ignore
export const PARAMETERS: Record<ParameterId, Parameter> = {
  fc: { id: 'fc', label: 'Free chlorine', shortLabel: 'Chlorine', abbreviation: 'FC', ...PPM, precision: 1, group: 'everyTest' },
  bromine: { id: 'bromine', label: 'Bromine', shortLabel: 'Bromine', abbreviation: 'Br', ...PPM, precision: 1, group: 'everyTest' },
  ph: { id: 'ph', label: 'pH', shortLabel: 'pH', abbreviation: 'pH', quantity: 'unitless', min: 0, max: 14, precision: 1, group: 'everyTest' },
  cc: { id: 'cc', label: 'Combined chlorine', shortLabel: 'Combined', abbreviation: 'CC', ...PPM, precision: 1, group: 'everyTest' },
  tempF: { id: 'tempF', label: 'Temperature', shortLabel: 'Temp', abbreviation: null, quantity: 'temperature', min: 32, max: 122, precision: 0, group: 'everyTest' },
  orp: { id: 'orp', label: 'ORP', shortLabel: 'ORP', abbreviation: 'ORP', quantity: 'potential', min: 0, max: 2000, precision: 0, group: 'everyTest' },
  ta: { id: 'ta', label: 'Alkalinity', shortLabel: 'Alkalinity', abbreviation: 'TA', ...PPM, precision: 0, group: 'balance' },
  ch: { id: 'ch', label: 'Calcium', shortLabel: 'Calcium', abbreviation: 'CH', ...PPM, precision: 0, group: 'balance' },
  cya: { id: 'cya', label: 'Stabilizer', shortLabel: 'Stabilizer', abbreviation: 'CYA', ...PPM, precision: 0, group: 'balance' },
  tds: { id: 'tds', label: 'TDS', shortLabel: 'TDS', abbreviation: 'TDS', ...PPM, precision: 0, group: 'balance' },
  salt: { id: 'salt', label: 'Salt', shortLabel: 'Salt', abbreviation: 'Salt', ...PPM, precision: 0, group: 'balance' },
  borate: { id: 'borate', label: 'Borate', shortLabel: 'Borate', abbreviation: 'Borate', ...PPM, precision: 0, group: 'balance' },
  flowGpm: { id: 'flowGpm', label: 'Flow', shortLabel: 'Flow', abbreviation: null, quantity: 'flow', min: 0, max: 100_000, precision: 0, group: 'equipment' },
  filterPsi: { id: 'filterPsi', label: 'Filter pressure', shortLabel: 'Pressure', abbreviation: null, quantity: 'pressure', min: 0, max: 200, precision: 0, group: 'equipment' },
  batherCount: { id: 'batherCount', label: 'Bathers', shortLabel: 'Bathers', abbreviation: 'Bathers', quantity: 'unitless', min: 0, max: 100_000, precision: 0, group: 'equipment' },
};

/** In display order. */
export const PARAMETER_IDS = Object.keys(PARAMETERS) as ParameterId[];

export const CHECK_LABELS: Record<CheckId, string> = {
  isDrainVisible: 'Main drain visible',
  isBackwashed: 'Filter backwashed',
};

export const CHECK_IDS = Object.keys(CHECK_LABELS) as CheckId[];

export const EMPTY_PARAMETER_VALUES = Object.fromEntries(
  PARAMETER_IDS.map((parameterId) => [parameterId, null]),
) as ParameterValues;

export function isParameterId(fieldId: FieldId): fieldId is ParameterId {
  return fieldId in PARAMETERS;
}

/** Returns the label for use inside a sentence: "free chlorine", but "pH" and "TDS". */
export function getInlineLabel(parameterId: ParameterId): string {
  const { label } = PARAMETERS[parameterId];
  return /^[A-Z][a-z]/.test(label) ? label.toLowerCase() : label;
}
