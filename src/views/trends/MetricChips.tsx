import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { getMetricShortLabel, type MetricId } from '../../utils/trends/metrics';

interface MetricChipsProps {
  metricIds: MetricId[];
  selectedIds: MetricId[];
  onChange: (selectedIds: MetricId[]) => void;
}

export function MetricChips({ metricIds, selectedIds, onChange }: MetricChipsProps): ReactElement {
  return (
    <ChipRow>
      {metricIds.map((metricId) => {
        const isSelected = selectedIds.includes(metricId);
        return (
          <Chip
            key={metricId}
            role="checkbox"
            label={getMetricShortLabel(metricId)}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? selectedIds.filter((id) => id !== metricId) : [...selectedIds, metricId])
            }
          />
        );
      })}
    </ChipRow>
  );
}
