import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { Notice } from './Notice';

/** For actions that the server must perform. `action` completes "Connect to …". */
export function OfflineNotice({ action }: { action: string }): ReactElement | null {
  return useIsOnline() ? null : (
    <Notice tone="warning" icon={CloudOff} title="You’re offline" message={`Connect to ${action}.`} />
  );
}
