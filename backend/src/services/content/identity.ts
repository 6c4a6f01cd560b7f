import type { ContentKind } from '@field-guide/core';

import { keyOf } from '../keyOf';

/** What makes two things with no id the same thing. A file is known by its content. */
export function identityOf(
  kind: ContentKind,
  values: Record<string, unknown>,
  sha256?: string,
): string {
  const parts = {
    species: [keyOf(String(values.scientificName))],
    areas: [keyOf(String(values.name))],
    'map-layers': [keyOf(String(values.name))],
    ranges: [values.speciesId, values.kind, keyOf(String(values.label ?? ''))],
    activities: [values.kind],
    'media-assets': [values.speciesId ?? values.areaId, values.kind, sha256],
    'cultural-notes': [values.speciesId, values.nation, values.body],
  };
  return JSON.stringify([kind, ...parts[kind]]);
}
