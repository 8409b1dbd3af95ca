/** The user's text for doses, their limits and their guards. */
import type { ConcentrationChanges } from '../chemistry/dose';
import { affectsPh } from '../chemistry/equilibrium';
import { describeAddition, formatAmount } from '../chemistry/formatAmount';
import { type ProductFamily, PRODUCTS } from '../chemistry/products';
import type { Addition, ParameterId, ProductId, UnitSystem } from '../records/types';
import { formatEpochTime, formatInlineDateTime, type TimeContext } from '../time/formatTime';
import { getAddedInstant } from '../time/localTime';
import { formatNumber } from '../units/numbers';
import { formatLimit } from '../units/parameterUnits';
import { formatVolume } from '../units/volume';
import type { Dilution } from './drainAndRefill';
import { getSafePhRange, MAX_FC_FOR_PH_TEST } from './safeDose';
import type { Dose, DoseRefusal, DosingContext, ProductAmount } from './types';
import type { Wait } from './waits';

/** A whole change of more than this many ceilings is probably a typing error, and must be confirmed. */
export const CONFIRMATION_CEILING_MULTIPLE = 5;

export const BOUNDED_START_NOTE =
  'The test was beyond the kit’s range, so this may not be enough. Retest before more.';

export const TOO_ACIDIC_MESSAGE =
  'Chlorine can give off gas in water this acidic. Raise pH and retest before you add any.';

const CHANGE_LABELS: Partial<Record<ParameterId, string>> = {
  fc: 'chlorine',
  ta: 'alkalinity',
  ch: 'calcium',
  cya: 'CYA',
  salt: 'salt',
  tds: 'TDS',
};

export const REFUSAL_MESSAGES: Record<DoseRefusal, string> = {
  missingPh: 'The safe amount depends on pH. Test pH first.',
  missingAlkalinity:
    'The safe amount depends on alkalinity. Test it first, with a kit that gives an exact number.',
  contradictoryReadings:
    'This pH, alkalinity and stabilizer can’t all be right. Retest before you add anything that moves pH.',
  inexactPh: 'pH is beyond the kit’s range, and this product would push it further. Correct pH first.',
  unreliablePh: `A pH test reads too high above ${MAX_FC_FOR_PH_TEST} ppm chlorine. Retest pH once chlorine has fallen, before adding acid.`,
  unsafePh: 'This product would push pH out of the safe range. Correct pH first, then retest.',
  trichlorInSpa: 'Trichlor is too acidic and too slow for a spa. Choose another product.',
};

const HANDLING_NOTES: Partial<Record<ProductId, string>> = {
  trichlor: 'Use a feeder or floater, and never in a spa. Tablets take days to dissolve.',
  calciumChloride77: 'It gets hot as it dissolves.',
  calciumChloride100: 'It gets hot as it dissolves.',
  cyanuricAcid: 'It takes 2 days to show on a test.',
  sodiumSulfite: 'Retest pH afterwards.',
  sodiumThiosulfate: 'The amount is for crystals (pentahydrate). Retest pH afterwards.',
};

/** What a logged addition was for, which the record does not store. */
export const FAMILY_ACTIONS: Record<ProductFamily, string> = {
  chlorine: 'Raise chlorine',
  dechlorinator: 'Lower chlorine',
  bicarbonate: 'Raise alkalinity',
  carbonate: 'Raise pH and alkalinity',
  acid: 'Lower pH and alkalinity',
  calcium: 'Raise calcium',
  stabilizer: 'Raise stabilizer',
  salt: 'Raise salt',
};

export function formatProductAmount(
  { productId, amount }: Omit<ProductAmount, 'strengthPercent'>,
  units: UnitSystem,
): string {
  return formatAmount(amount, PRODUCTS[productId].unit, units);
}

/** Returns "+1.8 ppm CYA" for each change except that of `omittedId`. TDS is named only if nothing else changes. */
export function describeChanges(changes: ConcentrationChanges, omittedId?: ParameterId): string[] {
  const entries = (Object.entries(changes) as [ParameterId, number][]).filter(
    ([parameterId, change]) => parameterId !== omittedId && Math.abs(change) >= 0.05,
  );
  return entries
    .filter(([parameterId]) => parameterId !== 'tds' || entries.length === 1)
    .map(([parameterId, change]) => {
      const text = formatNumber(change, { maxDecimals: Math.abs(change) < 10 ? 1 : 0, hasGrouping: true });
      return `${change > 0 ? '+' : ''}${text} ppm ${CHANGE_LABELS[parameterId]}`;
    });
}

