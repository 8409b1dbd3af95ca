import { getCountry, uses24HourClock, usesMetricSystem } from 'react-native-localize';
import type { Locale } from '../ports';

/** The countries for which Unicode CLDR lists US Letter as the paper size. */
const LETTER_PAPER_COUNTRIES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export const locale: Locale = {
  getUnitSystem: () => (usesMetricSystem() ? 'metric' : 'us'),
  getPaperSize: () => (LETTER_PAPER_COUNTRIES.has(getCountry()) ? 'letter' : 'a4'),
  uses24HourClock: () => uses24HourClock(),
};
