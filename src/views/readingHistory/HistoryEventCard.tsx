import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GitFork from 'lucide-react-native/icons/git-fork';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { type DisplayOptions, getFieldValues } from '../../utils/readings/readingChanges';
import {
  formatAuthorSuffix,
  HISTORY_EVENT_LABELS,
  type HistoryEvent,
} from '../../utils/readings/readingHistory';
import { formatDateTime, type TimeContext } from '../../utils/time/formatTime';

const EVENT_TILES = {
  created: { icon: ClipboardCheck, tone: 'success' },
  edited: { icon: Pencil, tone: 'primary' },
  lostConflict: { icon: GitFork, tone: 'warning' },
  deleted: { icon: Trash, tone: 'danger' },
  restored: { icon: RotateCcw, tone: 'success' },
} as const;

interface HistoryEventCardProps {
  event: HistoryEvent;
  isImported: boolean;
  options: DisplayOptions;
  timeContext: TimeContext;
}

export function HistoryEventCard({
  event,
  isImported,
  options,
  timeContext,
}: HistoryEventCardProps): ReactElement {
  const { kind, instant, initials, version, changes } = event;
  const title =
    isImported && kind === 'created' ? 'Imported' : HISTORY_EVENT_LABELS[kind] + formatAuthorSuffix(event);
  const accountName = initials === null ? null : version.updatedByName;
  const values = kind === 'created' ? getFieldValues(version, options) : [];
  return (
    <Card>
      <Row>
        <IconTile {...EVENT_TILES[kind]} />
        <Column gap="none" fill>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {[formatDateTime(instant, timeContext), accountName].filter(Boolean).join('\n')}
          </Text>
        </Column>
      </Row>
      {kind === 'lostConflict' && (
        <Text variant="secondary" color="warning">
          Not kept: another change was made before this one synced, and the later of the two counts.
          {version.deletedAt !== null && ' This one deleted the reading.'}
        </Text>
      )}
      {changes.length + values.length > 0 && (
        <Column gap="sm">
          {changes.map(({ label, before, after }) => (
            <FieldRow key={label} label={label}>
              <Text variant="secondary" color="textMuted">{`${before} to `}</Text>
              {after}
            </FieldRow>
          ))}
          {values.map(({ label, text }) => (
            <FieldRow key={label} label={label}>
              {text}
            </FieldRow>
          ))}
        </Column>
      )}
    </Card>
  );
}

function FieldRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.field}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text variant="label" style={styles.value}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.lg },
  value: { flexShrink: 1 },
});
