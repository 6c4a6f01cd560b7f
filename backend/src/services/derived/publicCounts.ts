import {
  CELL_DEGREES,
  isSensitive,
  publicAreaOf,
  publicCellOf,
  type Area,
  type DensityGrid,
} from '@field-guide/core';
import { and, eq, gt } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { sightingCells } from '../../models/derived';
import { findSpeciesFacts, type SpeciesFacts } from '../sources/content';
import { importedCells } from './occurrenceGrids';

const isCounted = gt(sightingCells.sightings, 0);

export function densityOf({ db, settings }: Context, species: SpeciesFacts): DensityGrid | null {
  const cells = new Map<string, DensityGrid['cells'][number]>();
  const add = (west: number, south: number, size: number, count: number) => {
    const key = `${west},${south},${size}`;
    cells.set(key, [west, south, size, count + (cells.get(key)?.[3] ?? 0)]);
  };

  const finest = db
    .select()
    .from(sightingCells)
    .where(and(eq(sightingCells.speciesId, species.id), isCounted))
    .all();
  for (const cell of finest) {
    // The finest cells nest in all the others, so a cell's centre stands for all of it.
    const half = CELL_DEGREES.fine / 2;
    const centre = { lat: cell.south + half, lng: cell.west + half };
    const { west, south, size } = publicCellOf(centre, species, settings.serviceBox);
    add(west, south, size, cell.sightings);
  }

  for (const [west, south, size, count] of importedCells(db, species.id, isSensitive(species)))
    add(west, south, size, count);
  // Sorted, so that the order tells nothing of the finer cells or the areas behind the counts.
  const sorted = [...cells.values()].sort((a, b) => b[2] - a[2] || a[1] - b[1] || a[0] - b[0]);
  return sorted.length > 0 ? { cells: sorted } : null;
}

export function speciesSeenIn(db: Db, area: Area): string[] {
  return db
    .selectDistinct({ id: sightingCells.speciesId })
    .from(sightingCells)
    .where(and(eq(sightingCells.areaId, area.id), isCounted))
    .orderBy(sightingCells.speciesId)
    .all()
    .flatMap(({ id }) => {
      const species = findSpeciesFacts(db, id);
      return species && publicAreaOf(area, species) ? [id] : [];
    });
}
