import type { ReactElement } from 'react';
import type { Role } from '../utils/records/types';
import { ROLE_LABELS } from '../utils/roleLabels';
import { Badge } from './Badge';

export function RoleBadge({ role }: { role: Role }): ReactElement {
  return <Badge label={ROLE_LABELS[role]} tone={role === 'owner' ? 'primary' : 'neutral'} />;
}
