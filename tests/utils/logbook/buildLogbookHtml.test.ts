import { getLogbookFileName } from '../../../src/utils/fileName';
import { buildLogbookHtml } from '../../../src/utils/logbook/html/buildLogbookHtml';
import { buildClosure, buildIncident, buildPool, buildReading } from '../../support/builders';
import { buildDailyReadings, buildLogbook, buildMarch } from '../../support/logbookBuilders';

function renderPages(pools) {
  return buildLogbookHtml(buildLogbook(pools), 'letter').split('<section').slice(1);
}

it('escapes every text that a user can type', () => {
  const text = '<script>alert("&")</script>';
  const records = {
    readings: [buildReading({ fc: 3, note: text })],
    closures: [buildClosure({ reason: text, reopenedAt: '2027-03-15T08:00:00.000Z', reopenedNote: text })],
    incidents: [buildIncident({ note: text })],
  };
  const logbook = buildLogbook([buildMarch(records, { pool: buildPool({ name: text }) })], {
    propertyName: text,
  });

  const html = buildLogbookHtml(logbook, 'letter');

  expect(html).not.toContain('<script');
  expect(html).toContain('<p class="note">&lt;script&gt;alert(&quot;&amp;&quot;)&lt;/script&gt;</p>');
});

it('escapes a test-kit bound', () => {
  const [page] = renderPages([
    buildMarch({ readings: [buildReading({ cya: 50, bounds: { cya: 'below' } })] }),
  ]);

  expect(page).toContain('<td>&lt;50</td>');
});

it.each(['letter', 'a4'] as const)('is landscape on %s paper', (paperSize) => {
  expect(buildLogbookHtml(buildLogbook([]), paperSize)).toContain(`size:${paperSize} landscape`);
});

it.each([
  ['a pool without readings', [buildMarch({})]],
  ['a property without pools', []],
])('says that nothing was recorded for %s', (_, pools) => {
  expect(renderPages(pools)).toEqual([expect.stringContaining('No readings recorded')]);
});

describe('a pool that takes several pages', () => {
  const pages = renderPages([buildMarch({ readings: buildDailyReadings('2027-03-01', 31, 12) })]);

  it('has every reading once', () => {
    expect(pages.join('').match(/<tbody/g)).toHaveLength(31 * 12);
  });

  it('starts each page with the header row, the targets and a day', () => {
    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages) {
      expect(page).toMatch(
        /Main pool.*Free Cl.*2–4.*<\/thead><tbody class="day"><tr><th scope="row">\w{3} \d/,
      );
    }
  });

  it('has the signature line on the last page only', () => {
    expect(pages.filter((page) => page.includes('Operator signature'))).toEqual([pages.at(-1)]);
  });
});

it('moves a long note below its values', () => {
  const readings = buildDailyReadings('2027-03-01', 1, 1).map((reading) => ({
    ...reading,
    note: 'x'.repeat(500),
  }));

  expect(renderPages([buildMarch({ readings })])[0]).toMatch(/<tr class="below">.*x{500}/);
});

it.each([
  ['Harbor Hotel', 'Harbor Hotel 2027-03.pdf'],
  ['Hôtel 東京', 'Hôtel 東京 2027-03.pdf'],
  ['../A/B: "C"\n', 'A B C 2027-03.pdf'],
  ['???', 'Logbook 2027-03.pdf'],
  ['🏊'.repeat(80), `${'🏊'.repeat(56)} 2027-03.pdf`],
])('names the file of %j', (propertyName, expected) => {
  expect(getLogbookFileName(propertyName, '2027-03')).toBe(expected);
});
