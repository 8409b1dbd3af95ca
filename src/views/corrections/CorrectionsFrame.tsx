import type { ReactElement, ReactNode } from 'react';
import { ReadingClosureNotice } from '../../components/compliance/ReadingClosureNotice';
import { ChlorineToLevelCard } from '../../components/dosing/ChlorineToLevelCard';
import { Screen } from '../../components/Screen';
import type { PoolContext } from '../../hooks/usePoolContext';
import { findMinimumChlorine } from '../../utils/dosing/minimumChlorine';
import { formatNameAndVolume } from '../../utils/pools/poolLabels';
import type { Reading } from '../../utils/records/types';
import { OutdatedReadingNotice } from './OutdatedReadingNotice';

export interface CorrectionsSubject {
  poolContext: PoolContext;
  reading: Reading;
}

/** The header and the safety notices, which every user sees, with or without Pro. */
export function CorrectionsFrame({
  poolContext,
  reading,
  footer,
  children,
}: CorrectionsSubject & { footer?: ReactNode; children: ReactNode }): ReactElement {
  const { pool, units } = poolContext;
  const minimum = findMinimumChlorine(poolContext);
  return (
    <Screen title="Corrections" subtitle={formatNameAndVolume(pool, units)} footer={footer}>
      <ReadingClosureNotice reading={reading} />
      <OutdatedReadingNotice poolContext={poolContext} reading={reading} />
      {minimum && <ChlorineToLevelCard poolId={pool.id} {...minimum} />}
      {children}
    </Screen>
  );
}