export function formatSafePhRange({ ranges, units }: DosingContext): string {
  const { min, max } = getSafePhRange(ranges);
  return `${formatLimit('ph', min, units)} to ${formatLimit('ph', max, units)}`;
}

/** Explains why `dose` is only a part of the whole change, or returns null if it is the whole. */
export function describeLimit(dose: Dose, context: DosingContext): string | null {
  const total = formatProductAmount({ ...dose, amount: dose.totalAmount }, context.units);
  switch (dose.limit) {
    case 'ceiling':
      return `Part 1 of about ${Math.max(2, Math.ceil(dose.ceilingMultiple))}. The whole change takes ${total}, which is too much at once. Retest before the next part.`;
    case 'safePh':
      return `More would take pH beyond the safe range of ${formatSafePhRange(context)}. The whole change takes ${total}. Retest before adding more.`;
    case 'untestedPh':
      return `At this pH the estimate is rough, so this is half of the calculated ${total}. Retest before adding more.`;
    case 'variableReaction':
      return `This product’s effect varies, so this is half of the calculated ${total}. Retest before adding more.`;
    case null:
      return null;
  }
}

export function getHandlingNote(productId: ProductId): string | null {
  return HANDLING_NOTES[productId] ?? null;
}

export function describeLargeDose(ceilingMultiple: number, { pool, units }: DosingContext): string {
  const multiple = formatNumber(ceilingMultiple, {
    maxDecimals: ceilingMultiple < 10 ? 1 : 0,
    hasGrouping: true,
  });
  return `The whole change takes ${multiple} times the usual limit for one addition. Check the test result, and that the volume is ${formatVolume(pool.volumeGallons, units)}.`;
}

/** Returns "26 fl oz muriatic acid went in today, 9:41 AM." */
export function describeWaitCause({ addition }: Wait, units: UnitSystem, timeContext: TimeContext): string {
  return `${describeAddition(addition, units)} went in ${formatAdditionTime(addition, timeContext)}.`;
}

/** Explains that an earlier addition must be checked with a test before more is added. */
export function describePendingRetest(wait: Wait, units: UnitSystem, timeContext: TimeContext): string {
  const time =
    wait.endsAtMs > timeContext.now.at
      ? `Wait until ${formatEpochTime(wait.endsAtMs, timeContext)}, and retest`
      : 'Retest';
  return `${describeWaitCause(wait, units, timeContext)} ${time} before adding more.`;
}

export function formatDrainPercent({ fraction }: Dilution): string {
  return `${Math.max(1, Math.round(fraction * 100))}%`;
}

export function describeDilution({ cycleCount }: Dilution, { pool }: DosingContext): string {
  const warning =
    pool.kind === 'spa'
      ? 'Turn the heater and pump off first.'
      : 'Draining can lift a pool shell or liner, so replace at most a third at a time.';
  return cycleCount > 1
    ? `Round 1 of about ${cycleCount}: refill, circulate and retest after each. ${warning}`
    : warning;
}

export function formatAdditionTime(addition: Addition, timeContext: TimeContext): string {
  return formatInlineDateTime(getAddedInstant(addition), timeContext);
}

/** Returns "Estimate: pH 7.5, alkalinity 95" for a product that moves pH, if the model could predict it. */
export function describeResultingBalance({ productId, waterAfter: { ph, ta } }: Dose): string[] {
  if (!affectsPh(productId) || ph == null || ta == null) {
    return [];
  }
  const phText = formatNumber(ph, { minDecimals: 1, maxDecimals: 1 });
  return [`Estimate: pH ${phText}, alkalinity ${formatNumber(ta, { maxDecimals: 0 })}`];
}

/** Explains why the user's `amount` cannot be planned, or returns null if it is within the limits of `dose`. */
export function describeUnsafeAmount(
  amount: number,
  dose: Dose | DoseRefusal,
  units: UnitSystem,
): string | null {
  if (typeof dose === 'string') {
    return REFUSAL_MESSAGES[dose];
  }
  const [amountText, maxText] = [amount, dose.maxAmount].map((value) =>
    formatProductAmount({ ...dose, amount: value }, units),
  );
  return amount > dose.maxAmount && amountText !== maxText
    ? `At most ${maxText} is safe in one addition`
    : null;
}
