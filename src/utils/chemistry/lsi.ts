import { formatNumber, roundTo } from '../units/numbers';
import { convertToCelsius, getTotalDissolvedSolids, hasMeasuredTds, type Water } from './water';

export type LsiBand = 'corrosive' | 'balanced' | 'scaleForming';

const REQUIRED_INPUTS = ['ph', 'tempF', 'ta', 'ch'] as const;
export const BALANCED_LSI_LIMIT = 0.3;
const LSI_DECIMALS = 2;

export const LSI_BAND_LABELS: Record<LsiBand, string> = {
  corrosive: 'Corrosive',
  balanced: 'Balanced',
  scaleForming: 'Scale-forming',
};

export interface LsiResult {
  /** Not rounded. Absent when there is no LSI. */
  value?: number;
  /** `corrosive` without a `value` when `tooLowInput` is set. Otherwise null without a `value`. */
  band: LsiBand | null;
  missingInputs: (typeof REQUIRED_INPUTS)[number][];
  /** The input whose logarithm is undefined: corrected alkalinity <= 0, or calcium = 0. */
  tooLowInput: 'ta' | 'ch' | null;
  /** Inputs of `value` that were not measured: TDS counts as 1000 ppm plus salt, and CYA as 0. */
  assumedInputs: ('tds' | 'cya')[];
}

/** Returns the Langelier Saturation Index, or the reason that there is none. */
export function calculateLsi(water: Water): LsiResult {
  const { ph, tempF, ta, ch, cya } = water;
  const missingInputs = REQUIRED_INPUTS.filter((input) => water[input] == null);
  const carbonateAlkalinity = ta == null ? null : ta - (cya ?? 0) / 3;
  if (carbonateAlkalinity !== null && carbonateAlkalinity <= 0) {
    return { band: 'corrosive', missingInputs, tooLowInput: 'ta', assumedInputs: [] };
  }
  if (ch != null && ch <= 0) {
    return { band: 'corrosive', missingInputs, tooLowInput: 'ch', assumedInputs: [] };
  }
  if (ph == null || tempF == null || ch == null || carbonateAlkalinity === null) {
    return { band: null, missingInputs, tooLowInput: null, assumedInputs: [] };
  }
  const solidsFactor = (Math.log10(getTotalDissolvedSolids(water)) - 1) / 10;
  const temperatureFactor = -13.12 * Math.log10(convertToCelsius(tempF) + 273) + 34.55;
  const calciumFactor = Math.log10(ch) - 0.4;
  const alkalinityFactor = Math.log10(carbonateAlkalinity);
  const value = ph - (9.3 + solidsFactor + temperatureFactor - calciumFactor - alkalinityFactor);
  const assumedInputs = listAssumedInputs(water);
  return { value, band: getLsiBand(value), missingInputs, tooLowInput: null, assumedInputs };
}

function listAssumedInputs(water: Water): LsiResult['assumedInputs'] {
  return (['tds', 'cya'] as const).filter((input) =>
    input === 'tds' ? !hasMeasuredTds(water) : water.cya == null,
  );
}

/** Classifies the displayed value, so the band never contradicts the number beside it. */
export function getLsiBand(value: number): LsiBand {
  const displayValue = roundTo(value, LSI_DECIMALS);
  if (displayValue < -BALANCED_LSI_LIMIT) {
    return 'corrosive';
  }
  return displayValue > BALANCED_LSI_LIMIT ? 'scaleForming' : 'balanced';
}

/** Returns "+0.04", "−0.31" or "0.00". */
export function formatLsi(value: number): string {
  const text = formatNumber(value, { minDecimals: LSI_DECIMALS, maxDecimals: LSI_DECIMALS });
  return roundTo(value, LSI_DECIMALS) > 0 ? `+${text}` : text;
}
