import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { HeroProgress } from '../../components/transfer/HeroProgress';
import { TransferHero } from '../../components/transfer/TransferHero';
import type { Pool } from '../../utils/records/types';
import { formatCount } from '../../utils/text';
import { formatSpan } from '../../utils/time/daySpan';
import type { RootScreenProps } from '../navigation/routes';
import { InvalidRows } from './InvalidRows';
import { SkippedBadges } from './SkippedBadges';
import type { ImportRun } from './useImportRun';

interface ResultStepProps {
  run: ImportRun;
  pool: Pool;
  fileName: string;
  onRetry: () => void;
  onImportMore: () => void;
}

export function ResultStep(props: ResultStepProps): ReactElement {
  return props.run.status === 'done' ? <FinishedImport {...props} /> : <UnfinishedImport {...props} />;
}

function UnfinishedImport({ run, pool, fileName, onRetry }: ResultStepProps): ReactElement {
  const { status, preview, savedCount } = run;
  const totalCount = preview.newReadings.length;
  const hasFailed = status === 'failed';
  return (
    <Screen
      title={hasFailed ? 'Import stopped' : 'Importing'}
      subtitle={fileName}
      footer={
        <Button
          label={hasFailed ? 'Import the rest' : 'Importing…'}
          isLoading={!hasFailed}
          onPress={onRetry}
        />
      }
    >
      <TransferHero
        label={`Added to ${pool.name} so far`}
        count={savedCount}
        noun="reading"
        caption={`of ${formatCount(totalCount, 'new reading')}`}
      >
        <HeroProgress label="Importing" progress={savedCount / totalCount} />
      </TransferHero>
      {hasFailed ? (
        <Notice
          tone="danger"
          title="Couldn’t save the rest"
          message="Check that this phone has free storage, then continue. No reading will be added twice."
        />
      ) : (
        <Notice message="Keep Clearwell open. If the import is interrupted, import the same file again to add the rest." />
      )}
    </Screen>
  );
}

function FinishedImport({ run, pool, fileName, onImportMore }: ResultStepProps): ReactElement {
  const navigation = useNavigation<RootScreenProps<'CsvImport'>['navigation']>();
  const { preview, savedCount } = run;
  const span = preview.span ?? undefined;
  const hasOtherReadings = typeof preview.sourcePoolName === 'string' || preview.fileErrors.length > 0;
  return (
    <Screen
      title="Import finished"
      subtitle={fileName}
      kind="form"
      footer={
        <Button
          label="View in Trends"
          icon={ChartLine}
          onPress={() => navigation.popTo('Tabs', { screen: 'Trends', params: { poolId: pool.id, span } })}
        />
      }
    >
      <TransferHero
        label={`Added to ${pool.name}`}
        count={savedCount}
        noun="reading"
        caption={span ? formatSpan(span) : ''}
      >
        <SkippedBadges preview={preview} />
      </TransferHero>
      <Notice
        tone="success"
        icon={CircleCheck}
        title="Saved on this phone"
        message="They are marked as imported, and sync to your other devices whenever you’re online."
      />
      {hasOtherReadings && (
        <Button label="Import more from this file" variant="tonal" onPress={onImportMore} />
      )}
      <InvalidRows errors={preview.rowErrors} />
    </Screen>
  );
}
