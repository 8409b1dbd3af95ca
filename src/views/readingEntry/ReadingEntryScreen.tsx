import type { ReactElement } from 'react';
import { ReadingGate } from '../../components/readings/ReadingGate';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { usePoolContext } from '../../hooks/usePoolContext';
import { getReadingLocator } from '../../utils/readings/readingLocator';
import type { RootScreenProps } from '../navigation/routes';
import { ReadingForm } from './ReadingForm';

export function ReadingEntryScreen({ route, navigation }: RootScreenProps<'ReadingEntry'>): ReactElement {
  const { poolId, edit } = route.params;
  const context = usePoolContext(poolId);
  if (!context) {
    return <UnavailableScreen recordName="pool" />;
  }
  if (edit) {
    return (
      <ReadingGate locator={edit} title="Edit reading">
        {({ reading }) => (
          <ReadingForm
            key={reading.id}
            context={context}
            reading={reading}
            onSaved={() => navigation.goBack()}
          />
        )}
      </ReadingGate>
    );
  }
  return (
    <ReadingForm
      key={poolId}
      context={context}
      reading={null}
      onSaved={(reading) => navigation.replace('ReadingDetail', getReadingLocator(reading))}
    />
  );
}
