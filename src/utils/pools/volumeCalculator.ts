import type { UnitSystem } from '../records/types';
import { parseNumber } from '../units/numbers';
import type { ParsedInput } from '../units/parseInput';
import { LITERS_PER_GALLON } from '../units/volume';

export type PoolShape = 'rectangle' | 'round' | 'oval';
export type DimensionId = 'length' | 'width' | 'shallowDepth' | 'deepDepth';

/** Text as typed, in feet or meters. The `length` of a round pool is its diameter. */
export type DimensionTexts = Record<DimensionId, string>;

const GALLONS_PER_CUBIC_UNIT: Record<UnitSystem, number> = {
  us: 1728 / 231,
  metric: 1000 / LITERS_PER_GALLON,
};

/** The surface area as a fraction of length × width. An oval is treated as an ellipse. */
const AREA_FACTORS: Record<PoolShape, number> = { rectangle: 1, round: Math.PI / 4, oval: Math.PI / 4 };

/** The depth limits catch a depth typed in inches or centimeters. */
const MAX_DIMENSIONS: Record<UnitSystem, Record<DimensionId, number>> = {
  us: { length: 1000, width: 1000, shallowDepth: 20, deepDepth: 20 },
  metric: { length: 300, width: 300, shallowDepth: 6, deepDepth: 6 },
};

export function getLengthUnitLabel(units: UnitSystem): string {
  return units === 'metric' ? 'm' : 'ft';
}

/** `value` is in feet or meters. */
export function parseDimension(dimensionId: DimensionId, text: string, units: UnitSystem): ParsedInput {
  const parsed = parseNumber(text, { hasThousands: false });
  if (parsed.kind !== 'number') {
    return { value: null, error: parsed.kind === 'blank' ? null : 'Enter a number, such as 3.5' };
  }
  const max = MAX_DIMENSIONS[units][dimensionId];
  if (parsed.value < 0 || parsed.value > max) {
    return { value: null, error: `Enter 0 to ${max} ${getLengthUnitLabel(units)}` };
  }
  return { value: parsed.value, error: null };
}

/** Returns null unless the dimensions give a volume above 0. A blank `deepDepth` means a level floor. */
export function calculateVolumeGallons(
  shape: PoolShape,
  texts: DimensionTexts,
  units: UnitSystem,
): number | null {
  const getValue = (id: DimensionId) => parseDimension(id, texts[id], units).value;
  const length = getValue('length');
  const width = shape === 'round' ? length : getValue('width');
  const shallowDepth = getValue('shallowDepth');
  const deepDepth = texts.deepDepth.trim() === '' ? shallowDepth : getValue('deepDepth');
  if (length === null || width === null || shallowDepth === null || deepDepth === null) {
    return null;
  }
  const cubicUnits = (AREA_FACTORS[shape] * length * width * (shallowDepth + deepDepth)) / 2;
  return cubicUnits > 0 ? cubicUnits * GALLONS_PER_CUBIC_UNIT[units] : null;
}
