import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { PoolContext } from '../../hooks/usePoolContext';
import type { ClosureCause, ClosureWarning } from '../../utils/compliance/closureWarnings';
import { getReadingLocator } from '../../utils/readings/readingLocator';
import { Button } from '../Button';

const CAUSES_WITH_DOSE: ClosureCause[] = ['fcLow', 'fcHigh', 'phLow', 'phHigh', 'cyaRatio'];

interface CorrectionsButtonProps {
  context: PoolContext;
  warnings: ClosureWarning[];
}

/** Opens the corrections of the latest reading, if a dose can clear one of `warnings` and the user can log it. */
export function CorrectionsButton({
  context: { summary, role },
  warnings,
}: CorrectionsButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const { latestReading } = summary;
  if (
    !latestReading ||
    role === 'viewer' ||
    !warnings.some(({ cause }) => CAUSES_WITH_DOSE.includes(cause))
  ) {
    return null;
  }
  return (
    <Button
      label="Correct the water"
      variant="dangerOutline"
      size="small"
      onPress={() => navigation.navigate('Corrections', getReadingLocator(latestReading))}
    />
  );
}
