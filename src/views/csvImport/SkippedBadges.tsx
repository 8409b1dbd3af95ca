import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import type { ImportPreview } from '../../utils/csv/previewImport';
import { formatCount } from '../../utils/text';

export function SkippedBadges({ preview }: { preview: ImportPreview }): ReactElement {
  const { presentCount, deletedCount, rowErrors } = preview;
  const formatLabel = (count: number, label: string): string => formatCount(count, label, label);
  return (
    <>
      <Badge tone="onHero" icon={Check} label={formatLabel(presentCount - deletedCount, 'already present')} />
      {deletedCount > 0 && <Badge tone="onHero" label={formatLabel(deletedCount, 'deleted earlier')} />}
      <Badge
        tone="onHero"
        icon={rowErrors.length > 0 ? TriangleAlert : Check}
        label={formatLabel(rowErrors.length, 'invalid')}
      />
    </>
  );
}
