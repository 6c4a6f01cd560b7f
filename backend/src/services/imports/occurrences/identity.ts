import { hash } from 'node:crypto';

import type { Point } from '@field-guide/core';

import { dateParts, numbersIn } from './dates';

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
