import { describeEdits } from '../../../src/utils/readings/readingHistory';
import { buildReading, buildReadingVersion } from '../../support/builders';

const EDITED_AT = '2027-03-15T10:00:00.000Z';
const EDIT = { updatedAt: EDITED_AT, editorInitials: 'RK' };

describe('describeEdits', () => {
  it('returns nothing for a reading that was never edited', () => {
    expect(describeEdits(buildReading({ ph: 7.5 }), 'us')).toEqual([]);
  });

  it('names the editor and each earlier value', () => {
    const history = [buildReadingVersion({ ph: 7.7, cya: 30, bounds: { cya: 'below' } })];
    const reading = buildReading({ ...EDIT, fc: 3, ph: 7.5, cya: 30, history });

    expect(describeEdits(reading, 'us')).toEqual([
      'Edited Mar 15 by RK: Free chlorine was blank, pH was 7.7, Stabilizer was <30 ppm',
    ]);
  });

  it('reports a changed time in the zone of the reading', () => {
    const history = [buildReadingVersion({ takenAt: '2027-03-14T02:00:00.000Z', utcOffsetMinutes: -300 })];
    const reading = buildReading({ ...EDIT, utcOffsetMinutes: -300, history });

    expect(describeEdits(reading, 'us', true)).toEqual(['Edited Mar 15 by RK: Time was Mar 13, 2027, 21:00']);
  });

  it('compares the winner of a conflict with the version before the loser', () => {
    const history = [
      buildReadingVersion({ ph: 7.7 }),
      buildReadingVersion({ ph: 7.6, editorInitials: 'AL', hasLostConflict: true }),
    ];

    expect(describeEdits(buildReading({ ...EDIT, ph: 7.5, history }), 'us')).toEqual([
      'Conflicting edit Mar 14 by AL, not kept: pH 7.6',
      'Edited Mar 15 by RK: pH was 7.7',
    ]);
  });

  it('reports a deletion and a restoration by account name', () => {
    const history = [buildReadingVersion(), buildReadingVersion({ deletedAt: EDITED_AT, ...EDIT })];
    const reading = buildReading({ ...EDIT, updatedByName: 'Manager', history });

    expect(describeEdits(reading, 'us')).toEqual(['Deleted Mar 15', 'Restored Mar 15 by Manager']);
  });
});
