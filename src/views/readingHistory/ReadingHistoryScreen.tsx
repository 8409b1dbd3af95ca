import type { ReactElement } from 'react';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { type LoadedReading, ReadingGate } from '../../components/readings/ReadingGate';
import { Screen } from '../../components/Screen';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getHistoryEvents } from '../../utils/readings/readingHistory';
import { getTimeAheadMs, isEnteredLate } from '../../utils/readings/readingTime';
import { formatDuration, formatInlineDateTime } from '../../utils/time/formatTime';
import { getTakenInstant, MINUTE_MS } from '../../utils/time/localTime';
import type { RootScreenProps } from '../navigation/routes';
import { HistoryEventCard } from './HistoryEventCard';

export function ReadingHistoryScreen({ route }: RootScreenProps<'ReadingHistory'>): ReactElement {
  return (
    <ReadingGate locator={route.params} title="History">
      {(loaded) => <ReadingHistory {...loaded} />}
    </ReadingGate>
  );
}

function ReadingHistory({ context, reading }: LoadedReading): ReactElement {
  const timeContext = useTimeContext();
  const options = { units: context.units, uses24HourClock: timeContext.uses24HourClock };
  const formatTime = (at: string) => formatInlineDateTime({ ...getTakenInstant(reading), at }, timeContext);
  const aheadMs = getTimeAheadMs(reading);
  const cards = getHistoryEvents(reading, options).map((event, index) => (
    <HistoryEventCard
      key={index}
      event={event}
      isImported={reading.source === 'import'}
      options={options}
      timeContext={timeContext}
    />
  ));
  return (
    <Screen title="History" subtitle={`${context.pool.name} · tested ${formatTime(reading.takenAt)}`}>
      {aheadMs !== null && (
        <Notice
          tone="warning"
          title="The test time is ahead of its upload"
          message={`It is ${formatDuration(Math.round(aheadMs / MINUTE_MS))} later than the moment this reading reached the shared logbook. The phone’s clock may have been wrong.`}
        />
      )}
      {isEnteredLate(reading) && (
        <Notice
          tone="warning"
          title="Entered late"
          message={`Tested ${formatTime(reading.takenAt)}, and logged ${formatTime(reading.createdAt)}.`}
        />
      )}
      {cards.reverse()}
      <Footnote>
        {reading.receivedAt === null
          ? 'Saved on this phone. It reaches the shared logbook at the next sync.'
          : `Reached the shared logbook ${formatTime(reading.receivedAt)}.`}{' '}
        An edit never erases an earlier version.
      </Footnote>
    </Screen>
  );
}
