import Clock from 'lucide-react-native/icons/clock';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { isEnteredLate } from '../../utils/readings/readingTime';
import type { Reading } from '../../utils/records/types';
import { Badge } from '../Badge';

/** Marks a reading that was not logged at the time of its test. Put it in a `Row`. */
export function ReadingOriginBadge({ reading }: { reading: Reading }): ReactElement | null {
  if (reading.source === 'import') {
    return <Badge label="Imported" icon={FileDown} tone="primary" />;
  }
  return isEnteredLate(reading) ? <Badge label="Entered late" icon={Clock} tone="warning" /> : null;
}
