import type { ReactElement } from 'react';
import { DaySpanFields } from '../../components/DaySpanFields';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { SpanPreset, SpanSelection } from './useSpanSelection';

const PRESET_OPTIONS: { value: SpanPreset; label: string }[] = [
  { value: '7', label: '7 days' },
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
  { value: 'custom', label: 'Custom' },
];

export function SpanControl({ selection }: { selection: SpanSelection }): ReactElement {
  const { span, preset, setPreset, setCustomSpan } = selection;
  return (
    <>
      <SegmentedControl label="Range" options={PRESET_OPTIONS} value={preset} onChange={setPreset} />
      {preset === 'custom' && <DaySpanFields span={span} onChange={setCustomSpan} />}
    </>
  );
}
