import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { useTimeContext } from '../../hooks/useTimeContext';
import type { Member } from '../../utils/api/types';
import { MemberRow } from './MemberRow';

const SECTIONS = [
  { title: 'Team', status: 'active' },
  { title: 'Pending invites', status: 'pending' },
];

interface MemberSectionsProps {
  members: Member[];
  /** Opens a member's actions. Absent while there are none. */
  onOpen?: (member: Member) => void;
}

export function MemberSections({ members, onOpen }: MemberSectionsProps): ReactNode {
  const { now } = useTimeContext();
  return SECTIONS.map(({ title, status }) => {
    const rows = members
      .filter((member) => member.status === status)
      .map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          nowMs={now.at}
          onPress={onOpen && member.role !== 'owner' ? () => onOpen(member) : undefined}
        />
      ));
    return (
      rows.length > 0 && (
        <Section key={title} title={title}>
          <ListGroup>{rows}</ListGroup>
        </Section>
      )
    );
  });
}
