import { describeAddition } from '../chemistry/formatAmount';
import { INCIDENT_LABELS, isHoldComplete } from '../compliance/contamination';
import type { DisplayOptions } from '../readings/readingChanges';
import { describeEdits } from '../readings/readingHistory';
import { isEnteredLate } from '../readings/readingTime';
import type { Addition, Closure, Incident, Reading, UnitSystem } from '../records/types';
import { formatClockTime, formatDuration, formatShortDay } from '../time/formatTime';
import { getLocalDay, type ZonedInstant } from '../time/localTime';
import { formatLimit } from '../units/parameterUnits';
import type { Remark } from './types';

/** Returns "Mar 8, 9:40 AM". A printed log outlives words such as "today". */
function formatTimestamp(instant: ZonedInstant, { uses24HourClock }: DisplayOptions): string {
  return `${formatShortDay(getLocalDay(instant))}, ${formatClockTime(instant, uses24HourClock)}`;
}

function listNoteRemarks(note: string): Remark[] {
  return note === '' ? [] : [{ kind: 'note', text: note }];
}

/** Names who added a product only where that differs from `rowInitials`. */
export function createAdditionRemark(additions: Addition[], rowInitials: string, units: UnitSystem): Remark {
  const descriptions = additions.map((addition) => {
    const description = describeAddition(addition, units);
    return addition.initials === rowInitials ? description : `${description} (${addition.initials})`;
  });
  return { kind: 'addition', text: `Added ${descriptions.join(', ')}` };
}

export function listReadingRemarks(
  reading: Reading,
  additions: Addition[],
  options: DisplayOptions,
): Remark[] {
  const remarks: Remark[] = [];
  // These do not depend on a target, which the owner can clear.
  if (reading.fc === 0 && reading.bounds.fc !== 'above') {
    remarks.push({ kind: 'alert', text: 'No free chlorine' });
  }
  if (reading.bromine === 0 && reading.bounds.bromine !== 'above') {
    remarks.push({ kind: 'alert', text: 'No bromine' });
  }
  if (additions.length > 0) {
    remarks.push(createAdditionRemark(additions, reading.initials, options.units));
  }
  return remarks.concat(listNoteRemarks(reading.note), listAuditRemarks(reading, options));
}

function listAuditRemarks(reading: Reading, options: DisplayOptions): Remark[] {
  const texts: string[] = [];
  if (reading.source === 'import') {
    texts.push('Imported');
  }
  if (isEnteredLate(reading)) {
    const enteredInstant = { at: reading.createdAt, utcOffsetMinutes: reading.utcOffsetMinutes };
    texts.push(`Entered late: ${formatTimestamp(enteredInstant, options)}`);
  }
  texts.push(...describeEdits(reading, options.units, options.uses24HourClock));
  return texts.map((text) => ({ kind: 'audit', text }));
}

export function listClosureRemarks(closure: Closure): Remark[] {
  return [{ kind: 'alert', text: closure.reason === '' ? 'Closed' : `Closed: ${closure.reason}` }];
}

export function listReopeningRemarks({ reopenedNote }: Closure): Remark[] {
  return [{ kind: 'note', text: reopenedNote === '' ? 'Reopened' : `Reopened: ${reopenedNote}` }];
}

export function listIncidentRemarks(incident: Incident, options: DisplayOptions): Remark[] {
  const { kind, holdPpm, holdMinutes, holdStartedAt, resolvedAt, utcOffsetMinutes } = incident;
  const formatInstant = (at: string) => formatTimestamp({ at, utcOffsetMinutes }, options);
  const response = [
    `Hold ${formatLimit('fc', holdPpm, options.units)} ppm for ${formatDuration(holdMinutes)}.`,
    ...(holdStartedAt ? [`Hold started ${formatInstant(holdStartedAt)}.`] : []),
    resolvedAt ? `Ended ${formatInstant(resolvedAt)}.` : 'Not ended yet.',
  ];
  const hasEndedEarly = resolvedAt !== null && !isHoldComplete(incident, Date.parse(resolvedAt));
  return [
    { kind: 'alert', text: `Contamination incident: ${INCIDENT_LABELS[kind].toLowerCase()}` },
    { kind: 'note', text: response.join(' ') },
    ...(hasEndedEarly ? [{ kind: 'alert' as const, text: 'The hold was not completed' }] : []),
    ...listNoteRemarks(incident.note),
  ];
}
