import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { CODE_LENGTH, CodeField } from '../../components/CodeField';
import { Footnote } from '../../components/Footnote';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PendingRequestState } from '../../components/PendingRequestState';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequest } from '../../hooks/useRequest';
import { useToast } from '../../hooks/useToast';
import { deleteAccount, fetchDeletionSummary, requestDeletionCode } from '../../store/account/thunks';
import { selectUser } from '../../store/session/selectors';
import { describeApiError } from '../../utils/api/errors';
import type { RootScreenProps } from '../navigation/routes';
import { DeletionConsequences } from './DeletionConsequences';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const email = useAppSelector(selectUser)?.email ?? '';
  const loadSummary = useCallback(() => dispatch(fetchDeletionSummary()), [dispatch]);
  const { data: summary, error, reload } = useRequest(loadSummary, isOnline);
  const [requestId, setRequestId] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const sendCode = useAsyncAction(async () => {
    setRequestId(await dispatch(requestDeletionCode()));
    setCode('');
  });
  const deletion = useAsyncAction(async (confirmedRequestId: string) => {
    await dispatch(deleteAccount({ code, requestId: confirmedRequestId }));
    showToast('Your account is deleted');
  });

  return (
    <Screen
      title="Delete account"
      footer={
        requestId === null ? (
          <Button
            label="Email me a code to confirm"
            variant="dangerOutline"
            isDisabled={!isOnline || !summary}
            isLoading={sendCode.isRunning}
            onPress={sendCode.run}
          />
        ) : (
          <Button
            label="Delete my account"
            variant="danger"
            isDisabled={!isOnline || code.length < CODE_LENGTH}
            isLoading={deletion.isRunning}
            onPress={() => deletion.run(requestId)}
          />
        )
      }
    >
      <OfflineNotice action="delete your account" />
      {!summary && (
        <PendingRequestState
          error={error}
          errorTitle="Your account couldn’t be loaded"
          onRetry={reload}
          cardCount={2}
        />
      )}
      {summary && <DeletionConsequences summary={summary} email={email} />}
      {requestId === null && !!summary?.ownedProperties.length && (
        <Button
          label="Export your readings first"
          icon={Download}
          variant="tonal"
          size="small"
          onPress={() => navigation.navigate('CsvExport', {})}
        />
      )}
      {requestId !== null && (
        <>
          <Footnote>Enter the code we sent to {email}. This can’t be undone.</Footnote>
          <CodeField
            value={code}
            error={deletion.error === null ? null : describeApiError(deletion.error)}
            onChange={setCode}
          />
          <Button
            label="Send a new code"
            variant="text"
            size="small"
            isLoading={sendCode.isRunning}
            onPress={sendCode.run}
          />
        </>
      )}
      <RequestErrorNotice error={sendCode.error} />
    </Screen>
  );
}
