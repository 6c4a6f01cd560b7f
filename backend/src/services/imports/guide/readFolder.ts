import { findSheets } from './findSheets';
import { isSheetFile } from './folder';
import { isMediaFile, matchByName } from './looseMedia';
import { isOccurrenceFile } from './occurrenceFiles';
import type { Reading } from './rowValues';
import type { Sheet } from './sheets';

const NO_SHEET =
  'No sheet of the guide was found. It needs a row of column names, such as group, commonName, scientificName.';

function sheetsOfMedia(names: string[], { catalogue, report }: Reading): Sheet[] {
  const inOrder = names.toSorted((a, b) => a.localeCompare(b, 'en', { numeric: true }));
  return inOrder.flatMap((file): Sheet[] => {
    const match = matchByName(file, catalogue.species);
    if (typeof match === 'string') {
      report.unused.set(file, match);
      return [];
    }
    const cells = { file, speciesId: match.species.id, kind: match.kind };
    const source = { file, ignoredColumns: [], delimiter: ',', isUnicode: true };
    return [{ ...source, kind: 'media-assets', rows: [{ number: null, cells }] }];
  });
}

/** The folder's sheets. Where it has none, each photo and recording stands for a row. */
export async function readFolder(reading: Reading): Promise<Sheet[]> {
  const { folder, catalogue, report } = reading;
  const sheets = await findSheets(folder.top, catalogue.species, report);
  if (report.faults.length > 0) return sheets;
  const hasTable = sheets.some(({ rows }) => rows[0]?.number !== null);
  if (hasTable) return sheets;

  const media = folder.names.filter(isMediaFile);
  if (sheets.length + media.length === 0 && !folder.names.some(isOccurrenceFile)) {
    report.add({ file: folder.top[0]?.name ?? 'The folder' }, NO_SHEET);
  }
  return [...sheets, ...sheetsOfMedia(media, reading)];
}

/** Every file that the import has no use for, once all rows are read. */
export function unusedFiles({ folder, report }: Reading) {
  // A table that is no sheet of the guide is among the report's `ignored`.
  const tables = new Set(folder.top.map(({ name }) => name).filter(isSheetFile));
  return folder.names.flatMap((file) => {
    const reason = report.unused.get(file);
    if (reason) return [{ file, reason }];
    const isUsed = folder.found.has(file) || tables.has(file);
    return isUsed ? [] : [{ file, reason: 'notNamed' as const }];
  });
}
