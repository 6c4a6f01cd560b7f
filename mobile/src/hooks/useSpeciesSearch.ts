import type { GuideSpecies } from '@field-guide/core';
import { createSpeciesSearch, type Match } from '@field-guide/core/search/speciesSearch';
import { useDeferredValue } from 'react';

export type SpeciesMatch = Match<GuideSpecies>;

const searches = new WeakMap<GuideSpecies[], (query: string) => SpeciesMatch[]>();

/** The index is built at the first keystroke, so it costs a start nothing. */
function search(all: GuideSpecies[], query: string): SpeciesMatch[] {
  if (!query.trim())
    return all.map((species) => ({
      species,
      how: 'name',
      kind: 'commonName',
      name: species.commonName,
    }));
  if (!searches.has(all)) searches.set(all, createSpeciesSearch(all));
  return searches.get(all)!(query);
}

/** All of them, in their order, while nothing is typed. */
export function useSpeciesSearch(all: GuideSpecies[] | undefined, query: string): SpeciesMatch[] {
  const deferredQuery = useDeferredValue(query);
  return all ? search(all, deferredQuery) : [];
}
