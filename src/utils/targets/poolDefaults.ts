import type { ClosureLimits, FieldId, Pool, PoolKind, Sanitizer } from '../records/types';
import type { TargetRange, TargetRanges } from './targetStatus';

function defineRange(min: number, ideal: number, max: number): TargetRange {
  return { min, ideal, max };
}

const COMMON_TARGETS: TargetRanges = {
  cc: defineRange(0, 0, 0.4),
  ph: defineRange(7.2, 7.5, 7.8),
  ta: defineRange(80, 100, 120),
  tds: defineRange(0, 1000, 2500),
};

const UNSTABILIZED_CYA_TARGET = defineRange(0, 0, 30);

const TARGETS_BY_KIND: Record<PoolKind, TargetRanges> = {
  pool: {
    ...COMMON_TARGETS,
    fc: defineRange(2, 3, 4),
    bromine: defineRange(3, 4, 6),
    ch: defineRange(200, 300, 400),
    cya: defineRange(30, 40, 50),
    tempF: defineRange(78, 82, 86),
  },
  spa: {
    ...COMMON_TARGETS,
    fc: defineRange(3, 4, 5),
    bromine: defineRange(4, 5, 6),
    ch: defineRange(150, 200, 250),
    cya: UNSTABILIZED_CYA_TARGET,
    tempF: defineRange(98, 102, 104),
  },
};

/** TDS includes the salt, so the TDS target of a salt pool is higher by the ideal salt level. */
const SALT_POOL_TARGETS: TargetRanges = {
  salt: defineRange(2700, 3200, 3400),
  tds: defineRange(0, 4200, 5700),
};

/** Returns the targets that a new pool starts with. */
export function getDefaultTargets(pool: Pick<Pool, 'kind' | 'isIndoor' | 'fields'>): TargetRanges {
  return {
    ...TARGETS_BY_KIND[pool.kind],
    ...(pool.isIndoor && { cya: UNSTABILIZED_CYA_TARGET }),
    ...(pool.fields.includes('salt') && SALT_POOL_TARGETS),
  };
}

/** Returns the limits of the CDC Model Aquatic Health Code. */
export function getDefaultClosureLimits(kind: PoolKind): ClosureLimits {
  const isSpa = kind === 'spa';
  return {
    fcMin: isSpa ? 3 : 1,
    fcMinWithCya: isSpa ? 3 : 2,
    fcMax: 10,
    bromineMin: isSpa ? 4 : 3,
    bromineMax: 8,
    phMin: 6.5,
    phMax: 8,
    cyaToFcRatioMax: 45,
    tempFMax: 104,
  };
}

export function getDefaultFields(sanitizer: Sanitizer): FieldId[] {
  return sanitizer === 'bromine'
    ? ['bromine', 'ph', 'tempF', 'ta', 'ch', 'tds', 'flowGpm', 'filterPsi']
    : ['fc', 'ph', 'cc', 'tempF', 'ta', 'ch', 'cya', 'tds', 'flowGpm', 'filterPsi'];
}

/** False for a spa and for an indoor pool, in which stabilizer is not normally used. */
export function isOutdoorPool({ kind, isIndoor }: Pick<Pool, 'kind' | 'isIndoor'>): boolean {
  return kind === 'pool' && !isIndoor;
}
