import type { Species } from '@field-guide/core';

import type { Catalogue } from '../catalogue';
import type { SheetRow } from '../sheets';

type Cells = SheetRow['cells'];

/**
 * The stored species that each row stands for, however staff have renamed it. It is null where
 * that species is taken: staff made the two one, or it has another group.
 */
export function matchSpecies(rows: SheetRow[], catalogue: Catalogue, all: Species[]) {
  const surestFirst: ((cells: Cells) => Species | undefined)[] = [
    ({ scientificName }) => all.find((species) => species.scientificName === scientificName),
    ({ scientificName = '' }) => catalogue.species.byScientificName(scientificName)[0],
    ({ commonName = '' }) => catalogue.species.byAnyName(commonName)[0],
    ({ gbifTaxonKey }) => all.find((species) => String(species.gbifTaxonKey) === gbifTaxonKey),
  ];
  const matches = new Map<SheetRow, Species | null>();
  const takenIds = new Set<string>();
  for (const row of rows) if (catalogue.isMergedAway(undefined, row.cells)) matches.set(row, null);
  for (const find of surestFirst) {
    for (const row of rows) {
      const found = !matches.has(row) && find(row.cells);
      if (!found) continue;
      matches.set(row, takenIds.has(found.id) || found.group !== row.cells.group ? null : found);
      takenIds.add(found.id);
    }
  }
  return matches;
}
