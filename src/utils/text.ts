import { formatNumber } from './units/numbers';

/** Returns "1 pool" or "1,200 readings". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, { maxDecimals: 0, hasGrouping: true })} ${count === 1 ? singular : plural}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items: string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "86%". Rounds down, so "100%" means that there is no exception. */
export function formatShare(count: number, totalCount: number): string {
  return `${Math.floor((count * 100) / totalCount)}%`;
}
