import type { ReactElement } from 'react';
import type { UnitSystem } from '../utils/records/types';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'us', label: 'US · gal, °F' },
  { value: 'metric', label: 'Metric · L, °C' },
] as const;

interface UnitSystemControlProps {
  value: UnitSystem;
  onChange: (units: UnitSystem) => void;
}

export function UnitSystemControl({ value, onChange }: UnitSystemControlProps): ReactElement {
  return <SegmentedControl label="Units" options={OPTIONS} value={value} onChange={onChange} />;
}
