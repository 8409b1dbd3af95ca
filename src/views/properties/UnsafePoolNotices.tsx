import { memo, type ReactElement } from 'react';
import { PoolStatusNotice } from '../../components/compliance/PoolStatusNotice';
import { Notice } from '../../components/Notice';
import type { PropertyPoolState } from '../../hooks/usePoolStates';
import { getPoolCondition } from '../../utils/compliance/poolCondition';
import { formatCount } from '../../utils/text';

/** More notices would push "Test next" off the screen. */
const MAX_NOTICE_COUNT = 2;

export const UnsafePoolNotices = memo(function UnsafePoolNotices({
  poolStates,
}: {
  poolStates: PropertyPoolState[];
}): ReactElement {
  const unsafeStates = poolStates.filter(
    (state) => state.summary.activeIncident || getPoolCondition(state) === 'unsafe',
  );
  const hiddenCount = unsafeStates.length - MAX_NOTICE_COUNT;
  return (
    <>
      {unsafeStates.slice(0, MAX_NOTICE_COUNT).map(({ pool, property }) => (
        <PoolStatusNotice key={pool.id} poolId={pool.id} poolName={`${pool.name}, ${property.name}`} />
      ))}
      {hiddenCount > 0 && (
        <Notice
          tone="danger"
          title={`Keep swimmers out of ${formatCount(hiddenCount, 'more pool')}`}
          message="Their properties are marked “unsafe” below."
        />
      )}
    </>
  );
});
