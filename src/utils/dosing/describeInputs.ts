import { ASSUMED_VALUES } from '../chemistry/carbonateSystem';
import { getTotalDissolvedSolids, hasMeasuredTds } from '../chemistry/water';
import { getInlineLabel } from '../records/parameters';
import type { ParameterId, UnitSystem } from '../records/types';
import { formatList } from '../text';
import { formatInlineDateTime, type TimeContext } from '../time/formatTime';
import { getTakenInstant } from '../time/localTime';
import { formatValueWithUnit } from '../units/parameterUnits';
import type { BoundedWater, Measurements } from './types';

/** The inputs of the pH model and of the LSI, other than pH. */
const BALANCE_PARAMETER_IDS: ParameterId[] = ['ta', 'cya', 'ch', 'tds', 'tempF', 'salt', 'borate'];

/** Names the values that the pH model assumes, or returns null if it assumes none. */
export function describeAssumptions({ water, bounds }: BoundedWater, units: UnitSystem): string | null {
  const assumed: Partial<Record<ParameterId, number>> = {
    ...(water.tempF == null && { tempF: ASSUMED_VALUES.tempF }),
    ...(water.ch == null && { ch: ASSUMED_VALUES.ch }),
    ...((water.cya == null || bounds.cya === 'below') && { cya: ASSUMED_VALUES.cya }),
    ...(!hasMeasuredTds(water) && { tds: getTotalDissolvedSolids(water) }),
    ...(bounds.borate === 'below' && { borate: 0 }),
  };
  const items = (Object.entries(assumed) as [ParameterId, number][]).map(
    ([parameterId, value]) =>
      `${getInlineLabel(parameterId)} ${formatValueWithUnit(parameterId, value, units)}`,
  );
  return items.length > 0 ? `The pH estimate assumes ${formatList(items)}.` : null;
}

/** Returns one sentence for each other reading from which values are carried over, with its date. */
export function describeCarriedValues(
  measurements: Measurements,
  omittedIds: ParameterId[],
  units: UnitSystem,
  timeContext: TimeContext,
): string[] {
  const itemsByTime = new Map<string, string[]>();
  for (const parameterId of BALANCE_PARAMETER_IDS) {
    const measurement = measurements[parameterId];
    if (measurement && !omittedIds.includes(parameterId)) {
      const time = formatInlineDateTime(getTakenInstant(measurement), timeContext);
      const value = formatValueWithUnit(parameterId, measurement.value, units, measurement.bound);
      itemsByTime.set(time, [...(itemsByTime.get(time) ?? []), `${getInlineLabel(parameterId)} ${value}`]);
    }
  }
  return [...itemsByTime].map(([time, items]) => `From ${time}: ${formatList(items)}.`);
}
