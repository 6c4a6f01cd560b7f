import { randomUUID } from 'node:crypto';

import { CONTENT_KINDS, type ContentKind, type Species } from '@field-guide/core';
import * as z from 'zod';

import type { Db } from '../../../models/database';
import { identityOf } from '../../content/identity';
import { findMedia } from '../../media/uses';
import { allContent, findContentRow } from '../../sources/content';
import { finishedMerges, presentSpeciesId } from '../../sources/merges';
import { unreadable } from '../files/refusals';
import { SpeciesIndex } from '../speciesIndex';

export type Values = Record<string, unknown>;
export type Entry = Values & { id: string };

/** The guide as it is stored, plus what the import's earlier rows have added to it. */
export class Catalogue {
  private readonly byId = new Map<string, { kind: ContentKind; entry: Entry }>();
  private readonly byIdentity = new Map<string, Entry>();
  /** A sheet from another server knows a species by an id that is not the one here. */
  private readonly localIds = new Map<string, string>();
  private readonly nextPositions = new Map<unknown, number>();
  /** What the import has renamed, by what it was. Its other sheets may still call it that. */
  private readonly renamed = new Map<string, Entry>();
  /** Species that were merged into others, which an older sheet still lists. */
  private readonly merged = new Set<string>();
  species!: SpeciesIndex<Species>;

  constructor(private readonly db: Db) {
    for (const kind of CONTENT_KINDS) {
      for (const entry of allContent(db, kind)) {
        this.remember(kind, entry, 'url' in entry ? findMedia(db, entry.url)?.sha256 : undefined);
      }
    }
    for (const gone of finishedMerges(db)) {
      const survivor = this.withId('species', presentSpeciesId(db, gone.id));
      if (!survivor) continue;
      const identity = identityOf('species', { ...gone });
      this.localIds.set(gone.id, survivor.id);
      this.renamed.set(identity, survivor);
      this.merged.add(gone.id);
      if (!this.byIdentity.has(identity)) this.merged.add(identity);
    }
    this.indexSpecies();
  }

  /** Whether a species row is that of one which has since been merged into another. */
  isMergedAway(id: string | undefined, values: Values): boolean {
    if (id && this.merged.has(id)) return true;
    return !this.withId('species', id) && this.merged.has(identityOf('species', values));
  }

  editCounts(): Map<string, number> {
    return new Map([...this.byId].map(([id, { entry }]) => [id, (entry.edits as string[]).length]));
  }

  indexSpecies(): void {
    const all = [...this.byId.values()].filter(({ kind }) => kind === 'species');
    this.species = new SpeciesIndex(all.map(({ entry }) => entry as Species));
  }

  private noteRename(kind: ContentKind, entry: Entry): void {
    const earlier = this.byId.get(entry.id)?.entry;
    const former = earlier && identityOf(kind, earlier);
    if (!former || former === identityOf(kind, entry)) return;
    this.renamed.set(former, entry);
    if (this.byIdentity.get(former)?.id === entry.id) this.byIdentity.delete(former);
  }

  /** Whether this is the species' or area's name, or was before the import. */
  isCalled(kind: 'species' | 'areas', entry: Entry, name: string): boolean {
    const identity = identityOf(kind, { scientificName: name, name });
    return identity === identityOf(kind, entry) || this.renamed.get(identity)?.id === entry.id;
  }

  remember(kind: ContentKind, entry: Entry, sha256?: string, sheetId?: string): void {
    if (kind === 'species' || kind === 'areas' || kind === 'map-layers')
      this.noteRename(kind, entry);
    this.byId.set(entry.id, { kind, entry });
    this.byIdentity.set(identityOf(kind, entry, sha256), entry);
    if (sheetId) this.localIds.set(sheetId, entry.id);
    if (kind !== 'media-assets') return;
    const ownerId = entry.speciesId ?? entry.areaId;
    const next = Math.max(this.nextPosition(ownerId), Number(entry.position ?? -1) + 1);
    this.nextPositions.set(ownerId, next);
  }

  withId(kind: ContentKind, id = ''): Entry | undefined {
    const found = this.byId.get(this.localIds.get(id) ?? id);
    return found?.kind === kind ? found.entry : undefined;
  }

  like(kind: ContentKind, values: Values, sha256?: string): Entry | undefined {
    const same = this.byIdentity.get(identityOf(kind, values, sha256));
    if (same || kind !== 'species') return same;
    const name = String(values.scientificName ?? '');
    const givenUpBy = this.renamed.get(identityOf(kind, values));
    const found = this.species.byScientificName(name).filter(({ id }) => id !== givenUpBy?.id);
    return this.only(name, found);
  }

  private only(name: string, found: Species[]): Species | undefined {
    if (found.length <= 1) return found[0];
    const names = found.map(({ commonName }) => commonName).join(' or ');
    throw unreadable(`${name} could be ${names}. Give the id too.`);
  }

  speciesNamed(name: string): Species {
    if (!name) throw unreadable('Name the species that this belongs to.');
    const species =
      this.only(name, this.species.byAnyName(name)) ??
      (this.renamed.get(identityOf('species', { scientificName: name })) as Species | undefined);
    if (!species) throw unreadable(`${name} is not in the guide or in the species sheet.`);
    return species;
  }

  areaNamed(name: string): Entry {
    const area = this.like('areas', { name }) ?? this.renamed.get(identityOf('areas', { name }));
    if (!area) throw unreadable(`${name} is not in the guide or in the areas sheet.`);
    return area;
  }

  /** The sheet's own id where it is free, so that a round trip keeps it. */
  freeId(wanted = ''): string {
    const isFree = z.guid().safeParse(wanted).success && !findContentRow(this.db, wanted);
    return isFree ? wanted : randomUUID();
  }

  nextPosition(ownerId: unknown): number {
    return this.nextPositions.get(ownerId) ?? 0;
  }
}
