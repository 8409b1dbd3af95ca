import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { FirstSyncNotice } from '../../components/FirstSyncNotice';
import { InitialsField } from '../../components/InitialsField';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { ReadErrorState } from '../../components/ReadErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectInitials } from '../../store/preferences/selectors';
import type { CsvFile } from '../../store/transfer/importThunks';
import { hasOpenQuestion } from '../../utils/csv/previewImport';
import { areInitialsValid, normalizeInitials } from '../../utils/readings/initials';
import type { Pool, UnitSystem } from '../../utils/records/types';
import { formatCount } from '../../utils/text';
import { ColumnList } from './ColumnList';
import { FormatQuestions } from './FormatQuestions';
import { InvalidRows } from './InvalidRows';
import { PreviewHero } from './PreviewHero';
import { ResultStep } from './ResultStep';
import { SkippedColumnsNotice } from './SkippedColumnsNotice';
import { SourcePoolQuestion } from './SourcePoolQuestion';
import { useImportPreview } from './useImportPreview';
import { useImportRun } from './useImportRun';

interface ReviewStepProps {
  file: CsvFile;
  pool: Pool;
  units: UnitSystem;
  poolField: ReactNode;
  onChangeFile: () => void;
}

export function ReviewStep({ file, pool, units, poolField, onChangeFile }: ReviewStepProps): ReactElement {
  const { fileName, table } = file;
  const { status, preview, progress, retry, answers, changeAnswers, changeColumn } = useImportPreview(
    table,
    pool,
    units,
  );
  const { run, startImport, clearRun } = useImportRun(pool.id);
  const [initials, setInitials] = useState(useAppSelector(selectInitials));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const initialsRef = useRef<TextInput>(null);

  if (run) {
    return (
      <ResultStep
        run={run}
        pool={pool}
        fileName={fileName}
        onRetry={() => startImport(run.preview, run.initials)}
        onImportMore={() => {
          retry();
          clearRun();
        }}
      />
    );
  }
  if (status === 'error') {
    return (
      <Screen title="Review import" subtitle={fileName}>
        <ReadErrorState onRetry={retry} />
      </Screen>
    );
  }

  const newCount = preview && !hasOpenQuestion(preview) ? preview.newReadings.length : 0;
  const missingInitialsCount = preview && newCount > 0 ? preview.missingInitialsCount : 0;
  const isInitialsInvalid = missingInitialsCount > 0 && !areInitialsValid(initials);

  function confirmImport(): void {
    setIsSubmitted(true);
    if (isInitialsInvalid) {
      initialsRef.current?.focus();
    } else if (preview) {
      startImport(preview, normalizeInitials(initials));
    }
  }

  return (
    <Screen
      title="Review import"
      subtitle={fileName}
      headerAction={
        <Button
          label="Change"
          accessibilityLabel="Change file"
          variant="outline"
          size="pill"
          onPress={onChangeFile}
        />
      }
      footer={
        <Button
          label={newCount > 0 ? `Import ${formatCount(newCount, 'reading')}` : 'Import readings'}
          isDisabled={status !== 'ready' || newCount === 0}
          onPress={confirmImport}
        />
      }
    >
      <PreviewHero
        poolName={pool.name}
        rowCount={table.records.length}
        preview={status === 'ready' ? preview : null}
        progress={progress}
      />
      <FirstSyncNotice />
      <ListGroup>{poolField}</ListGroup>
      {preview ? (
        <>
          {preview.fileErrors.map(({ scope, message }) => (
            <Notice key={message} tone={scope === 'file' ? 'danger' : 'warning'} message={message} />
          ))}
          <SourcePoolQuestion preview={preview} poolName={pool.name} onChange={changeAnswers} />
          <FormatQuestions table={table} preview={preview} answers={answers} onChange={changeAnswers} />
          {newCount > 0 && <SkippedColumnsNotice table={table} assignments={preview.assignments} />}
          {missingInitialsCount > 0 && (
            <InitialsField
              ref={initialsRef}
              hint={`For ${formatCount(missingInitialsCount, 'row')} without initials`}
              value={initials}
              isValidated={isSubmitted}
              onChange={setInitials}
            />
          )}
          <InvalidRows errors={preview.rowErrors} />
          <ColumnList table={table} assignments={preview.assignments} onChange={changeColumn} />
        </>
      ) : (
        <Skeleton cardCount={2} />
      )}
    </Screen>
  );
}
