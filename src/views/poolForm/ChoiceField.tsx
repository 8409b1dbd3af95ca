import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';

interface ChoiceFieldProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => unknown;
}

export function ChoiceField<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  const options = (Object.keys(optionLabels) as Value[]).map((option) => ({
    value: option,
    label: optionLabels[option],
  }));
  return (
    <Section title={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Section>
  );
}
