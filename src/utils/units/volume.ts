import type { UnitSystem } from '../records/types';
import { formatNumber } from './numbers';

export const LITERS_PER_GALLON = 3.785411784;
export const MAX_VOLUME_GALLONS = 5_000_000;

export function getVolumeUnitLabel(units: UnitSystem): string {
  return units === 'metric' ? 'L' : 'gal';
}

export function convertToDisplayVolume(volumeGallons: number, units: UnitSystem): number {
  return units === 'metric' ? volumeGallons * LITERS_PER_GALLON : volumeGallons;
}

export function convertToGallons(volume: number, units: UnitSystem): number {
  return units === 'metric' ? volume / LITERS_PER_GALLON : volume;
}

/** Returns "20,000 gal" or "75,708 L". */
export function formatVolume(volumeGallons: number, units: UnitSystem): string {
  const volume = convertToDisplayVolume(volumeGallons, units);
  const text = formatNumber(volume, { maxDecimals: volume < 100 ? 1 : 0, hasGrouping: true });
  return `${text} ${getVolumeUnitLabel(units)}`;
}
