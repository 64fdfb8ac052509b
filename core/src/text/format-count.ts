/** Formats an integer with thousands separators: 1200 gives "1,200". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** Formats a count with its noun: "1 book", "1,200 books". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
