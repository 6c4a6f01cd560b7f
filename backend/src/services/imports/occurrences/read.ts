import { boxContains, densityCell, isSensitive } from '@field-guide/core';
import { IMPORT_LIMITS, type SkipReason } from '@field-guide/core/imports';

import type { Context } from '../../../context';
import { allSpeciesFacts, type SpeciesFacts } from '../../sources/content';
import { BlockBuilder, isTooVague, shardOf, SHARDS } from '../../sources/occurrences';
import { parseAs, unreadable } from '../files/refusals';
import type { SourceFile } from '../files/sourceFile';
import { SpeciesIndex } from '../speciesIndex';
import { locateColumns } from './columns';
import { OccurrenceRow } from './rows';
import { columnsLackedBy, withTables } from './tables';

const NAMES_REMEMBERED = 20_000;
const NAME_LENGTH = 120;

/** A piece of a row keeps the whole chunk of the file in memory, unless it is copied. */
const copyOf = (name: string) => Buffer.from(name.slice(0, NAME_LENGTH)).toString();

/** What one pass over a file finds. */
export class Findings {
  rows = 0;
  withCoordinates = 0;
  inServiceBox = 0;
  readonly skipped = new Map<SkipReason, { count: number; firstRow: number | null }>();
  readonly shards = new Map<SpeciesFacts, BlockBuilder[]>();
  private readonly unknown = new Map<string, number>();
  private readonly speciesByName = new Map<string, SpeciesFacts | undefined>();
  private readonly index: SpeciesIndex<SpeciesFacts>;

  constructor(private readonly context: Context) {
    this.index = new SpeciesIndex(allSpeciesFacts(context.db));
  }

  private speciesNamed(name: string): SpeciesFacts | undefined {
    if (this.speciesByName.has(name)) return this.speciesByName.get(name);
    const species = this.index.byRecordName(name);
    if (this.speciesByName.size < NAMES_REMEMBERED) this.speciesByName.set(copyOf(name), species);
    return species;
  }

  private noteUnknown(name = ''): void {
    const count = this.unknown.get(name);
    if (count) this.unknown.set(name, count + 1);
    else if (this.unknown.size < NAMES_REMEMBERED) this.unknown.set(copyOf(name), 1);
  }

  /** Keeps the row's record, or says why not. */
  private keep(row: OccurrenceRow): SkipReason | null {
    const { serviceBox } = this.context.settings;
    const point = row.point();
    if (point !== 'noCoordinates') this.withCoordinates++;
    if (typeof point !== 'string' && boxContains(serviceBox, point)) this.inServiceBox++;
    const names = row.names();
    const species = names.map((name) => this.speciesNamed(name)).find(Boolean);
    if (!species) {
      this.noteUnknown(names[0]);
      return 'unknownSpecies';
    }
    const exclusion = row.exclusion();
    if (exclusion) return exclusion;
    if (typeof point === 'string') return point;
    const uncertaintyM = row.uncertaintyM();
    const cell = densityCell(point, isSensitive(species), serviceBox);
    if (isTooVague(uncertaintyM, cell)) return 'tooVague';

    if (!this.shards.has(species)) {
      this.shards.set(
        species,
        Array.from({ length: SHARDS }, () => new BlockBuilder()),
      );
    }
    const key = row.key(point);
    this.shards.get(species)![shardOf(key)]!.add({ key, point, uncertaintyM });
    return null;
  }

  add(row: OccurrenceRow, number: number): void {
    this.rows++;
    const reason = this.keep(row);
    if (!reason) return;
    const { count = 0, firstRow = number } = this.skipped.get(reason) ?? {};
    this.skipped.set(reason, { count: count + 1, firstRow });
  }

  unknownNames() {
    return [...this.unknown]
      .map(([name, count]) => ({ name, count }))
      .sort((a, b) => b.count - a.count)
      .slice(0, IMPORT_LIMITS.listed);
  }
}

export function readOccurrences(context: Context, file: SourceFile): Promise<Findings> {
  return withTables(file, async (tables) => {
    const usable = tables.filter((table) => columnsLackedBy(table).length === 0);
    if (usable.length === 0) {
      const lacked = tables[0] ? columnsLackedBy(tables[0]).join(' or ') : 'occurrence records';
      throw unreadable(`${file.name} has no column for ${lacked}.`);
    }
    const findings = new Findings(context);
    for (const { header, eachRow } of usable) {
      const columns = locateColumns(header);
      const isData = (cells: string[]) =>
        cells.some((cell) => cell.trim()) && cells.some((cell, at) => cell !== header[at]);
      await parseAs(file.name, 'a table', () =>
        eachRow((cells, number) => {
          if (isData(cells)) findings.add(new OccurrenceRow(cells, columns), number);
        }),
      );
    }
    return findings;
  });
}

/** Whether the file holds a table with names, latitudes and longitudes. */
export function holdsOccurrences(file: SourceFile): Promise<boolean> {
  return withTables(file, async (tables) =>
    tables.some((table) => columnsLackedBy(table).length === 0),
  );
}
