import { randomUUID } from 'node:crypto';

import type { ContentFields, ContentKind } from '@field-guide/core';
import type { Fault, GuidePlan } from '@field-guide/core/imports';
import { id as idSchema } from '@field-guide/core/schemas/fields';

import type { Context } from '../../../context';
import { allSpeciesFacts, findContentRow, readContent } from '../../content/read';
import { saveContent } from '../../content/write';
import { sha256 } from '../../hash';
import { registerMedia } from '../../media/uploads';
import { findMedia } from '../../media/uses';
import { transact } from '../../transaction';
import { keyOf } from '../files/text';
import { SpeciesIndex, type NamedSpecies } from '../speciesIndex';
import type { Entry } from './entries';
import { CellFault, faultOf } from './findings';
import { matchEntry, type Known, type Match } from './matching';
import { changedFields, checkFields, mergeFields, type Fields } from './merge';

/** A refusal by the guide's rules is about this column, where it is about one. */
const RULED_COLUMNS: Partial<Record<ContentKind, string>> = {
  species: 'group',
  'media-assets': 'kind',
};

const nameOf = (record?: Fields) =>
  String(record?.commonName ?? record?.name ?? record?.title ?? '');

/** Writes rows one by one through the same rules as the editors, and notes what each did. */
class Run implements Known {
  readonly changes: GuidePlan['changes'] = [];
  readonly faults: Fault[] = [];
  /** The versions that the changes replace. */
  readonly replaced: unknown[] = [];
  unchanged = 0;
  readonly db;
  readonly species;
  private readonly rowOfRecord = new Map<string, Entry>();
  private readonly idOfSheetId = new Map<string, string>();
  private readonly faultyNames = new Set<string>();

  constructor(
    private readonly context: Context,
    private readonly publish: boolean,
  ) {
    this.db = context.db;
    this.species = new SpeciesIndex<NamedSpecies>(allSpeciesFacts(context.db));
  }

  ownerById(sheetId: string) {
    const row = findContentRow(this.db, this.idOfSheetId.get(sheetId) ?? sheetId);
    return row && !row.deleted ? { id: row.id, name: nameOf(row.body as Fields) } : undefined;
  }

  take(entry: Entry): void {
    const { kind, cells, file, row } = entry;
    const isOwner = kind === 'species' || kind === 'areas';
    const faults = [...entry.faults];
    // A row's photos and notes would only repeat its fault.
    const hasFaultyOwner =
      !isOwner && this.faultyNames.has(keyOf(cells.scientificName || cells.area || ''));
    try {
      if (faults.length === 0 && !hasFaultyOwner) faults.push(...this.write(entry));
    } catch (error) {
      faults.push(faultOf(error, { file, row, column: RULED_COLUMNS[kind] ?? null }));
    }
    this.faults.push(...faults);
    if (!isOwner || faults.length === 0) return;
    for (const name of [cells.scientificName, cells.commonName, cells.name]) {
      if (name) this.faultyNames.add(keyOf(name));
    }
  }

  private stored(kind: ContentKind, id = ''): Fields | undefined {
    const row = findContentRow(this.db, id);
    return row?.kind === kind && !row.deleted ? readContent(this.db, kind, id) : undefined;
  }

  private pick(entry: Entry, match: Match, ownId?: string): Fields | undefined {
    // A row with an id of its own is never the same record as another row.
    const ids = match.candidates.filter((id) => !ownId || !this.rowOfRecord.has(id));
    if (ids.length > 1 && !ownId) {
      throw new CellFault(null, `"${match.name}" matches several entries. Add the id of one.`);
    }
    return this.stored(entry.kind, ids[0]);
  }

  private claim(id: string, entry: Entry): void {
    const earlier = this.rowOfRecord.get(id);
    if (earlier) {
      const place = earlier.file === entry.file ? `row ${earlier.row}` : earlier.file;
      throw new CellFault(null, `This is the same entry as ${place}. Keep one of them.`);
    }
    this.rowOfRecord.set(id, entry);
  }

  private write(entry: Entry): Fault[] {
    const { kind, cells, media } = entry;
    // Staff number their own rows too, and only an id from an export means anything here.
    const ownId = idSchema().safeParse(cells.id?.toLowerCase()).data;
    const byId = this.stored(kind, this.idOfSheetId.get(ownId ?? '') ?? ownId);
    const match = matchEntry(this, entry, byId);
    const stored = byId ?? this.pick(entry, match, ownId);
    const isFree = (id?: string) => id !== undefined && !findContentRow(this.db, id);
    const id = (stored?.id as string) ?? [ownId, match.newId].find(isFree) ?? randomUUID();
    this.claim(id, entry);
    if (ownId) this.idOfSheetId.set(ownId, id);

    const merged = mergeFields(entry, match, stored);
    if (this.publish && (kind === 'species' || kind === 'areas')) merged.published = true;
    if (media && findMedia(this.db, String(stored?.url))?.sha256 !== media.sha256) {
      merged.url = registerMedia(this.context, media);
    }
    const { fields, faults } = checkFields(kind, merged, entry);
    if (!fields) return faults;

    const changed = stored ? changedFields(fields, stored) : [];
    if (stored && changed.length === 0) {
      this.unchanged++;
      return [];
    }
    const write = { id, fields: fields as ContentFields<ContentKind> };
    const saved = saveContent(this.context, kind, write);
    const name = nameOf(saved) || match.name;
    this.changes.push({ kind, action: stored ? 'change' : 'add', name, fields: changed });
    this.replaced.push(stored?.edits);
    if (kind === 'species') {
      const { commonName, scientificName, aliases } = saved as NamedSpecies;
      this.species.add({ id, commonName, scientificName, aliases });
    }
    return [];
  }
}

class RollBack extends Error {}

/** A plan is a real import that is rolled back, so the two cannot disagree. */
export function runEntries(
  context: Context,
  entries: Entry[],
  { commit, publish }: { commit: boolean; publish: boolean },
) {
  const run = new Run(context, publish);
  try {
    transact(context, () => {
      for (const entry of entries) run.take(entry);
      if (!commit || run.faults.length > 0) throw new RollBack();
    });
  } catch (error) {
    if (!(error instanceof RollBack)) throw error;
  }
  const { changes, unchanged, faults, replaced } = run;
  return { changes, unchanged, faults, fingerprint: sha256(JSON.stringify([changes, replaced])) };
}
