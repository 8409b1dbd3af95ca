import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { usePoolContext } from '../../hooks/usePoolContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { describeAddition } from '../../utils/chemistry/formatAmount';
import { formatAdditionTime } from '../../utils/dosing/describeDose';
import { getReadingLocator } from '../../utils/readings/readingLocator';
import type { Addition, Reading } from '../../utils/records/types';
import { capitalize } from '../../utils/text';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

/** The additions of `reading`. A row opens its form for a user who can edit. */
export function AdditionList({
  reading,
  additions,
}: {
  reading: Reading;
  additions: Addition[];
}): ReactElement | null {
  const navigation = useNavigation();
  const timeContext = useTimeContext();
  const poolContext = usePoolContext(reading.poolId);
  if (!poolContext || additions.length === 0) {
    return null;
  }
  const isEditable = poolContext.role !== 'viewer' && reading.deletedAt === null;
  const openForm = (additionId: string): void =>
    navigation.navigate('AdditionForm', { ...getReadingLocator(reading), additionId });
  return (
    <Section title="Chemicals added">
      <ListGroup>
        {additions.map((addition) => (
          <ListRow
            key={addition.id}
            icon={FlaskConical}
            title={describeAddition(addition, poolContext.units)}
            subtitle={`${capitalize(formatAdditionTime(addition, timeContext))} · ${addition.initials}`}
            onPress={isEditable ? () => openForm(addition.id) : undefined}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
