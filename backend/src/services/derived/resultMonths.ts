import { CELL_DEGREES } from '@field-guide/core';
import { eq, sql } from 'drizzle-orm';

import type { Db } from '../../models/database';
import { resultMonths, resultReports, type MonthLists } from '../../models/results';

// No total can be kept for every mix of filters, and SQL takes too long over half a million rows.
// So each month's reports are packed into numbers, which a loop counts in milliseconds.

/** Where each of a report's numbers is. A taxon, class and area are places in the month's lists. */
export const AT = { taxon: 0, schoolClass: 1, area: 2, day: 3, square: 4, water: 5 };
export const NUMBERS_PER_REPORT = Object.keys(AT).length;
export const WATER_STEPS_PER_C = 10_000;
export const NO_WATER = -(2 ** 31);

const SQUARES_UP = 180 / CELL_DEGREES.fine + 1;
const stepOf = (degrees: number, start: number) =>
  Math.round((degrees - start) / CELL_DEGREES.fine);
const degreesOf = (step: number, start: number) =>
  Number((start + step * CELL_DEGREES.fine).toFixed(2));

const packSquare = (west: number, south: number, sensitive: boolean) =>
  (stepOf(west, -180) * SQUARES_UP + stepOf(south, -90)) * 2 + Number(sensitive);

export const asSensitive = (packedSquare: number) => packedSquare | 1;

export function unpackSquare(packed: number) {
  const place = Math.floor(packed / 2);
  return {
    west: degreesOf(Math.floor(place / SQUARES_UP), -180),
    south: degreesOf(place % SQUARES_UP, -90),
    sensitive: packed % 2 === 1,
  };
}

/** Gives a value's place in the list, which it joins when it is first met. */
function placesIn<Value>(list: Value[]) {
  const places = new Map<unknown, number>();
  return (value: Value, key: unknown = value) => {
    if (!places.has(key)) places.set(key, list.push(value) - 1);
    return places.get(key)!;
  };
}

function packMonth(db: Db, month: string): void {
  const rows = db.select().from(resultReports).where(eq(resultReports.month, month)).all();
  const lists: MonthLists = { taxa: [], classIds: [], areaIds: [] };
  const taxonAt = placesIn(lists.taxa);
  const classAt = placesIn(lists.classIds);
  const areaAt = placesIn(lists.areaIds);
  const numbers = new Int32Array(rows.length * NUMBERS_PER_REPORT);
  rows.forEach((row, index) => {
    const { speciesId, taxonName, speciesGroup: group, waterTempC } = row;
    const start = index * NUMBERS_PER_REPORT;
    const taxonKey = `${speciesId} ${group} ${taxonName ?? ''}`;
    numbers[start + AT.taxon] = taxonAt({ speciesId, taxonName, group }, taxonKey);
    numbers[start + AT.schoolClass] = classAt(row.classId);
    numbers[start + AT.area] = areaAt(row.areaId);
    numbers[start + AT.day] = Number(row.day.slice(-2));
    numbers[start + AT.square] = packSquare(row.west, row.south, row.sensitiveItself);
    numbers[start + AT.water] =
      waterTempC === null ? NO_WATER : Math.round(waterTempC * WATER_STEPS_PER_C);
  });
  const packed = { lists, numbers: Buffer.from(numbers.buffer) };
  db.update(resultMonths).set(packed).where(eq(resultMonths.month, month)).run();
}

/** Packs the months that have changed. Call it before they are read. */
export function refreshResultMonths(db: Db): void {
  const stale = db.all<{ month: string }>(
    sql`select month from ${resultMonths} where numbers is null`,
  );
  if (stale.length === 0) return;
  db.$client.transaction(() => stale.forEach(({ month }) => packMonth(db, month))).immediate();
}

/** Any change to a report empties its month. Called once for a connection. */
export function followResultReports(db: Db): void {
  const empty = (row: 'old' | 'new') => `
    update result_months set lists = null, numbers = null
    where month = ${row}.month and numbers is not null;
    insert into result_months (month) select ${row}.month
    where not exists (select 1 from result_months where month = ${row}.month);`;
  db.$client.exec(`
    create temp trigger report_added after insert on result_reports begin ${empty('new')} end;
    create temp trigger report_changed after update on result_reports
      begin ${empty('old')} ${empty('new')} end;
    create temp trigger report_removed after delete on result_reports begin ${empty('old')} end;`);
}
