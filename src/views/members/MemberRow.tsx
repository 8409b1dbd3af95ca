import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Avatar, IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RoleBadge } from '../../components/RoleBadge';
import type { Member } from '../../utils/api/types';
import { ROLE_LABELS } from '../../utils/roleLabels';
import { formatAge } from '../../utils/time/formatTime';

interface MemberRowProps {
  member: Member;
  nowMs: number;
  /** Opens the member's actions. Leave it out when there are none. */
  onPress?: () => void;
}

export function MemberRow({ member, nowMs, onPress }: MemberRowProps): ReactElement {
  const { email, displayName, role, status, createdAt } = member;
  if (status === 'pending') {
    const subtitle = `${ROLE_LABELS[role]} · invited ${formatAge(nowMs - Date.parse(createdAt))}`;
    return <ListRow title={email} subtitle={subtitle} leading={<IconTile icon={Mail} />} onPress={onPress} />;
  }
  const name = role === 'owner' ? 'You' : displayName;
  return (
    <ListRow
      title={name ?? email}
      subtitle={name === null ? undefined : email}
      leading={<Avatar name={displayName ?? email} />}
      badge={<RoleBadge role={role} />}
      onPress={onPress}
    />
  );
}
