import { hash } from 'node:crypto';

import type { Point } from '@field-guide/core';

export interface Marks {
  recordId: string;
  url: string;
  gbifId: string;
  sharedChecklist: string;
  date: string;
  point: Point;
  /** The point before any change of datum. */
  writtenPoint: Point;
}

export interface Identity {
  /**
   * The same for this record in any download. It is negative for a row with no id of its own, as
   * such a row may truly occur several times in one table.
   */
  key: number;
  /** Keys under which the first release may have stored it. */
  formerKeys: number[];
  /** On a shared checklist, the key of this observer's copy, which is all that GBIF knows. */
  copyKey?: number;
}

/** 52 bits, which a JavaScript number holds exactly. */
export function digest(identity: string): number {
  return parseInt(hash('sha1', identity).slice(0, 13), 16);
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = new RegExp(`(${MONTHS.join('|')})[a-z]*`, 'i');
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

const numbersIn = (date: string) => (date.match(/\d+/g) ?? []).slice(0, 3).map(Number);

/** A date's year, month and day, in whichever order they were written. */
function dateParts(date: string): number[] {
  if (/^\d{5}([.,]\d+)?$/.test(date)) {
    return numbersIn(new Date(SPREADSHEET_DAY_ZERO + parseInt(date) * DAY_MS).toISOString());
  }
  const parts = numbersIn(
    date
      .replace(/^(\d{4})(\d\d)(\d\d)(?!\d)/, '$1-$2-$3')
      .replace(MONTH_NAME, (_, month: string) => ` ${MONTHS.indexOf(month.toLowerCase()) + 1} `),
  );
  const shortYear = parts.every((part) => part < 100) ? parts[2] : undefined;
  if (shortYear !== undefined) parts[2] = shortYear + (shortYear < 50 ? 2000 : 1900);
  return parts;
}

function eventKey(recordId: string, { lat, lng }: Point, date: number[]): number {
  // A spreadsheet that saves the table again may put a date's numbers in another order.
  const event = digest(`${recordId} ${lat.toFixed(5)} ${lng.toFixed(5)} ${date.sort()}`);
  return recordId ? event : -event;
}

function ebirdIdentity(observation: string, { recordId, sharedChecklist }: Marks): Identity {
  const own = `URN:CornellLabOfOrnithology:EBIRD:${observation}`;
  const others = new Set([recordId, `URN:catalog:CLO:EBIRD:${observation}`]);
  others.delete(own);
  const formerKeys = [...others].map(digest);
  if (!sharedChecklist) return { key: digest(own), formerKeys };
  return { key: digest(`ebird ${sharedChecklist}`), formerKeys, copyKey: digest(own) };
}

export function identityOf(marks: Marks): Identity {
  const { recordId, url, gbifId, date } = marks;
  const only = (identity: string) => ({ key: digest(identity), formerKeys: [] });
  // GBIF uses the address of an iNaturalist observation as its occurrenceID.
  const inaturalist = /inaturalist\.[a-z.]+\/observations\/(\d+)/.exec(recordId || url)?.[1];
  if (inaturalist) return only(`inaturalist ${inaturalist}`);
  const ebird = /^URN:.*:EBIRD\w*:(OBS\d+)$/i.exec(recordId)?.[1];
  if (ebird) return ebirdIdentity(ebird.toUpperCase(), marks);
  if (/:|^[\da-f-]{36}$/i.test(recordId)) return only(recordId);
  if (/^\d+$/.test(gbifId)) return only(`gbif ${gbifId}`);

  const key = eventKey(recordId, marks.point, dateParts(date));
  const formerKey = eventKey(recordId, marks.writtenPoint, numbersIn(date));
  return { key, formerKeys: formerKey === key ? [] : [formerKey] };
}
