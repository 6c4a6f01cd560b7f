import {
  CELL_DEGREES,
  isSensitive,
  toPublicSighting,
  type Area,
  type DensityGrid,
} from '@field-guide/core';
import { and, eq, gt } from 'drizzle-orm';

import type { Context } from '../../context';
import { sightingTallies } from '../../models/sightings';
import { findSpeciesFacts, type SpeciesFacts } from '../content/read';
import { importedCells } from '../imports/occurrences/grids';
import { NO_BYLINE } from '../sightings/indexing';

type Tally = typeof sightingTallies.$inferSelect;

/** The finest cells nest in all the others, so a sighting at a cell's centre stands for them all. */
function publicFormOf(context: Context, tally: Tally, species: SpeciesFacts, area: Area | null) {
  const sighting = {
    state: 'approved' as const,
    withdrawnAt: null,
    publicConsent: false,
    count: 1,
    observedAt: species.createdAt,
    lat: tally.south + CELL_DEGREES.fine / 2,
    lng: tally.west + CELL_DEGREES.fine / 2,
  };
  const { settings } = context;
  return toPublicSighting({ sighting, species, area, byline: NO_BYLINE, settings })!;
}

const isCounted = gt(sightingTallies.sightings, 0);

export function densityOf(context: Context, species: SpeciesFacts): DensityGrid | null {
  const cells = new Map<string, DensityGrid['cells'][number]>();
  const add = (west: number, south: number, size: number, count: number) => {
    const key = `${west},${south},${size}`;
    cells.set(key, [west, south, size, count + (cells.get(key)?.[3] ?? 0)]);
  };

  const tallies = context.db
    .select()
    .from(sightingTallies)
    .where(and(eq(sightingTallies.speciesId, species.id), isCounted))
    .all();
  for (const tally of tallies) {
    const { west, south, size } = publicFormOf(context, tally, species, null).cell;
    add(west, south, size, tally.sightings);
  }

  for (const cell of importedCells(context, species.id, isSensitive(species))) add(...cell);
  // Sorted, so that the order tells nothing of the finer cells or the areas behind the counts.
  const sorted = [...cells.values()].sort((a, b) => b[2] - a[2] || a[1] - b[1] || a[0] - b[0]);
  return sorted.length > 0 ? { cells: sorted } : null;
}

export function speciesSeenIn(context: Context, area: Area): string[] {
  const oneForEachSpecies = context.db
    .select()
    .from(sightingTallies)
    .where(and(eq(sightingTallies.areaId, area.id), isCounted))
    .groupBy(sightingTallies.speciesId)
    .orderBy(sightingTallies.speciesId)
    .all();
  return oneForEachSpecies.flatMap((tally) => {
    const species = findSpeciesFacts(context.db, tally.speciesId);
    return species && publicFormOf(context, tally, species, area).areaId ? [species.id] : [];
  });
}
