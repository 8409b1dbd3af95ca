import type { RejectedChange } from '../../store/storage/rejectedChanges';
import { describeAddition } from '../../utils/chemistry/formatAmount';
import { INCIDENT_LABELS } from '../../utils/compliance/contamination';
import { describePool } from '../../utils/pools/poolLabels';
import { formatCheck } from '../../utils/readings/readingChanges';
import { CHECK_IDS, CHECK_LABELS, getInlineLabel, PARAMETERS } from '../../utils/records/parameters';
import type { Reading, UnitSystem } from '../../utils/records/types';
import { evaluateReading, formatTargetRange } from '../../utils/targets/targetStatus';
import { formatDateTime, type TimeContext } from '../../utils/time/formatTime';
import { formatValueWithUnit } from '../../utils/units/parameterUnits';

const REASON_TEXTS: Partial<Record<string, string>> = {
  forbidden: 'Your role on this property doesn’t allow changes.',
  revoked: 'You no longer have access to this property.',
  owner_only: 'Only the owner can make this change.',
  parent_deleted: 'What it belongs to was deleted.',
  parent_missing: 'What it belongs to no longer exists.',
  record_deleted: 'It was deleted in the meantime.',
  record_purged: 'It was deleted for good.',
  history_full: 'This reading has been edited too many times.',
};

/** A label, and the value that the user typed. */
type Detail = [label: string, value: string];

export interface RejectionDescription {
  title: string;
  reason: string;
  details: Detail[];
}

function describeValues(reading: Reading, units: UnitSystem): Detail[] {
  const values = evaluateReading(reading, {}, units).map(({ parameterId, value, bound }): Detail => [
    PARAMETERS[parameterId].label,
    formatValueWithUnit(parameterId, value, units, bound),
  ]);
  const checks = CHECK_IDS.map((id): Detail => [
    CHECK_LABELS[id],
    reading[id] === null ? '' : formatCheck(reading[id]),
  ]);
  return [...values, ...checks];
}

function describeRecord(change: RejectedChange, context: TimeContext): { name: string; details: Detail[] } {
  const { type, record, units } = change;
  const describeStamp = (at: string, stamp: { utcOffsetMinutes: number; initials: string }): Detail[] => [
    ['Time', formatDateTime({ at, utcOffsetMinutes: stamp.utcOffsetMinutes }, context)],
    ['Initials', stamp.initials],
  ];
  switch (type) {
    case 'property':
      return { name: 'property', details: [['Name', record.name]] };
    case 'pool':
      return {
        name: record.kind,
        details: [
          ['Name', record.name],
          ['Water', describePool(record, units)],
        ],
      };
    case 'target': {
      const { parameter, min, max } = record;
      const rangeText =
        min === null || max === null ? 'None' : formatTargetRange(parameter, { min, max }, units);
      return { name: `${getInlineLabel(parameter)} target`, details: [['Range', rangeText]] };
    }
    case 'reading':
      return {
        name: 'reading',
        details: [
          ...describeStamp(record.takenAt, record),
          ...describeValues(record, units),
          ['Note', record.note],
        ],
      };
    case 'addition':
      return {
        name: 'chemical addition',
        details: [...describeStamp(record.addedAt, record), ['Added', describeAddition(record, units)]],
      };
    case 'closure':
      return {
        name: record.reopenedAt ? 'reopening' : 'closure',
        details: [
          ...describeStamp(record.reopenedAt ?? record.closedAt, record),
          ['Reason', record.reason],
          ['Note', record.reopenedNote],
        ],
      };
    case 'incident':
      return {
        name: 'contamination report',
        details: [
          ...describeStamp(record.occurredAt, record),
          ['Kind', INCIDENT_LABELS[record.kind]],
          ['Note', record.note],
        ],
      };
  }
}

export function describeRejection(change: RejectedChange, context: TimeContext): RejectionDescription {
  const { name, details } = describeRecord(change, context);
  return {
    title: change.record.deletedAt === null ? `Your ${name}` : `Deleting a ${name}`,
    reason: REASON_TEXTS[change.reason] ?? 'It couldn’t be accepted as entered.',
    details: details.filter(([, value]) => value !== ''),
  };
}
