import type { Evidence, Sighting } from '@field-guide/core';
import { CLASS_OF_GROUP, rankOf, splitTaxonName } from '@field-guide/core/rules/taxonomy';

import type { SpeciesFacts } from '../sources/content';

const KINGDOM = 'Animalia';

/** The narrowest taxon that is known. The student's guess is never one. */
export function taxonTerms(species: SpeciesFacts | null, { group, taxonName }: Sighting) {
  const named = species ?? (taxonName ? splitTaxonName(taxonName) : null);
  const knownGroup = species?.group ?? group;
  const taxonClass = knownGroup && CLASS_OF_GROUP[knownGroup];
  const wideRank = taxonClass ? 'class' : 'kingdom';
  return {
    scientificName: named?.scientificName ?? taxonClass ?? KINGDOM,
    vernacularName: named?.commonName ?? 'Unknown',
    kingdom: KINGDOM,
    class: taxonClass,
    taxonRank: named?.scientificName ? rankOf(named.scientificName) : wideRank,
    verbatimIdentification: taxonName,
  };
}

/** Darwin Core's way to put several values in one term. */
export const listOf = (values: (string | false | null | undefined)[]) =>
  values.filter(Boolean).join(' | ') || null;

const MAY_BE_ALIVE: Evidence[] = ['seen', 'heard', 'eggs', 'young'];

function vitalityOf(evidence: Evidence[]) {
  if (!evidence.includes('dead')) return null;
  return evidence.some((kind) => MAY_BE_ALIVE.includes(kind)) ? 'uncertain' : 'dead';
}

/** What Darwin Core has no term for. A sound needs a sign-in, so it has no address to give. */
function dynamicProperties({ evidence, waterTempC, soundUrl }: Sighting) {
  const properties = {
    ...(evidence.length > 0 && { evidence }),
    ...(waterTempC !== null && { waterTemperatureInCelsius: waterTempC }),
    ...(soundUrl && { soundRecorded: true }),
  };
  return Object.keys(properties).length > 0 ? JSON.stringify(properties) : null;
}

/** For the exact export alone: these tell a nest from other reports, and match it with its trip. */
export function findingTerms(sighting: Sighting) {
  const { evidence, guess } = sighting;
  return {
    lifeStage: listOf([
      evidence.includes('eggs') && 'egg',
      evidence.includes('young') && 'juvenile',
    ]),
    vitality: vitalityOf(evidence),
    identificationRemarks: guess ? `The observer's guess: ${guess}` : null,
    dynamicProperties: dynamicProperties(sighting),
  };
}
