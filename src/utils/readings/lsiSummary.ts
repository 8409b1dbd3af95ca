import { calculateLsi, formatLsi, LSI_BAND_LABELS, type LsiBand, type LsiResult } from '../chemistry/lsi';
import { getTotalDissolvedSolids, type Water } from '../chemistry/water';
import { getInlineLabel, PARAMETERS } from '../records/parameters';
import type { Bounds, ParameterId } from '../records/types';
import { capitalize, formatList } from '../text';
import { formatNumber } from '../units/numbers';

export type LsiInput = Water & { bounds: Bounds };

export interface LsiSummary {
  band: LsiBand | null;
  /** From −1 to 1. Null when the band is unknown. */
  pointerValue: number | null;
  /** "+0.04", or null when there is no LSI. */
  valueText: string | null;
  /** The band's label, or the inputs that are missing. */
  statusText: string;
  /** A few words that qualify `valueText` or its absence. */
  qualifier: string | null;
  /** The qualifier in full sentences. */
  explanation: string | null;
}

const LSI_INPUTS: ParameterId[] = ['ph', 'tempF', 'ta', 'ch', 'cya', 'tds', 'salt'];

function summarizeValue(water: LsiInput, value: number, band: LsiBand, result: LsiResult): LsiSummary {
  const boundedLabels = LSI_INPUTS.filter((id) => water.bounds[id]).map(getInlineLabel);
  const isTdsAssumed = result.assumedInputs.includes('tds');
  const tdsText = formatNumber(getTotalDissolvedSolids(water), { maxDecimals: 0, hasGrouping: true });
  const sentences = [
    boundedLabels.length > 0 && `The index uses your kit’s limit for ${formatList(boundedLabels)}.`,
    isTdsAssumed && `TDS wasn’t tested, so the index assumes ${tdsText} ppm.`,
    result.assumedInputs.includes('cya') &&
      water.bromine == null &&
      'Stabilizer wasn’t tested and counts as 0.',
  ];
  const qualifiers = [boundedLabels.length > 0 && 'estimate', isTdsAssumed && 'TDS assumed'];
  return {
    band,
    pointerValue: Math.max(-1, Math.min(1, value)),
    valueText: formatLsi(value),
    statusText: LSI_BAND_LABELS[band],
    qualifier: capitalize(qualifiers.filter(Boolean).join(', ')) || null,
    explanation: sentences.filter(Boolean).join(' ') || null,
  };
}

function summarizeTooLowInput(parameterId: ParameterId): LsiSummary {
  const { label } = PARAMETERS[parameterId];
  return {
    band: 'corrosive',
    pointerValue: -1,
    valueText: null,
    statusText: LSI_BAND_LABELS.corrosive,
    qualifier: `${label} too low to calculate`,
    explanation: `${label} is too low to calculate the index. This water is corrosive: it attacks plaster, grout and metal.`,
  };
}

/** Returns the saturation index of `water` as display text, with its assumptions or the reason for none. */
export function summarizeLsi(water: LsiInput): LsiSummary {
  const result = calculateLsi(water);
  if (result.tooLowInput) {
    return summarizeTooLowInput(result.tooLowInput);
  }
  if (result.value !== undefined && result.band) {
    return summarizeValue(water, result.value, result.band, result);
  }
  const statusText = `Needs ${formatList(result.missingInputs.map(getInlineLabel))}`;
  return { band: null, pointerValue: null, valueText: null, statusText, qualifier: null, explanation: null };
}
