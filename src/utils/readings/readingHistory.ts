import type { Reading, ReadingVersion, UnitSystem } from '../records/types';
import { formatInlineDateTime, formatShortDay, type TimeContext } from '../time/formatTime';
import { getLocalDay, type ZonedInstant } from '../time/localTime';
import { type DisplayOptions, type FieldChange, getFieldChanges } from './readingChanges';

export type HistoryEventKind = 'created' | 'edited' | 'lostConflict' | 'deleted' | 'restored';

export interface HistoryEvent {
  kind: HistoryEventKind;
  instant: ZonedInstant;
  /** Null for a deletion or a restoration, which asks for no initials. */
  initials: string | null;
  version: ReadingVersion;
  /** Relative to the last earlier version that did not lose a conflict. */
  changes: FieldChange[];
}

function getEventKind(version: ReadingVersion, base: ReadingVersion | undefined): HistoryEventKind {
  if (!base) {
    return 'created';
  }
  if (version.hasLostConflict) {
    return 'lostConflict';
  }
  if (version.deletedAt !== null) {
    return 'deleted';
  }
  return base.deletedAt === null ? 'edited' : 'restored';
}

function getEventInitials(kind: HistoryEventKind, version: ReadingVersion): string | null {
  if (kind === 'restored' || version.deletedAt !== null) {
    return null;
  }
  return kind === 'created' ? version.initials : version.editorInitials;
}

/** Returns one event for each version of `reading`, oldest first. */
export function getHistoryEvents(reading: Reading, options: DisplayOptions): HistoryEvent[] {
  const versions: ReadingVersion[] = [...reading.history, { ...reading, hasLostConflict: false }];
  let base: ReadingVersion | undefined;
  return versions.map((version) => {
    const kind = getEventKind(version, base);
    const changes = base ? getFieldChanges(base, version, options) : [];
    if (kind !== 'lostConflict') {
      base = version;
    }
    const at = kind === 'created' ? reading.createdAt : version.updatedAt;
    const instant = { at, utcOffsetMinutes: reading.utcOffsetMinutes };
    return { kind, instant, initials: getEventInitials(kind, version), version, changes };
  });
}

export const HISTORY_EVENT_LABELS: Record<HistoryEventKind, string> = {
  created: 'Logged',
  edited: 'Edited',
  lostConflict: 'Conflicting edit',
  deleted: 'Deleted',
  restored: 'Restored',
};

/** Returns " by JM", or an empty string if the author is unknown. */
export function formatAuthorSuffix({ initials, version }: HistoryEvent): string {
  const author = initials ?? version.updatedByName;
  return author === null ? '' : ` by ${author}`;
}

function describeEvent(event: HistoryEvent): string {
  const day = formatShortDay(getLocalDay(event.instant));
  const heading = `${HISTORY_EVENT_LABELS[event.kind]} ${day}${formatAuthorSuffix(event)}`;
  const isKept = event.kind !== 'lostConflict';
  const details = event.changes.map(({ label, before, after }) =>
    isKept ? `${label} was ${before}` : `${label} ${after}`,
  );
  return [isKept ? heading : `${heading}, not kept`, details.join(', ')].filter(Boolean).join(': ');
}

/** Returns one line for each change after the original entry: "Edited Mar 8 by JM: pH was 7.7". */
export function describeEdits(reading: Reading, units: UnitSystem, uses24HourClock = false): string[] {
  if (reading.history.length === 0) {
    return [];
  }
  return getHistoryEvents(reading, { units, uses24HourClock }).slice(1).map(describeEvent);
}

function summarizeChanges(changes: FieldChange[]): string {
  const [change] = changes;
  if (change && changes.length === 1 && !['Note', 'Time'].includes(change.label)) {
    return `${change.label} ${change.before} to ${change.after}`;
  }
  return changes.map(({ label }) => label).join(', ');
}

/** Returns "Edited today, 9:41 AM by JM · pH 7.8 to 7.9", or "Logged today, 9:40 AM by JM". */
export function describeLatestEvent(reading: Reading, units: UnitSystem, timeContext: TimeContext): string {
  const events = getHistoryEvents(reading, { units, uses24HourClock: timeContext.uses24HourClock });
  const parts = events
    .slice(-1)
    .flatMap((event) => [
      `${HISTORY_EVENT_LABELS[event.kind]} ${formatInlineDateTime(event.instant, timeContext)}${formatAuthorSuffix(event)}`,
      summarizeChanges(event.changes),
    ]);
  const hasConflict = events.some(({ kind }) => kind === 'lostConflict');
  return [...parts, hasConflict && 'A conflicting edit was not kept'].filter(Boolean).join(' · ');
}
