import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ReadingClosureNotice } from '../../components/compliance/ReadingClosureNotice';
import { AdditionList } from '../../components/dosing/AdditionList';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { LsiHero } from '../../components/readings/LsiHero';
import { type LoadedReading, ReadingGate } from '../../components/readings/ReadingGate';
import { ReadingOriginBadge } from '../../components/readings/ReadingOriginBadge';
import { RestoreButton } from '../../components/readings/RestoreButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { SyncBanner } from '../../components/SyncBanner';
import { Text } from '../../components/Text';
import { useTimeContext } from '../../hooks/useTimeContext';
import { summarizeLsi } from '../../utils/readings/lsiSummary';
import { describeReadingStamp } from '../../utils/readings/readingLabels';
import { getReadingLocator } from '../../utils/readings/readingLocator';
import { isEnteredLate } from '../../utils/readings/readingTime';
import type { RootScreenProps } from '../navigation/routes';
import { DeleteReadingButton } from './DeleteReadingButton';
import { HistoryLink } from './HistoryLink';
import { ValueSections } from './ValueSections';

export function ReadingDetailScreen({ route }: RootScreenProps<'ReadingDetail'>): ReactElement {
  return (
    <ReadingGate locator={route.params} title="Reading">
      {(loaded) => <ReadingDetail {...loaded} />}
    </ReadingGate>
  );
}

function ReadingDetail(props: LoadedReading): ReactElement {
  const { context, reading, additions } = props;
  const { pool, units, role } = context;
  const navigation = useNavigation();
  const timeContext = useTimeContext();
  const locator = getReadingLocator(reading);
  const lsi = summarizeLsi(reading);
  const isDeleted = reading.deletedAt !== null;
  const isEditable = role !== 'viewer' && !isDeleted;
  const hasLsiWarning = lsi.band !== null && lsi.valueText === null;
  const openEdit = () => navigation.navigate('ReadingEntry', { poolId: pool.id, edit: locator });
  return (
    <Screen
      title={pool.name}
      subtitle={describeReadingStamp(reading, timeContext)}
      headerAction={
        isEditable && <Button label="Edit" icon={Pencil} variant="outline" size="pill" onPress={openEdit} />
      }
      footer={
        isEditable && (
          <Button
            label="Correct"
            icon={FlaskConical}
            onPress={() => navigation.navigate('Corrections', locator)}
          />
        )
      }
    >
      <SyncBanner />
      {isDeleted ? (
        <Notice
          tone="warning"
          icon={Trash}
          title="This reading was deleted"
          message="It is no longer in the logbook."
        >
          {role === 'owner' && <RestoreButton reading={reading} />}
        </Notice>
      ) : (
        <ReadingClosureNotice reading={reading} />
      )}
      <LsiHero {...lsi} />
      {lsi.explanation !== null &&
        (hasLsiWarning ? (
          <Notice tone="danger" message={lsi.explanation} />
        ) : (
          <Footnote>{lsi.explanation}</Footnote>
        ))}
      {(reading.source === 'import' || isEnteredLate(reading)) && (
        <Row>
          <ReadingOriginBadge reading={reading} />
        </Row>
      )}
      <ValueSections reading={reading} context={context} />
      {reading.note !== '' && (
        <Section title="Note">
          <Card>
            <Text selectable>{reading.note}</Text>
          </Card>
        </Section>
      )}
      <AdditionList reading={reading} additions={additions} />
      {isEditable && (
        <Button
          label="Log a chemical addition"
          icon={Plus}
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('AdditionForm', locator)}
        />
      )}
      <HistoryLink
        reading={reading}
        units={units}
        onPress={() => navigation.navigate('ReadingHistory', locator)}
      />
      {role === 'owner' && !isDeleted && <DeleteReadingButton {...props} />}
    </Screen>
  );
}
