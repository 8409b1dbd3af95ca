import { loadAdapter } from './loadAdapter';

it.each([
  ['US', false, 'us', 'letter'],
  ['CA', true, 'metric', 'letter'],
  ['DE', true, 'metric', 'a4'],
])('gives a phone in %s its units and paper', (country, isMetric, expectedUnits, expectedPaper) => {
  const RNLocalize = { getCountry: () => country, usesMetricSystem: () => isMetric };

  const { locale } = loadAdapter('locale', { RNLocalize });

  expect([locale.getUnitSystem(), locale.getPaperSize()]).toEqual([expectedUnits, expectedPaper]);
});

it('does not report a system prompt as leaving the foreground', () => {
  const { lifecycle } = loadAdapter('lifecycle', {});
  const reports: boolean[] = [];
  lifecycle.subscribe((isForeground) => reports.push(isForeground));
  const [, changeState] = require('react-native').AppState.addEventListener.mock.calls[0];

  ['inactive', 'background', 'active'].forEach((state) => changeState(state));

  expect(reports).toEqual([false, true]);
});

it('reports the offset of a zone west of UTC as negative', () => {
  const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);

  expect(loadAdapter('clock', {}).clock.getUtcOffsetMinutes(0)).toBe(-300);
  getTimezoneOffset.mockRestore();
});
