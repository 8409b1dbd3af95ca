import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-round-minus';
import type { SheetAction } from '../../components/ActionSheet';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { changeMemberRole, endMembership, resendInvite } from '../../store/members/thunks';
import type { AppThunk } from '../../store/types';
import { describeApiError } from '../../utils/api/errors';
import type { Member } from '../../utils/api/types';
import { ROLE_DESCRIPTIONS } from '../../utils/roleLabels';

/** Returns a function that lists what the owner can do with a member or an invite. */
export function useMemberActions(onChanged: () => void): (member: Member) => SheetAction[] {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  async function sendRequest(request: AppThunk<Promise<void>>, successMessage: string): Promise<void> {
    try {
      await dispatch(request);
      showToast(successMessage);
    } catch (error) {
      showToast(describeApiError(error), 'error');
    }
    onChanged();
  }

  async function removeMember({ id, email, status }: Member): Promise<void> {
    const isConfirmed = await confirm(
      status === 'pending'
        ? {
            title: 'Cancel this invite?',
            message: `${email} won’t be able to join.`,
            confirmLabel: 'Cancel invite',
            cancelLabel: 'Keep it',
            isDestructive: true,
          }
        : {
            title: 'Remove this member?',
            message: `${email} loses access to this property. The readings they have synced stay in the logbook.`,
            confirmLabel: 'Remove member',
            isDestructive: true,
          },
    );
    if (isConfirmed) {
      await sendRequest(endMembership(id), status === 'pending' ? 'Invite cancelled' : 'Member removed');
    }
  }

  return (member) => {
    const isPending = member.status === 'pending';
    const newRole = member.role === 'editor' ? 'viewer' : 'editor';
    const resend = {
      title: 'Resend invite',
      icon: Send,
      onPress: () => void sendRequest(resendInvite(member.id), 'Invite sent again'),
    };
    return [
      ...(isPending ? [resend] : []),
      {
        title: newRole === 'editor' ? 'Make editor' : 'Make read-only',
        subtitle: ROLE_DESCRIPTIONS[newRole],
        icon: newRole === 'editor' ? Pencil : Eye,
        onPress: () => void sendRequest(changeMemberRole(member.id, newRole), 'Role changed'),
      },
      {
        title: isPending ? 'Cancel invite' : 'Remove member',
        icon: UserMinus,
        isDestructive: true,
        onPress: () => void removeMember(member),
      },
    ];
  };
}
