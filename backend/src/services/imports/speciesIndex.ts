import type { Species } from '@field-guide/core';

import { keyOf } from '../keyOf';

export type NamedSpecies = Pick<Species, 'id' | 'commonName' | 'scientificName' | 'aliases'>;

const HYBRID_OR_UNSURE = /\sx\s|×|\/|\s(cf|aff)\.?\s|\bhybrid\b|\bdomestic\b/i;

/** Finds the guide's species by the names that sheets and occurrence tables use for them. */
export class SpeciesIndex<Entry extends NamedSpecies> {
  private readonly scientific = new Map<string, Set<Entry>>();
  private readonly aliases = new Map<string, Set<Entry>>();
  private readonly common = new Map<string, Set<Entry>>();

  constructor(species: Entry[]) {
    for (const entry of species) this.add(entry);
  }

  private add(entry: Entry): void {
    const file = (names: Map<string, Set<Entry>>, name: string) =>
      names.set(keyOf(name), (names.get(keyOf(name)) ?? new Set<Entry>()).add(entry));
    file(this.scientific, entry.scientificName);
    file(this.common, entry.commonName);
    for (const alias of entry.aliases) file(this.aliases, alias);
  }

  /** More than one result means that the name is ambiguous. */
  byScientificName(name: string): Entry[] {
    return [...(this.scientific.get(keyOf(name)) ?? this.aliases.get(keyOf(name)) ?? [])];
  }

  byAnyName(name: string): Entry[] {
    const key = keyOf(name);
    return [...(this.scientific.get(key) ?? this.common.get(key) ?? this.aliases.get(key) ?? [])];
  }

  /** As records name a species: perhaps with a subspecies or an author after it. */
  byRecordName(name: string): Entry | undefined {
    let found = this.byAnyName(name);
    if (found.length === 0 && !HYBRID_OR_UNSURE.test(name)) {
      const words = name
        .replace(/\(.*?\)|\b(subsp|ssp)\./g, ' ')
        .trim()
        .split(/\s+/);
      for (let length = Math.min(3, words.length); length >= 2 && found.length === 0; length--) {
        found = this.byScientificName(words.slice(0, length).join(' '));
      }
    }
    return found.length === 1 ? found[0] : undefined;
  }
}
