/** Reads a property's pulled records from standard input, and prints a month's HTML as a phone builds it. */
import { readFileSync } from 'node:fs';
import { getLogbookFileName } from '../../src/utils/fileName';
import { buildPoolMonth } from '../../src/utils/logbook/buildPoolMonth';
import { buildLogbookHtml } from '../../src/utils/logbook/html/buildLogbookHtml';
import {
  compareByCreation,
  compareByEventTime,
  getRecordMonth,
  isClosureInRange,
} from '../../src/utils/records/recordTime';

const { records, month, today, uses24HourClock } = JSON.parse(readFileSync(0, 'utf8'));
const [{ name, units }] = records.properties;

function listLiveRecords(type: string, pool) {
  return records[type].filter(({ poolId, deletedAt }) => poolId === pool.id && deletedAt === null);
}

function buildMonthOfPool(pool) {
  const [readings, additions, incidents, closures] = ['readings', 'additions', 'incidents', 'closures'].map(
    (type) => listLiveRecords(type, pool).sort(compareByEventTime),
  );
  const isInMonth = (record) => getRecordMonth(record) === month;
  const targets = listLiveRecords('targets', pool).filter(({ min }) => min !== null);
  return buildPoolMonth({
    pool,
    month,
    today,
    units,
    uses24HourClock,
    ranges: Object.fromEntries(targets.map((target) => [target.parameter, target])),
    hasEarlierRecords: [readings, additions, incidents, closures]
      .flat()
      .some((record) => getRecordMonth(record) < month),
    records: {
      readings: readings.filter(isInMonth),
      additions: additions.filter(isInMonth),
      incidents: incidents.filter(isInMonth),
      closures: closures.filter((closure) => isClosureInRange(closure, month, month)),
    },
  });
}

const pools = records.pools.sort(compareByCreation).map(buildMonthOfPool);
const html = buildLogbookHtml({ propertyName: name, month, exportDay: today, units, pools }, 'letter');
console.log(JSON.stringify({ html, fileName: getLogbookFileName(name, month) }));
