import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useToast } from '../../hooks/useToast';
import { restoreReading } from '../../store/records/readingThunks';
import { describeReadingStamp } from '../../utils/readings/readingLabels';
import type { Reading } from '../../utils/records/types';
import { Button } from '../Button';

export function RestoreButton({ reading }: { reading: Reading }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const timeContext = useTimeContext();
  const restoration = useAsyncAction(() =>
    dispatch(restoreReading(reading)).then(
      () => showToast('Reading restored'),
      () => showToast('Couldn’t restore the reading. Try again.', 'error'),
    ),
  );
  return (
    <Button
      label="Restore"
      accessibilityLabel={`Restore reading: ${describeReadingStamp(reading, timeContext)}`}
      icon={RotateCcw}
      variant="tonal"
      size="small"
      isLoading={restoration.isRunning}
      onPress={restoration.run}
    />
  );
}
