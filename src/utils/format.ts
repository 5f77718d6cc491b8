const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Formats a whole number with thousands separators: `19,222`. */
export function formatNumber(value: number): string {
  return String(value).replace(THOUSANDS_BOUNDARY, ',');
}

/** Formats a count with its noun: `1 quote`, `2,000 quotes`. */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
