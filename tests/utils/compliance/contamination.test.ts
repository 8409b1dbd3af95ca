import {
  canStartHold,
  getHold,
  getHoldConditions,
  isHoldComplete,
  isHoldInterrupted,
  mayContainStabilizer,
} from '../../../src/utils/compliance/contamination';
import { buildIncident, buildPool, buildPoolSummary, NOW, NOW_MS } from '../../support/builders';
import { buildSummaryOfReading } from './summaryBuilder';

const MINUTE_MS = 60_000;

function canStartWith(values, incident = buildIncident()) {
  return canStartHold(getHoldConditions(incident, buildSummaryOfReading(values), 'us'));
}

it.each([
  ['formedStool', false, 2, 25],
  ['vomit', true, 2, 50],
  ['diarrhea', false, 20, 765],
  ['diarrhea', true, 20, 1680],
])('holds %s (stabilizer: %s) at %d ppm for %d minutes', (kind, hasStabilizer, holdPpm, holdMinutes) => {
  expect(getHold(kind, hasStabilizer)).toEqual({ holdPpm, holdMinutes });
});

it('assumes stabilizer in an outdoor pool that was never tested for it', () => {
  expect(mayContainStabilizer(buildPool(), buildPoolSummary())).toBe(true);
});

it('lets the hold start once a reading shows the level', () => {
  expect(canStartWith({ fc: 2, ph: 7.4 })).toBe(true);
});

it('does not let the hold start from a reading before the incident', () => {
  expect(canStartWith({ fc: 3, takenAt: '2027-03-14T08:00:00.000Z' })).toBe(false);
});

it('does not let the hold start while pH is above 7.5', () => {
  expect(canStartWith({ fc: 3, ph: 7.8 })).toBe(false);
});

it('does not let a diarrhea hold start until stabilizer is diluted', () => {
  const incident = buildIncident({ kind: 'diarrhea', hasStabilizer: true, holdPpm: 20 });

  expect(canStartWith({ fc: 20, cya: 30 }, incident)).toBe(false);
});

it.each([
  [24, false],
  [25, true],
])('after %d minutes of a 25-minute hold, reports completion as %s', (minutes, expected) => {
  expect(isHoldComplete(buildIncident({ holdStartedAt: NOW }), NOW_MS + minutes * MINUTE_MS)).toBe(expected);
});

it('interrupts the hold when chlorine falls below its level', () => {
  const summary = buildSummaryOfReading({ fc: 1.5, takenAt: '2027-03-14T09:50:00.000Z' });

  expect(isHoldInterrupted(buildIncident({ holdStartedAt: NOW }), summary)).toBe(true);
});
