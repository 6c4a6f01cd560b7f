import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

type Instant = string | number | Date;

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  let clock = clocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hour12: false,
    });
    clocks.set(timeZone, clock);
  }
  return clock;
}

/**
 * What a clock in `timeZone` reads at `instant`, for formatting only.
 * Day.js's timezone plugin parses a locale string with `Date`, which Hermes cannot do.
 */
export function wallClock(instant: Instant, timeZone: string): Dayjs {
  const digits = clockOf(timeZone).format(new Date(instant)).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute, second] = digits.map(Number);
  // Some engines write the hour after midnight as 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute, second));
}

/** The instant at which a clock in `timeZone` reads `reading` (`YYYY-MM-DDTHH:mm`, or a date). */
export function instantOfWallClock(reading: string, timeZone: string): string {
  const target = dayjs.utc(reading).valueOf();
  const correct = (guess: number) => guess + target - wallClock(guess, timeZone).valueOf();
  // The second pass settles readings near a daylight-saving change.
  return new Date(correct(correct(target))).toISOString();
}

/** The calendar date (`YYYY-MM-DD`) of `instant` in `timeZone`. */
export function localDate(instant: Instant, timeZone: string): string {
  return wallClock(instant, timeZone).format('YYYY-MM-DD');
}

/** Spells out a `YYYY-MM-DD` date or a `YYYY-MM` month. */
export function spellDate(date: string): string {
  return dayjs.utc(date).format(date.length > 'YYYY-MM'.length ? 'MMM D, YYYY' : 'MMMM YYYY');
}

export function spellDateTime(instant: Instant, timeZone: string): string {
  return wallClock(instant, timeZone).format('MMM D, YYYY, h:mm A');
}
