import { hash } from 'node:crypto';

import type { Point } from '@field-guide/core';
import type { SkipReason } from '@field-guide/core/imports';

import { parseDecimal, parseFlag } from '../files/text';
import type { Column, Columns } from './columns';

/** iNaturalist moves an obscured point anywhere in a 0.2° square. */
const OBSCURED_M = 27_000;

const DEGREES_MINUTES_SECONDS =
  /^([NSEW-])?\s*([\d.,]+)[°º\s]*(?:(?<=[°º\s])([\d.,]+)['′’\s]*(?:(?<=['′’\s])([\d.,]+)["″”\s]*)?)?([NSEW])?$/i;

function parseDegrees(cell: string): number {
  const decimal = parseDecimal(cell);
  if (!Number.isNaN(decimal)) return decimal;
  const match = cell.length < 40 ? DEGREES_MINUTES_SECONDS.exec(cell) : null;
  if (!match) return NaN;
  const [, before = '', degrees = '', minutes = '0', seconds = '0', after = ''] = match;
  const size = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return /[SW-]/i.test(before + after) ? -size : size;
}

const isBlank = (cell: string) => cell === '' || /^(NA|N\/A|null|NaN|-)$/i.test(cell);

/** One row of an occurrence table, read only as far as it is asked about. */
export class OccurrenceRow {
  constructor(
    private readonly cells: string[],
    private readonly columns: Columns,
  ) {}

  private text(column: Column): string {
    for (const index of this.columns[column]) {
      const cell = this.cells[index]?.trim() ?? '';
      if (!isBlank(cell)) return cell;
    }
    return '';
  }

  /** The names to try, in order. A common name is trusted only where there is no other. */
  names(): string[] {
    const scientific = this.columns.scientificName
      .map((index) => this.cells[index]?.trim() ?? '')
      .filter((name) => !isBlank(name));
    return scientific.length > 0 ? scientific : [this.text('commonName')];
  }

  /** Why this is no sign of a wild animal living there. */
  exclusion(): SkipReason | null {
    if (/^absent$/i.test(this.text('status')) || this.text('count') === '0') return 'absent';
    const basis = this.text('basis');
    if (/fossil/i.test(basis)) return 'fossil';
    return /living/i.test(basis) || parseFlag(this.text('captive')) ? 'captive' : null;
  }

  point(): Point | 'noCoordinates' | 'badCoordinates' {
    const [latText, lngText] = [this.text('lat'), this.text('lng')];
    if (!latText && !lngText) return 'noCoordinates';
    const [lat, lng] = [parseDegrees(latText), parseDegrees(lngText)];
    const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
    // Databases write 0, 0 for "unknown".
    return isOnEarth && (lat !== 0 || lng !== 0) ? { lat, lng } : 'badCoordinates';
  }

  uncertaintyM(): number {
    // Here a comma or space before three digits groups thousands: nobody measures to a millimetre.
    // So does a point, in a row whose coordinates have decimal commas.
    const grouping = this.text('lat').includes(',') ? /[.\s](?=\d{3}\b)/g : /[,\s](?=\d{3}\b)/g;
    const metres = this.text('uncertainty').replace(grouping, '').replace(/\s*m$/, '');
    const stated = Math.abs(parseDecimal(metres)) || 0;
    return parseFlag(this.text('obscured')) ? Math.max(stated, OBSCURED_M) : stated;
  }

  /**
   * A number that is the same for this record in any download. It is negative for a row with no
   * id of its own, as such a row may truly occur several times in one table.
   */
  key(point: Point): number {
    const recordId = this.text('recordId');
    // GBIF uses the address of an iNaturalist observation as its occurrenceID.
    const observation = /inaturalist\.[a-z.]+\/observations\/(\d+)/.exec(
      recordId || this.text('url'),
    );
    if (observation) return digest(`inaturalist ${observation[1]}`);
    if (/:|^[\da-f-]{36}$/i.test(recordId)) return digest(recordId);
    if (/^\d+$/.test(this.text('gbifId'))) return digest(`gbif ${this.text('gbifId')}`);

    // A spreadsheet that saves the table again may put a date's numbers in another order.
    const date = (this.text('date').match(/\d+/g) ?? []).slice(0, 3).map(Number).sort();
    const event = digest(`${recordId} ${point.lat.toFixed(5)} ${point.lng.toFixed(5)} ${date}`);
    return recordId ? event : -event;
  }
}

/** 52 bits, which a JavaScript number holds exactly. */
function digest(identity: string): number {
  return parseInt(hash('sha1', identity).slice(0, 13), 16);
}
