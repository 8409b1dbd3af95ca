import type { BaseUnit, ProductId } from '../records/types';
import { formatNumber } from '../units/numbers';

export type Direction = 'raise' | 'lower';
/** The concentration in which a product's dose constant is expressed. */
type MainParameterId = 'fc' | 'ta' | 'ch' | 'cya' | 'salt';
export type ProductFamily =
  'chlorine' | 'dechlorinator' | 'bicarbonate' | 'carbonate' | 'acid' | 'calcium' | 'stabilizer' | 'salt';

export interface Product {
  name: string;
  family: ProductFamily;
  parameterId: MainParameterId;
  direction: Direction;
  unit: BaseUnit;
  /** Amount that changes `parameterId` by 1 ppm in 10,000 gal, at `strengthPercent`. */
  dosePer10kGal: number;
  strengthPercent?: number;
  /** Limits of the strength that a user may enter. Absent for a product with a fixed strength. */
  strengthRange?: { min: number; max: number };
  /** Change in ppm per 1 ppm of absolute main change. */
  sideEffects: Partial<Record<'ta' | 'ch' | 'cya' | 'tds', number>>;
  /** Inorganic carbon added per 1 ppm of main change, in moles per equivalent of alkalinity. */
  carbonPerPpm?: number;
  /** Largest main change of one addition. */
  ceilingPpm: number;
  /** Circulation time before a retest. */
  retestHours: number;
  /** Time before more of the same family, if that differs from `retestHours`. */
  repeatHours?: number;
}

// prettier-ignore
export const PRODUCTS: Record<ProductId, Product> = {
  liquidChlorine: {
    name: 'Liquid chlorine', family: 'chlorine', parameterId: 'fc', direction: 'raise',
    dosePer10kGal: 10.7, unit: 'flOz', strengthPercent: 12.5, strengthRange: { min: 3, max: 16 },
    sideEffects: { tds: 1.65 }, ceilingPpm: 10, retestHours: 1,
  },
  calHypo: {
    name: 'Cal-hypo', family: 'chlorine', parameterId: 'fc', direction: 'raise',
    dosePer10kGal: 2, unit: 'oz', strengthPercent: 67, strengthRange: { min: 40, max: 80 },
    sideEffects: { ch: 0.7, tds: 1.1 }, ceilingPpm: 10, retestHours: 1,
  },
  dichlor: {
    name: 'Dichlor', family: 'chlorine', parameterId: 'fc', direction: 'raise',
    dosePer10kGal: 2.4, unit: 'oz', strengthPercent: 56,
    sideEffects: { cya: 0.9, ta: -0.35, tds: 1.6 }, ceilingPpm: 10, retestHours: 1,
  },
  trichlor: {
    name: 'Trichlor', family: 'chlorine', parameterId: 'fc', direction: 'raise',
    dosePer10kGal: 1.5, unit: 'oz', strengthPercent: 90,
    sideEffects: { cya: 0.6, ta: -0.71, tds: 1.1 }, ceilingPpm: 5, retestHours: 24,
  },
  sodiumThiosulfate: {
    name: 'Sodium thiosulfate', family: 'dechlorinator', parameterId: 'fc', direction: 'lower',
    dosePer10kGal: 2.6, unit: 'oz',
    sideEffects: { ta: -1.06, tds: 1.2 }, ceilingPpm: 5, retestHours: 1,
  },
  sodiumSulfite: {
    name: 'Sodium sulfite', family: 'dechlorinator', parameterId: 'fc', direction: 'lower',
    dosePer10kGal: 2.4, unit: 'oz',
    sideEffects: { ta: -0.71, tds: 1.8 }, ceilingPpm: 5, retestHours: 1,
  },
  sodiumBicarbonate: {
    name: 'Sodium bicarbonate', family: 'bicarbonate', parameterId: 'ta', direction: 'raise',
    dosePer10kGal: 2.24, unit: 'oz',
    sideEffects: { tds: 1.68 }, carbonPerPpm: 1, ceilingPpm: 50, retestHours: 6,
  },
  sodaAsh: {
    name: 'Soda ash', family: 'carbonate', parameterId: 'ta', direction: 'raise',
    dosePer10kGal: 1.41, unit: 'oz',
    sideEffects: { tds: 1.06 }, carbonPerPpm: 1 / 2, ceilingPpm: 16 / 1.41, retestHours: 4,
  },
  sodiumSesquicarbonate: {
    name: 'Sodium sesquicarbonate', family: 'carbonate', parameterId: 'ta', direction: 'raise',
    dosePer10kGal: 2.01, unit: 'oz',
    sideEffects: { tds: 1.27 }, carbonPerPpm: 2 / 3, ceilingPpm: 40 / 2.01, retestHours: 4,
  },
  muriaticAcid: {
    name: 'Muriatic acid', family: 'acid', parameterId: 'ta', direction: 'lower',
    dosePer10kGal: 2.56, unit: 'flOz', strengthPercent: 31.45, strengthRange: { min: 10, max: 38 },
    sideEffects: { tds: 0.71 }, ceilingPpm: 32 / 2.56, retestHours: 4, repeatHours: 12,
  },
  sodiumBisulfate: {
    name: 'Sodium bisulfate', family: 'acid', parameterId: 'ta', direction: 'lower',
    dosePer10kGal: 3.37, unit: 'oz',
    sideEffects: { tds: 2.5 }, ceilingPpm: 40 / 3.37, retestHours: 4, repeatHours: 12,
  },
  calciumChloride77: {
    name: 'Calcium chloride', family: 'calcium', parameterId: 'ch', direction: 'raise',
    dosePer10kGal: 2, unit: 'oz', strengthPercent: 77,
    sideEffects: { tds: 1.11 }, ceilingPpm: 80, retestHours: 12,
  },
  calciumChloride100: {
    name: 'Calcium chloride', family: 'calcium', parameterId: 'ch', direction: 'raise',
    dosePer10kGal: 1.5, unit: 'oz', strengthPercent: 100,
    sideEffects: { tds: 1.11 }, ceilingPpm: 80, retestHours: 12,
  },
  cyanuricAcid: {
    name: 'Cyanuric acid', family: 'stabilizer', parameterId: 'cya', direction: 'raise',
    dosePer10kGal: 1.3, unit: 'oz',
    sideEffects: { tds: 1 }, ceilingPpm: 20, retestHours: 48,
  },
  salt: {
    name: 'Pool salt', family: 'salt', parameterId: 'salt', direction: 'raise',
    dosePer10kGal: 1.34, unit: 'oz',
    sideEffects: { tds: 1 }, ceilingPpm: 1000, retestHours: 24,
  },
};

export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[];

/** Returns "Muriatic acid 31.45%" or "Soda ash". `strengthPercent` overrides the standard strength. */
export function formatProductName(productId: ProductId, strengthPercent?: number | null): string {
  const product = PRODUCTS[productId];
  const strength = strengthPercent ?? product.strengthPercent;
  return strength === undefined
    ? product.name
    : `${product.name} ${formatNumber(strength, { maxDecimals: 2 })}%`;
}
