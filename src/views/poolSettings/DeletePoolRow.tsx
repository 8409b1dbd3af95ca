import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { FieldError } from '../../components/FieldError';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useToast } from '../../hooks/useToast';
import { deletePool } from '../../store/records/poolThunks';
import type { Pool } from '../../utils/records/types';

export function DeletePoolRow({ pool }: { pool: Pool }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const deletion = useConfirmedAction(
    {
      title: `Delete ${pool.name}?`,
      message: `This removes the ${pool.kind} and all its readings for every member, and can’t be undone. Export its logbook first if you must keep the records.`,
      confirmLabel: 'Delete',
    },
    async () => {
      await dispatch(deletePool(pool.id));
      showToast(`${pool.name} deleted`);
      navigation.dispatch(StackActions.popToTop());
    },
  );

  return (
    <>
      <ListGroup>
        <ListRow icon={Trash} title={`Delete ${pool.kind}`} isDestructive onPress={deletion.run} />
      </ListGroup>
      {deletion.error !== null && <FieldError message={`Couldn’t delete the ${pool.kind}. Try again.`} />}
    </>
  );
}
