import { type Direction, PRODUCTS } from '../chemistry/products';
import type { ParameterId, ProductId } from '../records/types';
import { isOutdoorPool } from '../targets/poolDefaults';
import type { DosingContext, Purpose } from './types';

interface PurposeDefinition {
  parameterId: ParameterId;
  direction: Direction;
  /** The first is the default. */
  productIds: [ProductId, ...ProductId[]];
}

// prettier-ignore
export const PURPOSES: Record<Purpose, PurposeDefinition> = {
  raiseFc: { parameterId: 'fc', direction: 'raise', productIds: ['liquidChlorine', 'calHypo', 'dichlor', 'trichlor'] },
  lowerFc: { parameterId: 'fc', direction: 'lower', productIds: ['sodiumThiosulfate', 'sodiumSulfite'] },
  breakpoint: { parameterId: 'fc', direction: 'raise', productIds: ['liquidChlorine', 'calHypo'] },
  raisePh: { parameterId: 'ph', direction: 'raise', productIds: ['sodaAsh'] },
  lowerPh: { parameterId: 'ph', direction: 'lower', productIds: ['muriaticAcid', 'sodiumBisulfate'] },
  raiseTa: { parameterId: 'ta', direction: 'raise', productIds: ['sodiumBicarbonate', 'sodaAsh', 'sodiumSesquicarbonate'] },
  lowerTa: { parameterId: 'ta', direction: 'lower', productIds: ['muriaticAcid', 'sodiumBisulfate'] },
  raiseCh: { parameterId: 'ch', direction: 'raise', productIds: ['calciumChloride77', 'calciumChloride100'] },
  raiseCya: { parameterId: 'cya', direction: 'raise', productIds: ['cyanuricAcid'] },
  raiseSalt: { parameterId: 'salt', direction: 'raise', productIds: ['salt'] },
};

/** Returns undefined if no product moves `parameterId` in `direction`. */
export function findPurpose(parameterId: ParameterId, direction: Direction): Purpose | undefined {
  return (Object.keys(PURPOSES) as Purpose[]).find(
    (purpose) => PURPOSES[purpose].parameterId === parameterId && PURPOSES[purpose].direction === direction,
  );
}

/** Returns the product that the user chose for `purpose`, or the default. */
export function getChosenProduct(
  productChoices: DosingContext['productChoices'],
  purpose: Purpose,
): ProductId {
  const { productIds } = PURPOSES[purpose];
  const choice = productChoices[purpose] ?? (purpose === 'breakpoint' ? productChoices.raiseFc : undefined);
  return choice && productIds.includes(choice) ? choice : productIds[0];
}

/** Returns the strength on the user's container, or null for a product with a fixed strength. */
export function getStrength(strengths: DosingContext['strengths'], productId: ProductId): number | null {
  const { strengthRange, strengthPercent = null } = PRODUCTS[productId];
  return strengthRange ? (strengths[productId] ?? strengthPercent) : null;
}

export function addsStabilizer(productId: ProductId): boolean {
  const { parameterId, sideEffects } = PRODUCTS[productId];
  return parameterId === 'cya' || sideEffects.cya !== undefined;
}

/** Stabilizer only protects chlorine from sunlight, and slows disinfection. */
export function allowsStabilizer(pool: DosingContext['pool']): boolean {
  return isOutdoorPool(pool) && pool.sanitizer === 'chlorine';
}

/** False for a product that a plan never suggests for `pool`. */
export function isSuitableProduct(pool: DosingContext['pool'], productId: ProductId): boolean {
  if (addsStabilizer(productId)) {
    return allowsStabilizer(pool);
  }
  return pool.sanitizer === 'chlorine' || PRODUCTS[productId].parameterId !== 'fc';
}

/** Returns the product that a form for any addition starts with. */
export function getInitialProduct({ sanitizer }: DosingContext['pool']): ProductId {
  return sanitizer === 'chlorine' ? 'liquidChlorine' : 'muriaticAcid';
}
