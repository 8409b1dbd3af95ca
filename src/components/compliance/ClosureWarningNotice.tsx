import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement, ReactNode } from 'react';
import type { ClosureWarning } from '../../utils/compliance/closureWarnings';
import { Notice } from '../Notice';

interface ClosureWarningNoticeProps {
  warnings: ClosureWarning[];
  /** Names the pool where the screen shows several. */
  poolName?: string;
  children?: ReactNode;
}

export function ClosureWarningNotice({
  warnings,
  poolName,
  children,
}: ClosureWarningNoticeProps): ReactElement {
  return (
    <Notice
      tone="danger"
      icon={OctagonAlert}
      title={poolName === undefined ? 'Keep swimmers out' : `Keep swimmers out of ${poolName}`}
      message={warnings.map(({ reason, action }) => `${reason} ${action}`).join('\n')}
    >
      {children}
    </Notice>
  );
}
