import type { SeasonKind } from '@field-guide/core';
import type { LeftOutReason } from '@field-guide/core/imports';
import type { GeoJsonProperties } from 'geojson';

import { keyOf } from '../../keyOf';

// What the publishers of range maps say of each part, in its attributes.

/** `anySeason` is where it does live, though nobody knows when. */
export type Meaning = SeasonKind | LeftOutReason | 'anySeason';
type Codes = Record<string, Meaning | undefined>;

const IUCN_PRESENCE: Codes = { 3: 'uncertain', 4: 'extinct', 5: 'extinct', 6: 'uncertain' };
const IUCN_ORIGIN: Codes = { 4: 'vagrant' };
const IUCN_SEASONAL: Codes = {
  1: 'yearRound',
  2: 'summer',
  3: 'winter',
  4: 'migration',
  5: 'anySeason',
};

/** USGS GAP's `SeasonName` and eBird's `season`. */
const SEASON_WORDS: [Meaning, string[]][] = [
  ['yearRound', ['year-round', 'all year', 'resident']],
  ['summer', ['summer', 'breeding']],
  ['winter', ['winter', 'nonbreeding']],
  ['migration', ['migration', 'migratory', 'passage', 'passage migrant']],
  ['migration', ['prebreeding_migration', 'postbreeding_migration']],
  ['vagrant', ['vagrant']],
  ['anySeason', ['uncertain', 'unknown']],
];
const MEANING_OF_WORD = new Map(
  SEASON_WORDS.flatMap(([meaning, words]) => words.map((word) => [keyOf(word), meaning] as const)),
);

/** Undefined for a part whose attributes say nothing of it. */
export function meaningOf(properties: GeoJsonProperties): Meaning | undefined {
  const values = new Map(Object.entries(properties ?? {}).map(([key, is]) => [keyOf(key), is]));
  const valueOf = (column: string) => values.get(keyOf(column));
  // Other files number `presence` and `origin` their own way.
  if (values.has(keyOf('seasonal'))) {
    return (
      IUCN_PRESENCE[Number(valueOf('presence'))] ??
      IUCN_ORIGIN[Number(valueOf('origin'))] ??
      IUCN_SEASONAL[Number(valueOf('seasonal'))]
    );
  }
  return MEANING_OF_WORD.get(keyOf(String(valueOf('SeasonName') ?? valueOf('season') ?? '')));
}
