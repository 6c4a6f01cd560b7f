import type { Group } from '../vocabulary';

export const CLASS_OF_GROUP: Record<Group, string> = {
  fish: 'Actinopterygii',
  reptile: 'Reptilia',
  amphibian: 'Amphibia',
  mammal: 'Mammalia',
  bird: 'Aves',
};

const WITH_SCIENTIFIC_NAME = /^(.*\S)\s*\(([A-Z][a-z]+(?: [a-z]+){1,2})\)$/;

/** Only brackets mark a scientific name, since "Snapping turtle" has the look of one too. */
export function splitTaxonName(name: string) {
  const [, commonName = name, scientificName = null] = WITH_SCIENTIFIC_NAME.exec(name) ?? [];
  return { commonName, scientificName };
}

/** Null for any name but a plain one of two or three words. */
export function rankOf(scientificName: string): 'species' | 'subspecies' | null {
  if (/^[A-Z][a-z]+ (?!spp?$)[a-z]+$/.test(scientificName)) return 'species';
  return /^[A-Z][a-z]+ [a-z]+ [a-z]+$/.test(scientificName) ? 'subspecies' : null;
}
