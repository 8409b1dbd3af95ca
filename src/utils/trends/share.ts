/** Returns "86%". Rounds down, so "100%" means that there is no exception. */
export function formatShare(count: number, totalCount: number): string {
  return `${Math.floor((count * 100) / totalCount)}%`;
}
