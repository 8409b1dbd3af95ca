import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useIsFirstSync } from '../hooks/useIsFirstSync';
import { Notice } from './Notice';

export function FirstSyncNotice({ propertyId }: { propertyId?: string }): ReactElement | null {
  return useIsFirstSync(propertyId) ? (
    <Notice
      icon={CloudDownload}
      title="Downloading your logbook"
      message="Some readings aren’t on this phone yet."
    />
  ) : null;
}
