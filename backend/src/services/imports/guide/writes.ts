import { isDeepStrictEqual } from 'node:util';

import {
  CONTENT,
  CONTENT_KINDS,
  isSensitiveAfterSave,
  languageAfterSave,
  type ContentFields,
  type ContentKind,
  type MediaAsset,
  type Species,
} from '@field-guide/core';
import type { GuidePlan, Undoable } from '@field-guide/core/imports';

import { keyOf } from '../../keyOf';
import type { PreparedMedia } from '../../media/uploads';
import { findMedia } from '../../media/uses';
import type { Entry, Values } from './catalogue';
import type { Place } from './report';
import { readRow, type Reading, type RowValues } from './rowValues';
import type { Sheet, SheetRow } from './sheets';
import { undoneBy } from './undoings';

export interface ImportOptions {
  publish: boolean;
  /** The rows, such as `species.csv:4`, that may undo a protection or a withdrawal. */
  allow?: string[];
}

export interface Write {
  id: string;
  fields: ContentFields<ContentKind>;
  media?: PreparedMedia;
  place: Place;
  change: GuidePlan['changes'][number];
}

const ROWS_AT_ONCE = 4;
const COLUMN_OF_FIELD: Record<string, string> = { url: 'file', speciesId: 'scientificName' };

/** A sheet cannot tell an empty text from none, or 7 from "7". */
const isSame = (a: unknown, b: unknown) =>
  [a, b].some((value) => value && typeof value === 'object')
    ? isDeepStrictEqual(a, b)
    : String(a ?? '') === String(b ?? '');

/** Turns the sheets' rows into the writes that would bring the guide in line with them. */
export class WriteList {
  readonly writes: Write[] = [];
  readonly undoings: GuidePlan['undoings'] = [];
  unchanged = 0;
  /** What stays deleted. The rows that belong to it are left out with it. */
  private readonly leftOutIds = new Set<unknown>();
  private readonly placeOfId = new Map<string, Place>();
  /** What the sheets' rows stand for by giving an id. */
  private readonly namedIds = new Set<string>();

  constructor(
    private readonly reading: Reading,
    private readonly options: ImportOptions,
  ) {}

  /** The stored record with the row laid over it, and what follows from the two. */
  private merge(
    kind: ContentKind,
    stored: Entry | undefined,
    { values, media }: RowValues,
  ): Values {
    const { catalogue, context } = this.reading;
    const merged: Values = { ...stored, ...values };
    if (this.options.publish && values.published !== false) merged.published = true;
    if (kind === 'species') {
      merged.sensitiveLocation = isSensitiveAfterSave(merged as Species, stored as Species);
      // A row that was found by an alias does not rename the species.
      const aliases = (merged.aliases ?? []) as string[];
      if (stored && aliases.map(keyOf).includes(keyOf(String(merged.scientificName)))) {
        merged.scientificName = stored.scientificName;
      }
    }
    if (kind === 'media-assets') {
      merged.position ??= catalogue.nextPosition(merged.speciesId ?? merged.areaId);
      const stated = { ...merged, language: values.language ?? null } as MediaAsset;
      merged.language = languageAfterSave(stated, stored as MediaAsset | undefined);
      const storedFile = stored && findMedia(context.db, String(stored.url));
      if (storedFile && storedFile.sha256 === media?.sha256) merged.url = storedFile.url;
    }
    return merged;
  }

  private nameOf(fields: Values, { cells }: SheetRow): string {
    const species = this.reading.catalogue.withId('species', String(fields.speciesId));
    return String(
      fields.commonName ?? fields.name ?? fields.title ?? cells.file ?? species?.commonName,
    );
  }

  /** Two rows that each give an id of their own are two things, however alike they are. */
  private findStored(kind: ContentKind, { cells }: SheetRow, { values, media }: RowValues) {
    const { catalogue } = this.reading;
    const named = catalogue.withId(kind, cells.id);
    if (named) return named;
    const alike = catalogue.like(kind, values, media?.sha256);
    return alike && cells.id && this.namedIds.has(alike.id) ? undefined : alike;
  }

