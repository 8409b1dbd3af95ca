import { useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDosingContext } from '../../hooks/useDosingContext';
import { type PoolContext, usePoolContext } from '../../hooks/usePoolContext';
import { useSelectedPool } from '../../hooks/useSelectedPool';
import { useTimeContext } from '../../hooks/useTimeContext';
import { selectProductStrengths, selectUnitSystem } from '../../store/preferences/selectors';
import type { DosingContext } from '../../utils/dosing/types';
import type { UnitSystem } from '../../utils/records/types';
import { getDefaultTargets } from '../../utils/targets/poolDefaults';
import { formatNumber } from '../../utils/units/numbers';
import { type ParsedInput, parseVolumeInput } from '../../utils/units/parseInput';
import { convertToDisplayVolume } from '../../utils/units/volume';
import type { TabParamList } from '../navigation/routes';

/** Stands in for a pool id while the user types a volume. */
export const TYPED_VOLUME_ID = 'typedVolume';

const TYPICAL_POOL = { kind: 'pool', isIndoor: false, sanitizer: 'chlorine' } as const;
const TYPICAL_RANGES = getDefaultTargets({ ...TYPICAL_POOL, fields: ['salt'] });

interface VolumeField extends ParsedInput {
  text: string;
  setText: (text: string) => void;
}

export interface CalculatorWater {
  /** A pool's id, or `TYPED_VOLUME_ID`. */
  waterId: string;
  selectWater: (waterId: string) => void;
  /** Null for a typed volume. */
  poolContext: PoolContext | null;
  /** Null for a saved pool. */
  volume: VolumeField | null;
  /** For a saved pool that is loading, or a blank volume, this has no measurements and `isReady` is false. */
  context: DosingContext;
  isReady: boolean;
  hasFailed: boolean;
  retry: () => void;
}

/** A volume that was typed in other units is converted, so that 20,000 gal never becomes 20,000 L. */
function useVolumeField(units: UnitSystem): VolumeField {
  const [typed, setTyped] = useState({ text: '', units });
  const parsed = parseVolumeInput(typed.text, typed.units);
  const convertedText =
    parsed.value === null
      ? ''
      : formatNumber(convertToDisplayVolume(parsed.value, units), { maxDecimals: 0 });
  return {
    ...parsed,
    text: typed.units === units ? typed.text : convertedText,
    setText: (text) => setTyped({ text, units }),
  };
}

/** Selects the water to dose: a saved pool, or a typed volume. */
export function useCalculatorWater(routeParams: TabParamList['Calculator']): CalculatorWater {
  const units = useAppSelector(selectUnitSystem);
  const nowMs = useTimeContext().now.at;
  const [selectedPool, selectPool] = useSelectedPool(routeParams);
  // A later link to a pool brings new route parameters, which end the typed volume.
  const [typedSelection, setTypedSelection] = useState<{ routeParams: typeof routeParams } | null>(null);
  const isTypedVolume = typedSelection !== null && typedSelection.routeParams === routeParams;
  const poolContext = usePoolContext(isTypedVolume ? undefined : selectedPool?.id);
  const loaded = useDosingContext(poolContext);
  const volume = useVolumeField(units);
  const waterId = poolContext?.pool.id ?? TYPED_VOLUME_ID;
  const strengths = useAppSelector((state) => selectProductStrengths(state, waterId));

  const context = useMemo(() => {
    const pool = poolContext?.pool ?? { ...TYPICAL_POOL, volumeGallons: volume.value ?? 0 };
    const ranges = poolContext?.ranges ?? TYPICAL_RANGES;
    return {
      pool,
      ranges,
      measurements: {},
      additions: [],
      productChoices: {},
      strengths,
      hasActiveIncident: false,
      nowMs,
      ...loaded.context,
      units,
    };
  }, [poolContext, volume.value, strengths, nowMs, loaded.context, units]);

  function selectWater(newWaterId: string): void {
    setTypedSelection(newWaterId === TYPED_VOLUME_ID ? { routeParams } : null);
    if (newWaterId !== TYPED_VOLUME_ID) {
      selectPool(newWaterId);
    }
  }

  return {
    ...loaded,
    waterId,
    selectWater,
    poolContext,
    volume: poolContext ? null : volume,
    context,
    isReady: poolContext ? loaded.context !== null : volume.value !== null,
  };
}
