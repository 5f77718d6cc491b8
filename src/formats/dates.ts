import { parseISO } from 'date-fns/parseISO';

/** Lowercase names in the languages of the Kindle, and English abbreviations. */
const MONTH_NAMES = [
  'january jan januar jänner enero janvier gennaio januari janeiro января',
  'february feb februar febrero février febbraio februari fevereiro февраля',
  'march mar märz marzo mars maart março марта',
  'april apr abril avril aprile апреля',
  'may mai mayo maggio mei maio мая',
  'june jun juni junio juin giugno junho июня',
  'july jul juli julio juillet luglio julho июля',
  'august aug agosto août augustus августа',
  'september sep sept septiembre setiembre septembre settembre setembro сентября',
  'october oct oktober octubre octobre ottobre outubro октября',
  'november nov noviembre novembre novembro ноября',
  'december dec dezember diciembre décembre dicembre dezembro декабря',
];
const MONTH_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    names.split(' ').map(name => [name, index + 1] as const),
  ),
);

const MAX_DATE_LENGTH = 120;
const ISO_DATE_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]*(?:Z|[+-][\d:]+)?$/;
const YEAR_FIRST = /(\d{4}) ?[年년/.-] ?(\d\d?) ?[月월/.-] ?(\d\d?)/;
const MONTH_NAME_FIRST = / ([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})/;
const DAY_FIRST =
  /\b(\d\d?)(?:\.|º|er|st|nd|rd|th)?[ -](?:de )?([^\s\d.,-]+)[.,]?[ -](?:de )?(\d{4}|\d\d(?!:))/;
const YEAR_LAST = /^(\d\d?)([/.-])(\d\d?)\2(\d{4}|\d\d)\b/;
const TIME = /(\d\d?)[:h](\d\d)(?::(\d\d))?(?: ?([ap])\.? ?m\b)?/;
const CJK_MERIDIEM = /(下午|午後|오후)|上午|午前|오전/;
const UTC_OFFSET =
  /(?:gmt|utc|greenwich mean time)(?: ?([+-])(\d\d?):?(\d\d)?)?/;

/** The order of the day and the month in dates such as 01/02/2024. */
export type DateOrder = 'dayFirst' | 'monthFirst';

type CalendarDate = [year: number, month: number, day: number];

/** Returns the order that the unambiguous dates of a column prove, or null if none or both occur. */
export function inferDateOrder(values: readonly string[]): DateOrder | null {
  const orders = new Set(values.map(value => findDateOrder(value.trim())));
  orders.delete(null);
  const [order = null] = orders;
  return orders.size === 1 ? order : null;
}

/**
 * Returns the timestamp of the date in `value`, in local time unless it names an offset. Returns
 * null for an unreadable date, and for an ambiguous one when `order` is null.
 */
export function parseDate(
  value: string,
  order: DateOrder | null = null,
): number | null {
  if (value.length > MAX_DATE_LENGTH) {
    return null;
  }
  if (ISO_DATE_TIME.test(value)) {
    const timestamp = parseISO(value).getTime();
    return Number.isNaN(timestamp) ? null : timestamp;
  }
  const text = value.toLowerCase().replace(/\s{2,}|[\u00A0\u202F]/g, ' ');
  const date = findCalendarDate(text, order);
  return date && createTimestamp(date, text);
}

function findDateOrder(text: string): DateOrder | null {
  const match = YEAR_LAST.exec(text);
  if (!match) {
    return null;
  }
  if (Number(match[3]) > 12) {
    return 'monthFirst';
  }
  return Number(match[1]) > 12 || match[2] === '.' ? 'dayFirst' : null;
}

function findCalendarDate(
  text: string,
  order: DateOrder | null,
): CalendarDate | null {
  const monthFirst = MONTH_NAME_FIRST.exec(` ${text}`);
  if (monthFirst) {
    return createNamedMonthDate(monthFirst[3], monthFirst[1], monthFirst[2]);
  }
  const dayFirst = DAY_FIRST.exec(text);
  if (dayFirst) {
    return createNamedMonthDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  }
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    return [Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3])];
  }
  return findYearLastDate(text, findDateOrder(text) ?? order);
}

function createNamedMonthDate(
  year = '',
  monthName = '',
  day = '',
): CalendarDate | null {
  const month = MONTH_BY_NAME.get(monthName);
  const fullYear = expandYear(year);
  return month && fullYear ? [fullYear, month, Number(day)] : null;
}

function findYearLastDate(
  text: string,
  order: DateOrder | null,
): CalendarDate | null {
  const match = YEAR_LAST.exec(text);
  if (!match) {
    return null;
  }
  const first = Number(match[1]);
  const second = Number(match[3]);
  const year = expandYear(match[4] ?? '');
  if (year === null || (order === null && first !== second)) {
    return null;
  }
  return order === 'dayFirst' ? [year, second, first] : [year, first, second];
}

/** Two-digit years follow POSIX: 69 to 99 are in the 1900s. Returns null for one that would be in the future. */
function expandYear(digits: string): number | null {
  const year = Number(digits);
  if (digits.length === 4) {
    return year;
  }
  const fullYear = year + (year < 69 ? 2000 : 1900);
  return fullYear > new Date().getFullYear() ? null : fullYear;
}

function createTimestamp(
  [year, month, day]: CalendarDate,
  text: string,
): number | null {
  const time = TIME.exec(text);
  const hour = time ? convertTo24Hour(Number(time[1]), time[4], text) : 0;
  const minute = Number(time?.[2] ?? 0);
  const second = Number(time?.[3] ?? 0);
  const date = new Date(year, month - 1, day, hour, minute, second);
  if (
    date.getFullYear() !== year ||
    date.getMonth() !== month - 1 ||
    date.getDate() !== day
  ) {
    return null;
  }
  const offset = UTC_OFFSET.exec(text);
  if (!offset) {
    return date.getTime();
  }
  const offsetMinutes =
    (offset[1] === '-' ? -1 : 1) *
    (Number(offset[2] ?? 0) * 60 + Number(offset[3] ?? 0));
  return Date.UTC(year, month - 1, day, hour, minute - offsetMinutes, second);
}

function convertTo24Hour(
  hour: number,
  meridiem: string | undefined,
  text: string,
): number {
  if (meridiem) {
    return (hour % 12) + (meridiem === 'p' ? 12 : 0);
  }
  const cjkMeridiem = CJK_MERIDIEM.exec(text);
  return cjkMeridiem ? (hour % 12) + (cjkMeridiem[1] ? 12 : 0) : hour;
}