  private allows({ file, row: number }: Place, name: string, undoes: Undoable[]): boolean {
    const row = `${file}:${number ?? 1}`;
    const allowed = this.options.allow?.includes(row) ?? false;
    this.undoings.push({ row, name, undoes, allowed });
    return allowed;
  }

  private add({ kind, file }: Sheet, row: SheetRow, read: RowValues): void {
    const { catalogue, context, report } = this.reading;
    const { values, media } = read;
    const place = { file, row: row.number };
    const stored = this.findStored(kind, row, read);

    const earlier = stored && this.placeOfId.get(stored.id);
    if (earlier)
      return report.add(place, `This is already in ${earlier.file}, row ${earlier.row}.`);
    const parsed = CONTENT[kind].fields.safeParse(this.merge(kind, stored, read));
    for (const { path, message } of parsed.error?.issues.slice(0, 10) ?? []) {
      const field = String(path[0]);
      report.add({ ...place, column: COLUMN_OF_FIELD[field] ?? field }, message);
    }
    const id = stored?.id ?? catalogue.freeId(row.cells.id);
    this.placeOfId.set(id, place);
    if (row.cells.id) this.namedIds.add(id);
    // Even a row at fault is remembered, so that rows which name it are not blamed too.
    const fields: Values = parsed.data ?? {
      commonName: '',
      scientificName: '',
      ...stored,
      aliases: [],
    };
    const named = parsed.data
      ? {}
      : { scientificName: values.scientificName ?? '', name: values.name };
    catalogue.remember(kind, { ...fields, ...named, id }, media?.sha256, row.cells.id);
    if (!parsed.data || this.leftOutIds.has(fields.speciesId ?? fields.areaId)) return;

    const fileHash = media?.sha256;
    const undoes = undoneBy(context.db, { kind, sheetId: row.cells.id, stored, fields, fileHash });
    if (undoes.length > 0 && !this.allows(place, this.nameOf(fields, row), undoes)) {
      if (undoes.includes('removal')) return void this.leftOutIds.add(id);
      for (const field of undoes) fields[field] = stored![field];
    }

    const changed = Object.keys(fields).filter(
      (field) => stored && !isSame(fields[field], stored[field]),
    );
    if (stored && changed.length === 0) return void this.unchanged++;
    const action = stored ? 'change' : 'add';
    const change = { kind, action, name: this.nameOf(fields, row), fields: changed } as const;
    const isUsed = media?.url === fields.url;
    this.writes.push({ id, fields: parsed.data, media: isUsed ? media : undefined, place, change });
  }

  private async addSheet(sheet: Sheet): Promise<void> {
    const { report } = this.reading;
    report.ignored.push(...sheet.ignoredColumns.map((column) => `${sheet.file}: ${column}`));
    for (const { cells } of sheet.rows) if (cells.id) this.namedIds.add(cells.id);
    for (let start = 0; start < sheet.rows.length; start += ROWS_AT_ONCE) {
      const rows = sheet.rows.slice(start, start + ROWS_AT_ONCE);
      const reads = await Promise.all(
        rows.map((row) => (row.overflows ? undefined : readRow(this.reading, sheet, row))),
      );
      rows.forEach((row, at) => {
        const place = { file: sheet.file, row: row.number };
        if (row.overflows) {
          const advice = `Put quotation marks around any text that holds "${sheet.delimiter}".`;
          report.add(place, `This row has more cells than there are columns. ${advice}`);
        }
        try {
          if (reads[at]) this.add(sheet, row, reads[at]);
        } catch (error) {
          report.note(place, error);
        }
      });
    }
  }

  async addSheets(sheets: Sheet[]): Promise<void> {
    for (const kind of CONTENT_KINDS) {
      for (const sheet of sheets.filter((each) => each.kind === kind)) await this.addSheet(sheet);
      if (kind === 'species') this.reading.catalogue.indexSpecies();
    }
  }
}
