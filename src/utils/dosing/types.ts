import type { ConcentrationChanges } from '../chemistry/dose';
import type { Water } from '../chemistry/water';
import type {
  Addition,
  Bounds,
  LatestValue,
  ParameterId,
  Pool,
  ProductId,
  UnitSystem,
} from '../records/types';
import type { TargetRanges } from '../targets/targetStatus';

/** What a product is added for. A user's product choice is remembered for each purpose. */
export type Purpose =
  | 'raiseFc'
  | 'lowerFc'
  | 'breakpoint'
  | 'raisePh'
  | 'lowerPh'
  | 'raiseTa'
  | 'lowerTa'
  | 'raiseCh'
  | 'raiseCya'
  | 'raiseSalt';

export type Measurements = Partial<Record<ParameterId, LatestValue>>;

/** Values of the water. A parameter in `bounds` is only known to be below or above its value. */
export interface BoundedWater {
  water: Water;
  bounds: Bounds;
}

/** Everything that a dose depends on. */
export interface DosingContext {
  pool: Pick<Pool, 'kind' | 'isIndoor' | 'sanitizer' | 'volumeGallons'>;
  ranges: TargetRanges;
  units: UnitSystem;
  measurements: Measurements;
  /** Oldest first. Includes every addition since the oldest measurement, and those with a running wait. */
  additions: Addition[];
  productChoices: Partial<Record<string, ProductId>>;
  strengths: Partial<Record<ProductId, number>>;
  hasActiveIncident: boolean;
  nowMs: number;
}

/** An amount of a product, in the product's base unit. */
export interface ProductAmount {
  productId: ProductId;
  strengthPercent: number | null;
  amount: number;
}

/** Why one addition is smaller than the whole change needs. */
export type DoseLimit = 'ceiling' | 'safePh' | 'untestedPh' | 'variableReaction';

/** Why a product must not be dosed into this water. */
export type DoseRefusal =
  | 'missingPh'
  | 'missingAlkalinity'
  | 'contradictoryReadings'
  | 'inexactPh'
  | 'unreliablePh'
  | 'unsafePh'
  | 'trichlorInSpa';

/** One addition. `amount` is rounded as it is displayed, and `changes` and `waterAfter` follow from it. */
export interface Dose extends ProductAmount {
  /** The amount for the whole change. */
  totalAmount: number;
  /** The largest amount that the ceiling and the safe pH limit allow. */
  maxAmount: number;
  limit: DoseLimit | null;
  /** `totalAmount` divided by the ceiling per addition. */
  ceilingMultiple: number;
  changes: ConcentrationChanges;
  waterAfter: Water;
}
