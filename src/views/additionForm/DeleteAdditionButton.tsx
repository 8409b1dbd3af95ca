import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useToast } from '../../hooks/useToast';
import { deleteAddition } from '../../store/records/eventThunks';
import { describeAddition } from '../../utils/chemistry/formatAmount';
import type { Addition, UnitSystem } from '../../utils/records/types';

export function DeleteAdditionButton({
  addition,
  units,
}: {
  addition: Addition;
  units: UnitSystem;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  const deletion = useConfirmedAction(
    {
      title: 'Delete this addition?',
      message: `${describeAddition(addition, units)} leaves the logbook, and doses no longer count it.`,
      confirmLabel: 'Delete',
    },
    async () => {
      await dispatch(deleteAddition(addition));
      showToast('Addition deleted');
      navigation.goBack();
    },
  );

  return (
    <>
      <Button label="Delete addition" icon={Trash} variant="dangerOutline" onPress={deletion.run} />
      {deletion.error !== null && <FieldError message="Couldn’t delete it on this phone. Try again." />}
    </>
  );
}
