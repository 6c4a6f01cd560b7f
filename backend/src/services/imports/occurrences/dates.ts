import type { RecordDate } from '../../sources/occurrences';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MONTHS = MONTH_NAMES.map((name) => name.slice(0, 3));
const MONTH_NAME = new RegExp(`(${MONTHS.join('|')})[a-z]*`, 'i');
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const UNKNOWN: RecordDate = { year: null, month: null };

export const numbersIn = (date: string) => (date.match(/\d+/g) ?? []).slice(0, 3).map(Number);

/** Spells out a spreadsheet's day number, or a date that has no separators. */
function separated(date: string): string {
  if (/^\d{5}([.,]\d+)?$/.test(date)) {
    return new Date(SPREADSHEET_DAY_ZERO + parseInt(date) * DAY_MS).toISOString();
  }
  return date.replace(/^(\d{4})(\d\d)(\d\d)(?!\d)/, '$1-$2-$3');
}

/** A date's year, month and day, in whichever order they were written. Keys are made of these. */
export function dateParts(date: string): number[] {
  const parts = numbersIn(
    separated(date).replace(
      MONTH_NAME,
      (_, month: string) => ` ${MONTHS.indexOf(month.toLowerCase()) + 1} `,
    ),
  );
  const shortYear = parts.every((part) => part < 100) ? parts[2] : undefined;
  if (shortYear !== undefined) parts[2] = shortYear + (shortYear < 50 ? 2000 : 1900);
  return parts;
}

const asMonth = (number: number) => (number >= 1 && number <= 12 ? number : null);

/** The one value that they all are, if there is one. */
const agreed = (values: (number | null)[]) => (new Set(values).size === 1 ? values[0]! : null);

function monthsNamedIn(text: string): number[] {
  const words = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  return words
    .map((word) => MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1)
    .filter(Boolean);
}

/** 5/13 and 13/5 are both in May. 5/6 could be in May or in June. */
function monthAmong(first: number, second: number): number | null {
  const [lesser, greater] = [Math.min(first, second), Math.max(first, second)];
  return lesser === greater || (greater > 12 && greater <= 31) ? asMonth(lesser) : null;
}

/** ISO 8601 leaves out what a span's end shares with its start: 2020-05-30/06-02, 2020-05/07. */
const SHORT_SPAN = /^\d{4}-\d\d(?:-\d\d\/(\d\d)-\d\d|\/(\d\d))$/;
const YEAR_FIRST = /(?<!\d[-.]?)\d{4}[-/.](\d\d?)(?!\d)/g;
const YEAR_LAST = /(?<!\d)(\d\d?)([-/. ])(\d\d?)\2(?:\d{4}|\d\d)(?!\d)/g;
const MONTH_AND_YEAR = /^(\d\d?)[-/.]\d{4}$/;

/** The month of each date in the text, of which a span has two. */
function monthsIn(date: string): (number | null)[] {
  const named = monthsNamedIn(date);
  if (named.length > 0) return named;
  if (/^\d{4}/.test(date)) {
    const months = [...date.matchAll(YEAR_FIRST)].map(([, month]) => month);
    const ends = SHORT_SPAN.exec(date)?.slice(1).filter(Boolean) ?? [];
    return [...months, ...ends].map((month) => asMonth(Number(month)));
  }
  const beforeYear = MONTH_AND_YEAR.exec(date)?.[1];
  if (beforeYear) return [asMonth(Number(beforeYear))];
  return [...date.matchAll(YEAR_LAST)].map(([, first, , second]) =>
    monthAmong(Number(first), Number(second)),
  );
}

const yearsIn = (text: string) => (text.match(/(?<!\d)(1[6-9]|20)\d\d(?!\d)/g) ?? []).map(Number);

/**
 * What a row says plainly of when it was seen. Nothing is guessed: not the order of day and month,
 * a century, or one month out of a span.
 */
export function readDate(written: { date: string; month: string; year: string }): RecordDate {
  const date = separated(written.date);
  const [years, months] = [yearsIn(date), monthsIn(date)];
  if (new Set(years).size > 1) return UNKNOWN;
  const isSpan = new Set(months).size > 1;
  const inOwnColumn = /^\d+$/.test(written.month)
    ? asMonth(Number(written.month))
    : agreed(monthsNamedIn(written.month));
  return {
    year: agreed(years) ?? agreed(yearsIn(written.year)),
    month: isSpan ? null : (agreed(months) ?? inOwnColumn),
  };
}
