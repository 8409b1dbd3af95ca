/** English, German and French, without accents. "mrz" is the German abbreviation of March. */
const MONTH_NAMES = [
  ['january', 'januar', 'janvier'],
  ['february', 'februar', 'fevrier'],
  ['march', 'marz', 'mrz', 'mars'],
  ['april', 'avril'],
  ['may', 'mai'],
  ['june', 'juni', 'juin'],
  ['july', 'juli', 'juillet'],
  ['august', 'aout'],
  ['september', 'septembre'],
  ['october', 'oktober', 'octobre'],
  ['november', 'novembre'],
  ['december', 'dezember', 'decembre'],
];
const MIN_PREFIX_LENGTH = 3;

/** Returns 1 to 12 for the start of a month's name in lower case, or 0 if it fits no month or several. */
export function findMonthNumber(prefix: string): number {
  const [month = 0, ...otherMonths] = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(prefix)) ? [index + 1] : [],
  );
  return prefix.length >= MIN_PREFIX_LENGTH && otherMonths.length === 0 ? month : 0;
}
