import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { OfflineNotice } from '../../components/OfflineNotice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { answerInvite } from '../../store/members/thunks';
import { selectInvites } from '../../store/sync/selectors';
import type { Invite } from '../../utils/api/types';

export function InviteCards(): ReactElement {
  const invites = useAppSelector(selectInvites);
  return (
    <>
      {invites.map((invite) => (
        <InviteCard key={invite.membershipId} invite={invite} />
      ))}
    </>
  );
}

function InviteCard({
  invite: { membershipId, propertyName, invitedBy, role },
}: {
  invite: Invite;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const accept = useAsyncAction(() => dispatch(answerInvite(membershipId, 'accept')));
  const decline = useConfirmedAction(
    {
      title: `Decline ${propertyName}?`,
      message: 'To join later, you’d need a new invite.',
      confirmLabel: 'Decline invite',
    },
    () => dispatch(answerInvite(membershipId, 'decline')),
  );
  return (
    <Card>
      <Row>
        <IconTile icon={Mail} />
        <Column gap="none" fill>
          <Text variant="cardTitle">Join {propertyName}</Text>
          <Text variant="secondary" color="textMuted">
            {invitedBy} invited you {role === 'viewer' ? 'with read-only access' : 'as an editor'}.
          </Text>
        </Column>
      </Row>
      <OfflineNotice action="answer this invite" />
      <RequestErrorNotice error={accept.error ?? decline.error} />
      <Row gap="sm">
        <Button
          label="Decline"
          variant="outline"
          size="small"
          isDisabled={!isOnline}
          onPress={decline.run}
          style={styles.button}
        />
        <Button
          label="Accept"
          size="small"
          isDisabled={!isOnline}
          isLoading={accept.isRunning}
          onPress={accept.run}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
