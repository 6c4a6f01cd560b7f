import {
  boxesMeet,
  CELL_DEGREES,
  cellAt,
  isSensitive,
  publicAreaOf,
  publicCellOf,
  type Area,
  type Box,
  type DensityCell,
  type DensityGrid,
} from '@field-guide/core';
import { and, eq, gt } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../models/database';
import { sightingCells } from '../../models/derived';
import { findSpeciesFacts, type SpeciesFacts } from '../sources/content';
import { CellCounter } from './cellCounter';
import { importedCells } from './occurrenceGrids';

const isCounted = gt(sightingCells.sightings, 0);

const HALF_FINE = CELL_DEGREES.fine / 2;

/** By whole squares: a total that stopped at the box's edge would narrow a square across it. */
function isLocal([west, south, size]: DensityCell, serviceBox: Box): boolean {
  const reach = size - HALF_FINE;
  const inside: Box = [west + HALF_FINE, south + HALF_FINE, west + reach, south + reach];
  return size !== CELL_DEGREES.distant && boxesMeet(inside, serviceBox);
}

function monthTotals(cells: DensityCell[]): number[] {
  const totals = Array<number>(12).fill(0);
  for (const [, , , , months = []] of cells) {
    for (const [month, count] of months) totals[month - 1]! += count;
  }
  return totals;
}

const withoutMonths = ([west, south, size, count]: DensityCell): DensityCell => [
  west,
  south,
  size,
  count,
];

function countSightings({ db, settings }: Context, species: SpeciesFacts): CellCounter {
  const counter = new CellCounter();
  const finest = db
    .select()
    .from(sightingCells)
    .where(and(eq(sightingCells.speciesId, species.id), isCounted))
    .all();
  for (const { west, south, month, placeWithheld, sightings } of finest) {
    // The finest cells nest in all the others, so a cell's centre stands for all of it.
    const centre = { lat: south + HALF_FINE, lng: west + HALF_FINE };
    if (placeWithheld && !isSensitive(species)) {
      // In the totals its month would stand out, as the one that no square accounts for.
      counter.add(cellAt(centre, CELL_DEGREES.sensitive), sightings, null);
    } else {
      counter.add(publicCellOf(centre, species, settings.serviceBox), sightings, month);
    }
  }
  return counter;
}

export function densityOf(context: Context, species: SpeciesFacts): DensityGrid | null {
  const { db, settings } = context;
  const sensitive = isSensitive(species);
  const counter = countSightings(context, species);
  for (const cell of importedCells(db, species.id, sensitive)) counter.addCell(cell);
  const cells = counter.cells();
  if (cells.length === 0) return null;

  const months = monthTotals(cells.filter((cell) => isLocal(cell, settings.serviceBox)));
  return {
    cells: sensitive ? cells.map(withoutMonths) : cells,
    ...(months.some(Boolean) && { months }),
  };
}

export function speciesSeenIn(db: Db, area: Area): string[] {
  return db
    .selectDistinct({ id: sightingCells.speciesId })
    .from(sightingCells)
    .where(
      and(eq(sightingCells.areaId, area.id), eq(sightingCells.placeWithheld, false), isCounted),
    )
    .orderBy(sightingCells.speciesId)
    .all()
    .flatMap(({ id }) => {
      const species = findSpeciesFacts(db, id);
      return species && publicAreaOf(area, species) ? [id] : [];
    });
}
