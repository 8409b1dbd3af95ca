import { type AnyObjectSchema, object, string } from 'yup';
import { nameSchema } from '../nameSchema';
import type { Pool, UnitSystem } from '../records/types';
import { getDefaultFields } from '../targets/poolDefaults';
import { formatNumber } from '../units/numbers';
import { parseVolumeInput } from '../units/parseInput';
import { convertToDisplayVolume } from '../units/volume';
import { getFieldsForSanitizer } from './poolFields';

export interface PoolFormValues extends Pick<Pool, 'name' | 'kind' | 'surface' | 'isIndoor' | 'sanitizer'> {
  /** Text as typed, in gallons or liters. */
  volume: string;
}

type PoolContent = Omit<PoolFormValues, 'volume'> & Pick<Pool, 'volumeGallons' | 'fields'>;

export function formatVolumeInput(volumeGallons: number, units: UnitSystem): string {
  const volume = convertToDisplayVolume(volumeGallons, units);
  return formatNumber(volume, { maxDecimals: volume < 100 ? 2 : 0 });
}

export function getInitialPoolValues(pool: Pool | undefined, units: UnitSystem): PoolFormValues {
  if (!pool) {
    return { name: '', kind: 'pool', volume: '', surface: 'plaster', isIndoor: false, sanitizer: 'chlorine' };
  }
  const { name, kind, surface, isIndoor, sanitizer } = pool;
  return { name, kind, volume: formatVolumeInput(pool.volumeGallons, units), surface, isIndoor, sanitizer };
}

export function createPoolSchema(units: UnitSystem): AnyObjectSchema {
  return object({
    name: nameSchema,
    volume: string().test('volume', (text, { createError }) => {
      const { value, error } = parseVolumeInput(text ?? '', units);
      return value !== null || createError({ message: error ?? 'Enter the volume' });
    }),
  });
}

function getVolumeGallons(text: string, pool: Pool | undefined, units: UnitSystem): number {
  if (pool && text === formatVolumeInput(pool.volumeGallons, units)) {
    return pool.volumeGallons;
  }
  const { value } = parseVolumeInput(text, units);
  if (value === null) {
    throw new RangeError(`volume is not valid: "${text}"`);
  }
  return value;
}

/** `values` must be valid. An untouched volume keeps its stored value, with no rounding. */
export function buildPoolContent(
  values: PoolFormValues,
  pool: Pool | undefined,
  units: UnitSystem,
): PoolContent {
  const { kind, surface, isIndoor, sanitizer } = values;
  return {
    name: values.name.trim(),
    kind,
    surface,
    isIndoor,
    sanitizer,
    volumeGallons: getVolumeGallons(values.volume, pool, units),
    fields: pool ? getFieldsForSanitizer(pool, sanitizer) : getDefaultFields(sanitizer),
  };
}
