import { measureAcres, type MediaAsset, type Polygonal } from '@field-guide/core';

import type { Db } from '../../../models/database';
import { allAreas, allContent, childrenOf } from '../../content/read';
import { sha256 } from '../../hash';
import { findMedia } from '../../media/uses';
import { keyOf } from '../files/text';
import type { NamedSpecies, SpeciesIndex } from '../speciesIndex';
import type { Entry } from './entries';
import { CellFault } from './findings';

/** What a row is about, judged by its names and contents rather than its id. */
export interface Match {
  /** The row's name in a plan. */
  name: string;
  /** The stored records that it may stand for. */
  candidates: string[];
  /** The id to give it if it is new. */
  newId?: string;
  /** Fields that follow from the match, such as the species that a note belongs to. */
  links?: Record<string, unknown>;
  /** Fields for a new record, where the row leaves them blank. */
  defaults?: Record<string, unknown>;
}

export interface Known {
  db: Db;
  species: SpeciesIndex<NamedSpecies>;
  /** The species or area that an id in a sheet stands for. */
  ownerById: (id: string) => { id: string; name: string } | undefined;
}

const idsOf = (records: { id: string }[]) => [...new Set(records.map(({ id }) => id))];

const sameName = (a: string, b = '') => keyOf(a) === keyOf(b);

export function speciesOfRow({ species }: Pick<Known, 'species'>, { cells }: Pick<Entry, 'cells'>) {
  if (!cells.scientificName) return idsOf(species.byAnyName(cells.commonName ?? ''));
  const named = idsOf(species.byScientificName(cells.scientificName));
  if (named.length > 0) return named;
  // The guide may hold the species under a name that the row lists as a former one.
  const aliases = cells.aliases?.split('|') ?? [];
  return idsOf(
    aliases.flatMap((alias) =>
      species.byScientificName(alias).filter((found) => sameName(found.scientificName, alias)),
    ),
  );
}

function ownerOf(known: Known, { cells }: Entry, stored?: Partial<MediaAsset>) {
  const isArea = Boolean(cells.area || cells.areaId);
  if (isArea && (cells.scientificName || cells.speciesId)) {
    throw new CellFault('area', 'A file belongs to one species or to one area, not both.');
  }
  const [column, idColumn] = isArea ? ['area', 'areaId'] : ['scientificName', 'speciesId'];
  const name = cells[column] ?? '';
  const named = isArea
    ? idsOf(allAreas(known.db).filter((area) => sameName(area.name, name)))
    : idsOf(known.species.byAnyName(name));
  // The name is what a person edits, so it wins. The id settles a name that is shared or has changed.
  const fallback = cells[idColumn] || (name ? '' : (stored?.speciesId ?? stored?.areaId ?? ''));
  const owner = known.ownerById(named.length === 1 ? named[0]! : fallback);
  if (owner) return { ...owner, isArea: isArea || (!name && stored?.areaId === owner.id) };
  if (!name) throw new CellFault(column, 'Say which species or area this belongs to.');
  const problem =
    named.length > 1 ? 'names more than one entry in the guide' : 'is not in the guide';
  throw new CellFault(column, `"${name}" ${problem}.`);
}

/** The same for the same words, so that a file keeps its record when its contents are replaced. */
function idFrom(words: string): string {
  return sha256(words).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function matchMedia(known: Known, entry: Entry, stored?: Partial<MediaAsset>): Match {
  const { id, name, isArea } = ownerOf(known, entry, stored);
  const { media, cells, values } = entry;
  const siblings = childrenOf(known.db, id)
    .filter(({ kind }) => kind === 'media-assets')
    .map(({ body }) => body as MediaAsset);
  const newId = idFrom(`${id} ${cells.file?.replaceAll('\\', '/').toLowerCase()}`);
  const sameFile = siblings.filter(({ url }) => findMedia(known.db, url)?.sha256 === media?.sha256);
  const sameSource = siblings.filter((asset) => asset.id === newId);
  const isImage = media?.durationSec === null;
  const kind = isArea ? 'placeName' : isImage ? 'photo' : undefined;
  const positions = siblings.filter((asset) => asset.kind === (values.kind ?? kind));
  return {
    name: `${name}: ${cells.file ?? stored?.kind ?? ''}`,
    candidates: idsOf(sameSource.length > 0 ? sameSource : sameFile),
    newId,
    links: { speciesId: isArea ? null : id, areaId: isArea ? id : null },
    defaults: { kind, position: Math.max(-1, ...positions.map(({ position }) => position)) + 1 },
  };
}

/** `stored` is the record that the row's id names, if any. */
export function matchEntry(known: Known, entry: Entry, stored?: object): Match {
  const { db } = known;
  const { cells, values } = entry;
  switch (entry.kind) {
    case 'species':
      return {
        name: cells.commonName || cells.scientificName || '',
        candidates: speciesOfRow(known, entry),
      };
    case 'areas': {
      const polygon = values.polygon as Polygonal | undefined;
      return {
        name: cells.name ?? '',
        candidates: idsOf(allAreas(db).filter(({ name }) => sameName(name, cells.name))),
        defaults: { acres: polygon ? Number(measureAcres(polygon).toFixed(1)) : 0 },
      };
    }
    case 'media-assets':
      return matchMedia(known, entry, stored);
    case 'cultural-notes': {
      const { id, name } = ownerOf(known, entry, stored);
      const same = childrenOf(db, id).filter(({ body }) => {
        const note = body as { nation?: string; body?: string };
        return (
          note.body !== undefined && note.body === values.body && note.nation === values.nation
        );
      });
      return { name, candidates: idsOf(same), links: { speciesId: id } };
    }
    case 'activities': {
      const all = allContent(db, 'activities');
      const ofKind = all.filter(({ kind }) => kind === (values.kind ?? kind));
      const titled = ofKind.filter(({ title }) => sameName(title, cells.title));
      const found = titled.length > 0 || !values.kind ? titled : ofKind;
      return { name: cells.title ?? '', candidates: idsOf(found) };
    }
    case 'map-layers': {
      const named = allContent(db, 'map-layers').filter(({ name }) => sameName(name, cells.name));
      return { name: cells.name ?? '', candidates: idsOf(named) };
    }
  }
}
