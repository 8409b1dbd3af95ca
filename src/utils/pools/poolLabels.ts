import type { Pool, PoolKind, Sanitizer, Surface, UnitSystem } from '../records/types';
import { formatVolume } from '../units/volume';

export const POOL_KIND_LABELS: Record<PoolKind, string> = { pool: 'Pool', spa: 'Spa' };

export const SURFACE_LABELS: Record<Surface, string> = {
  plaster: 'Plaster',
  vinyl: 'Vinyl',
  fiberglass: 'Fiberglass',
};

export const SANITIZER_LABELS: Record<Sanitizer, string> = { chlorine: 'Chlorine', bromine: 'Bromine' };

/** Returns "20,000 gal · Plaster". */
export function describePool(pool: Pick<Pool, 'volumeGallons' | 'surface'>, units: UnitSystem): string {
  return `${formatVolume(pool.volumeGallons, units)} · ${SURFACE_LABELS[pool.surface]}`;
}

/** Returns "Main pool · 20,000 gal". */
export function formatNameAndVolume(pool: Pick<Pool, 'name' | 'volumeGallons'>, units: UnitSystem): string {
  return `${pool.name} · ${formatVolume(pool.volumeGallons, units)}`;
}
