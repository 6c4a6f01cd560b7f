import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type { Species } from '../schemas/content';

type Named = Pick<Species, 'commonName' | 'scientificName' | 'aliases'>;

const folded = (name: string) => name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();

export const isSameName = (a: string, b: string) => folded(a) === folded(b);

export const ownNamesOf = (species: Omit<Named, 'aliases'>) => [
  species.commonName,
  species.scientificName,
];

export const allNamesOf = (species: Named) => [...ownNamesOf(species), ...species.aliases];

/** Its aliases, with each of these names that it does not answer to yet. */
export function aliasesWith(species: Named, names: string[]): string[] {
  const aliases = [...species.aliases];
  for (const name of names) {
    const known = allNamesOf({ ...species, aliases });
    if (!known.some((other) => isSameName(other, name))) aliases.push(name);
  }
  return aliases;
}

/** A renamed species still answers to what it was called. */
export function aliasesAfterSave(fields: Named, stored: Named | undefined): string[] {
  const aliases = aliasesWith(fields, stored ? ownNamesOf(stored) : []);
  if (aliases.length <= LIMITS.aliases) return aliases;
  const message = `The old name is kept as another name, and a species can have at most ${LIMITS.aliases}. Remove one first.`;
  throw new Refusal(400, 'invalid', message);
}

/** The species that a look-alike names. An alias counts only if one species alone has it. */
export function findLookAlike<Entry extends Named>(all: Entry[], name: string): Entry | undefined {
  const exact = all.find(({ scientificName }) => isSameName(scientificName, name));
  if (exact) return exact;
  const byAlias = all.filter(({ aliases }) => aliases.some((alias) => isSameName(alias, name)));
  return byAlias.length === 1 ? byAlias[0] : undefined;
}
