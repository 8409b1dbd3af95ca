import {
  canStartHold,
  getHold,
  getHoldConditions,
  getHoldPhase,
  isHoldComplete,
  mayContainStabilizer,
} from '../../../src/utils/compliance/contamination';
import { getHoldPreparation } from '../../../src/utils/compliance/holdPreparation';
import {
  buildIncident,
  buildPool,
  buildPoolSummary,
  buildReading,
  NOW,
  NOW_MS,
} from '../../support/builders';
import { buildSummaryOfReading } from '../../support/complianceBuilders';

const MINUTE_MS = 60_000;
const STABILIZED_DIARRHEA = { kind: 'diarrhea', hasStabilizer: true, holdPpm: 20 } as const;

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
  expect(canStartWith({ fc: 3, ph: 7.4, takenAt: '2027-03-14T08:00:00.000Z' })).toBe(false);
});

it('does not let the hold start while pH is above 7.5', () => {
  expect(canStartWith({ fc: 3, ph: 7.8 })).toBe(false);
});

it('does not let the hold start without a pH test', () => {
  expect(canStartWith({ fc: 3, ph: null })).toBe(false);
});

it.each([30, null])('does not let a diarrhea hold start with stabilizer at %s', (cya) => {
  expect(canStartWith({ fc: 20, ph: 7.4, cya }, buildIncident(STABILIZED_DIARRHEA))).toBe(false);
});

it.each([
  [24, false],
  [25, true],
])('after %d minutes of a 25-minute hold, reports completion as %s', (minutes, expected) => {
  expect(isHoldComplete(buildIncident({ holdStartedAt: NOW }), NOW_MS + minutes * MINUTE_MS)).toBe(expected);
});

it.each([
  [{ fc: 1.5 }, 'interrupted'],
  [{ fc: 2, bounds: { fc: 'below' } }, 'interrupted'],
  [{ fc: 2 }, 'complete'],
  [{ fc: null }, 'complete'],
])('after %j during the hold and a good reading after it, reports the hold as %s', (values, expected) => {
  const readings = [
    buildReading({ ...values, takenAt: '2027-03-14T09:50:00.000Z' }),
    buildReading({ fc: 3, takenAt: '2027-03-14T09:55:00.000Z' }),
  ];

  expect(getHoldPhase(buildIncident({ holdStartedAt: NOW }), readings, NOW_MS + 30 * MINUTE_MS)).toBe(
    expected,
  );
});

describe('getHoldPreparation', () => {
  function getPreparationFor(values, incident = buildIncident()) {
    const summary = buildSummaryOfReading(values);
    return getHoldPreparation(getHoldConditions(incident, summary, 'us'), summary);
  }

  it('gives the drain in place of a chlorine dose that it would remove', () => {
    const preparation = getPreparationFor({ fc: 3, cya: 40 }, buildIncident(STABILIZED_DIARRHEA));

    expect(preparation.allowsChlorine).toBe(false);
    expect(preparation.message).toContain('a third of the water, in 3 rounds');
  });

  it('allows no chlorine below pH 6.5', () => {
    expect(getPreparationFor({ fc: 0, ph: 6.2 }).allowsChlorine).toBe(false);
  });

  it('asks for a lower pH before chlorine', () => {
    expect(getPreparationFor({ fc: 0, ph: 7.8 }).title).toBe('First, lower pH to 7.5');
  });
});
