/* A local date is `YYYY-MM-DD`. `Date.parse` reads it as UTC, where every day has the same length. */

const DAY_MS = 24 * 60 * 60 * 1000;

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
