import type { Evidence, Group } from '@field-guide/core';
import { t } from 'i18next';

/** A bird has a nest and a mammal a den. */
export function spellEvidence(kind: Evidence, group: Group | null): string {
  if (kind === 'nest' && (group === 'bird' || group === 'mammal' || group === 'fish')) {
    return t(`report.nestOf.${group}`);
  }
  return t(`report.evidence.${kind}`);
}
