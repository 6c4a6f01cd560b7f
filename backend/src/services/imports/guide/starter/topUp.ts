import type { ContentKind } from '@field-guide/core';

import { isWithdrawn } from '../../../content/withdrawals';
import { allContent } from '../../../sources/content';
import type { Reading } from '../rowValues';
import type { Sheet, SheetRow } from '../sheets';
import { FIRST_CREDIT, FIRST_SPECIES } from './firstEdition';
import { Gaps } from './gaps';
import { matchSpecies } from './matchSpecies';

type Cells = SheetRow['cells'];
type Fate = Gaps | 'added' | 'leftOut';

/** What becomes of each of the starter's species, by its scientific name. */
function fatesOf(rows: SheetRow[], reading: Reading): Map<unknown, Fate> {
  const { db } = reading.context;
  const matches = matchSpecies(rows, reading.catalogue, allContent(db, 'species'));
  const loadedFirst = allContent(db, 'media-assets').some(({ credit }) => credit === FIRST_CREDIT);
  const fateOf = (row: SheetRow): Fate => {
    const stored = matches.get(row);
    const isFromFirst = loadedFirst && FIRST_SPECIES.includes(row.cells.scientificName!);
    if (stored) return new Gaps(reading, stored, row, isFromFirst);
    const wasTakenOut = stored === null || isFromFirst || isWithdrawn(db, 'species', row.cells);
    return wasTakenOut ? 'leftOut' : 'added';
  };
  return new Map(rows.map((row) => [row.cells.scientificName, fateOf(row)]));
}

/** Cuts the starter's sheets down to what the guide lacks and staff have not taken out. */
export async function topUp(sheets: Sheet[], reading: Reading): Promise<Sheet[]> {
  const sheetOf = (wanted: ContentKind) => sheets.find(({ kind }) => kind === wanted)!;
  const fates = fatesOf(sheetOf('species').rows, reading);
  const grown = new Set<Gaps>();

  async function cut(
    kind: ContentKind,
    fill: (gaps: Gaps, cells: Cells) => Promise<Cells | null> | Cells,
  ): Promise<Sheet> {
    const rows: SheetRow[] = [];
    for (const row of sheetOf(kind).rows) {
      const fate = fates.get(row.cells.scientificName) ?? 'added';
      if (fate === 'added') rows.push(row);
      if (typeof fate === 'string') continue;
      const cells = await fill(fate, row.cells);
      if (!cells) continue;
      rows.push({ ...row, cells });
      grown.add(fate);
    }
    return { ...sheetOf(kind), rows };
  }

  const media = await cut('media-assets', (gaps, cells) => gaps.picture(cells));
  const ranges = await cut('ranges', async (gaps, cells) =>
    (await gaps.takesSeasons())
      ? { ...cells, scientificName: '', speciesId: gaps.species.id }
      : null,
  );
  const species = await cut('species', (gaps): Cells => {
    const fields = gaps.fields();
    // Whatever staff checked, they have not checked this.
    const gainsAny = grown.has(gaps) || Object.keys(fields).length > 0;
    return { id: gaps.species.id, ...fields, unchecked: gainsAny ? 'true' : '' };
  });
  return [species, media, ranges];
}
