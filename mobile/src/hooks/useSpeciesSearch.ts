import type { GuideMedia, GuideSpecies } from '@field-guide/core';
import { createSpeciesSearch, type Match } from '@field-guide/core/search/speciesSearch';
import { useDeferredValue } from 'react';

import { useGuide } from './device';
import { useThisMonth } from './useThisMonth';

export type SpeciesMatch = Match<GuideSpecies>;
type Search = (query: string, month: number) => SpeciesMatch[];

const searches = new WeakMap<GuideSpecies[], { media: GuideMedia[]; search: Search }>();

/** The index is built at the first keystroke, so it costs a start nothing. */
function searchOf(all: GuideSpecies[], media: GuideMedia[]): Search {
  if (searches.get(all)?.media !== media)
    searches.set(all, { media, search: createSpeciesSearch(all, media) });
  return searches.get(all)!.search;
}

const matchByName = (species: GuideSpecies): SpeciesMatch => ({
  species,
  how: 'name',
  kind: 'commonName',
  name: species.commonName,
});

/** All of them, in their order, while nothing is typed. */
export function useSpeciesSearch(all: GuideSpecies[] | undefined, query: string): SpeciesMatch[] {
  const deferredQuery = useDeferredValue(query);
  const media = useGuide((guide) => guide.media);
  const month = useThisMonth();
  if (!all) return [];
  return deferredQuery.trim() ? searchOf(all, media)(deferredQuery, month) : all.map(matchByName);
}
