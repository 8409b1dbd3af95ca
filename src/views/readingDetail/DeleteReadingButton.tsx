import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import type { LoadedReading } from '../../components/readings/ReadingGate';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useToast } from '../../hooks/useToast';
import { deleteReading } from '../../store/records/readingThunks';
import { RESTORE_PERIOD_DAYS } from '../../utils/readings/readingTime';
import { formatCount } from '../../utils/text';
import { formatInlineDateTime } from '../../utils/time/formatTime';
import { getTakenInstant } from '../../utils/time/localTime';

export function DeleteReadingButton({ context, reading, additions }: LoadedReading): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const timeText = formatInlineDateTime(getTakenInstant(reading), useTimeContext());
  const additionText =
    additions.length > 0 ? ` and its ${formatCount(additions.length, 'chemical addition')}` : '';

  const deletion = useConfirmedAction(
    {
      title: 'Delete this reading?',
      message: `This removes the reading of ${context.pool.name} from ${timeText}${additionText}. You can restore it in the pool’s settings for ${RESTORE_PERIOD_DAYS} days.`,
      confirmLabel: 'Delete',
    },
    async () => {
      await dispatch(deleteReading(reading));
      showToast('Reading deleted');
      navigation.goBack();
    },
  );

  return (
    <>
      <Button
        label="Delete reading"
        icon={Trash}
        variant="dangerOutline"
        size="small"
        onPress={deletion.run}
      />
      {deletion.error !== null && <FieldError message="Couldn’t delete the reading. Try again." />}
    </>
  );
}
