import type { ParameterId, ProductId } from '../records/types';
import { type Direction, PRODUCT_IDS, PRODUCTS } from './products';

const REFERENCE_VOLUME_GALLONS = 10_000;
/** Hydrochloric acid is denser than water by this many g/mL per percent of HCl. */
const ACID_DENSITY_PER_PERCENT = 0.00509;

export interface ProductInWater {
  productId: ProductId;
  volumeGallons: number;
  /** Strength on the user's container. Defaults to the product's standard strength. */
  strengthPercent?: number | null;
}

/** Signed changes in ppm. */
export type ConcentrationChanges = Partial<Record<ParameterId, number>>;

/** Returns a figure proportional to the active ingredient in one base unit. */
function calculatePotency(productId: ProductId, strengthPercent: number): number {
  // Acid is labeled by weight but measured by volume, so its density counts.
  const density = productId === 'muriaticAcid' ? 1 + ACID_DENSITY_PER_PERCENT * strengthPercent : 1;
  return strengthPercent * density;
}

/** Returns the amount, in the product's base unit, that changes its main parameter by 1 ppm. */
export function calculateAmountPerPpm({ productId, volumeGallons, strengthPercent }: ProductInWater): number {
  const product = PRODUCTS[productId];
  const standardAmount = (product.dosePer10kGal * volumeGallons) / REFERENCE_VOLUME_GALLONS;
  if (strengthPercent == null || product.strengthPercent === undefined) {
    return standardAmount;
  }
  return (
    standardAmount *
    (calculatePotency(productId, product.strengthPercent) / calculatePotency(productId, strengthPercent))
  );
}

type ChangeEntries = [ParameterId, number][];

function listChangesPerPpm(productId: ProductId): ChangeEntries {
  const { parameterId, direction, sideEffects } = PRODUCTS[productId];
  return [[parameterId, direction === 'raise' ? 1 : -1], ...(Object.entries(sideEffects) as ChangeEntries)];
}

/** The signed changes of each product per 1 ppm of absolute main change, the main one first. */
export const CHANGES_PER_PPM = Object.fromEntries(
  PRODUCT_IDS.map((productId) => [productId, listChangesPerPpm(productId)]),
) as Record<ProductId, ChangeEntries>;

/** Returns the main change and the side effects of a dose whose absolute main change is `changePpm`. */
export function calculateChanges(productId: ProductId, changePpm: number): ConcentrationChanges {
  return Object.fromEntries(
    CHANGES_PER_PPM[productId].map(([parameterId, coefficient]) => [parameterId, coefficient * changePpm]),
  );
}

export function isWrongDirection(direction: Direction, current: number, target: number): boolean {
  return direction === 'raise' ? target < current : target > current;
}

interface DoseInput extends ProductInWater {
  currentPpm: number;
  targetPpm: number;
}

type DoseResult =
  | { amount: number; changes: ConcentrationChanges; failure?: undefined }
  | { amount?: undefined; changes?: undefined; failure: 'wrongDirection' | 'invalidInput' };

/** Returns the amount for the whole change, before any ceiling or pH limit. */
export function calculateDose(input: DoseInput): DoseResult {
  const { productId, currentPpm, targetPpm } = input;
  const amountPerPpm = calculateAmountPerPpm(input);
  const changePpm = Math.abs(targetPpm - currentPpm);
  const amount = changePpm * amountPerPpm;
  if (!Number.isFinite(amount) || amountPerPpm <= 0 || currentPpm < 0 || targetPpm < 0) {
    return { failure: 'invalidInput' };
  }
  if (isWrongDirection(PRODUCTS[productId].direction, currentPpm, targetPpm)) {
    return { failure: 'wrongDirection' };
  }
  return { amount, changes: calculateChanges(productId, changePpm) };
}
