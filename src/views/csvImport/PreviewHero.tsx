import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { HeroProgress } from '../../components/transfer/HeroProgress';
import { TransferHero } from '../../components/transfer/TransferHero';
import { hasOpenQuestion, type ImportPreview } from '../../utils/csv/previewImport';
import { formatSpan } from '../../utils/time/daySpan';
import { SkippedBadges } from './SkippedBadges';

interface PreviewHeroProps {
  poolName: string;
  rowCount: number;
  /** Null while it is being computed. */
  preview: ImportPreview | null;
  progress: number;
}

export function PreviewHero({ poolName, rowCount, preview, progress }: PreviewHeroProps): ReactElement {
  if (!preview) {
    return (
      <TransferHero label="In this file" count={rowCount} noun="row" caption="Checking each one…">
        <HeroProgress label="Checking the file" progress={progress} />
      </TransferHero>
    );
  }
  const blocker = describeBlocker(preview);
  if (blocker) {
    return (
      <TransferHero label="In this file" count={rowCount} noun="row" caption={blocker}>
        <Badge tone="onHero" label="Nothing is saved yet" />
      </TransferHero>
    );
  }
  return (
    <TransferHero
      label={`Add to ${poolName}`}
      count={preview.newReadings.length}
      noun="new reading"
      caption={preview.span ? formatSpan(preview.span) : 'There is nothing to add'}
    >
      <SkippedBadges preview={preview} />
    </TransferHero>
  );
}

function describeBlocker(preview: ImportPreview): string | null {
  if (preview.fileErrors.some(({ scope }) => scope === 'file')) {
    return 'Not ready to import';
  }
  return hasOpenQuestion(preview) ? 'Answer below to continue' : null;
}
