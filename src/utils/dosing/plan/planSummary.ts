import { calculateLsi, formatLsi } from '../../chemistry/lsi';
import { PARAMETERS } from '../../records/parameters';
import type { ParameterId } from '../../records/types';
import { getMeasuredWater } from '../waterEstimate';
import { formatPlanValue } from './describeStep';
import type { Plan, PlanContext } from './types';

const MAIN_PARAMETER_IDS: ParameterId[] = ['fc', 'ph', 'ta'];
/** Shown only if the plan or an addition changes them noticeably. */
const MINERAL_PARAMETER_IDS: ParameterId[] = ['ch', 'cya', 'salt'];

interface SummaryColumn {
  label: string;
  before: string;
  /** Null if the model cannot predict the value. */
  after: string | null;
}

/** Returns the measured and the predicted value of each main parameter, and the LSI. */
export function summarizePlan({ measurements, waterAfter }: Plan, context: PlanContext): SummaryColumn[] {
  const { water } = getMeasuredWater(measurements);
  const columns = [...MAIN_PARAMETER_IDS, ...MINERAL_PARAMETER_IDS].flatMap((parameterId) => {
    const [before, after] = [water, waterAfter].map(({ [parameterId]: value }) =>
      value == null ? null : formatPlanValue(context, parameterId, value),
    );
    const isShown = MAIN_PARAMETER_IDS.includes(parameterId) || before !== after;
    return before && isShown
      ? [{ label: PARAMETERS[parameterId].shortLabel, before, after: after ?? null }]
      : [];
  });
  const lsiBefore = calculateLsi(water).value;
  const lsiAfter = calculateLsi(waterAfter).value;
  return lsiBefore === undefined
    ? columns
    : [
        ...columns,
        {
          label: 'LSI',
          before: formatLsi(lsiBefore),
          after: lsiAfter === undefined ? null : formatLsi(lsiAfter),
        },
      ];
}
