import { parseAdditionForm } from '../../../src/utils/dosing/additionForm';
import { parseAmountInput } from '../../../src/utils/dosing/amountInput';
import { MINUTE_MS } from '../../../src/utils/time/localTime';
import { buildReading, NOW_MS } from '../../support/builders';

const VALUES = {
  productId: 'sodaAsh',
  amount: { text: '8', unitSize: 'small' },
  strength: '',
  initials: 'JM',
};

it.each([
  [-30_000, null],
  [-MINUTE_MS, 'This is before the test. Log it on the reading that came before it.'],
  [6 * MINUTE_MS, 'This time is in the future'],
])('validates a time %s ms from the reading', (offsetMs, expected) => {
  const { errors } = parseAdditionForm(
    { ...VALUES, addedAtMs: NOW_MS + offsetMs },
    { reading: buildReading(), units: 'us', nowMs: NOW_MS },
  );

  expect(errors.addedAt).toBe(expected);
});

it.each([
  ['1,5', 'large', 24],
  ['1,200', 'large', 19_200],
  ['1.200', 'small', null],
  ['-2', 'small', null],
  ['', 'small', null],
  ['99999999', 'large', null],
])('parses the amount "%s" in the %s US unit as %s oz', (text, unitSize, expected) => {
  expect(parseAmountInput({ text, unitSize }, 'salt', 'us').value).toBe(expected);
});
