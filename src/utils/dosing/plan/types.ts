import type { Water } from '../../chemistry/water';
import type { ParameterId, ProductId } from '../../records/types';
import type { Dilution, FillWater } from '../drainAndRefill';
import type { BoundedWater, Dose, DoseRefusal, DosingContext, Measurements, Purpose } from '../types';
import type { Wait } from '../waits';

export type StepId = Purpose | 'aeration' | 'dilution' | `custom-${number}`;

/** An amount that the user chose for a step. It applies only while the step uses `productId`. */
export interface ChosenAmount {
  productId: ProductId;
  amount: number;
}

export interface CustomStep extends ChosenAmount {
  id: StepId;
}

/** The user's changes to the suggested plan. */
export interface PlanEdits {
  removedStepIds: StepId[];
  amounts: Partial<Record<StepId, ChosenAmount>>;
  customSteps: CustomStep[];
  /** Purposes for which the user wants a product in place of waiting or aeration. */
  requestedPurposes: Purpose[];
}

export interface PlanContext extends DosingContext {
  /** The time of the reading that the plan corrects. */
  takenAt: string;
  edits: PlanEdits;
  fillWater: FillWater;
}

/** Why a step uses another product than the chosen one. */
export type SubstitutionReason =
  'noStabilizer' | 'cyaAboveMax' | 'chAboveMax' | 'taBelowMin' | 'phOutOfRange';

interface StepBase {
  id: StepId;
  waterBefore: Water;
  waterAfter: Water;
  /** True if the result is partial or uncertain, which makes every later step provisional. */
  requiresRetest: boolean;
}

export interface DoseStep extends StepBase {
  kind: 'dose';
  /** Null for a step that the user added. */
  purpose: Purpose | null;
  parameterId: ParameterId;
  dose: Dose;
  isAmountChosen: boolean;
  substitution?: { productId: ProductId; reason: SubstitutionReason };
  /** The acid-and-aerate cycles that the whole change of alkalinity takes. */
  cycleCount?: number;
  /** True for acid that offsets the pH rise of the bicarbonate that follows. */
  isBeforeBicarbonate?: boolean;
}

interface AerationStep extends StepBase {
  kind: 'aeration';
  allowsSodaAsh: boolean;
}

interface DilutionStep extends StepBase {
  kind: 'dilution';
  dilution: Dilution;
}

export type DraftStep = DoseStep | AerationStep | DilutionStep;

export type PlanStep = DraftStep & {
  isProvisional: boolean;
  /** The time from the previous step, or from now for the first step. */
  waitMs: number;
  /** A wait after a logged addition that has not ended. */
  runningWait: Wait | null;
};

export type AdviceReason =
  | DoseRefusal
  | 'awaitsRetest'
  | 'notMeasuredToday'
  | 'inexactValue'
  | 'changedByAddition'
  | 'tooAcidicForChlorine'
  | 'fillWaterTooHigh'
  | 'wouldScale'
  | 'noStabilizer'
  | 'afterDilution'
  | 'chlorineWillFall'
  | 'chlorineWasRaised'
  | 'holdBreakpoint'
  | 'breakpointTooHigh'
  | 'breakpointNeedsPh'
  | 'remainsLow'
  | 'remainsHigh';

/** Explains why an out-of-target value gets no step. */
export interface Advice {
  parameterId: ParameterId;
  reason: AdviceReason;
  /** For `awaitsRetest`: the addition to check, and when. */
  wait?: Wait;
}

export interface PlanDraft extends BoundedWater {
  context: PlanContext;
  steps: DraftStep[];
  advice: Advice[];
}

export interface Plan {
  steps: PlanStep[];
  advice: Advice[];
  /** The estimated water now, which includes the logged additions. */
  start: BoundedWater;
  /** The measurements that the plan uses. */
  measurements: Measurements;
  waterAfter: Water;
  /** When the water should be tested again, or null if nothing is added or planned. */
  retestAtMs: number | null;
}
