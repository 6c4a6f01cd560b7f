import { isDeepStrictEqual } from 'node:util';

import {
  aliasesWith,
  CONTENT,
  CONTENT_KINDS,
  isSensitiveAfterSave,
  languageAfterSave,
  ownNamesOf,
  sharingAfterSave,
  sharingOf,
  takesAudience,
  type ContentFields,
  type ContentKind,
  type MediaAsset,
  type Sharing,
  type Species,
  type SpeciesRange,
} from '@field-guide/core';
import type { GuidePlan, Undoable } from '@field-guide/core/imports';

import { reportProgress } from '../../../workers/job';
import { keyOf } from '../../keyOf';
import type { PreparedMedia } from '../../media/uploads';
import { findMedia } from '../../media/uses';
import { speciesMergedInto } from '../../sources/merges';
import { withoutAbsentFiles } from './absentFiles';
import type { Entry, Values } from './catalogue';
import { losesLetters, LOST_LETTERS } from './damage';
import type { Place } from './report';
import { readRow, type Reading, type RowValues } from './rowValues';
import { withSeasonRows } from './seasonRows';
import type { Sheet, SheetRow } from './sheets';
import { changedValue, ownerName, spellRange } from './shownValues';
import { undoneBy } from './undoings';

export interface ImportOptions {
  publish: boolean;
  /** The rows, such as `species.csv:4`, that may undo a protection or a withdrawal. */
  allow?: string[];
  /** Takes from the sheets only what the guide lacks: see `topUp`. */
  isStarter?: boolean;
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
const OWNER_COLUMNS = ['scientificName', 'area'];
const ISSUES_PER_FIELD = 3;

/** Copying may split accents from their letters, or bring no-break spaces. Neither shows. */
const asSeen = (value: unknown) =>
  String(value ?? '')
    .normalize()
    .replaceAll('\u00A0', ' ');

/** A sheet cannot tell an empty text from none, or 7 from "7". */
const isSame = (a: unknown, b: unknown) =>
  [a, b].some((value) => value && typeof value === 'object')
    ? isDeepStrictEqual(a, b)
    : asSeen(a) === asSeen(b);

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
    { cells }: SheetRow,
  ): Values {
    const { catalogue, context } = this.reading;
    const merged: Values = { ...stored, ...values };
    if (this.options.publish && values.published !== false) merged.published = true;
    if (kind === 'species') {
      merged.sensitiveLocation = isSensitiveAfterSave(merged as Species, stored as Species);
      // A row that was found by an alias does not rename the species.
      const aliases = (merged.aliases ?? []) as string[];
      const isFoundByName = stored && !catalogue.withId(kind, cells.id);
      if (isFoundByName && aliases.map(keyOf).includes(keyOf(String(merged.scientificName)))) {
        merged.scientificName = stored.scientificName;
      }
      if (stored) merged.aliases = this.aliasesOf({ ...merged, aliases }, stored as Species);
    }
    if (kind === 'media-assets' || kind === 'cultural-notes') {
      Object.assign(merged, sharingAfterSave(values, stored as Partial<Sharing> | undefined));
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

  /** The names that a rename or a merge left behind stay, even if the sheet is older. */
  private aliasesOf(row: Values, stored: Species): string[] {
    const formerNames = speciesMergedInto(this.reading.context.db, stored.id).flatMap(ownNamesOf);
    const fromMerges = stored.aliases.filter((alias) => formerNames.includes(alias));
    const named = {
      commonName: String(row.commonName ?? ''),
      scientificName: String(row.scientificName ?? ''),
      aliases: row.aliases as string[],
    };
    return aliasesWith(named, [...fromMerges, ...ownNamesOf(stored)]);
  }

  private nameOf(fields: Values, { cells }: SheetRow): string {
    const species = this.reading.catalogue.withId('species', String(fields.speciesId));
    if (species && 'geometry' in fields) {
      return `${String(species.commonName)} (${spellRange(fields as SpeciesRange)})`;
    }
    return String(
      fields.commonName ?? fields.name ?? fields.title ?? cells.file ?? species?.commonName,
    );
  }

  /** Two rows that each give an id of their own are two things, however alike they are. */
  private findStored(kind: ContentKind, { cells }: SheetRow, { values, media }: RowValues) {
    const { catalogue } = this.reading;
    const named = catalogue.withId(kind, cells.id);
    if (named) return named;
    if (kind === 'media-assets' && !media) return undefined;
    const alike = catalogue.like(kind, values, media?.sha256);
    return alike && cells.id && this.namedIds.has(alike.id) ? undefined : alike;
  }

  private allows({ file, row: number }: Place, name: string, undoes: Undoable[]): boolean {
    const row = `${file}:${number ?? 1}`;
    const allowed = this.options.allow?.includes(row) ?? false;
    this.undoings.push({ row, name, undoes, allowed });
    return allowed;
  }

  /**
   * Reports what the schema refuses. The fields are then given without the faulty ones where
   * they can be, so that the guide's rules judge the rest of the row in the same pass.
   */
  private parse(kind: ContentKind, merged: Values, place: Place, { faultyColumns }: RowValues) {
    const schema = CONTENT[kind].fields;
    const parsed = schema.safeParse(merged);
    if (parsed.success) return parsed;
    const counts = new Map<string, number>();
    for (const { path, message } of parsed.error.issues) {
      const field = String(path[0]);
      const column = COLUMN_OF_FIELD[field] ?? field;
      counts.set(field, (counts.get(field) ?? 0) + 1);
      if (faultyColumns.includes(column) || counts.get(field)! > ISSUES_PER_FIELD) continue;
      this.reading.report.add({ ...place, column }, message);
    }
    const sound = Object.entries(merged).filter(([field]) => !counts.has(field));
    return schema.safeParse(Object.fromEntries(sound));
  }

  private describe(
    kind: ContentKind,
    row: SheetRow,
    fields: Values,
    stored?: Entry,
  ): Write['change'] {
    const { catalogue } = this.reading;
    const values = Object.keys(fields).flatMap((field) =>
      stored && !isSame(fields[field], stored[field])
        ? [changedValue(catalogue, field, stored, fields)]
        : [],
    );
    const owner = ownerName(catalogue, fields.speciesId ?? fields.areaId);
    return {
      kind,
      action: stored ? 'change' : 'add',
      name: this.nameOf(fields, row),
      fields: values.map(({ field }) => field),
      values,
      media: kind === 'media-assets' ? { owner, kind: (fields as MediaAsset).kind } : null,
    };
  }

  private add({ kind, file }: Sheet, row: SheetRow, read: RowValues): void {
    const { catalogue, context, report } = this.reading;
    const { values, media } = read;
    const place = { file, row: row.number };
    if (kind === 'species' && catalogue.isMergedAway(row.cells.id, values)) {
      return void this.unchanged++;
    }
    const stored = this.findStored(kind, row, read);

    for (const [column, cell] of Object.entries(row.cells)) {
      const isNews = !read.faultyColumns.includes(column);
      if (isNews && losesLetters(cell, stored?.[column]))
        report.add({ ...place, column }, LOST_LETTERS);
    }

    const earlier = stored && this.placeOfId.get(stored.id);
    if (earlier && media && row.number === null) return void report.unused.set(file, 'repeat');
    const parsed = this.parse(kind, this.merge(kind, stored, read, row), place, read);
    if (earlier) {
      const where = earlier.row ? `${earlier.file}, row ${earlier.row}` : earlier.file;
      return report.add(place, `This is already in ${where}.`);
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
    const lacksOwner = read.faultyColumns.some((column) => OWNER_COLUMNS.includes(column));
    if (!parsed.data || lacksOwner || this.leftOutIds.has(fields.speciesId ?? fields.areaId))
      return;

    const fileHash = media?.sha256;
    const undoes = undoneBy(context.db, { kind, sheetId: row.cells.id, stored, fields, fileHash });
    if (undoes.length > 0 && !this.allows(place, this.nameOf(fields, row), undoes)) {
      if (undoes.includes('removal')) return void this.leftOutIds.add(id);
      for (const field of undoes) fields[field] = stored![field];
    }

    const change = this.describe(kind, row, fields, stored);
    if (!stored && takesAudience(kind, fields)) {
      change.sharing = { ...sharingOf(fields), isAssumed: values.audience === undefined };
    }
    if (stored && change.values.length === 0) return void this.unchanged++;
    const isUsed = media?.url === fields.url;
    this.writes.push({ id, fields: parsed.data, media: isUsed ? media : undefined, place, change });
  }

  private async addSheet(sheet: Sheet): Promise<void> {
    const { report } = this.reading;
    report.ignored.push(...sheet.ignoredColumns.map((column) => `${sheet.file}: ${column}`));
    for (const { cells } of sheet.rows) if (cells.id) this.namedIds.add(cells.id);
    for (let start = 0; start < sheet.rows.length; start += ROWS_AT_ONCE) {
      reportProgress({ step: 'reading', done: start, total: sheet.rows.length });
      const rows = sheet.rows.slice(start, start + ROWS_AT_ONCE);
      const reads = await Promise.all(
        rows.map(async (row) => {
          if (row.overflows) return undefined;
          return readRow(this.reading, sheet, await withoutAbsentFiles(this.reading, sheet, row));
        }),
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
      for (const sheet of sheets.filter((each) => each.kind === kind)) {
        await this.addSheet(await withSeasonRows(sheet, this.reading));
      }
      if (kind === 'species') this.reading.catalogue.indexSpecies();
    }
  }
}
