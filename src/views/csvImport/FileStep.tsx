import Calculator from 'lucide-react-native/icons/calculator';
import Droplets from 'lucide-react-native/icons/droplets';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { LIMITS_SUMMARY } from '../../utils/csv/limits';
import type { CsvFilePicker } from './useCsvFile';

const SOURCES = [
  {
    icon: Sheet,
    title: 'A spreadsheet',
    subtitle: 'Saved as “CSV UTF-8”, with column names on top and one reading in each row',
  },
  { icon: Calculator, title: 'Pool Math', subtitle: 'The CSV export of your test logs, as it is' },
  { icon: Droplets, title: 'Clearwell', subtitle: 'The export of a pool or a property' },
];

export function FileStep({
  picker,
  poolField,
}: {
  picker: CsvFilePicker;
  poolField: ReactNode;
}): ReactElement {
  const { isPicking, refusal, pickFile } = picker;
  const label = refusal ? 'Choose another file' : 'Choose a file';
  return (
    <Screen
      title="Import readings"
      subtitle="Nothing is saved until you confirm"
      footer={
        <Button
          label={isPicking ? 'Opening the file…' : label}
          icon={FolderOpen}
          isLoading={isPicking}
          onPress={pickFile}
        />
      }
    >
      {refusal !== null && <Notice tone="danger" title="Couldn’t open this file" message={refusal} />}
      <ListGroup>{poolField}</ListGroup>
      <Section title="Files that work" footnote={`A file can have up to ${LIMITS_SUMMARY}.`}>
        <ListGroup>
          {SOURCES.map(({ icon, title, subtitle }) => (
            <ListRow key={title} leading={<IconTile icon={icon} />} title={title} subtitle={subtitle} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
