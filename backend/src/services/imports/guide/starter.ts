import { join } from 'node:path';

import type { GuidePlan } from '@field-guide/core/imports';

import type { Context } from '../../../context';
import { PACKAGE_ROOT } from '../../../installation';
import { allSpeciesFacts } from '../../content/read';
import { SpeciesIndex } from '../speciesIndex';
import { folderOnDisk } from './folder';
import { importGuide } from './importGuide';
import { speciesOfRow } from './matching';
import type { Sheet } from './sheets';

const STARTER_DIR = join(PACKAGE_ROOT, 'starter');

/** Adds the starter's species that the guide lacks. One that it has is left exactly as it is. */
export async function loadStarter(
  context: Context,
  { publish = false, from = STARTER_DIR } = {},
): Promise<GuidePlan> {
  const onlyNewSpecies = (sheets: Sheet[]) => {
    const species = new SpeciesIndex(allSpeciesFacts(context.db));
    const lacking = sheets
      .filter(({ kind }) => kind === 'species')
      .flatMap(({ rows }) => rows)
      .filter((row) => speciesOfRow({ species }, row).length === 0)
      .filter(({ cells }) => species.byAnyName(cells.commonName ?? '').length === 0);
    const names = new Set(lacking.map(({ cells }) => cells.scientificName));
    return sheets.map((sheet) => ({
      ...sheet,
      rows: sheet.rows.filter(({ cells }) => names.has(cells.scientificName)),
    }));
  };
  return importGuide(context, await folderOnDisk(from), { publish, select: onlyNewSpecies });
}
