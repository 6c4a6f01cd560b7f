import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

type Instant = string | number | Date;

const DAY_MS = 86_400_000;

function readOffset(clock: Intl.DateTimeFormat, time: number): number {
  const digits = clock.format(new Date(time)).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute, second] = digits.map(Number);
  // Some engines write the hour after midnight as 24.
  const reading = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return reading - Math.floor(time / 1000) * 1000;
}

/** Day.js's timezone plugin parses a locale string with `Date`, which Hermes cannot do. */
function createZone(timeZone: string): (time: number) => number {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hour12: false,
  });
  const offsetsByDay = new Map<number, number>();
  function offsetOn(day: number): number {
    if (!offsetsByDay.has(day)) offsetsByDay.set(day, readOffset(clock, day * DAY_MS));
    return offsetsByDay.get(day)!;
  }
  // Intl is slow, so it is asked about each instant only on a day when the clocks change.
  return (time) => {
    const day = Math.floor(time / DAY_MS);
    return offsetOn(day) === offsetOn(day + 1) ? offsetOn(day) : readOffset(clock, time);
  };
}

const zones = new Map<string, ReturnType<typeof createZone>>();

/** How far a clock in `timeZone` is ahead of UTC at `time`. Both are in milliseconds. */
function offsetAt(time: number, timeZone: string): number {
  if (!zones.has(timeZone)) zones.set(timeZone, createZone(timeZone));
  return zones.get(timeZone)!(time);
}

/** A date whose UTC fields are what a clock in `timeZone` reads at `instant`. */
function readingAt(instant: Instant, timeZone: string): Date {
  const time = new Date(instant).getTime();
  return new Date(time + offsetAt(time, timeZone));
}

/** What a clock in `timeZone` reads at `instant`, for formatting only. */
export function wallClock(instant: Instant, timeZone: string): Dayjs {
  return dayjs.utc(readingAt(instant, timeZone));
}

/** The time of day with its offset, such as `16:30:00-06:00`. */
export function localTime(instant: Instant, timeZone: string): string {
  const clockOf = (date: Date) => date.toISOString().slice(11, 19);
  const offset = offsetAt(new Date(instant).getTime(), timeZone);
  const span = clockOf(new Date(Math.abs(offset))).slice(0, 'HH:mm'.length);
  return clockOf(readingAt(instant, timeZone)) + (offset < 0 ? '-' : '+') + span;
}

/** The instant at which a clock in `timeZone` reads `reading` (`YYYY-MM-DDTHH:mm`, or a date). */
export function instantOfWallClock(reading: string, timeZone: string): string {
  const target = dayjs.utc(reading).valueOf();
  const correct = (guess: number) => target - offsetAt(guess, timeZone);
  // The second pass corrects readings near a daylight-saving change.
  return new Date(correct(correct(target))).toISOString();
}

/** The calendar date (`YYYY-MM-DD`) of `instant` in `timeZone`. */
export function localDate(instant: Instant, timeZone: string): string {
  return readingAt(instant, timeZone).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** The month (`YYYY-MM`) of a date or a month. */
export const monthOfDate = (date: string) => date.slice(0, 'YYYY-MM'.length);

/** Spells out a `YYYY-MM-DD` date or a `YYYY-MM` month. */
export function spellDate(date: string): string {
  return dayjs.utc(date).format(date.length > 'YYYY-MM'.length ? 'MMM D, YYYY' : 'MMMM YYYY');
}

export function spellDateTime(instant: Instant, timeZone: string): string {
  return wallClock(instant, timeZone).format('MMM D, YYYY, h:mm A');
}
