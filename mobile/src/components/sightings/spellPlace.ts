import type { Sighting } from '@field-guide/core';
import { t } from 'i18next';

/** The area that a place is in, and how it was found. */
export function spellPlace(
  { accuracyM }: Pick<Sighting, 'accuracyM'>,
  area?: { name: string } | null,
): string {
  const source =
    accuracyM === null
      ? t('sightings.place.pinned')
      : t('sightings.place.gps', { metres: Math.round(accuracyM) });
  return `${area?.name ?? t('sightings.place.noArea')} · ${source}`;
}
