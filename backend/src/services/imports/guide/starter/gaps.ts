import { isDeepStrictEqual } from 'node:util';

import { isBlank, LIMITS, SEASON_KINDS, type MediaAsset, type Species } from '@field-guide/core';

import { isWithdrawn, wasEmptied } from '../../../content/withdrawals';
import { sha256 } from '../../../hash';
import { findMedia } from '../../../media/uses';
import { childrenOf } from '../../../sources/content';
import { readWhole } from '../../files/sourceFile';
import type { Entry } from '../catalogue';
import type { Reading } from '../rowValues';
import { readShapeCell } from '../shapeCells';
import type { SheetRow } from '../sheets';
import { FIRST_COLUMNS, FIRST_CREDIT, firstFootOf, isFirstRange } from './firstEdition';

type Cells = SheetRow['cells'];

/** A source or a measure comes only with what it is about. */
const COMES_WITH: Record<string, string> = {
  rangeNote: 'rangePolygon',
  climateSource: 'climateNote',
  waterLimitMeasure: 'waterLimitC',
  waterLimitSource: 'waterLimitC',
};
/** These explain the starter's climate level, and might contradict another. */
const FOLLOWS_LEVEL = ['climateNote', 'climateCauses', 'climateOutlook'];
/** True of any drawing of the same foot or form, as marks are not. */
const SUBJECT_COLUMNS = ['form', 'trackPart', 'traits'];

const pick = (cells: Cells, columns: string[]): Cells =>
  Object.fromEntries(Object.entries(cells).filter(([column]) => columns.includes(column)));

/** What the starter may add to a species that the guide already has. */
export class Gaps {
  private readonly children;

  constructor(
    private readonly reading: Reading,
    readonly species: Species,
    private readonly row: SheetRow,
    /** Whether the first edition of the starter brought it. */
    private readonly isFromFirst: boolean,
  ) {
    this.children = childrenOf(reading.context.db, species.id);
  }

  private emptyColumns(stored: Entry, cells: Cells): string[] {
    const { db } = this.reading.context;
    return Object.keys(cells).filter(
      (column) => cells[column] && isBlank(stored[column]) && !wasEmptied(db, stored.id, column),
    );
  }

  /** The cells of the species' own row that fill an empty field. */
  fields(): Cells {
    const { species, row } = this;
    const mayBeEmptied = this.isFromFirst && species.edits.length > 1;
    const isSameLevel = species.climateSensitivity === row.cells.climateSensitivity;
    const empty = this.emptyColumns(species, row.cells)
      .filter((column) => !(mayBeEmptied && FIRST_COLUMNS.includes(column)))
      .filter((column) => isSameLevel || !FOLLOWS_LEVEL.includes(column));
    const fillable = empty.filter((column) => empty.includes(COMES_WITH[column] ?? column));
    return pick(row.cells, fillable);
  }

  private filling(stored: MediaAsset, cells: Cells): Cells | null {
    const empty = this.emptyColumns(stored, cells);
    return empty.length > 0 ? { id: stored.id, ...pick(cells, empty) } : null;
  }

  /** The row that adds this picture or fills in the stored one, or null to leave it out. */
  async picture(cells: Cells): Promise<Cells | null> {
    const { context, folder } = this.reading;
    const { id: speciesId } = this.species;
    const pictures = this.children
      .flatMap(({ kind, body }) => (kind === 'media-assets' ? [body as MediaAsset] : []))
      .filter(({ kind }) => kind === cells.kind);
    // The starter's pictures are stored byte for byte.
    const hash = sha256(await readWhole(await folder.find(cells.file!), LIMITS.uploadBytes));
    const same = pictures.find(({ url }) => findMedia(context.db, url)?.sha256 === hash);
    if (same) return this.filling(same, pick(cells, [...SUBJECT_COLUMNS, 'marks']));
    if (isWithdrawn(context.db, 'media-assets', { speciesId, kind: cells.kind }, hash)) return null;

    const isMain =
      cells.kind === 'track' && this.isFromFirst
        ? cells.trackPart === firstFootOf(cells.scientificName)
        : cells.position === '0';
    if (isMain) {
      const older = pictures.find(({ credit }) => credit === FIRST_CREDIT);
      if (older) return this.filling(older, pick(cells, SUBJECT_COLUMNS));
      if (pictures.length > 0 || this.isFromFirst) return null;
    }
    const subject = (cells.trackPart || cells.form)?.toLowerCase();
    const isShown = ({ trackPart, form }: MediaAsset) =>
      (trackPart ?? form).toLowerCase() === subject;
    if (subject && pictures.some(isShown)) return null;
    return { ...cells, scientificName: '', speciesId, position: '' };
  }

  /** Seasons are parts of the starter's range, so they suit no other, nor staff's own seasons. */
  async takesSeasons(): Promise<boolean> {
    const { context, folder } = this.reading;
    const { id: speciesId, rangePolygon } = this.species;
    const hasHad = (season: string) =>
      this.children.some(({ body }) => 'kind' in body && body.kind === season) ||
      isWithdrawn(context.db, 'ranges', { speciesId, kind: season });
    if (SEASON_KINDS.some(hasHad)) return false;
    if (!rangePolygon) return 'rangePolygon' in this.fields();
    if (isFirstRange(rangePolygon)) return true;
    const { serviceBox } = context.settings;
    const own = await readShapeCell(this.row.cells.rangePolygon!, 'range', folder, serviceBox);
    return isDeepStrictEqual(own.geometry, rangePolygon);
  }
}
