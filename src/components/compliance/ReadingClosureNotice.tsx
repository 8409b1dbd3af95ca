import type { ReactElement } from 'react';
import { usePoolContext } from '../../hooks/usePoolContext';
import { getReadingClosureWarnings } from '../../utils/compliance/closureWarnings';
import type { Reading } from '../../utils/records/types';
import { ClosePoolButton } from './ClosePoolButton';
import { ClosureWarningNotice } from './ClosureWarningNotice';
import { PoolStatusNotice } from './PoolStatusNotice';

/** Shows the closure warnings of `reading` until a later reading clears them. The latest reading shows the pool's. */
export function ReadingClosureNotice({ reading }: { reading: Reading }): ReactElement | null {
  const context = usePoolContext(reading.poolId);
  if (!context || reading.deletedAt !== null) {
    return null;
  }
  const { pool, summary, units, role } = context;
  if (summary.latestReading?.id === reading.id || summary.activeIncident) {
    return <PoolStatusNotice poolId={pool.id} hasCorrectionsLink={false} />;
  }
  const warnings = getReadingClosureWarnings(reading, pool, summary, units);
  return warnings.length === 0 ? null : (
    <ClosureWarningNotice warnings={warnings}>
      {role !== 'viewer' && !summary.activeClosure && <ClosePoolButton poolId={pool.id} />}
    </ClosureWarningNotice>
  );
}
