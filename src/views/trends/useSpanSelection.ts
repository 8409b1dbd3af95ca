import { useState } from 'react';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getPoolToday } from '../../utils/pools/poolCalendar';
import type { PoolSummary } from '../../utils/records/types';
import { getRecentSpan, type DaySpan } from '../../utils/time/daySpan';
import { getLocalDay } from '../../utils/time/localTime';

export type SpanPreset = '7' | '30' | '90' | 'custom';

export interface SpanSelection {
  span: DaySpan;
  preset: SpanPreset;
  setPreset: (preset: SpanPreset) => void;
  setCustomSpan: (span: DaySpan) => void;
}

interface SpanChoice {
  preset: SpanPreset;
  customSpan: DaySpan | undefined;
  /** The route's span when the choice was made. A newer one replaces the choice. */
  routeSpan: DaySpan | undefined;
}

const INITIAL_CUSTOM_DAY_COUNT = 365;

export function useSpanSelection(
  summary: PoolSummary | undefined,
  routeSpan: DaySpan | undefined,
): SpanSelection {
  const { now } = useTimeContext();
  const [lastChoice, setChoice] = useState<SpanChoice>({
    preset: '7',
    customSpan: undefined,
    routeSpan: undefined,
  });
  const hasNewRouteSpan = routeSpan !== undefined && routeSpan !== lastChoice.routeSpan;
  const choice: SpanChoice = hasNewRouteSpan
    ? { preset: 'custom', customSpan: routeSpan, routeSpan }
    : lastChoice;
  const today = summary ? getPoolToday(summary, now) : getLocalDay(now);
  return {
    preset: choice.preset,
    span:
      choice.preset === 'custom'
        ? (choice.customSpan ?? getRecentSpan(today, INITIAL_CUSTOM_DAY_COUNT))
        : getRecentSpan(today, Number(choice.preset)),
    setPreset: (preset) => setChoice({ ...choice, preset }),
    setCustomSpan: (customSpan) => setChoice({ ...choice, preset: 'custom', customSpan }),
  };
}
