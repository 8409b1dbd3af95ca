import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useToast } from '../../hooks/useToast';
import { deleteProperty } from '../../store/records/propertyThunks';
import { selectPools } from '../../store/records/selectors';
import type { Property } from '../../utils/records/types';
import { formatList } from '../../utils/text';

interface DeletePropertyRowProps {
  property: Property;
  /** Runs once the user has confirmed, before the write. */
  onDeleting: () => void;
  onDeleted: () => void;
}

export function DeletePropertyRow({ property, onDeleting, onDeleted }: DeletePropertyRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const pools = useAppSelector((state) => selectPools(state, property.id));
  const deletion = useConfirmedAction(
    {
      title: `Delete ${property.name}?`,
      message:
        pools.length === 0
          ? 'It has no pools or readings.'
          : `This removes ${formatList(pools.map((pool) => pool.name))} with every reading, for all members. Export the logbook first if you must keep records.`,
      confirmLabel: 'Delete property',
    },
    async () => {
      onDeleting();
      await dispatch(deleteProperty(property.id));
      showToast(`${property.name} deleted`);
      onDeleted();
    },
  );
  return (
    <>
      <ListGroup>
        <ListRow title="Delete property" icon={Trash} isDestructive onPress={deletion.run} />
      </ListGroup>
      {deletion.error !== null && <Notice tone="danger" message="The property wasn’t deleted. Try again." />}
    </>
  );
}
