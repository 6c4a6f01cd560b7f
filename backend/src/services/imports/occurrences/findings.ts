import { boxContains, densityCell, isSensitive, type Box } from '@field-guide/core';
import { IMPORT_LIMITS, type OccurrenceReport, type SkipReason } from '@field-guide/core/imports';

import type { SpeciesFacts } from '../../sources/content';
import { BlockBuilder, isTooVague, shardOf, SHARDS } from '../../sources/occurrences';
import { SpeciesIndex } from '../speciesIndex';
import type { OccurrenceRow } from './rows';

const NAMES_REMEMBERED = 20_000;
const NAME_LENGTH = 120;

/** A piece of a row keeps the whole chunk of the file in memory, unless it is copied. */
const copyOf = (name: string) => Buffer.from(name.slice(0, NAME_LENGTH)).toString();

export interface SpeciesFindings {
  id: string;
  commonName: string;
  /** The packed records of each shard. */
  blocks: Uint8Array[];
  /** Flat pairs of a record's key and one of its former keys. */
  formerKeys: number[];
  /** Flat pairs of a shared checklist's key and the key of one observer's copy. */
  copyKeys: number[];
}

/** What one pass over a file finds. It is plain data, so that it can pass between threads. */
export interface Findings extends Pick<
  OccurrenceReport,
  'rows' | 'withCoordinates' | 'inServiceBox' | 'unknownNames'
> {
  skipped: Map<SkipReason, { count: number; firstRow: number | null }>;
  species: SpeciesFindings[];
  mayHoldExports: boolean;
}

export const emptyShards = () => Array.from({ length: SHARDS }, () => new BlockBuilder());

type Gathered = Pick<SpeciesFindings, 'formerKeys' | 'copyKeys'> & { shards: BlockBuilder[] };

/** Sorts rows into records and skips. */
export class RowSorter {
  private rows = 0;
  private withCoordinates = 0;
  private inServiceBox = 0;
  private mayHoldExports = false;
  private placed = 0;
  private western = 0;
  private lackingMinus = 0;
  private readonly skipped: Findings['skipped'] = new Map();
  private readonly gathered = new Map<SpeciesFacts, Gathered>();
  private readonly unknown = new Map<string, number>();
  private readonly speciesByName = new Map<string, SpeciesFacts | undefined>();
  private readonly index: SpeciesIndex<SpeciesFacts>;

  constructor(
    species: SpeciesFacts[],
    private readonly serviceBox: Box,
  ) {
    this.index = new SpeciesIndex(species);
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

  private locate(row: OccurrenceRow) {
    const point = row.point();
    if (point !== 'noCoordinates') this.withCoordinates++;
    if (typeof point === 'string') return point;
    this.placed++;
    if (point.lng < 0) this.western++;
    if (boxContains(this.serviceBox, point)) this.inServiceBox++;
    if (!row.lacksMinus(point, this.serviceBox)) return point;
    this.lackingMinus++;
    return 'noMinus';
  }

  private gatheredOf(species: SpeciesFacts): Gathered {
    if (!this.gathered.has(species)) {
      this.gathered.set(species, { shards: emptyShards(), formerKeys: [], copyKeys: [] });
    }
    return this.gathered.get(species)!;
  }

  /** Keeps the row's record, or says why not. */
  private keep(row: OccurrenceRow): SkipReason | null {
    const point = this.locate(row);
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
    if (Number.isNaN(uncertaintyM)) return 'badUncertainty';
    const cell = densityCell(point, isSensitive(species), this.serviceBox);
    if (isTooVague(uncertaintyM, cell)) return 'tooVague';

    const { shards, formerKeys, copyKeys } = this.gatheredOf(species);
    const { key, copyKey, formerKeys: former } = row.identity(point);
    shards[shardOf(key)]!.add({ key, point, uncertaintyM, ...row.date() });
    for (const formerKey of former) formerKeys.push(key, formerKey);
    if (copyKey) copyKeys.push(key, copyKey);
    this.mayHoldExports ||= row.mayBeExported();
    return null;
  }

  add(row: OccurrenceRow, number: number): void {
    this.rows++;
    const reason = this.keep(row);
    if (!reason) return;
    const { count = 0, firstRow = number } = this.skipped.get(reason) ?? {};
    this.skipped.set(reason, { count: count + 1, firstRow });
  }

  /** What is wrong with the coordinates as a whole, to follow the file's name. */
  problem(): string | null {
    if (this.lackingMinus > 0 && this.western === 0) {
      return 'has longitudes that lack their minus sign, which would put them across the world. Add it, or say that they are west.';
    }
    if (this.withCoordinates > 0 && this.placed === 0) {
      return 'has no coordinates that can be read. Check which column is which, and the projection.';
    }
    return null;
  }

  findings(): Findings {
    const { rows, withCoordinates, inServiceBox, skipped, mayHoldExports } = this;
    const species = [...this.gathered].map(([{ id, commonName }, { shards, ...keys }]) => ({
      id,
      commonName,
      blocks: shards.map((builder) => builder.block()),
      ...keys,
    }));
    const unknownNames = [...this.unknown]
      .map(([name, count]) => ({ name, count }))
      .sort((a, b) => b.count - a.count)
      .slice(0, IMPORT_LIMITS.listed);
    return { rows, withCoordinates, inServiceBox, skipped, mayHoldExports, species, unknownNames };
  }
}
