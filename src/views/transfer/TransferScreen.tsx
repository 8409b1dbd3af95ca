import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import type { IconSource } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { NoPoolsState } from '../../components/NoPoolsState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useImportablePools } from '../../hooks/useImportablePools';
import { selectAllPools } from '../../store/records/selectors';
import type { RootScreenProps } from '../navigation/routes';

const TITLE = 'Import and export';

export function TransferScreen({ navigation }: RootScreenProps<'Transfer'>): ReactElement {
  const hasPools = useAppSelector(selectAllPools).length > 0;
  const canImport = useImportablePools().length > 0;
  if (!hasPools) {
    return (
      <Screen title={TITLE}>
        <NoPoolsState message="Add a pool first. Then you can bring its earlier readings in from a file." />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE}>
      <TransferCard
        icon={FileDown}
        title="Bring readings in"
        subtitle="From Pool Math or a spreadsheet"
        message="You check every column before anything is saved, and readings that you already have are skipped."
      >
        {canImport ? (
          <Button label="Import a CSV file" onPress={() => navigation.navigate('CsvImport', {})} />
        ) : (
          <Notice message="Only a property’s owner can import readings." />
        )}
      </TransferCard>
      <TransferCard
        icon={FileUp}
        title="Take readings out"
        subtitle="For a spreadsheet or your own archive"
        message="One pool or a whole property, for any dates, with notes and the chemicals added."
      >
        <Button
          label="Export a CSV file"
          variant="tonal"
          onPress={() => navigation.navigate('CsvExport', {})}
        />
      </TransferCard>
      <Footnote>Both are free, and work without a connection.</Footnote>
    </Screen>
  );
}

interface TransferCardProps {
  icon: IconSource;
  title: string;
  subtitle: string;
  message: string;
  children: ReactNode;
}

function TransferCard({ icon, title, subtitle, message, children }: TransferCardProps): ReactElement {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} />
        <Column gap="none" fill>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        </Column>
      </Row>
      <Text>{message}</Text>
      {children}
    </Card>
  );
}
