import type { FileRef, GuideSpecies } from '@field-guide/core';

import type { GuideText } from './contents';

/** Old squares would give away a species that has become sensitive, or a record that was withdrawn. */
function mayShowOldSquares(old: GuideSpecies, next: GuideSpecies): boolean {
  if (next.sensitiveLocation && !old.sensitiveLocation) return false;
  if (next.densityFile?.sha256 === old.densityFile?.sha256) return true;
  return old.densityCount !== null && (next.densityCount ?? 0) > old.densityCount;
}

/** The squares to go on showing, for each species whose newest ones are not on the device yet. */
export async function squaresToHold(
  old: GuideText | null,
  next: GuideText,
  isHere: (ref: FileRef) => Promise<boolean>,
): Promise<Record<string, FileRef>> {
  const squares: Record<string, FileRef> = {};
  const before = new Map(old?.content.species.map((species) => [species.id, species]));
  for (const species of next.content.species) {
    const { id, densityFile } = species;
    const previous = before.get(id);
    if (!previous || !densityFile || !mayShowOldSquares(previous, species)) continue;
    const shown = old?.previousSquares?.[id] ?? previous.densityFile;
    if (!shown || shown.sha256 === densityFile.sha256) continue;
    if ((await isHere(shown)) && !(await isHere(densityFile))) squares[id] = shown;
  }
  return squares;
}
