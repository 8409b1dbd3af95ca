import type { ReactElement } from 'react';
import { type PoolContext, usePoolContext } from '../../hooks/usePoolContext';
import { useReading } from '../../hooks/useReading';
import type { ReadingLocator } from '../../utils/readings/readingLocator';
import type { Addition, Reading } from '../../utils/records/types';
import { ReadErrorState } from '../ReadErrorState';
import { Screen } from '../Screen';
import { Skeleton } from '../Skeleton';
import { UnavailableScreen } from '../UnavailableScreen';

export interface LoadedReading {
  context: PoolContext;
  reading: Reading;
  additions: Addition[];
}

interface ReadingGateProps {
  locator: ReadingLocator;
  title: string;
  children: (loaded: LoadedReading) => ReactElement;
}

/** Renders `children` once the reading is loaded, and otherwise the loading, error or unavailable screen. */
export function ReadingGate({ locator, title, children }: ReadingGateProps): ReactElement {
  const context = usePoolContext(locator.poolId);
  const { status, reading, additions, retry } = useReading(locator);
  if (context && reading) {
    return children({ context, reading, additions });
  }
  if (!context || status === 'ready') {
    return <UnavailableScreen recordName="reading" />;
  }
  return (
    <Screen title={title} subtitle={context.pool.name}>
      {status === 'error' ? <ReadErrorState onRetry={retry} /> : <Skeleton />}
    </Screen>
  );
}
