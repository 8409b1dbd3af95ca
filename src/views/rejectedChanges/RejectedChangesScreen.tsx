import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useTimeContext } from '../../hooks/useTimeContext';
import { selectRejectedChanges, selectRejectedCount } from '../../store/sync/selectors';
import { dismissAllRejectedChanges, dismissRejectedChange } from '../../store/sync/thunks';
import type { AppThunk } from '../../store/types';
import { formatCount } from '../../utils/text';
import { RejectedChangeCard } from './RejectedChangeCard';

export function RejectedChangesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const timeContext = useTimeContext();
  const changes = useAppSelector(selectRejectedChanges);
  const totalCount = useAppSelector(selectRejectedCount);
  const dismissal = useAsyncAction(async (title: string, dismiss: AppThunk<Promise<void>>) => {
    const message = 'The values listed here are removed from this phone, and they aren’t in the logbook.';
    if (await confirm({ title, message, confirmLabel: 'Dismiss', isDestructive: true })) {
      await dispatch(dismiss);
    }
  });

  if (totalCount === 0) {
    return (
      <Screen title="Changes not synced">
        <EmptyState
          icon={CloudCheck}
          title="Nothing to review"
          message="If a change is ever refused, what you entered is kept here."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Changes not synced"
      subtitle={formatCount(totalCount, 'change')}
      headerAction={
        totalCount > 1 && (
          <Button
            label="Dismiss all"
            variant="outline"
            size="pill"
            onPress={() =>
              dismissal.run(`Dismiss ${formatCount(totalCount, 'change')}?`, dismissAllRejectedChanges())
            }
          />
        )
      }
    >
      <Footnote>
        These changes were refused and undone. What you entered is kept here, so you can pass it on or enter
        it again.
      </Footnote>
      {dismissal.error !== null && <Notice tone="danger" message="That wasn’t dismissed. Try again." />}
      {changes.map((change) => (
        <RejectedChangeCard
          key={change.changeId}
          change={change}
          timeContext={timeContext}
          onDismiss={() => dismissal.run('Dismiss this change?', dismissRejectedChange(change.changeId))}
        />
      ))}
      {totalCount > changes.length && (
        <Footnote>
          {formatCount(totalCount - changes.length, 'more change')} will appear as you dismiss these.
        </Footnote>
      )}
    </Screen>
  );
}
